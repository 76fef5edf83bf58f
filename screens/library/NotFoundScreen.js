import { Page, ScrollContent } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import useOpenTab from '../../hooks/navigation/useOpenTab';

export default function NotFoundScreen() {
  const openTab = useOpenTab();
  return (
    <Page title="Not found">
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title="There is nothing at this address"
          message="The link may be mistyped or out of date."
          action={{ label: 'Browse motions', onPress: () => openTab('Motions') }}
        />
      </ScrollContent>
    </Page>
  );
}
