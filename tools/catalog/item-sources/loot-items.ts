import { getItemPath, resolveItemId } from '@village-planner/catalog/items';
import { getNamespace } from '../recipes/draft-builders.ts';
import type { JsonNode } from '../recipes/parsing/json-node.ts';
import type { PackContext } from './context.ts';
import { getTypeName, listFields } from './data-pack.ts';

const ENCHANTED_BOOK = 'minecraft:enchanted_book';
const BOOK_IDS = ['minecraft:book', ENCHANTED_BOOK];
const ENCHANTMENT_LEVELS = [1, 2, 3, 4, 5];

function getVariantId(baseItemId: string, variantId: string): string {
  return `${getNamespace(variantId)}:${getItemPath(baseItemId)}/${getItemPath(variantId)}`;
}

/** Undefined when `lootFunction` leaves the item's identity as it is. */
function listVariantIds(
  { data }: PackContext,
  itemId: string,
  lootFunction: JsonNode,
): string[] | undefined {
  const typeName = getTypeName(lootFunction);
  if (typeName === 'set_potion') return [getVariantId(itemId, lootFunction.get('id').asId())];
  // Before explorer maps had ids of their own, they were made from an empty map.
  if (typeName === 'exploration_map' && itemId === 'minecraft:map') return ['minecraft:filled_map'];
  if (!BOOK_IDS.includes(itemId)) return undefined;

  const enchantments = lootFunction.find('options', 'enchantments');
  const getBookId = (enchantmentId: string, level: unknown) =>
    getVariantId(ENCHANTED_BOOK, `${enchantmentId}_${String(level)}`);
  switch (typeName) {
    case 'enchant_with_levels':
      return [ENCHANTED_BOOK];
    case 'set_enchantments':
      return listFields(enchantments).map(([id, level]) => getBookId(id, level.value));
    case 'enchant_randomly':
      return [
        ENCHANTED_BOOK,
        ...data
          .resolveIds('enchantment', enchantments)
          .flatMap((id) => ENCHANTMENT_LEVELS.map((level) => getBookId(id, level))),
      ];
    default:
      return undefined;
  }
}

/** The catalog items that `lootFunctions` can make of the game's item `gameId`. */
export function listResultItemIds(
  context: PackContext,
  gameId: string,
  lootFunctions: readonly JsonNode[],
): string[] {
  const itemId = resolveItemId(gameId);
  const variantIds = lootFunctions
    .map((lootFunction) => listVariantIds(context, itemId, lootFunction))
    .find((ids) => ids !== undefined);
  return (variantIds ?? [itemId]).filter((id) => context.itemIds.has(id));
}
