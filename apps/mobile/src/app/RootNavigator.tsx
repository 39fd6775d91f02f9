import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BASE_PACK_ID } from '@village-planner/domain';
import { useEffect, type ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadItemCatalog } from '../data/catalog/items.ts';
import { useServices } from '../data/services.ts';
import { MonitoringPrompt } from '../features/legal/MonitoringConsent.tsx';
import type { RouteName, StackParamList } from '../features/navigation/index.ts';
import { DetachRedirect } from '../features/sync-status/DetachRedirect.tsx';
import { runInBackground } from '../platform/run-in-background.ts';
import { WorldListScreen } from '../screens/world-list/WorldListScreen.tsx';
import {
  dismissTabToasts,
  preloadSheetLibraries,
  SheetHost,
  TapShield,
  ToastHost,
  useIsWide,
  useTheme,
} from '../ui/index.ts';
import { createLazyScreen } from './create-lazy-screen.tsx';
import { linking } from './linking.ts';
import { RouteScope } from './RouteScope.tsx';
import { LAZY_ROUTES } from './routes.ts';
import { TabBar } from './TabBar.tsx';
import { TABS, type Tab, type TabParamList } from './tabs.ts';
import { WorldFrame } from './WorldFrame.tsx';
import { FocusedWorldThemeScope } from './WorldThemeScope.tsx';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

const FIRST_SCREENS = {
  WorldList: WorldListScreen,
  Catalog: createLazyScreen(
    async () => (await import('../screens/catalog/CatalogScreen.tsx')).CatalogScreen,
  ).component,
  Favorites: createLazyScreen(
    async () => (await import('../screens/favorites/FavoritesScreen.tsx')).FavoritesScreen,
  ).component,
  Settings: createLazyScreen(
    async () => (await import('../screens/settings/SettingsScreen.tsx')).SettingsScreen,
  ).component,
};

// LazyRoute has already checked each screen's props against its route name.
const LAZY_SCREENS = LAZY_ROUTES.map(({ name, loadScreen }) => ({
  name,
  ...createLazyScreen(loadScreen as () => Promise<ComponentType>),
}));

const PRELOADED_ROUTE_NAMES: readonly RouteName[] = ['WorldHome', 'ListDetail', 'ItemDetail'];

/** What a player needs between a start and the first logged amount or recipe. */
const PRELOAD_TASKS = [
  ...LAZY_SCREENS.filter(({ name }) => PRELOADED_ROUTE_NAMES.includes(name)).map(
    ({ preload }) => preload,
  ),
  () => loadItemCatalog([BASE_PACK_ID]),
  () => preloadSheetLibraries(),
];

function TabStack({ firstRouteName }: Pick<Tab, 'firstRouteName'>) {
  // Browsers keep an unfocused tab in the focus order unless it is removed from layout.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={isHidden ? styles.hidden : styles.visible}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, descriptors, children }) => {
          const route = state.routes[state.index];
          return (
            <WorldFrame route={route} navigation={route && descriptors[route.key]?.navigation}>
              {children}
            </WorldFrame>
          );
        }}
        screenLayout={({ route, children }) => <RouteScope route={route}>{children}</RouteScope>}
      >
        <Stack.Screen name={firstRouteName} component={FIRST_SCREENS[firstRouteName]} />
        {LAZY_SCREENS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

export function RootNavigator() {
  const { appearance, colors } = useTheme();
  const { consent } = useServices().monitor;
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  // The tab bar clears the edge that it stands on, and a header clears the top.
  const sceneStyle = {
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom: isWide ? insets.bottom : 0,
  };
  const navigationTheme = {
    ...DefaultTheme,
    dark: appearance === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  useEffect(() => runInBackground(PRELOAD_TASKS), []);

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      // Header names the browser tab.
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Tabs.Navigator
          backBehavior="history"
          screenOptions={{
            headerShown: false,
            tabBarPosition: isWide ? 'left' : 'bottom',
            sceneStyle,
          }}
          screenListeners={{ blur: dismissTabToasts }}
          tabBar={({ state, navigation }) => (
            <FocusedWorldThemeScope>
              <TabBar selectedIndex={state.index} navigation={navigation} />
            </FocusedWorldThemeScope>
          )}
        >
          {TABS.map(({ name, firstRouteName }) => (
            <Tabs.Screen key={name} name={name}>
              {() => <TabStack firstRouteName={firstRouteName} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
        {consent && <MonitoringPrompt consent={consent} />}
      </SheetHost>
      <FocusedWorldThemeScope>
        <ToastHost />
      </FocusedWorldThemeScope>
      <TapShield />
      <DetachRedirect />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
