import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { getRouteWorldId } from '../features/navigation/index.ts';
import { LAZY_ROUTES } from './routes.ts';
import { TABS } from './tabs.ts';

type LinkedState = NonNullable<ReturnType<typeof getStateFromPath>>;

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

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['villageplanner://'],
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
    const state = getStateFromPath(path, options);
    if (!state) return undefined;
    const routes = state.routes.map((tab) =>
      tab.name === 'worlds' && tab.state ? { ...tab, state: insertWorldHome(tab.state) } : tab,
    );
    return { ...state, routes };
  },
};
