import { removeChatFormatting } from './chat-text.ts';
import { removeIrrelevantText } from './copied-text.ts';
import { reviewFormerNames } from './names/former-names.ts';
import { isMatched, isRecognized } from './names/match-name.ts';
import { IMPORT_LIMITS } from './rows/limits.ts';
import type { ListRefusal, ParsedList, ParsedRow } from './rows/types.ts';
import { isJson, readJsonList } from './tables/read-json.ts';
import { readTable } from './tables/read-table.ts';
import { splitSections, type Section } from './tables/sections.ts';
import type { ReadContext } from './typed/create-row.ts';
import { hasAmount } from './typed/read-entry.ts';
import { readTypedLines } from './typed/read-lines.ts';

const SCHEMATIC_NAME_PATTERN = /\.(litematic|schem|schematic|nbt|mcstructure)$/i;
const WORKBOOK_NAME_PATTERN = /\.(xlsx?|xlsm|ods|numbers)$/i;
// The first bytes of gzip, which holds every schematic format, decoded as UTF-8.
const GZIP_SIGNATURE = '\u001f\ufffd';
const CODE_FENCE_PATTERN = /^```[a-z]*$/gm;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
const VERTICAL_BORDER_PATTERN = /[│┃║]/g;
/** A blank line, a table's border, a row of empty cells, a link, or Excel's "sep=;". */
const CONTENTLESS_LINE_PATTERN = /^([\s+\-=_|:,;"\u2500-\u257f]*|https?:\S+|\s?sep=.)$/;
const QUOTED_TITLE_PATTERN = /(?:^|\s)'(.+)'/;
const TOTALS_LABEL_PATTERN =
  /^\W{0,3}((grand |sub-?)?total(s|es)?|sum|suma)( (de )?(general|total|blocks?|items?|bloques|objetos|materials|materiales))?( count)?\W{0,3}$/i;

/** Why a file need not even be opened, if its name or size tells. */
export function findFileRefusal(file: { name: string; size: number }): ListRefusal | undefined {
  if (SCHEMATIC_NAME_PATTERN.test(file.name)) return 'schematic';
  if (WORKBOOK_NAME_PATTERN.test(file.name)) return 'workbook';
  return file.size > IMPORT_LIMITS.fileBytes ? 'tooLarge' : undefined;
}

function isTotalsRow(line: Section['lines'][number]): boolean {
  return (
    typeof line !== 'string' &&
    TOTALS_LABEL_PATTERN.test(line.find((cell) => /\D/.test(cell)) ?? '')
  );
}

function readSection({ headings, lines: allLines }: Section, context: ReadContext) {
  const lines = allLines.filter((line) => !isTotalsRow(line));
  const table = readTable(
    headings,
    lines.filter((line) => typeof line !== 'string'),
    context,
  );
  const typed = readTypedLines(
    lines.filter((line) => typeof line === 'string'),
    context,
  );
  const tableRows = table.rowsByLine.values();
  const typedRows = typed.rowsByLine.values();
  const rows = lines
    .flatMap((line) => (typeof line === 'string' ? typedRows : tableRows).next().value ?? [])
    .filter((row) => isMatched(row) || !TOTALS_LABEL_PATTERN.test(row.name));
  const hasTitle =
    headings === undefined &&
    typeof lines[0] === 'string' &&
    !TOTALS_LABEL_PATTERN.test(typed.title?.split(':')[0] ?? '');
  const isGameExport = headings?.includes('Available') === true;
  return {
    title: hasTitle ? typed.title : undefined,
    rows: isGameExport ? rows : reviewFormerNames(rows),
    questions: table.questions,
  };
}

/** A line above a table's header is a caption, unless it reads as an entry. */
function isEntry(row: ParsedRow): boolean {
  return hasAmount(row) && (isRecognized(row) || /^\d{1,3}x? \p{L}/u.test(row.text));
}

export function parseList(input: string, context: ReadContext): ParsedList | ListRefusal {
  if (input.length > IMPORT_LIMITS.fileBytes) return 'tooLarge';
  if (input.startsWith(GZIP_SIGNATURE)) return 'schematic';
  if (input.includes('\0')) return 'notText';

  const text = removeChatFormatting(input).replace(CODE_FENCE_PATTERN, '');
  if (isJson(text.trim())) return readJsonList(text.trim(), context);
  const lines = removeIrrelevantText(text)
    .replace(VERTICAL_BORDER_PATTERN, '|')
    .split(LINE_BREAK_PATTERN)
    .filter((line) => !CONTENTLESS_LINE_PATTERN.test(line));
  if (lines.length > IMPORT_LIMITS.rows) return 'tooManyRows';

  const { preamble, sections } = splitSections(lines, context);
  const captions = readTypedLines(preamble, context);
  const isPlacement = preamble.some((line) => line.includes("for placement '"));
  const lists = sections.map((section) => readSection(section, { ...context, isPlacement }));
  const rows = [
    ...captions.rowsByLine.flat().filter(isEntry),
    ...lists.flatMap((list) => list.rows),
  ];
  if (rows.length > IMPORT_LIMITS.rows) return 'tooManyRows';
  const quotedTitle = preamble
    .map((line) => QUOTED_TITLE_PATTERN.exec(line.slice(0, IMPORT_LIMITS.rowLength))?.[1])
    .find(Boolean);
  const questionsById = new Map(
    lists.flatMap((list) => list.questions).map((question) => [question.id, question]),
  );
  return {
    title: quotedTitle ?? captions.title ?? lists[0]?.title,
    rows,
    questions: [...questionsById.values()],
    isIngredientList: false,
  };
}
