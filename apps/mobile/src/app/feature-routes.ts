import { activityRoutes } from '../features/activity/routes.ts';
import { catalogRoutes } from '../features/catalog/routes.ts';
import { guidesRoutes } from '../features/guides/routes.ts';
import { itemDetailRoutes } from '../features/item-detail/routes.ts';
import { listsRoutes } from '../features/lists/routes.ts';
import { settingsRoutes } from '../features/settings/routes.ts';
import { sharingRoutes } from '../features/sharing/routes.ts';
import { totalsRoutes } from '../features/totals/routes.ts';
import { transferRoutes } from '../features/transfer/routes.ts';
import { worldsRoutes } from '../features/worlds/routes.ts';
import type { FeatureRoute } from '../navigation/index.ts';

export const FEATURE_ROUTES: readonly FeatureRoute[] = [
  ...worldsRoutes,
  ...listsRoutes,
  ...totalsRoutes,
  ...activityRoutes,
  ...catalogRoutes,
  ...itemDetailRoutes,
  ...guidesRoutes,
  ...transferRoutes,
  ...sharingRoutes,
  ...settingsRoutes,
];
