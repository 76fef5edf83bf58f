import AccountFormLayout from '../../components/account/AccountFormLayout';
import SignInForm from '../../components/account/forms/SignInForm';
import SignedOutGate from '../../components/account/SignedOutGate';
import { Page } from '../../components/layout';
import { Button } from '../../components/ui';

export default function SignInScreen({ navigation }) {
  return (
    <Page title="Sign in">
      <SignedOutGate>
        <AccountFormLayout
          title="Take your seat"
          message="Sign in to find your lists on every device."
        >
          <SignInForm onForgotPassword={() => navigation.navigate('ResetPassword')} />
          <Button
            variant="outline"
            label="Create account"
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </AccountFormLayout>
      </SignedOutGate>
    </Page>
  );
}
