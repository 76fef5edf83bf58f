import { createURL } from 'expo-linking';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapRoutesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Links open in the app by its own scheme, or by the address of the web app beside the API. */
export function createDeepLinkOptions(apiBaseUrl) {
  return {
    prefixes: [createURL('/'), apiBaseUrl.replace(/api$/, '')],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: mapRoutesToPaths(TAB_ROUTES) },
        ...mapRoutesToPaths(STACK_ROUTES),
      },
    },
  };
}
