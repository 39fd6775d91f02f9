import { getItemPath } from '@village-planner/catalog/items';

/**
 * Tests the regular expression `pattern` against whole words of the item's path, so that `axe`
 * matches `steel_axe` but not `steel_pickaxe`.
 */
export function containsWords(itemId: string, pattern: string): boolean {
  return new RegExp(`(?:^|_)(?:${pattern})(?:_|$)`).test(getItemPath(itemId));
}
