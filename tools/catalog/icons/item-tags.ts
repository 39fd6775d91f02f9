import { type } from 'arktype';
import type { Archive } from '../sources/index.ts';

const tagSchema = type({ values: type('string').or({ id: 'string' }).array() });
const CATEGORY_TAG_PATTERN = /^data\/(?:minecraft|forge|c)\/tags\/items?\/(\w+)/;

/** Maps item ids to the standard tags that list them, reduced to a category: `c:ingots/tin` is `ingots`. */
export function readTagCategories(archives: readonly Archive[]): Map<string, string[]> {
  const categoriesByItemId = new Map<string, string[]>();
  for (const archive of archives) {
    for (const path of archive.listPaths('data/')) {
      const category = CATEGORY_TAG_PATTERN.exec(path)?.[1];
      if (category === undefined) continue;
      for (const member of tagSchema.assert(archive.readJson(path)).values) {
        const itemId = typeof member === 'string' ? member : member.id;
        categoriesByItemId.set(itemId, [...(categoriesByItemId.get(itemId) ?? []), category]);
      }
    }
  }
  return categoriesByItemId;
}
