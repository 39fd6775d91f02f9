import type { FeatureRoute } from '../../navigation/index.ts';

export const sharingRoutes: FeatureRoute[] = [];
