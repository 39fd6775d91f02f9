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

const CURSOR_PATTERN = new RegExp(
  `^\\d{1,15}\\.[\\w-]+(?:(?:\\.\\d{1,15}){${TABLE_NAMES.length}})?$`,
);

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
  return {
    commit: { version: Number(version), token },
    tableVersions: mapTables((table) => Number(versions[TABLE_NAMES.indexOf(table)] ?? version)),
  };
}
