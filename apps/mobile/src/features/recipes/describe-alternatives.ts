import type { Ingredient } from '@village-planner/catalog/recipes';
import type { TFunction } from 'i18next';

/** The first segment of a tag's path, which is the same in every namespace: `ores` in `#c:ores/tin`. */
const NAMED_TAG_GROUPS = [
  'planks',
  'logs',
  'wooden_slabs',
  'saplings',
  'leaves',
  'wool',
  'axes',
  'glass_panes',
  'glass',
  'stone',
  'stone_types',
  'ores',
  'dyes',
  'mushrooms',
  'ritual_candles',
  'floating_flowers',
] as const;

const SINGLE_TAG_PATTERN = /^#\w+:(\w+)[\w/]*$/;

/** "or 10 other planks" for a common tag, and "or 10 alternatives" for any other ingredient. */
export function describeAlternatives(
  { key, members }: Ingredient,
  t: TFunction<'itemDetail'>,
): string {
  const count = members.length - 1;
  const pathSegment = SINGLE_TAG_PATTERN.exec(key)?.[1];
  const tagGroup = NAMED_TAG_GROUPS.find((group) => group === pathSegment);
  return tagGroup && count > 1
    ? t(`tagMembers.${tagGroup}`, { total: count })
    : t('recipe.alternatives', { count });
}
