import type { LineChange, ReviewedRow } from '@village-planner/catalog/material-lists';
import { getRowPosition, type RowPosition } from '../../ui/index.ts';

type SectionName = 'toCheck' | 'matched' | LineChange['kind'];
type RowContent =
  | { type: 'row'; key: string; reviewedRow: ReviewedRow }
  | { type: 'change'; key: string; change: LineChange };

export type PreviewEntry =
  | { type: 'section'; key: SectionName; rowCount: number }
  | (RowContent & { position: RowPosition });

const CHANGE_KINDS = ['changed', 'added', 'absent', 'unchanged'] as const;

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

export function createRowSection(
  key: 'toCheck' | 'matched',
  rows: readonly ReviewedRow[],
): PreviewEntry[] {
  return createSection(
    key,
    rows.map((reviewedRow) => ({ type: 'row', key: String(reviewedRow.row.index), reviewedRow })),
  );
}

export function createChangeSections(changes: readonly LineChange[]): PreviewEntry[] {
  return CHANGE_KINDS.flatMap((kind) =>
    createSection(
      kind,
      changes
        .filter((change) => change.kind === kind)
        .map((change) => ({ type: 'change', key: change.itemId, change })),
    ),
  );
}
