// prettier-ignore
const FAMILY_GROUPS = [
  ['oak', 'spruce', 'birch', 'jungle', 'acacia', 'dark_oak', 'mangrove', 'cherry', 'pale_oak',
    'bamboo', 'crimson', 'warped'],
  ['white', 'light_gray', 'gray', 'black', 'brown', 'red', 'orange', 'yellow', 'lime', 'green',
    'cyan', 'light_blue', 'blue', 'purple', 'magenta', 'pink'],
  ['stone', 'cobblestone', 'andesite', 'diorite', 'granite', 'deepslate', 'cobbled_deepslate',
    'tuff', 'blackstone', 'sandstone', 'red_sandstone'],
] as const;

/** A wood, color or stone, as it appears in item ids. */
export type Family = (typeof FAMILY_GROUPS)[number][number];

/** Whether a world has the item. */
type ItemPredicate = (itemId: string) => boolean;

/** Words that name the same shape in different woods: an oak log is a crimson stem. */
const EQUIVALENT_SHAPES = [
  ['log', 'stem', 'block'],
  ['wood', 'hyphae'],
  ['boat', 'raft'],
  ['sapling', 'propagule', 'fungus'],
];

/** Keeps red mushrooms out of the reds, although brown mushrooms exist. */
const MIN_COUNTERPART_COUNT = 2;

// Longest first, so that `dark_oak_log` is dark oak and not oak.
const FAMILIES_BY_LENGTH = FAMILY_GROUPS.flat().sort((left, right) => right.length - left.length);

function createWordPattern(word: string): RegExp {
  return new RegExp(`([:_])${word}(?=_|$)`);
}

/** The longest family names in the id; `oak` inside `dark_oak` does not count. */
function listNamedFamilies(itemId: string): Family[] {
  const families: Family[] = [];
  let remainder = itemId;
  for (const family of FAMILIES_BY_LENGTH) {
    if (!remainder.includes(family) || !createWordPattern(family).test(remainder)) continue;
    families.push(family);
    remainder = remainder.replace(createWordPattern(family), '$1');
  }
  return families;
}

export function listSiblingFamilies(family: Family): Family[] {
  const group: readonly Family[] =
    FAMILY_GROUPS.find((families) => families.some((member) => member === family)) ?? [];
  return group.filter((member) => member !== family);
}

/** The id of the same shape in `toFamily`, if the world has one. */
export function findCounterpart(
  itemId: string,
  fromFamily: Family,
  toFamily: Family,
  hasItem: ItemPredicate,
): string | undefined {
  const swappedId = itemId.replace(createWordPattern(fromFamily), `$1${toFamily}`);
  if (swappedId === itemId) return undefined;
  const prefix = swappedId.slice(0, swappedId.lastIndexOf('_') + 1);
  const shapes =
    EQUIVALENT_SHAPES.find((words) => words.includes(swappedId.slice(prefix.length))) ?? [];
  return [swappedId, ...shapes.map((shape) => prefix + shape)].find((id) => hasItem(id));
}

export function findFamily(itemId: string, hasItem: ItemPredicate): Family | undefined {
  return listNamedFamilies(itemId).find(
    (family) =>
      listSiblingFamilies(family).filter((sibling) =>
        findCounterpart(itemId, family, sibling, hasItem),
      ).length >= MIN_COUNTERPART_COUNT,
  );
}
