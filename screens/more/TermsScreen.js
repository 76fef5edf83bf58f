import { Page } from '../../components/layout';
import LegalDocument from '../../components/more/legal/LegalDocument';
import { TERMS_OF_USE } from '../../components/more/legal/termsOfUse';

export default function TermsScreen() {
  return (
    <Page title="Terms of use">
      <LegalDocument {...TERMS_OF_USE} />
    </Page>
  );
}
