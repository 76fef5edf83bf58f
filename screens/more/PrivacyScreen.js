import { Page } from '../../components/layout';
import LegalDocument from '../../components/more/legal/LegalDocument';
import { PRIVACY_POLICY } from '../../components/more/legal/privacyPolicy';

export default function PrivacyScreen() {
  return (
    <Page title="Privacy policy">
      <LegalDocument {...PRIVACY_POLICY} />
    </Page>
  );
}
