import type { ListKind } from '@village-planner/domain';
import type { ListSummary } from '../../data/store/queries/lists.ts';
import { splitIntoRows } from '../../ui/index.ts';
import { LIST_KINDS } from './list-kinds.ts';

export type SectionRow = { key: string } & (
  | { type: 'heading'; kind: ListKind; listCount: number }
  | { type: 'archiveHeading'; listCount: number }
  | { type: 'cards'; summaries: ListSummary[] }
);

/** A heading for each kind of list, also an empty one, and then the archived lists. */
export function createSectionRows(
  summaries: readonly ListSummary[],
  columnCount: number,
  isArchiveOpen: boolean,
): SectionRow[] {
  const createCardRows = (section: string, sectionSummaries: ListSummary[]) =>
    splitIntoRows(sectionSummaries, columnCount).map((row, index): SectionRow => ({
      key: `${section} ${index}`,
      type: 'cards',
      summaries: row,
    }));

  const rows: SectionRow[] = [];
  for (const kind of LIST_KINDS) {
    const kindSummaries = summaries.filter(({ list }) => list.kind === kind && !list.archived);
    rows.push({ key: kind, type: 'heading', kind, listCount: kindSummaries.length });
    rows.push(...createCardRows(kind, kindSummaries));
  }

  const archivedSummaries = summaries.filter(({ list }) => list.archived);
  if (archivedSummaries.length === 0) return rows;
  rows.push({ key: 'archive', type: 'archiveHeading', listCount: archivedSummaries.length });
  return isArchiveOpen ? [...rows, ...createCardRows('archive', archivedSummaries)] : rows;
}
