import type { FeatureRoute } from '../../navigation/index.ts';

export const totalsRoutes: FeatureRoute[] = [];
