import { isCustomItemId, type ItemCatalog } from '@village-planner/catalog/items';
import {
  assessRemainder,
  compareLines,
  isAnswered,
  reviewImport,
  type ListLine,
  type ProgressOptions,
  type UpdateOptions,
} from '@village-planner/catalog/material-lists';
import { listCorrectedRows, type ImportDraft } from './import-draft.ts';

export type ImportChoices = ProgressOptions & UpdateOptions;

const DEFAULT_CHOICES = {
  countsPlaced: true,
  countsInventory: true,
  takesProgress: false,
  removesAbsent: false,
};

/** What saving `draft` would do to a list that has `existingLines`. */
export function planImport(
  draft: ImportDraft,
  existingLines: readonly ListLine[],
  playerChoices: Partial<ImportChoices>,
  catalog: ItemCatalog,
) {
  const rows = listCorrectedRows(draft);
  const review = reviewImport(rows, catalog, { ...DEFAULT_CHOICES, ...playerChoices });
  const remainder = assessRemainder(existingLines, review.lines, draft.text);
  const mayBeRemainder = remainder !== 'no';
  const isRemainder = mayBeRemainder && (playerChoices.isRemainder ?? remainder === 'likely');
  const choices: ImportChoices = { ...DEFAULT_CHOICES, ...playerChoices, isRemainder };

  // A skipped or unsettled row is still in the file, and no export of the game holds a custom item.
  const fileItemIds = new Set(rows.map(({ itemId }) => itemId));
  const changes = compareLines(existingLines, review.lines, choices).map((change) =>
    change.kind === 'absent' && (fileItemIds.has(change.itemId) || isCustomItemId(change.itemId))
      ? { ...change, kind: 'unchanged' as const }
      : change,
  );
  const hasOpenQuestion = draft.list.questions.some(
    (question) => !isAnswered(question, draft.answers),
  );
  return { rows, review, changes, choices, mayBeRemainder, hasOpenQuestion };
}
