import type { TableName } from '@village-planner/domain';
import type { Account, Invite } from '@village-planner/domain/wire';
import type {
  AppleGrant,
  OpRecord,
  RowChange,
  SessionRecord,
  UploadKey,
  WorldHead,
} from '@village-planner/server/service/store.ts';

export interface MemoryWorld {
  changesByTable: Record<TableName, Map<string, RowChange>>;
  opRecords: Map<string, OpRecord>;
  tokensByVersion: Map<number, string>;
}

export function createMemoryState() {
  return {
    heads: new Map<string, WorldHead>(),
    worlds: new Map<string, MemoryWorld>(),
    accounts: new Map<string, Account>(),
    appleKeys: new Map<string, { userId: string }>(),
    sessions: new Map<string, SessionRecord>(),
    appleGrants: new Map<string, AppleGrant & { userId: string }>(),
    invites: new Map<string, Invite>(),
    tickets: new Map<string, { value: string; expiresAt: number }>(),
    attempts: new Map<string, { count: number; expiresAt: number }>(),
    chunks: new Map<string, UploadKey & { index: number; json: string; expiresAt: number }>(),
  };
}

export type MemoryState = ReturnType<typeof createMemoryState>;

/** Changes maps and records how to revert each change. */
export class UndoLog {
  private readonly undoSteps: (() => void)[] = [];

  setEntry<Key, Value>(map: Map<Key, Value>, key: Key, value: Value): void {
    this.recordEntry(map, key);
    map.set(key, value);
  }

  /** Returns the deleted value. */
  deleteEntry<Key, Value>(map: Map<Key, Value>, key: Key): Value | undefined {
    const value = map.get(key);
    this.recordEntry(map, key);
    map.delete(key);
    return value;
  }

  deleteEntries<Key, Value>(map: Map<Key, Value>, isMatch: (value: Value) => boolean): void {
    for (const [key, value] of map) {
      if (isMatch(value)) this.deleteEntry(map, key);
    }
  }

  rollBack(): void {
    for (const undoStep of this.undoSteps.reverse()) undoStep();
  }

  private recordEntry<Key, Value>(map: Map<Key, Value>, key: Key): void {
    const value = map.get(key);
    this.undoSteps.push(() => (value === undefined ? map.delete(key) : map.set(key, value)));
  }
}
