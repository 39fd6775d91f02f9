import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorld } from '../data/store/hooks/use-rows.ts';
import { getRouteWorldId } from '../features/navigation/index.ts';
import { InsetWindowScope, sizes, useIsWide, useWindowMetrics } from '../ui/index.ts';
import { createLazyScreen } from './create-lazy-screen.tsx';
import { getPaneWidths } from './pane-widths.ts';
import { RouteScope } from './RouteScope.tsx';

const importParts = () => import('./world-frame-parts.ts');
const ListsPane = createLazyScreen(async () => (await importParts()).ListsPane, null).component;
const GroupPane = createLazyScreen(async () => (await importParts()).GroupPane, null).component;
const WorldKeys = createLazyScreen(async () => (await importParts()).WorldKeys, null).component;

interface WorldFrameProps {
  /** The stack's focused route, and its navigation object. */
  route: Route<string> | undefined;
  navigation: NavigationProp<ParamListBase> | undefined;
  children: ReactNode;
}

/** Surrounds a stack with the open world's panes and shortcuts, which outlast its screens. */
export function WorldFrame({ route, navigation, children }: WorldFrameProps) {
  const world = useWorld(getRouteWorldId(route));
  const railWidth = useIsWide() ? sizes.railWidth : 0;
  const { listsWidth, groupWidth } = getPaneWidths(
    useWindowMetrics(),
    world ? route?.name : undefined,
  );

  const renderPart = (part: ReactNode, width: number) => (
    <View style={{ width }}>
      <NavigationContext value={navigation}>
        <RouteScope route={{ name: 'WorldHome', params: route?.params }} isSilent={width === 0}>
          {part}
        </RouteScope>
      </NavigationContext>
    </View>
  );

  return (
    <View style={styles.frame}>
      {world && listsWidth > 0 && renderPart(<ListsPane world={world} route={route} />, listsWidth)}
      <View style={styles.stack}>
        <InsetWindowScope inset={railWidth + listsWidth + groupWidth}>{children}</InsetWindowScope>
      </View>
      {world && groupWidth > 0 && renderPart(<GroupPane worldId={world.id} />, groupWidth)}
      {world && renderPart(<WorldKeys worldId={world.id} />, 0)}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, stack: { flex: 1 } });
