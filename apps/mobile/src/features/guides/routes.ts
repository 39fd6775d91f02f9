import type { FeatureRoute } from '../../navigation/index.ts';

export const guidesRoutes: FeatureRoute[] = [];
