import { getIconRef } from '@village-planner/catalog/icons';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import type { Verb } from '../verb.ts';

export const verb: Verb = {
  usage: 'items',
  run({ scope }) {
    return loadItemCatalog()
      .listItems(scope)
      .map(({ id, packId, nameEn, nameEs }) => ({
        id,
        packId,
        nameEn,
        nameEs,
        iconRef: getIconRef(id),
      }));
  },
};
