import { createElement } from 'react';
import useDeferredScreens from '../../hooks/useDeferredScreens';
import { Page, ScrollContent } from '../layout';
import { QueryContent } from '../ui';

export default function DeferredScreen(props) {
  const query = useDeferredScreens();
  if (query.data) return createElement(query.data[`${props.route.name}Screen`], props);
  return (
    <Page title="Crossbench">
      <ScrollContent>
        <QueryContent query={query} />
      </ScrollContent>
    </Page>
  );
}
