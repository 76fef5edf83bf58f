import EmailCodeFlow from '../../components/account/EmailCodeFlow';
import { Page } from '../../components/layout';

export default function ResetPasswordScreen() {
  return (
    <Page title="Reset password">
      <EmailCodeFlow
        icon="key-outline"
        title="Choose a new password"
        message="We'll email you a code first. A new password signs your other devices out."
        submitLabel="Save password"
        successMessage="Password changed"
      />
    </Page>
  );
}
