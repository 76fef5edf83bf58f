import { createElement } from 'react';
import useDeferredScreens from '../../hooks/navigation/useDeferredScreens';
import { Page, ScrollContent } from '../layout';
import ScreenBoundary from '../recovery/ScreenBoundary';
import { EmptyState, Skeleton } from '../ui';

function LoadFailure({ onRetry }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Couldn't load this screen"
      message="Check your connection, then try again."
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export default function DeferredScreen(props) {
  const query = useDeferredScreens();
  if (query.data) {
    const screen = createElement(query.data[`${props.route.name}Screen`], props);
    return <ScreenBoundary>{screen}</ScreenBoundary>;
  }
  return (
    <Page title="Crossbench">
      <ScrollContent>
        {query.isError ? <LoadFailure onRetry={() => query.refetch()} /> : <Skeleton />}
      </ScrollContent>
    </Page>
  );
}
