import type { FeatureRoute } from '../../navigation/index.ts';

export const listsRoutes: FeatureRoute[] = [
  {
    name: 'ListDetail',
    path: 'worlds/:worldId/lists/:listId',
    loadScreen: async () => (await import('./ListDetailScreen.tsx')).ListDetailScreen,
  },
];
