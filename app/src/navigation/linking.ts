import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useSettings } from '@/stores/settings';
import type { AppParams } from './navigate';
import { ROUTES, type ScreenName } from './routes';

type State = PartialState<NavigationState>;
type Route = State['routes'][number];

// An address names one screen, whichever stack it is in.
const FLAT = {
  screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
};

function topRoute({ routes, index = routes.length - 1 }: State): Route | undefined {
  const route = routes[index];
  return route?.state ? topRoute(route.state) : route;
}

function routeOfPath(path: string): Route | undefined {
  try {
    return getStateFromPath(path, FLAT)?.routes[0];
  } catch {
    // A link that was cut short in the middle of an escape.
    return undefined;
  }
}

function stateOfPath(path: string): State | undefined {
  const route = routeOfPath(path);
  if (!route || route.name === 'Onboarding') return undefined;
  const { tab } = ROUTES[route.name as ScreenName];

  if (!useSettings.getState().isOnboarded) {
    // Someone who was sent a stop sees it at once; Back leads to the welcome.
    return route.name === 'StopDetail' ? { routes: [{ name: 'Onboarding' }, route] } : undefined;
  }
  if (!tab) return { routes: [{ name: 'Tabs' }, route] };
  const routes = tab === route.name ? [route] : [{ name: tab }, route];
  return {
    routes: [{ name: 'Tabs', state: { routes: [{ name: `${tab}Tab`, state: { routes } }] } }],
  };
}

function pathOfState(state: State): string {
  const route = topRoute(state);
  // A navigator that has not moved yet has no state of its own, and stands for its first screen.
  const name = route?.name.replace(/Tab$/, '');
  if (!name || !Object.hasOwn(ROUTES, name)) return '/';
  const params = name === route?.name ? route.params : undefined;
  return getPathFromState({ routes: [{ name, params }] }, FLAT);
}

export const linking: LinkingOptions<AppParams> = {
  // A shared link starts with whichever address the backend is published at.
  prefixes: ['accessibletransit://', 'https://*', 'http://*'],
  getStateFromPath: stateOfPath,
  // With no action a link replaces what is open, where navigating would stack a second set of tabs.
  getActionFromState: () => undefined,
  getPathFromState: (state) => pathOfState(state as State),
};
