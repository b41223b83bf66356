import { getStateFromPath } from '@react-navigation/native';

import { STACK_ROUTES, TAB_ROUTES } from './routes';

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter((route) => route.path).map((route) => [route.name, route.path])
  );
}

/** Puts the route's own tab under a deep-linked screen, so that Back leads there. */
function getStateWithTab(path, config) {
  const state = getStateFromPath(path, config);
  const topRoute = state?.routes.at(-1);
  const definition = STACK_ROUTES.find((route) => route.name === topRoute?.name);
  if (!definition) return state;
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: definition.tabName }] } };
  return { index: 1, routes: [tabsRoute, topRoute] };
}

export const linking = {
  prefixes: ['demitasse://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { path: '', screens: getPathsByName(TAB_ROUTES) },
      ...getPathsByName(STACK_ROUTES),
    },
  },
  getStateFromPath: getStateWithTab,
  // Without an action, a link replaces the stack, so an open form asks before it loses its changes.
  getActionFromState: () => undefined,
};
