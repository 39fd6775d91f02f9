import type { OpInput } from '@village-planner/domain';
import { itemIdSchema } from '@village-planner/domain/validation';
import type { ImportRow, MatchContext } from '../rows/types.ts';
import { normalizeName } from '../rows/words.ts';

const SKIP_CHOICE = 'skip';
const MAX_SUBJECT_LENGTH = 400;

function createSubject(name: string): string {
  return `name ${normalizeName(name)}`;
}

/** Applies the world's earlier answer for the row's name. */
export function applyRememberedName(
  row: ImportRow,
  { choices, preferredItemIds }: MatchContext,
): ImportRow {
  const isSettled = row.itemId !== null && preferredItemIds?.has(row.itemId) !== false;
  const choice = isSettled ? undefined : choices?.get(createSubject(row.name));
  if (choice === undefined) return row;
  if (choice === SKIP_CHOICE) {
    return row.itemId === null ? { ...row, isSkipped: true, isRemembered: true } : row;
  }
  // An answer that replaces a matched item holds only where the replacement is in use.
  const isApplicable =
    itemIdSchema.allows(choice) && (row.itemId === null || preferredItemIds?.has(choice));
  return isApplicable ? { ...row, itemId: choice, isRemembered: true } : row;
}

function findAnswer(original: ImportRow, { itemId, isSkipped }: ImportRow): string | undefined {
  if (isSkipped) {
    const isUnmatched = original.itemId === null || original.isRemembered;
    return isUnmatched && !original.isSkipped ? SKIP_CHOICE : undefined;
  }
  return itemId === null || itemId === original.itemId ? undefined : itemId;
}

/** The ops that store what the player chose for each name. `rows` are `originalRows`, corrected. */
export function createRememberOps(
  originalRows: readonly ImportRow[],
  rows: readonly ImportRow[],
): OpInput[] {
  const choices = new Map<string, string>();
  for (const row of rows) {
    const choice = findAnswer(originalRows[row.index] ?? row, row);
    if (choice && normalizeName(row.name) !== '') choices.set(createSubject(row.name), choice);
  }
  return [...choices]
    .filter(([subject]) => subject.length <= MAX_SUBJECT_LENGTH)
    .map(([subject, choice]) => ({ kind: 'plan.choose', args: { subject, choice } }));
}
