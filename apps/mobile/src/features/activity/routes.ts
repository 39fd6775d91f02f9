import type { FeatureRoute } from '../../navigation/index.ts';

export const activityRoutes: FeatureRoute[] = [
  {
    name: 'Activity',
    path: 'worlds/:worldId/activity',
    loadScreen: async () => (await import('./ActivityScreen.tsx')).ActivityScreen,
  },
];
