import { visitCatalogViews } from './catalog.ts';
import { visitGroupViews } from './group.ts';
import { visitImportViews } from './import.ts';
import { visitLineViews } from './lines.ts';
import { visitListViews } from './lists.ts';
import { visitPlanViews, visitVillageViews } from './plan.ts';
import { visitSettingsViews } from './settings.ts';
import { visitSharingViews } from './sharing.ts';
import { visitStorageViews } from './storage.ts';
import { visitWorldHomeViews } from './world-home.ts';
import { visitWorldViews } from './worlds.ts';

/** Together these open every screen and sheet. Add a new one to the scenario of its area. */
export const VIEW_SCENARIOS = {
  worlds: visitWorldViews,
  'World Home': visitWorldHomeViews,
  lists: visitListViews,
  'lines and tasks': visitLineViews,
  'Gather and Craft': visitPlanViews,
  'the whole village': visitVillageViews,
  'the catalog and guides': visitCatalogViews,
  'Storage and hauls': visitStorageViews,
  import: visitImportViews,
  'settings and backup': visitSettingsViews,
  'jobs, news and Activity': visitGroupViews,
  'sharing and the account': visitSharingViews,
};
