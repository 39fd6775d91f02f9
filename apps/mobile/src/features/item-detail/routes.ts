import type { FeatureRoute } from '../../navigation/index.ts';

export const itemDetailRoutes: FeatureRoute[] = [
  {
    name: 'ItemDetail',
    path: 'items/:itemId',
    loadScreen: async () => (await import('./ItemDetailScreen.tsx')).ItemDetailScreen,
  },
];
