import type {
  ActivityEvent,
  HistoryRange,
  Job,
  List,
  LookupFieldByTable,
  MaterialLine,
  Member,
  RowByTable,
  RowSet,
  RowSource,
  TableName,
  World,
} from '@village-planner/domain';
import type { Account, Invite, OpResult } from '@village-planner/domain/wire';

/** The server's counters for one world. Its row is the world's lock. */
export interface WorldHead {
  /** The `seq` of the last op. */
  seq: number;
  /** The greatest server time of any commit. No stored `at` exceeds it. */
  clock: number;
  /** The version of the last commit. Each row that a commit changes takes a version of its own. */
  version: number;
  /** Random for each commit, so that a restored database cannot repeat a cursor. */
  token: string;
  /** The snapshot upload that created the world. */
  uploadId: string;
}

export interface RowChange {
  table: TableName;
  version: number;
  row: RowByTable[TableName];
}

export type TableVersions = Record<TableName, number>;
export type OpRecord = OpResult & { actorId: string };
export type ActivityPosition = Pick<ActivityEvent, 'createdAt' | 'order'>;

export interface Commit {
  head: WorldHead;
  changes: RowChange[];
  opRecords: OpRecord[];
}

export interface StateRequest {
  opIds: string[];
  versions: number[];
}

export interface WorldState {
  head: WorldHead;
  /** The user ids of the present members. */
  memberIds: string[];
  /** The results of those requested `opIds` that are stored. */
  opResults: OpResult[];
  /** Those requested `versions` that are commits. */
  commits: Pick<WorldHead, 'version' | 'token'>[];
}

/** The rows of one world. No method reads or writes another world. */
export interface WorldRepository extends RowSource {
  readonly worldId: string;
  /** In a write transaction this first locks the world, until the transaction ends. */
  readState(request: StateRequest): Promise<WorldState | undefined>;
  /** Returns false if the world exists. */
  insertHead(head: WorldHead): Promise<boolean>;
  saveCommit(commit: Commit): Promise<void>;
  fetchRowsByField<Table extends keyof LookupFieldByTable>(
    table: Table,
    field: LookupFieldByTable[Table],
    values: string[],
    limit?: number,
  ): Promise<RowByTable[Table][]>;
  /** Stops counting at `limit`. */
  countEntriesInRanges(ranges: HistoryRange[], limit: number): Promise<number>;
  /** Returns the rows newer than `after`, in `TABLE_NAMES` order and then by version. */
  listChanges(after: TableVersions, limit: number): Promise<RowChange[]>;
  /** Returns the lists that are not deleted, by `order`. */
  listLists(): Promise<List[]>;
  /** Returns the lines that are not removed, by `order`. */
  listLines(listId: string): Promise<Pick<RowSet, 'materialLines' | 'taskLines'>>;
  /** Returns the member's jobs that are not released. */
  listMemberJobs(memberId: string): Promise<Job[]>;
  /** Returns the events older than `before` that are not undone, newest first. */
  listActivity(
    before: ActivityPosition,
    limit: number,
    types?: readonly ActivityEvent['type'][],
  ): Promise<ActivityEvent[]>;
  /** Returns the invites that are neither revoked nor expired, newest first. */
  listLiveInvites(now: number): Promise<Invite[]>;
  revokeInvites(codes: string[]): Promise<void>;
  deleteAllRows(): Promise<void>;
}

export interface SessionRecord {
  id: string;
  userId: string;
  /** Counts the rotations of the session's refresh token. */
  generation: number;
  createdAt: number;
  expiresAt: number;
}

export interface AppleGrant {
  clientId: string;
  encryptedRefreshToken: string;
}

/** To avoid deadlocks, lock an account before its worlds, and worlds in `worldId` order. */
export interface AccountRepository {
  /** In a write transaction this locks the account, until the transaction ends. */
  findAccount(userId: string): Promise<Account | undefined>;
  /** Locks as `findAccount` does. */
  findAppleAccount(appleKey: string): Promise<Account | undefined>;
  /** Does nothing if an account has `appleKey`. */
  insertAccount(account: Account, appleKey: string): Promise<void>;
  renameAccount(userId: string, displayName: string): Promise<void>;
  /** Also deletes the account's sessions, Apple grants and staged chunks. */
  deleteAccount(userId: string): Promise<void>;
  findSession(id: string): Promise<SessionRecord | undefined>;
  saveSession(session: SessionRecord): Promise<void>;
  deleteSession(id: string): Promise<void>;
  deleteSessionsCreatedBefore(userId: string, time: number): Promise<void>;
  listAppleGrants(userId: string): Promise<AppleGrant[]>;
  saveAppleGrant(userId: string, grant: AppleGrant): Promise<void>;
  /** Returns present and former memberships, by `worldId`. */
  listMemberships(userId: string): Promise<Member[]>;
  /** Returns the account's worlds that are not deleted, oldest first. */
  listWorlds(userId: string): Promise<World[]>;
  /** Searches only the worlds of which the account is a present member. */
  findLines(userId: string, lineId: string): Promise<MaterialLine[]>;
}

export interface InviteRepository {
  findInvite(code: string): Promise<Invite | undefined>;
  /** Returns false if the code exists. */
  insertInvite(invite: Invite): Promise<boolean>;
}

export interface UploadKey {
  userId: string;
  worldId: string;
  uploadId: string;
}

/** Records that expire. */
export interface TemporaryRepository {
  saveTicket(key: string, value: string, expiresAt: number): Promise<void>;
  /** Deletes the ticket and returns its value, unless it has expired. */
  takeTicket(key: string, now: number): Promise<string | undefined>;
  /** Increments the counter, or restarts it with `expiresAt` if it has expired. */
  incrementAttempts(
    key: string,
    now: number,
    expiresAt: number,
  ): Promise<{ count: number; expiresAt: number }>;
  decrementAttempts(key: string): Promise<void>;
  saveChunk(key: UploadKey, index: number, json: string, expiresAt: number): Promise<void>;
  listChunkIndexes(key: UploadKey): Promise<number[]>;
  /** Returns the account's uploads that have an unexpired chunk. */
  listUploads(userId: string, now: number): Promise<UploadKey[]>;
  deleteUpload(key: UploadKey): Promise<void>;
  /** Deletes the chunk and returns its JSON. */
  takeChunk(key: UploadKey, index: number): Promise<string | undefined>;
  /** Deletes expired tickets, attempt counters, chunks, sessions and invites. */
  deleteExpiredRecords(now: number): Promise<void>;
  /** Returns the deleted worlds whose last commit precedes `time`. */
  listWorldIdsDeletedBefore(time: number): Promise<string[]>;
}

export interface Transaction {
  accounts: AccountRepository;
  invites: InviteRepository;
  temporary: TemporaryRepository;
  getWorld(worldId: string): WorldRepository;
}

export type TransactionMode = 'read' | 'write';

export interface Store {
  /** A `read` transaction sees one snapshot. A transaction whose `action` throws is rolled back. */
  runTransaction<Result>(
    mode: TransactionMode,
    action: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** One query, outside any transaction, because it precedes every authenticated request. */
  hasSession(id: string): Promise<boolean>;
}
