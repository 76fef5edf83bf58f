import { Page } from '../../components/layout';

export default function PracticeScreen() {
  return <Page title="Practice" />;
}
