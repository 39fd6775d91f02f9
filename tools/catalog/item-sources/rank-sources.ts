import type { Candidate, PackContext, SourceDraft } from './context.ts';
import { matchesId, OVERWORLD } from './rules.ts';

/** The order in which a player turns to the ways of getting an item. */
const METHODS = [
  'crop',
  'block',
  'mob',
  'silkTouch',
  'occasionalBlock',
  'trade',
  'barter',
  'occasionalMob',
  'archaeology',
  'chest',
  'fishing',
  'wanderingTrade',
  'other',
  'unobtainable',
] as const;

function getMethod({ kind, tool, isOccasional, level }: SourceDraft): (typeof METHODS)[number] {
  if (isOccasional) return kind === 'mob' ? 'occasionalMob' : 'occasionalBlock';
  if (kind === 'trade' && level === undefined) return 'wanderingTrade';
  if (tool === 'silk_touch') return 'silkTouch';
  return kind === 'ore' ? 'block' : kind;
}

/** The sources of one item, the usual way first. */
export function rankSources(
  { rules }: PackContext,
  candidates: readonly Candidate[],
): SourceDraft[] {
  const isUsual = ({ itemId, source }: Candidate) =>
    matchesId(rules.usualItemsByOrigin?.[source.from ?? ''], itemId);
  const getMethodRank = ({ source }: Candidate) => METHODS.indexOf(getMethod(source));
  const dropsItself = ({ itemId, source }: Candidate) => source.from === itemId;
  const isInOverworld = ({ source }: Candidate) => source.dimension === OVERWORLD;
  return candidates
    .toSorted(
      (left, right) =>
        Number(isUsual(right)) - Number(isUsual(left)) ||
        getMethodRank(left) - getMethodRank(right) ||
        Number(dropsItself(right)) - Number(dropsItself(left)) ||
        right.chance - left.chance ||
        Number(isInOverworld(right)) - Number(isInOverworld(left)),
    )
    .map(({ source }) => source);
}
