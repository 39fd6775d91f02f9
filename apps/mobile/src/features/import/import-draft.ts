import { getCustomItemKey, isCustomItemId } from '@village-planner/catalog/items';
import {
  readMaterialList,
  type FileAnswers,
  type ImportedList,
  type ImportRow,
  type ListRefusal,
  type MatchContext,
} from '@village-planner/catalog/material-lists';

export type RowCorrection = Pick<ImportRow, 'index'> &
  Partial<Pick<ImportRow, 'itemId' | 'quantity' | 'isAmbiguous' | 'isSkipped'>>;

interface DraftInput {
  readonly text: string;
  readonly fileName?: string | undefined;
  readonly answers?: FileAnswers;
  readonly corrections?: readonly RowCorrection[];
}

/** A list that was read, and what the player has decided about it. Nothing of it is stored yet. */
export interface ImportDraft extends DraftInput {
  readonly answers: FileAnswers;
  /** Kept apart from `list`, so that they outlast reading the text again. */
  readonly corrections: readonly RowCorrection[];
  readonly list: ImportedList;
}

export async function readDraft(
  { text, fileName, answers = {}, corrections = [] }: DraftInput,
  matchContext: MatchContext,
): Promise<ImportDraft | ListRefusal> {
  const result = await readMaterialList(text, matchContext, answers);
  if (!result.ok) return result.reason;
  const title = result.list.title ?? fileName?.replace(/\.\w+$/, '');
  return { text, fileName, answers, corrections, list: { ...result.list, title } };
}

/** Gives custom items whose names differ only in letter case or spacing the first such id. */
function mergeCustomItems(corrections: readonly RowCorrection[]): RowCorrection[] {
  const itemIdsByKey = new Map<string, string>();
  return corrections.map((correction) => {
    if (!correction.itemId || !isCustomItemId(correction.itemId)) return correction;
    const key = getCustomItemKey(correction.itemId);
    const itemId = itemIdsByKey.get(key) ?? correction.itemId;
    itemIdsByKey.set(key, itemId);
    return { ...correction, itemId };
  });
}

export function listCorrectedRows({ list, corrections }: ImportDraft): ImportRow[] {
  const rows = [...list.rows];
  for (const correction of mergeCustomItems(corrections)) {
    const row = rows[correction.index];
    if (row) rows[correction.index] = { ...row, ...correction };
  }
  return rows;
}
