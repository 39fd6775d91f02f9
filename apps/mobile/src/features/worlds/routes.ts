import type { FeatureRoute } from '../../navigation/index.ts';

export const worldsRoutes: FeatureRoute[] = [
  {
    name: 'WorldHome',
    path: 'worlds/:worldId',
    loadScreen: async () => (await import('./WorldHomeScreen.tsx')).WorldHomeScreen,
  },
  {
    name: 'WorldSettings',
    path: 'worlds/:worldId/settings',
    loadScreen: async () => (await import('./WorldSettingsScreen.tsx')).WorldSettingsScreen,
  },
];
