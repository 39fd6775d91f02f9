import type { FeatureRoute } from '../../navigation/index.ts';

export const transferRoutes: FeatureRoute[] = [];
