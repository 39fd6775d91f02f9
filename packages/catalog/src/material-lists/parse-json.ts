import { IMPORT_LIMITS } from './limits.ts';
import { convertRecords, type MaterialRecord } from './records.ts';
import type { ListRefusal, ParsedList } from './types.ts';

// A checklist's "[ ] 64 stone" is not JSON; JSON under a comment line is.
const JSON_PATTERN = /^(\{|\[\s*\{|\[\s*\]$)|\n[ \t]*"(items|Materials|RawItem)" ?:/;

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
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function createRecord(entry: unknown): MaterialRecord {
  const name = getText(entry, 'id', 'Item', 'RawItem');
  const total = getText(entry, 'count', 'Total', 'TotalEstimate');
  // In JSON, 1.125 is a fraction. The exponent keeps it from being read as 1,125.
  const isNumber = typeof getField(entry, 'count', 'Total', 'TotalEstimate') === 'number';
  return {
    text: `${name || '?'}: ${total || '?'}`,
    names: [name],
    total: isNumber && total.includes('.') ? Number(total).toExponential() : total,
    missing: getText(entry, 'Missing'),
    inventory: getText(entry, 'Available'),
  };
}

/** Reads Litematica's custom, full and raw JSON exports. */
export function parseJsonList(text: string): ParsedList | ListRefusal {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    return 'invalidJson';
  }
  const mainEntries = Array.isArray(root) ? root : getField(root, 'items', 'Materials');
  if (!Array.isArray(mainEntries)) return 'unknownJson';
  const entries: unknown[] = [mainEntries, getField(root, 'customItems') ?? []].flat();
  if (entries.length > IMPORT_LIMITS.rows) return 'tooManyRows';
  return {
    title: getText(root, 'name', 'Name') || undefined,
    rows: convertRecords(entries.map(createRecord)),
    isIngredientList: getField(entries[0], 'RawItem') !== undefined,
  };
}
