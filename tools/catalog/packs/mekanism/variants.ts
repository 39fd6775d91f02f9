import { qualifyName } from '../../recipes/draft-builders.ts';
import {
  readItemData,
  type VariantContext,
  type VariantDraft,
  type VariantRules,
} from '../../recipes/variant-rules.ts';

// From 26.4, all modules are one item, as are all upgrades. Each keeps the id that it had before.

const UPGRADE = 'mekanism:upgrade';

/** The one type that never was an item of its own. */
const XP_UPGRADE = `${UPGRADE}/xp_containment`;

function listTypedItemIds(data: string): string[] {
  const [, kind, namespace, path] = /mekanism:(module|upgrade)_type:(\w+):(\w+)/.exec(data) ?? [];
  if (kind === undefined) return [];
  return [path === 'xp_containment' ? XP_UPGRADE : `${namespace}:${kind}_${path}`];
}

function listTypedItems({ names, listRecipeFiles }: VariantContext): VariantDraft[] {
  const getName = (itemId: string) =>
    itemId === XP_UPGRADE
      ? qualifyName(names.getItemName(UPGRADE), names.getName('upgrade.mekanism.xp_containment'))
      : names.getItemName(itemId);
  return ['minecraft:crafting_shaped', 'mekanism:mek_data']
    .flatMap(listRecipeFiles)
    .map((file) => file.get('result'))
    .flatMap((result) =>
      listTypedItemIds(readItemData(result)).map((id) => ({
        id,
        baseItemId: result.get('id').asId(),
        name: getName(id),
      })),
    );
}

export const variantRules: VariantRules = {
  listVariants: listTypedItems,
  listVariantIds: (_itemId, data) => listTypedItemIds(data),
};
