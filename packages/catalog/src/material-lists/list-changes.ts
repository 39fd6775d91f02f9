import type { OpInput } from '@village-planner/domain';
import type { ListLine } from './types.ts';

export interface LineChange extends ListLine {
  /** `absent`: the list has the line and the file does not. */
  readonly kind: 'added' | 'changed' | 'unchanged' | 'absent';
  readonly previousTarget: number;
}

/** How each line stands after the import. An existing line keeps its `have`. */
export function compareLines(
  existingLines: readonly ListLine[],
  importedLines: readonly ListLine[],
): LineChange[] {
  const existingByItemId = new Map(existingLines.map((line) => [line.itemId, line]));
  const importedItemIds = new Set(importedLines.map((line) => line.itemId));
  const importedChanges = importedLines.map((line): LineChange => {
    const existing = existingByItemId.get(line.itemId);
    if (!existing) return { ...line, kind: 'added', previousTarget: 0 };
    const kind = existing.target === line.target ? 'unchanged' : 'changed';
    return { ...line, kind, have: existing.have, previousTarget: existing.target };
  });
  const absentChanges = existingLines
    .filter(({ itemId }) => !importedItemIds.has(itemId))
    .map(({ itemId, target, have }): LineChange => ({
      itemId,
      target,
      have,
      kind: 'absent',
      previousTarget: target,
    }));
  return [...importedChanges, ...absentChanges];
}

/** Removals come first, so that they make room under the list's line limit. */
export function createImportOps(
  listId: string,
  changes: readonly LineChange[],
  { removesAbsent }: { removesAbsent: boolean },
): OpInput[] {
  const removeOps = changes
    .filter(({ kind }) => removesAbsent && kind === 'absent')
    .map(({ itemId }): OpInput => ({ kind: 'line.remove', args: { listId, itemId } }));
  const putOps = changes
    .filter(({ kind }) => kind === 'added' || kind === 'changed')
    .map(({ itemId, target, have }): OpInput => ({
      kind: 'line.put',
      args: { listId, itemId, target, initialHave: have },
    }));
  return [...removeOps, ...putOps];
}
