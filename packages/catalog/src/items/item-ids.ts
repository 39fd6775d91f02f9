import { CUSTOM_ITEM_PREFIX } from '@village-planner/domain';

const NEWEST_IDS: ReadonlyMap<string, string> = new Map([
  ['minecraft:grass', 'minecraft:short_grass'],
  ['minecraft:scute', 'minecraft:turtle_scute'],
  ['minecraft:chain', 'minecraft:iron_chain'],
  ['mekanism:upgrade_gas', 'mekanism:upgrade_chemical'],
]);

/** The newest id of a renamed item; any other id unchanged. */
export function resolveItemId(itemId: string): string {
  return NEWEST_IDS.get(itemId) ?? itemId;
}

const FORMER_IDS = new Map([...NEWEST_IDS].map(([formerId, newestId]) => [newestId, formerId]));

export function findFormerItemId(itemId: string): string | undefined {
  return FORMER_IDS.get(itemId);
}

export function isCustomItemId(itemId: string): boolean {
  return itemId.startsWith(CUSTOM_ITEM_PREFIX);
}

export function createCustomItemId(name: string): string {
  return CUSTOM_ITEM_PREFIX + name.trim();
}

/** The part after the namespace. */
export function getItemPath(itemId: string): string {
  return itemId.slice(itemId.indexOf(':') + 1);
}
