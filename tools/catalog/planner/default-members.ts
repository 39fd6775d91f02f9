import { BASE_PACK_ID, findPackOfItem } from '@village-planner/catalog/items';
import type { Ingredient, Recipe } from '@village-planner/catalog/recipes';
import type { MergedRules } from './rules.ts';

const COLOR_PATTERN =
  /(?<=[:_])(white|orange|magenta|light_blue|yellow|lime|pink|light_gray|gray|cyan|purple|blue|brown|green|dark_red|red|black|aqua)(_|$)/;
/** A dyeing recipe accepts every other color. */
const MIN_COLOR_COUNT = 15;

function getColor(itemId: string): string | undefined {
  return COLOR_PATTERN.exec(itemId)?.[1];
}

/** True when `ingredient` is the recipe's own product in other colors. */
export function isRecolorIngredient(recipe: Recipe, { members }: Ingredient): boolean {
  const productId = recipe.outputs[0]?.resourceId;
  if (members.length < MIN_COLOR_COUNT || !productId || !getColor(productId)) return false;
  const family = productId.replace(COLOR_PATTERN, '');
  return members.some((id) => id !== productId && id.replace(COLOR_PATTERN, '') === family);
}

/** The member that a pack names, or of a set of colors the undyed or white one. */
export function findEverydayMember(
  rules: MergedRules,
  { members }: Ingredient,
): string | undefined {
  for (const pattern of rules.everydayMembers) {
    const memberId = members.find((id) => pattern.test(id));
    if (memberId) return memberId;
  }
  if (new Set(members.map(getColor)).size < MIN_COLOR_COUNT) return undefined;
  const whiteId = members.find((id) => getColor(id) === 'white');
  const packId = findPackOfItem(whiteId ?? members[0])?.id;
  return members.find((id) => !getColor(id) && findPackOfItem(id)?.id === packId) ?? whiteId;
}

/** The member that a plan takes when nothing chooses one. A mod's recipe takes no other mod's item. */
export function getDefaultMember(
  rules: MergedRules,
  recipe: Recipe,
  ingredient: Ingredient,
): string {
  const { members } = ingredient;
  if (members.length === 1) return members[0];
  const defaultId = findEverydayMember(rules, ingredient) ?? members[0];
  const isOwnMember = (id: string) =>
    [BASE_PACK_ID, recipe.packId].includes(findPackOfItem(id)?.id ?? '');
  return [defaultId, ...members].find(isOwnMember) ?? defaultId;
}
