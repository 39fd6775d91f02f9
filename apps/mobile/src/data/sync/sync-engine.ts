import { AccountManager } from './account-manager.ts';
import type { SyncEnvironment } from './environment.ts';
import { classifyFailure, hasErrorCode } from './errors.ts';
import { attachLocalWorld, attachServerWorld, detachWorld } from './replica/lifecycle.ts';
import { SyncStateStore } from './sync-state.ts';

/** The actions that need a connection. Each rejects with a `SyncApiError` when the server fails it. */
function createWorldActions({ store, api }: SyncEnvironment, accounts: AccountManager) {
  async function sendRequest<Result>(send: (accessToken: string) => Promise<Result>) {
    return accounts.requireSync().session.authorizeRequest(send);
  }

  async function syncWorld(worldId: string): Promise<void> {
    await accounts.requireSync().syncWorld(worldId);
  }

  const getAccountId = () => accounts.requireSync().session.accountId;

  return {
    syncWorld,

    /** After a rejection the upload goes on in the background. A refused world becomes local. */
    async shareWorld(worldId: string): Promise<void> {
      await attachLocalWorld(store, worldId, getAccountId());
      await syncWorld(worldId);
    },

    /** Makes a world whose first share is unfinished local again. It needs no connection. */
    async cancelShare(worldId: string): Promise<void> {
      await detachWorld(store, { worldId, accountId: getAccountId() }, 'uploadCancelled');
    },

    /** Resolves with the world's id. The world appears once its download has gone far enough. */
    async joinWorld(code: string): Promise<string> {
      const accountSync = accounts.requireSync();
      const { id } = await sendRequest((accessToken) => api.redeemInvite(accessToken, code));
      await attachServerWorld(store, id, accountSync.session.accountId);
      // The world's loop reports a failure and retries.
      accountSync.syncWorld(id).catch(() => undefined);
      return id;
    },

    /** Sends the player's last edits first. The world stays on this device as a local one. */
    async leaveWorld(worldId: string): Promise<void> {
      const accountId = getAccountId();
      await syncWorld(worldId).catch((error: unknown) => {
        // Edits that the server never accepts must not prevent leaving. The copy has them.
        if (classifyFailure(error) !== 'requestRefused') throw error;
      });
      try {
        await sendRequest((accessToken) => api.leaveWorld(accessToken, worldId));
      } catch (error) {
        if (!hasErrorCode(error, 'FORBIDDEN')) throw error;
      }
      await detachWorld(store, { worldId, accountId }, 'membershipEnded');
    },

    async removeMember(worldId: string, userId: string): Promise<void> {
      await sendRequest((accessToken) => api.removeMember(accessToken, worldId, userId));
      // The member is removed even if this pull fails, and the world's loop retries it.
      await syncWorld(worldId).catch(() => undefined);
    },

    listInvites: (worldId: string) =>
      sendRequest((accessToken) => api.listInvites(accessToken, worldId)),

    createInvite: (worldId: string) =>
      sendRequest((accessToken) => api.createInvite(accessToken, worldId)),

    revokeInvite: (worldId: string, code: string) =>
      sendRequest((accessToken) => api.revokeInvite(accessToken, worldId, code)),
  };
}

export interface SyncEngine {
  state: Pick<SyncStateStore, 'getState' | 'subscribe'>;
  accounts: Pick<
    AccountManager,
    'signIn' | 'flushChanges' | 'signOut' | 'renameAccount' | 'downloadAllWorlds' | 'deleteAccount'
  >;
  worlds: ReturnType<typeof createWorldActions>;
  stop(): void;
}

/** Resumes the stored session, if there is one, and keeps its worlds in sync until `stop`. */
export async function startSyncEngine(environment: SyncEnvironment): Promise<SyncEngine> {
  const state = new SyncStateStore();
  const accounts = new AccountManager(environment, state);
  await accounts.restoreSession();
  return {
    state,
    accounts,
    worlds: createWorldActions(environment, accounts),
    stop: () => accounts.stopSync(),
  };
}
