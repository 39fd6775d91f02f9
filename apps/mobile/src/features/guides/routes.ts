import type { FeatureRoute } from '../../navigation/index.ts';

export const guidesRoutes: FeatureRoute[] = [
  {
    name: 'GuideList',
    path: 'guides',
    loadScreen: async () => (await import('./guide-screens.ts')).GuideListScreen,
  },
  {
    name: 'GuideReader',
    path: 'guides/:guideId',
    loadScreen: async () => (await import('./guide-screens.ts')).GuideReaderScreen,
  },
];
