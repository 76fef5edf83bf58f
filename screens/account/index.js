export { default as CreateAccountScreen } from './CreateAccountScreen';
export { default as DeleteAccountScreen } from './DeleteAccountScreen';
export { default as ResetPasswordScreen } from './ResetPasswordScreen';
export { default as SignInScreen } from './SignInScreen';
