import type { FeatureRoute } from '../../navigation/index.ts';

export const catalogRoutes: FeatureRoute[] = [
  {
    name: 'WorldCatalog',
    path: 'worlds/:worldId/catalog',
    loadScreen: async () => (await import('./CatalogScreen.tsx')).WorldCatalogScreen,
  },
];
