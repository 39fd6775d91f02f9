import type { RowByTable, TableName } from '@village-planner/domain';
import type { Account, Invite } from '@village-planner/domain/wire';
import type { Kysely } from 'kysely';
import type {
  AppleGrant,
  OpRecord,
  SessionRecord,
  UploadKey,
  WorldHead,
} from '../service/store.ts';

/** The tables that devices receive have one column for each field of their row, plus `version`. */
type SyncedTables = { [Table in TableName]: RowByTable[Table] & { version: number } };

export interface Tables extends SyncedTables {
  worldHeads: WorldHead & { worldId: string };
  commits: { worldId: string; version: number; token: string };
  ops: OpRecord & { worldId: string };
  invites: Invite;
  accounts: Account & { appleKey: string };
  sessions: SessionRecord;
  appleGrants: AppleGrant & { userId: string };
  snapshotChunks: UploadKey & { chunkIndex: number; content: string; expiresAt: number };
  tickets: { key: string; value: string; expiresAt: number };
  attempts: { key: string; count: number; expiresAt: number };
}

export type Database = Kysely<Tables>;
