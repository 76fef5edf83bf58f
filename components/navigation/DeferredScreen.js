import { createElement } from 'react';
import useDeferredScreens from '../../hooks/useDeferredScreens';
import { Page, ScrollContent } from '../layout';
import ScreenBoundary from '../recovery/ScreenBoundary';
import { QueryContent } from '../ui';

export default function DeferredScreen(props) {
  const query = useDeferredScreens();
  if (query.data) {
    const screen = createElement(query.data[`${props.route.name}Screen`], props);
    return <ScreenBoundary>{screen}</ScreenBoundary>;
  }
  return (
    <Page title="Crossbench">
      <ScrollContent>
        <QueryContent query={query} />
      </ScrollContent>
    </Page>
  );
}
