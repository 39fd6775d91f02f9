import { mapTables, TABLE_NAMES } from '@village-planner/domain';
import { ApiError } from './api-error.ts';
import type { TableVersions, WorldHead } from './store.ts';

type CommitId = Pick<WorldHead, 'version' | 'token'>;

export interface Cursor {
  /** The newest commit from which the device may hold a row. Null on the first pull. */
  commit: CommitId | null;
  /** For each table, the version up to which the device holds every row. */
  tableVersions: TableVersions;
}

const CURSOR_PATTERN = /^\d{1,15}\.[\w-]+(\.\d{1,15})*$/;

/** The tables in a cursor that a device stored with protocol version 1. */
const VERSION_1_TABLE_NAMES = [
  'worlds',
  'members',
  'lists',
  'materialLines',
  'taskLines',
  'stocks',
  'planChoices',
  'counterEntries',
  'activityEvents',
];

export function createCursorMismatchError(): ApiError {
  return new ApiError('CURSOR_MISMATCH', "cursor is not part of this world's history.");
}

/** `tableVersions` is omitted when the device holds every row of `commit`. */
export function encodeCursor(commit: CommitId, tableVersions?: TableVersions): string {
  const versions = tableVersions ? TABLE_NAMES.map((table) => tableVersions[table]) : [];
  return [commit.version, commit.token, ...versions].join('.');
}

export function decodeCursor(text: string | null): Cursor | undefined {
  if (text === null) return { commit: null, tableVersions: mapTables(() => 0) };
  if (!CURSOR_PATTERN.test(text)) return undefined;
  const [version, token = '', ...versions] = text.split('.');
  const tableLists: (readonly string[])[] = [[], TABLE_NAMES, VERSION_1_TABLE_NAMES];
  const tableNames = tableLists.find((names) => names.length === versions.length);
  if (!tableNames) return undefined;
  return {
    commit: { version: Number(version), token },
    tableVersions: mapTables((table) => Number(versions[tableNames.indexOf(table)] ?? version)),
  };
}
