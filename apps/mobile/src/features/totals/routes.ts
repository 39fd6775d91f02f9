import type { FeatureRoute } from '../../navigation/index.ts';

export const totalsRoutes: FeatureRoute[] = [
  {
    name: 'WorldTotals',
    path: 'worlds/:worldId/totals',
    loadScreen: async () => (await import('./WorldTotalsScreen.tsx')).WorldTotalsScreen,
  },
];
