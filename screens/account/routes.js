export const ACCOUNT_ROUTES = [
  { name: 'SignIn', path: 'sign-in', title: 'Sign in' },
  { name: 'CreateAccount', path: 'create-account', title: 'Create account' },
  { name: 'ResetPassword', path: 'reset-password', title: 'Reset password' },
  { name: 'DeleteAccount', path: 'delete-account', title: 'Delete account' },
];
