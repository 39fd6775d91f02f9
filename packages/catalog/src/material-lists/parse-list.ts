import { IMPORT_LIMITS } from './limits.ts';
import { isJson, parseJsonList } from './parse-json.ts';
import { parseTypedList } from './parse-lines.ts';
import { parseTable } from './parse-table.ts';
import type { ListRefusal, ParsedList } from './types.ts';

const SCHEMATIC_NAME_PATTERN = /\.(litematic|schem|schematic|nbt|mcstructure)$/i;
const WORKBOOK_NAME_PATTERN = /\.(xlsx?|xlsm|ods|numbers)$/i;
// The first bytes of gzip, which holds every schematic format, decoded as UTF-8.
const GZIP_SIGNATURE = '\u001f\ufffd';
const CODE_FENCE_PATTERN = /^```[a-z]*$/gm;
/** A blank line, a table's border, a row of empty cells, or Excel's "sep=;". */
const CONTENTLESS_LINE_PATTERN = /^([\s+\-=_|:,;"]*|sep=.)$/;

/** Why a file need not even be opened, if its name or size tells. */
export function findFileRefusal(file: { name: string; size: number }): ListRefusal | undefined {
  if (SCHEMATIC_NAME_PATTERN.test(file.name)) return 'schematic';
  if (WORKBOOK_NAME_PATTERN.test(file.name)) return 'workbook';
  return file.size > IMPORT_LIMITS.fileBytes ? 'tooLarge' : undefined;
}

export function parseList(input: string): ParsedList | ListRefusal {
  if (input.length > IMPORT_LIMITS.fileBytes) return 'tooLarge';
  if (input.startsWith(GZIP_SIGNATURE)) return 'schematic';
  if (input.includes('\0')) return 'notText';

  const text = input.replace(CODE_FENCE_PATTERN, '');
  if (isJson(text.trim())) return parseJsonList(text.trim());
  const lines = text.split(/[\r\n]+/).filter((line) => !CONTENTLESS_LINE_PATTERN.test(line));
  if (lines.length > IMPORT_LIMITS.rows) return 'tooManyRows';
  const list = parseTable(lines) ?? parseTypedList(lines);
  return list.rows.length > IMPORT_LIMITS.rows ? 'tooManyRows' : list;
}
