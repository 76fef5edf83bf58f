import { Page, ScrollContent } from '../../components/layout';
import { EmptyState } from '../../components/ui';

export default function NotFoundScreen({ navigation }) {
  return (
    <Page title="Not found">
      <ScrollContent>
        <EmptyState
          icon="compass-outline"
          title="There is nothing at this address"
          message="The link may be mistyped or out of date."
          action={{
            label: 'Browse motions',
            onPress: () => navigation.popTo('Tabs', { screen: 'Motions' }),
          }}
        />
      </ScrollContent>
    </Page>
  );
}
