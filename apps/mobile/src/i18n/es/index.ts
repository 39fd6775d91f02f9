import { activity } from './activity.ts';
import { catalog } from './catalog.ts';
import { common } from './common.ts';
import { favorites } from './favorites.ts';
import { group } from './group.ts';
import { guides } from './guides.ts';
import { itemDetail } from './item-detail.ts';
import { lists } from './lists.ts';
import { logging } from './logging.ts';
import { plan } from './plan.ts';
import { settings } from './settings.ts';
import { sharing } from './sharing.ts';
import { sources } from './sources.ts';
import { storage } from './storage.ts';
import { store } from './store.ts';
import { transfer } from './transfer.ts';
import { worlds } from './worlds.ts';

export const es = {
  activity,
  catalog,
  common,
  favorites,
  group,
  guides,
  itemDetail,
  lists,
  logging,
  plan,
  settings,
  sharing,
  sources,
  storage,
  store,
  transfer,
  worlds,
};
