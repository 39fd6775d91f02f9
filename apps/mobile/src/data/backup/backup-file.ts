import { findSnapshotProblem } from '@village-planner/domain';
import {
  itemIdSchema,
  timestampSchema,
  uuidSchema,
  worldSnapshotSchema,
  type ParseResult,
} from '@village-planner/domain/validation';
import { type } from 'arktype';
import type { PickedFile, TextFile } from '../../platform/file-types.ts';

const FORMAT_NAME = 'village-planner-backup';
/** Raise it with any change that an older app would misread, and keep reading every older version. */
const FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 200;

const envelopeSchema = type({ format: type.unit(FORMAT_NAME), version: 'number.integer >= 1' });

const backupSchema = type({
  '+': 'delete',
  createdAt: timestampSchema,
  worlds: type({
    /** The member whose entries were this device's own. */
    selfMemberId: uuidSchema.or('"local"'),
    snapshot: worldSnapshotSchema,
  }).array(),
  favorites: type({ itemId: itemIdSchema, addedAt: timestampSchema }).array(),
});

export type Backup = typeof backupSchema.infer;
export type BackupRefusal = 'tooLarge' | 'notBackup' | 'newerVersion' | 'damaged';

export function createBackupFile(backup: Backup): TextFile {
  const date = new Date(backup.createdAt);
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return {
    name: `${FORMAT_NAME}-${dateText}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...backup }),
  };
}

export async function readBackupFile(
  file: PickedFile,
): Promise<ParseResult<Backup, BackupRefusal>> {
  if (file.size > MAX_BACKUP_MEGABYTES * 1024 * 1024) return { ok: false, reason: 'tooLarge' };
  const text = await file.text();
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    return { ok: false, reason: text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup' };
  }
  if (!envelopeSchema.allows(content)) return { ok: false, reason: 'notBackup' };
  if (content.version > FORMAT_VERSION) return { ok: false, reason: 'newerVersion' };

  const backup = backupSchema(content);
  if (
    backup instanceof type.errors ||
    backup.worlds.some(({ snapshot }) => findSnapshotProblem(snapshot))
  ) {
    return { ok: false, reason: 'damaged' };
  }
  return { ok: true, value: backup };
}
