import type { FeatureRoute } from '../../navigation/index.ts';

export const listsRoutes: FeatureRoute[] = [];
