import type {
  AccountRepository,
  InviteRepository,
  Store,
  TemporaryRepository,
  Transaction,
  UploadKey,
} from '@village-planner/server/service/store.ts';
import { createMemoryState, UndoLog, type MemoryState } from './memory-state.ts';
import { createMemoryWorldRepository, listTableRows } from './memory-world-repository.ts';

function createAccountRepository(state: MemoryState, undoLog: UndoLog): AccountRepository {
  const listMemberships = (userId: string) =>
    [...state.worlds.values()]
      .flatMap((world) => listTableRows(world, 'members'))
      .filter((member) => member.userId === userId)
      .sort((left, right) => left.worldId.localeCompare(right.worldId));
  const listJoinedWorlds = (userId: string) =>
    listMemberships(userId)
      .filter((member) => member.leftAt === null)
      .map((member) => state.worlds.get(member.worldId));

  return {
    findAccount: (userId) => Promise.resolve(state.accounts.get(userId)),
    findAppleAccount(appleKey) {
      const link = state.appleKeys.get(appleKey);
      return Promise.resolve(link && state.accounts.get(link.userId));
    },
    insertAccount(account, appleKey) {
      if (state.appleKeys.has(appleKey)) return Promise.resolve();
      undoLog.setEntry(state.appleKeys, appleKey, { userId: account.userId });
      undoLog.setEntry(state.accounts, account.userId, account);
      return Promise.resolve();
    },
    renameAccount(userId, displayName) {
      undoLog.setEntry(state.accounts, userId, { userId, displayName });
      return Promise.resolve();
    },
    deleteAccount(userId) {
      const { accounts, appleKeys, sessions, appleGrants, chunks } = state;
      for (const records of [accounts, appleKeys, sessions, appleGrants, chunks]) {
        undoLog.deleteEntries<string, { userId: string }>(
          records,
          (record) => record.userId === userId,
        );
      }
      return Promise.resolve();
    },
    findSession: (id) => Promise.resolve(state.sessions.get(id)),
    saveSession(session) {
      undoLog.setEntry(state.sessions, session.id, session);
      return Promise.resolve();
    },
    deleteSession(id) {
      undoLog.deleteEntry(state.sessions, id);
      return Promise.resolve();
    },
    deleteSessionsCreatedBefore(userId, time) {
      undoLog.deleteEntries(
        state.sessions,
        (session) => session.userId === userId && session.createdAt < time,
      );
      return Promise.resolve();
    },
    listAppleGrants: (userId) =>
      Promise.resolve([...state.appleGrants.values()].filter((grant) => grant.userId === userId)),
    saveAppleGrant(userId, grant) {
      undoLog.setEntry(state.appleGrants, `${userId} ${grant.clientId}`, { ...grant, userId });
      return Promise.resolve();
    },
    listMemberships: (userId) => Promise.resolve(listMemberships(userId)),
    listWorlds: (userId) =>
      Promise.resolve(
        listJoinedWorlds(userId)
          .flatMap((world) => listTableRows(world, 'worlds'))
          .filter((world) => !world.deleted)
          .sort((left, right) => left.createdAt - right.createdAt),
      ),
    findLines: (userId, lineId) =>
      Promise.resolve(
        listJoinedWorlds(userId)
          .flatMap((world) => listTableRows(world, 'materialLines'))
          .filter((line) => line.id === lineId),
      ),
  };
}

function createInviteRepository(state: MemoryState, undoLog: UndoLog): InviteRepository {
  return {
    findInvite: (code) => Promise.resolve(state.invites.get(code)),
    insertInvite(invite) {
      if (state.invites.has(invite.code)) return Promise.resolve(false);
      undoLog.setEntry(state.invites, invite.code, invite);
      return Promise.resolve(true);
    },
  };
}

function getChunkKey({ userId, worldId, uploadId }: UploadKey, index: number): string {
  return `${userId} ${worldId} ${uploadId} ${index}`;
}

function createTemporaryRepository(state: MemoryState, undoLog: UndoLog): TemporaryRepository {
  const { tickets, attempts, chunks, sessions, invites } = state;
  return {
    saveTicket(key, value, expiresAt) {
      undoLog.setEntry(tickets, key, { value, expiresAt });
      return Promise.resolve();
    },
    takeTicket(key, now) {
      const ticket = undoLog.deleteEntry(tickets, key);
      return Promise.resolve(ticket && now < ticket.expiresAt ? ticket.value : undefined);
    },
    incrementAttempts(key, now, expiresAt) {
      const stored = attempts.get(key);
      const counter =
        stored && now < stored.expiresAt
          ? { ...stored, count: stored.count + 1 }
          : { count: 1, expiresAt };
      undoLog.setEntry(attempts, key, counter);
      return Promise.resolve(counter);
    },
    decrementAttempts(key) {
      const stored = attempts.get(key);
      if (stored) undoLog.setEntry(attempts, key, { ...stored, count: stored.count - 1 });
      return Promise.resolve();
    },
    saveChunk(key, index, json, expiresAt) {
      undoLog.setEntry(chunks, getChunkKey(key, index), { ...key, index, json, expiresAt });
      return Promise.resolve();
    },
    listChunkIndexes: (key) =>
      Promise.resolve(
        [...chunks]
          .filter(([chunkKey, { index }]) => chunkKey === getChunkKey(key, index))
          .map(([, { index }]) => index),
      ),
    listUploads(userId, now) {
      const liveChunks = [...chunks.values()].filter(
        (chunk) => chunk.userId === userId && now < chunk.expiresAt,
      );
      const chunksByUpload = new Map(liveChunks.map((chunk) => [getChunkKey(chunk, 0), chunk]));
      return Promise.resolve([...chunksByUpload.values()]);
    },
    deleteUpload(key) {
      undoLog.deleteEntries(chunks, (chunk) => getChunkKey(chunk, 0) === getChunkKey(key, 0));
      return Promise.resolve();
    },
    takeChunk: (key, index) =>
      Promise.resolve(undoLog.deleteEntry(chunks, getChunkKey(key, index))?.json),
    deleteExpiredRecords(now) {
      for (const records of [tickets, attempts, chunks, sessions, invites]) {
        undoLog.deleteEntries<string, { expiresAt: number }>(
          records,
          ({ expiresAt }) => expiresAt <= now,
        );
      }
      return Promise.resolve();
    },
    listWorldIdsDeletedBefore: (time) =>
      Promise.resolve(
        [...state.heads]
          .filter(([, head]) => head.clock < time)
          .flatMap(([worldId]) => listTableRows(state.worlds.get(worldId), 'worlds'))
          .filter((world) => world.deleted)
          .map((world) => world.id),
      ),
  };
}

/** The stand-in for PostgreSQL. Transactions run one at a time, so it needs no row locks. */
export class MemoryStore implements Store {
  state = createMemoryState();
  private lastTask: Promise<unknown> = Promise.resolve();

  runTransaction<Result>(
    _mode: 'read' | 'write',
    action: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const task = this.lastTask.then(async () => {
      const { state } = this;
      const undoLog = new UndoLog();
      try {
        return await action({
          accounts: createAccountRepository(state, undoLog),
          invites: createInviteRepository(state, undoLog),
          temporary: createTemporaryRepository(state, undoLog),
          getWorld: (worldId) => createMemoryWorldRepository(state, undoLog, worldId),
        });
      } catch (error) {
        undoLog.rollBack();
        throw error;
      }
    });
    this.lastTask = task.catch(() => undefined);
    return task;
  }

  hasSession(id: string): Promise<boolean> {
    return Promise.resolve(this.state.sessions.has(id));
  }
}
