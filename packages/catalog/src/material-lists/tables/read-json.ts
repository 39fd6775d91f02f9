import { IMPORT_LIMITS } from '../rows/limits.ts';
import type { ListRefusal, ParsedList } from '../rows/types.ts';
import type { ReadContext } from '../typed/create-row.ts';
import { readTable } from './read-table.ts';

// A checklist's "[ ] 64 stone" is not JSON; JSON under a comment line is.
const JSON_PATTERN = /^(\{|\[\s*\{|\[\s*\]$)|\n[ \t]*"(items|Materials|RawItem)" ?:/;

/** The keys that may hold each column of Litematica's table. */
const KEYS_BY_HEADING = {
  Item: ['id', 'Item', 'RawItem', 'item', 'name'],
  Total: ['count', 'Total', 'TotalEstimate', 'total', 'amount', 'quantity'],
  Missing: ['Missing', 'missing'],
  Available: ['Available', 'available'],
};

export function isJson(text: string): boolean {
  return JSON_PATTERN.test(text);
}

/** The value of the first of `keys` that `container` has. */
function getField(container: unknown, ...keys: string[]): unknown {
  if (typeof container !== 'object' || container === null) return undefined;
  return keys
    .map((key): unknown => Reflect.get(container, key))
    .find((value) => value !== undefined);
}

function getText(container: unknown, ...keys: string[]): string {
  const value = getField(container, ...keys);
  if (typeof value !== 'number') return typeof value === 'string' ? value.trim() : '';
  // In JSON, 1.125 is a fraction. A fourth decimal keeps it from being read as 1,125.
  return Number.isInteger(value) ? String(value) : value.toFixed(4);
}

/** Reads Litematica's custom, full and raw JSON exports. */
export function readJsonList(text: string, context: ReadContext): ParsedList | ListRefusal {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    return 'invalidJson';
  }
  const mainEntries = Array.isArray(root)
    ? root
    : getField(root, 'items', 'Materials', 'materials');
  if (!Array.isArray(mainEntries)) return 'unknownJson';
  const entries: unknown[] = [mainEntries, getField(root, 'customItems') ?? []].flat();
  if (entries.length > IMPORT_LIMITS.rows) return 'tooManyRows';
  const cellRows = entries.map((entry) => {
    const [name, ...amounts] = Object.values(KEYS_BY_HEADING).map((keys) =>
      getText(entry, ...keys),
    );
    return [name || '?', ...amounts];
  });
  const { rowsByLine, questions } = readTable(Object.keys(KEYS_BY_HEADING), cellRows, context);
  return {
    title: getText(root, 'name', 'Name') || undefined,
    rows: rowsByLine.flat(),
    questions,
    isIngredientList: getField(entries[0], 'RawItem') !== undefined,
  };
}
