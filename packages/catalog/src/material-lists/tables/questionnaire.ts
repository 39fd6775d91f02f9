import { IMPORT_LIMITS } from '../rows/limits.ts';
import type { ColumnLabel, FileAnswers, FileQuestion } from '../rows/types.ts';
import type { AmountColumn } from './amount-columns.ts';
import { formatCells } from './cells.ts';
import type { ColumnGroup } from './columns.ts';

type Columns = readonly AmountColumn[];

const MAX_LABEL_LENGTH = 40;

/** Tables side by side share their headings, and so their questions. */
function getColumnKey({ heading, index }: AmountColumn): string {
  return heading.slice(0, MAX_LABEL_LENGTH) || String(index + 1);
}

/** Each `ask` function records its question and returns the player's answer, if there is one. */
export function createQuestionnaire(group: ColumnGroup, answers: FileAnswers) {
  const questions: FileQuestion[] = [];

  function describeExample(columns: Columns) {
    const isFilled = (_: unknown, index: number) => columns.every(({ counts }) => counts[index]);
    const rowIndex = Math.max(group.nameColumn.cells.findIndex(isFilled), 0);
    const getCell = ({ cells }: { cells: readonly string[] }) => cells[rowIndex] ?? '';
    return {
      exampleRow: formatCells(group.columns.map(getCell)).slice(0, IMPORT_LIMITS.rowLength),
      createLabel: (column: AmountColumn): ColumnLabel => ({
        index: group.columns.filter(
          ({ index, content }) => index < column.index && content !== 'blank',
        ).length,
        heading: column.heading.slice(0, MAX_LABEL_LENGTH),
        exampleCell: getCell(column).slice(0, MAX_LABEL_LENGTH),
      }),
    };
  }

  function askColumns(kind: 'amountColumns' | 'progressColumns', sums: readonly Columns[]) {
    const { exampleRow, createLabel } = describeExample(sums.flat());
    const id = `${kind}:${[...new Set(sums.flat().map(getColumnKey))].join(',')}`;
    const columnSets = sums.map((columns) => columns.map(createLabel));
    // Columns may share a heading, so an option is identified by its position.
    const options = sums.map((_, index) => String(index + 1));
    questions.push({ id, kind, exampleRow, options, columnSets });
    return sums[options.indexOf(answers[id] ?? '')];
  }

  function askAboutColumn<
    Option extends Extract<FileQuestion, { column: unknown }>['options'][number],
  >(
    kind: 'meaning' | 'unit',
    column: AmountColumn,
    options: readonly Option[],
  ): Option | undefined {
    const { exampleRow, createLabel } = describeExample([column]);
    const id = `${kind}:${getColumnKey(column)}`;
    questions.push({ id, kind, exampleRow, options, column: createLabel(column) });
    return options.find((option) => option === answers[id]);
  }

  return { questions, askColumns, askAboutColumn };
}
