// A separate entry point, because importing arktype is too slow for the app's start-up.
import { type } from 'arktype';
import { DEFAULT_STACK_SIZE, type CatalogItem } from '../items/index.ts';

const itemFileSchema = type({
  packId: 'string > 0',
  /** Each distinct list of game versions. An item's `versionList` is an index into this table. */
  versionLists: 'string[][]',
  items: type({
    id: /^[a-z0-9_]{1,64}:[a-z0-9_/]{1,160}$/,
    nameEn: 'string > 0',
    nameEs: 'string > 0',
    'isModelTranslated?': 'boolean',
    'stackSize?': '1 <= number.integer <= 64',
    versionList: 'number.integer >= 0',
    'mentionCount?': 'number.integer >= 0',
    'gameNames?': { '[string]': 'string[] > 0' },
    'variant?': { baseItemId: 'string', 'color?': /^#[0-9a-f]{6}$/ },
  }).array(),
});

export type ItemFile = typeof itemFileSchema.infer;

/** Validates and decodes the content of `data/items/<pack>.json`. */
export function parseItemFile(content: unknown): CatalogItem[] {
  const { packId, versionLists, items } = itemFileSchema.assert(content);
  return items.map((row) => ({
    id: row.id,
    packId,
    nameEn: row.nameEn,
    nameEs: row.nameEs,
    isModelTranslated: row.isModelTranslated ?? false,
    stackSize: row.stackSize ?? DEFAULT_STACK_SIZE,
    gameVersions: versionLists[row.versionList] ?? [],
    mentionCount: row.mentionCount ?? 0,
    gameNames: row.gameNames,
    variant: row.variant,
  }));
}
