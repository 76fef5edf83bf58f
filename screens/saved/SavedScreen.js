import { Page } from '../../components/layout';

export default function SavedScreen() {
  return <Page title="Saved" />;
}
