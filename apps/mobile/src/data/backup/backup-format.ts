// A backup is one JSON object. Each element of its `chunks` stands on a line of its own, so that the
// file can be written and read with one chunk in memory:
//
//   {"format":"village-planner-backup","version":2,"createdAt":…,"favorites":[…],"chunks":[
//   {"selfMemberId":"local","worlds":[…]}
//   ,{"lists":[…]}
//   ]}

export const FORMAT_NAME = 'village-planner-backup';
/** Raise it with any change that an older app would misread, and keep reading every older version. */
export const FORMAT_VERSION = 2;

export const HEADER_END = ',"chunks":[';
export const FOOTER = ']}';

/** The limit for a file that must be parsed whole, because an editor has reformatted it. */
export const MAX_UNSTREAMED_MEGABYTES = 200;

export type BackupRefusal = 'tooLarge' | 'notBackup' | 'newerVersion' | 'damaged';

export class BackupRefusedError extends Error {
  readonly reason: BackupRefusal;

  constructor(reason: BackupRefusal) {
    super(`Backup refused with reason ${reason}.`);
    this.name = 'BackupRefusedError';
    this.reason = reason;
  }
}

export type JsonReviver = (key: string, value: unknown) => unknown;

export function parseJson(
  text: string,
  refusal: BackupRefusal,
  reviveValue?: JsonReviver,
): unknown {
  try {
    return JSON.parse(text, reviveValue);
  } catch {
    throw new BackupRefusedError(refusal);
  }
}
