import type { OpInput } from '@village-planner/domain';
import { itemIdSchema } from '@village-planner/domain/validation';
import type { ImportRow, MatchContext } from '../rows/types.ts';
import { normalizeName } from '../rows/words.ts';

const SKIP_CHOICE = 'skip';
/** The limit of a choice and its subject, which are printable ASCII. */
const MAX_KEY_LENGTH = 400;

function createSubject(name: string): string {
  return `name ${encodeURIComponent(normalizeName(name))}`;
}

function decodeItemId(choice: string): string | undefined {
  try {
    return [decodeURIComponent(choice)].find((itemId) => itemIdSchema.allows(itemId));
  } catch {
    // Any member's device may have written the choice.
    return undefined;
  }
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
  const itemId = decodeItemId(choice);
  // An answer that replaces a matched item holds only where the replacement is in use.
  const isApplicable = itemId && (row.itemId === null || preferredItemIds?.has(itemId));
  return isApplicable ? { ...row, itemId, isRemembered: true } : row;
}

function findAnswer(original: ImportRow, { itemId, isSkipped }: ImportRow): string | undefined {
  if (isSkipped) {
    const isUnmatched = original.itemId === null || original.isRemembered;
    return isUnmatched && !original.isSkipped ? SKIP_CHOICE : undefined;
  }
  return itemId === null || itemId === original.itemId ? undefined : encodeURIComponent(itemId);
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
    .filter((keys) => keys.every((key) => key.length <= MAX_KEY_LENGTH))
    .map(([subject, choice]) => ({ kind: 'plan.choose', args: { subject, choice } }));
}
