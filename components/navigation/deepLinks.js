import { createURL } from 'expo-linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapRoutesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createDeepLinkOptions() {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: mapRoutesToPaths(TAB_ROUTES) },
        ...mapRoutesToPaths(STACK_ROUTES),
      },
    },
  };
}
