import { CUSTOM_ITEM_PREFIX } from '@village-planner/domain';

const RENAMES = [
  { formerId: 'minecraft:grass', id: 'minecraft:short_grass', formerVersions: ['1.20.1'] },
  { formerId: 'minecraft:scute', id: 'minecraft:turtle_scute', formerVersions: ['1.20.1'] },
  { formerId: 'minecraft:chain', id: 'minecraft:iron_chain', formerVersions: ['1.20.1', '1.21.1'] },
  { formerId: 'mekanism:upgrade_gas', id: 'mekanism:upgrade_chemical', formerVersions: ['1.20.1'] },
];
const RENAMES_BY_FORMER_ID = new Map(RENAMES.map((rename) => [rename.formerId, rename]));
const RENAMES_BY_ID = new Map(RENAMES.map((rename) => [rename.id, rename]));

/** The newest id of a renamed item; any other id unchanged. */
export function resolveItemId(itemId: string): string {
  return RENAMES_BY_FORMER_ID.get(itemId)?.id ?? itemId;
}

export function findFormerItemId(itemId: string): string | undefined {
  return RENAMES_BY_ID.get(itemId)?.formerId;
}

/** The id by which the game itself knows the item in `gameVersion`. */
export function getItemIdInVersion(itemId: string, gameVersion: string): string {
  const rename = RENAMES_BY_ID.get(itemId);
  return rename?.formerVersions.includes(gameVersion) ? rename.formerId : itemId;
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
