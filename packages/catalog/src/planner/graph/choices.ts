/** The arguments of a `plan.choose` op. A null `choice` restores the default. */
export interface PlanChoiceEntry {
  readonly subject: string;
  readonly choice: string | null;
}

export interface PlanChoices {
  /** A recipe id or `GATHER_SOURCE`. */
  readonly sourceByResourceId: ReadonlyMap<string, string>;
  readonly memberByIngredientKey: ReadonlyMap<string, string>;
  readonly farmedItemIds: ReadonlySet<string>;
  readonly ownedStationIds: ReadonlySet<string>;
  readonly hasSilkTouch: boolean;
}

/** The source that means "I will gather this". Every recipe id has a colon, so none equals it. */
export const GATHER_SOURCE = 'gather';

const SOURCE_PREFIX = 'source ';
const MEMBER_PREFIX = 'member ';
const FARM_PREFIX = 'farm ';
const STATION_PREFIX = 'station ';
const SILK_TOUCH_SUBJECT = 'silkTouch';
const YES = 'yes';

/** Every world owns these without saying so. */
export const BASIC_STATION_IDS = ['minecraft:crafting_table', 'minecraft:furnace'];

/** `source` is a recipe id, `GATHER_SOURCE`, or null for the default. */
export function createSourceChoice(resourceId: string, source: string | null): PlanChoiceEntry {
  return { subject: SOURCE_PREFIX + resourceId, choice: source };
}

export function createMemberChoice(
  ingredientKey: string,
  memberId: string | null,
): PlanChoiceEntry {
  return { subject: MEMBER_PREFIX + ingredientKey, choice: memberId };
}

export function createFarmChoice(itemId: string, hasFarm: boolean): PlanChoiceEntry {
  return { subject: FARM_PREFIX + itemId, choice: hasFarm ? YES : null };
}

export function createStationChoice(itemId: string, isOwned: boolean): PlanChoiceEntry {
  return { subject: STATION_PREFIX + itemId, choice: isOwned ? YES : null };
}

export function createSilkTouchChoice(hasSilkTouch: boolean): PlanChoiceEntry {
  return { subject: SILK_TOUCH_SUBJECT, choice: hasSilkTouch ? YES : null };
}

function indexChoices(entries: readonly PlanChoiceEntry[], prefix: string): Map<string, string> {
  const choiceByKey = new Map<string, string>();
  for (const { subject, choice } of entries) {
    if (choice !== null && subject.startsWith(prefix)) {
      choiceByKey.set(subject.slice(prefix.length), choice);
    }
  }
  return choiceByKey;
}

export function parseChoices(entries: readonly PlanChoiceEntry[]): PlanChoices {
  return {
    sourceByResourceId: indexChoices(entries, SOURCE_PREFIX),
    memberByIngredientKey: indexChoices(entries, MEMBER_PREFIX),
    farmedItemIds: new Set(indexChoices(entries, FARM_PREFIX).keys()),
    ownedStationIds: new Set([
      ...BASIC_STATION_IDS,
      ...indexChoices(entries, STATION_PREFIX).keys(),
    ]),
    hasSilkTouch: entries.some(
      ({ subject, choice }) => subject === SILK_TOUCH_SUBJECT && choice !== null,
    ),
  };
}
