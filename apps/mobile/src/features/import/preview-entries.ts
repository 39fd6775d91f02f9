import type { ItemCatalog } from '@village-planner/catalog/items';
import {
  countTarget,
  type LineChange,
  type ReviewedRow,
} from '@village-planner/catalog/material-lists';
import { getRowPosition, type RowPosition } from '../../ui/index.ts';
import type { ImportDraft } from './import-draft.ts';

type RowSectionName = 'toCheck' | 'remembered' | 'matched';
type SectionName = RowSectionName | LineChange['kind'];
type RowContent =
  | { type: 'row'; key: string; reviewedRow: ReviewedRow }
  | { type: 'change'; key: string; change: LineChange };

export type PreviewEntry =
  | { type: 'section'; key: SectionName; rowCount: number }
  | (RowContent & { position: RowPosition });

const CHANGE_KINDS = ['changed', 'ahead', 'added', 'absent', 'unchanged'] as const;

function createSection(key: SectionName, contents: readonly RowContent[]): PreviewEntry[] {
  if (contents.length === 0) return [];
  return [
    { type: 'section', key, rowCount: contents.length },
    ...contents.map((content, index) => ({
      ...content,
      position: getRowPosition(index, contents.length),
    })),
  ];
}

function createRowSection(key: RowSectionName, rows: readonly ReviewedRow[]): PreviewEntry[] {
  return createSection(
    key,
    rows.map((reviewedRow) => ({ type: 'row', key: String(reviewedRow.row.index), reviewedRow })),
  );
}

function createChangeSections(changes: readonly LineChange[]): PreviewEntry[] {
  return CHANGE_KINDS.flatMap((kind) =>
    createSection(
      kind,
      changes
        .filter((change) => change.kind === kind)
        .map((change) => ({ type: 'change', key: change.itemId, change })),
    ),
  );
}

/** With `changes`, the matched rows are shown by what they do to the existing list. */
export function createPreviewEntries(
  draft: ImportDraft,
  reviewedRows: readonly ReviewedRow[],
  changes: readonly LineChange[] | undefined,
  catalog: ItemCatalog,
): PreviewEntry[] {
  // A corrected row stays in its section, so that the player sees what it became.
  const sectionNames = draft.list.rows.map((row): RowSectionName => {
    const isReady =
      row.itemId !== null && typeof countTarget(row, catalog.getStackSize(row.itemId)) === 'number';
    if (reviewedRows[row.index]?.status === 'unresolved' || !(isReady || row.isSkipped))
      return 'toCheck';
    return row.isRemembered ? 'remembered' : 'matched';
  });
  const createSectionOf = (name: RowSectionName) =>
    createRowSection(
      name,
      reviewedRows.filter(({ row }) => sectionNames[row.index] === name),
    );
  return [
    ...createSectionOf('toCheck'),
    ...createSectionOf('remembered'),
    ...(changes ? createChangeSections(changes) : createSectionOf('matched')),
  ];
}
