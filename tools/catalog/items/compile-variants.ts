import type { CatalogItem, ItemCatalog } from '@village-planner/catalog/items';
import type { NameLookup } from '../recipes/names/name-lookup.ts';
import { readRecipeFiles, type RecipeFile } from '../recipes/recipe-files.ts';
import type { VariantDraft, VariantRules } from '../recipes/variant-rules.ts';
import type { PackArchive } from '../sources/index.ts';
import { isObtainable, type ItemRules } from './item-rules.ts';

/** A variant as one version of its pack describes it. */
interface SourceVariant extends VariantDraft {
  readonly packId: string;
  readonly gameId: string;
  readonly gameVersion: string;
}

export function readVariants(
  archive: PackArchive,
  names: NameLookup,
  variantRules: VariantRules,
  itemRules: ItemRules,
): SourceVariant[] {
  const { packId, gameVersion } = archive;
  let recipeFiles: RecipeFile[] | undefined;
  function listRecipeFiles(type: string) {
    recipeFiles ??= readRecipeFiles(archive);
    return recipeFiles.map(({ file }) => file).filter((file) => file.find('type')?.value === type);
  }
  return (variantRules.listVariants?.({ archive, names, listRecipeFiles }) ?? [])
    .filter(({ id }) => isObtainable(id, gameVersion, itemRules))
    .map((draft) => ({
      ...draft,
      id: itemRules.aliases?.[draft.id] ?? draft.id,
      gameId: draft.id,
      packId,
      gameVersion,
    }));
}

/** Removes each variant whose original another pack has in the same game version. */
export function removeCopies(variants: readonly SourceVariant[]): SourceVariant[] {
  const keys = new Set(variants.map(({ gameVersion, gameId }) => `${gameVersion} ${gameId}`));
  return variants.filter(
    ({ gameVersion, gameId, originalId = gameId }) =>
      originalId === gameId || !keys.has(`${gameVersion} ${originalId}`),
  );
}

/**
 * Adds `variants`, given oldest version first, to a pack's `items`. A variant may continue an item
 * that had an id of its own in earlier versions.
 */
export function addVariants(
  items: readonly CatalogItem[],
  variants: readonly SourceVariant[],
  baseItems: ItemCatalog,
): CatalogItem[] {
  const itemById = new Map(items.map((item) => [item.id, item]));
  for (const { id, packId, baseItemId, name, color, gameVersion } of variants) {
    const earlier = itemById.get(id);
    const gameVersions = [...new Set([...(earlier?.gameVersions ?? []), gameVersion])];
    if (earlier && !earlier.variant) {
      itemById.set(id, { ...earlier, gameVersions });
      continue;
    }
    itemById.set(id, {
      id,
      packId,
      isModelTranslated: false,
      ...name,
      stackSize: baseItems.getStackSize(baseItemId),
      gameVersions,
      mentionCount: 0,
      variant: { baseItemId, color },
    });
  }
  return [...itemById.values()].sort((left, right) => (left.id < right.id ? -1 : 1));
}
