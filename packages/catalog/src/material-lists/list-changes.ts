import { getRemaining, type OpInput } from '@village-planner/domain';
import type { ListLine } from './rows/types.ts';
import { isOwnExport } from './write-list.ts';

export interface UpdateOptions {
  /** Raises an existing line's progress to the file's. It never lowers any. */
  readonly takesProgress: boolean;
  /** The file's amounts are what the existing lines still lack, so their targets stay. */
  readonly isRemainder: boolean;
  readonly removesAbsent: boolean;
}

export interface LineChange extends ListLine {
  /** `ahead`: only the file's progress differs. `absent`: the file lacks the list's line. */
  readonly kind: 'added' | 'changed' | 'ahead' | 'unchanged' | 'absent';
  readonly previous: ListLine | undefined;
  /** The progress that the file shows. */
  readonly fileHave: number;
}

/** What tools and spreadsheets call a list that the player did not name. */
const PLACEHOLDER_TITLE_PATTERN =
  /^(unnamed|untitled|sin (nombre|t[ií]tulo)|(sheet|book|hoja|libro) ?\d*|materials?( list)?|(lista de )?materiales|lista?)$/i;

function compareLine(
  line: ListLine,
  previous: ListLine | undefined,
  options: UpdateOptions,
): LineChange {
  if (!previous) return { ...line, kind: 'added', previous, fileHave: line.have };
  const target = options.isRemainder ? previous.target : line.target;
  const fileHave = options.isRemainder ? Math.max(target - getRemaining(line), 0) : line.have;
  const isAhead = fileHave > previous.have;
  const note = previous.note || line.note;
  return {
    itemId: line.itemId,
    target,
    have: isAhead && options.takesProgress ? fileHave : previous.have,
    ...(note && { note }),
    kind: target !== previous.target ? 'changed' : isAhead ? 'ahead' : 'unchanged',
    previous,
    fileHave,
  };
}

/** How each line stands after the import. */
export function compareLines(
  existingLines: readonly ListLine[],
  importedLines: readonly ListLine[],
  options: UpdateOptions,
): LineChange[] {
  const existingByItemId = new Map(existingLines.map((line) => [line.itemId, line]));
  const importedItemIds = new Set(importedLines.map((line) => line.itemId));
  const absentChanges = existingLines
    .filter(({ itemId }) => !importedItemIds.has(itemId))
    .map((previous): LineChange => {
      const { itemId, target, have } = previous;
      // A list of what is missing leaves out the finished lines.
      const kind = options.isRemainder ? 'unchanged' : 'absent';
      return { itemId, target, have, kind, previous, fileHave: 0 };
    });
  return [
    ...importedLines.map((line) => compareLine(line, existingByItemId.get(line.itemId), options)),
    ...absentChanges,
  ];
}

/**
 * Whether `importedLines` are what `existingLines` lack, or lacked before further progress. Lowered
 * targets can look the same, and are `possible`.
 */
export function assessRemainder(
  existingLines: readonly ListLine[],
  importedLines: readonly ListLine[],
  importedText: string,
): 'likely' | 'possible' | 'no' {
  const importedByItemId = new Map(importedLines.map((line) => [line.itemId, line]));
  const changedLines = existingLines.flatMap((line) => {
    const amount = importedByItemId.get(line.itemId)?.target ?? line.target;
    return amount === line.target
      ? []
      : { amount, target: line.target, remaining: getRemaining(line) };
  });
  const isPossible =
    changedLines.length > 0 &&
    importedLines.every(({ have }) => have === 0) &&
    changedLines.every(({ amount, target, remaining }) => amount >= remaining && amount < target);
  if (!isPossible) return 'no';
  const exactCount = changedLines.filter(({ amount, remaining }) => amount === remaining).length;
  return exactCount * 2 >= changedLines.length || isOwnExport(importedText) ? 'likely' : 'possible';
}

/** Whether a file that has a list's `title` is a newer export of the same build. */
export function isSameBuild(
  title: string,
  existingLines: readonly ListLine[],
  importedLines: readonly ListLine[],
): boolean {
  const existingTargets = new Map(existingLines.map(({ itemId, target }) => [itemId, target]));
  // Unrelated builds share a placeholder title and their common blocks, but hardly their amounts.
  const isPlaceholder = PLACEHOLDER_TITLE_PATTERN.test(title);
  const sharedCount = importedLines.filter(({ itemId, target }) =>
    isPlaceholder ? existingTargets.get(itemId) === target : existingTargets.has(itemId),
  ).length;
  const lineCounts = [existingLines.length, importedLines.length];
  return isPlaceholder
    ? sharedCount * 2 > Math.max(...lineCounts)
    : sharedCount * 2 >= Math.min(...lineCounts);
}

function createLineOps(
  listId: string,
  { itemId, target, have, note, previous }: LineChange,
): OpInput[] {
  const ops: OpInput[] = [];
  if (!previous) {
    ops.push({ kind: 'line.put', args: { listId, itemId, target, initialHave: have } });
  } else if (have !== previous.have) {
    ops.push({ kind: 'line.put', args: { listId, itemId, target, have } });
  } else if (target !== previous.target) {
    ops.push({ kind: 'line.put', args: { listId, itemId, target } });
  }
  if (note && note !== previous?.note)
    ops.push({ kind: 'line.update', args: { listId, itemId, note } });
  return ops;
}

/** Removals come first, so that they make room under the list's line limit. */
export function createImportOps(
  listId: string,
  changes: readonly LineChange[],
  { removesAbsent }: UpdateOptions,
): OpInput[] {
  const removeOps = changes
    .filter(({ kind }) => removesAbsent && kind === 'absent')
    .map(({ itemId }): OpInput => ({ kind: 'line.remove', args: { listId, itemId } }));
  return [...removeOps, ...changes.flatMap((change) => createLineOps(listId, change))];
}
