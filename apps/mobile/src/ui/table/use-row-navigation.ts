import { useState } from 'react';
import { useScreenKeyListener } from '../keyboard/use-shortcut.ts';
import { findAdjacentRowId, type RowCursor } from './row-cursor.ts';

const ARROW_OFFSETS: Readonly<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

export interface RowNavigation {
  activeRowId: string | undefined;
  /** The row that shows its amount field. */
  editedRowId: string | undefined;
  startEditing: (rowId: string) => void;
  stopEditing: () => void;
}

/**
 * Arrows move between `rowIds`. Enter, also in the search field, edits the active row or else the
 * first. Escape stops editing, then leaves the rows. `onReveal` must scroll the row into view.
 */
export function useRowNavigation(
  rowIds: readonly string[],
  onReveal: (rowId: string) => void,
): RowNavigation {
  const [storedCursor, setCursor] = useState<RowCursor>();
  const cursor = storedCursor && rowIds.includes(storedCursor.rowId) ? storedCursor : undefined;
  // A row that a filter removed must not take the focus when it returns.
  if (storedCursor && !cursor) setCursor(undefined);

  const stopEditing = () => setCursor((current) => current && { ...current, isEditing: false });

  function moveCursor(offset: number, isEditing: boolean): boolean {
    const rowId = findAdjacentRowId(rowIds, cursor?.rowId, offset);
    if (rowId === undefined) return false;
    setCursor({ rowId, isEditing });
    onReveal(rowId);
    return true;
  }

  useScreenKeyListener(({ key, target, isRepeat, blurTarget }) => {
    const offset = ARROW_OFFSETS[key];
    if (offset && (target !== 'input' || cursor?.isEditing)) {
      // Enter would otherwise press the focused control instead of editing the row.
      if (target === 'control') blurTarget();
      return moveCursor(offset, false);
    }
    if (key === 'Enter' && !isRepeat && (target === 'search' || target === 'none')) {
      return moveCursor(0, true);
    }
    if (key === 'Escape' && cursor) {
      setCursor(cursor.isEditing ? { ...cursor, isEditing: false } : undefined);
      return true;
    }
    // After a change of the search text, Enter edits the first match.
    if (target === 'search') setCursor(undefined);
    return false;
  });

  return {
    activeRowId: cursor?.rowId,
    editedRowId: cursor?.isEditing ? cursor.rowId : undefined,
    startEditing: (rowId) => setCursor({ rowId, isEditing: true }),
    stopEditing,
  };
}
