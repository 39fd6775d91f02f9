// A separate entry point, because importing arktype is too slow for the app's start-up.
import { type } from 'arktype';
import type { CatalogItem } from '../items/index.ts';

const itemFileSchema = type({
  id: /^[a-z0-9_]+:[a-z0-9_]+$/,
  packId: 'string > 0',
  nameEn: 'string > 0',
  nameEs: 'string > 0',
  isModelTranslated: 'boolean',
  stackSize: '1 <= number.integer <= 64',
  gameVersions: 'string[] > 0',
  mentionCount: 'number.integer >= 0',
  'gameNames?': { '[string]': 'string[] > 0' },
}).array();

/** Validates the content of `data/items/<pack>.json`. */
export function parseItemFile(content: unknown): CatalogItem[] {
  return itemFileSchema.assert(content);
}
