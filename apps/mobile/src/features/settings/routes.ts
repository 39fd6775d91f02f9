import type { FeatureRoute } from '../../navigation/index.ts';

export const settingsRoutes: FeatureRoute[] = [
  {
    name: 'About',
    path: 'about',
    loadScreen: async () => (await import('./AboutScreen.tsx')).AboutScreen,
  },
];
