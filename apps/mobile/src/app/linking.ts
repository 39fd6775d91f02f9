import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { getRouteWorldId } from '../features/navigation/index.ts';
import { LAZY_ROUTES } from './routes.ts';
import { TABS } from './tabs.ts';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

const INITIAL_URL_TIMEOUT_MS = 5000;

const featureScreens = Object.fromEntries(
  LAZY_ROUTES.map(({ name, path }) => [name, { path, parse: { step: Number } }]),
);

/** Puts World Home beneath a linked screen of that world, so that the back button leads there. */
function insertWorldHome(stack: LinkedState): LinkedState {
  const routes = stack.routes.flatMap((route) => {
    const worldId = getRouteWorldId(route);
    const needsWorldHome = worldId !== undefined && route.name !== 'WorldHome';
    return needsWorldHome ? [{ name: 'WorldHome', params: { worldId } }, route] : [route];
  });
  return { routes, index: routes.length - 1 };
}

/** React Navigation's default waits 150 ms, in which a slow cold start has no answer yet. */
function getInitialURL(): Promise<string | null | undefined> {
  return new Promise((resolve) => {
    // On Android the answer may never come: https://github.com/facebook/react-native/issues/25675
    const timer = setTimeout(() => resolve(null), INITIAL_URL_TIMEOUT_MS);
    void Linking.getInitialURL()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** On a phone, React Navigation would read a link's fragment as part of its last segment. */
function moveFragmentToQuery(path: string): string {
  const [address = '', fragment] = path.split('#');
  if (!fragment) return address;
  return `${address}${address.includes('?') ? '&' : '?'}fragment=${encodeURIComponent(fragment)}`;
}

export const linking: LinkingOptions<ParamListBase> = {
  // The system delivers only the https links that app.config.ts claims.
  prefixes: ['villageplanner://', 'https://*'],
  getInitialURL,
  config: {
    screens: Object.fromEntries(
      TABS.map(({ name, path, firstRouteName }) => [
        name,
        {
          path,
          initialRouteName: firstRouteName,
          screens: { [firstRouteName]: '', ...featureScreens },
        },
      ]),
    ),
  },
  getStateFromPath(path, options) {
    const state = getStateFromPath(moveFragmentToQuery(path), options);
    if (!state) return undefined;
    const routes = state.routes.map((tab) =>
      tab.name === 'worlds' && tab.state ? { ...tab, state: insertWorldHome(tab.state) } : tab,
    );
    return { ...state, routes };
  },
};
