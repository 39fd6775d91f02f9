import type { PlanChoiceEntry } from './types.ts';

const SOURCE_PREFIX = 'source ';
const MEMBER_PREFIX = 'member ';

/** The source that means "I will gather this". Every recipe id has a colon, so none equals it. */
export const GATHER_SOURCE = 'gather';

export interface PlanChoices {
  /** A recipe id or `GATHER_SOURCE`. */
  readonly sourceByResourceId: ReadonlyMap<string, string>;
  readonly memberByIngredientKey: ReadonlyMap<string, string>;
}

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
  };
}
