import EmailCodeFlow from '../../components/account/EmailCodeFlow';
import SignedOutGate from '../../components/account/SignedOutGate';
import { Page } from '../../components/layout';

export default function CreateAccountScreen() {
  return (
    <Page title="Create account">
      <SignedOutGate>
        <EmailCodeFlow
          title="Join Crossbench"
          message="It's free, and the lists on this device come with you. We'll email you a code to start."
          submitLabel="Create account"
        />
      </SignedOutGate>
    </Page>
  );
}
