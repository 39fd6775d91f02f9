import type { Session } from '@village-planner/domain/wire';
import { fetchSettings, updateSettings } from '../store/queries/settings.ts';
import {
  AccountSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './account-session.ts';
import { AccountSync } from './account-sync.ts';
import type { SyncEnvironment } from './environment.ts';
import { AccountDeletionError, hasErrorCode } from './errors.ts';
import { fetchFallbackCopies, markAccountDeleted } from './replica/copies.ts';
import { detachWorld } from './replica/lifecycle.ts';
import { countUnsentOps } from './replica/outbox.ts';
import { SyncApiError } from './sync-api.ts';
import type { SyncStateStore } from './sync-state.ts';

const FLUSH_TIMEOUT_MS = 10_000;

/** Signs accounts in and out, and runs sync for the one that is signed in. */
export class AccountManager {
  private readonly environment: SyncEnvironment;
  private readonly stateStore: SyncStateStore;
  private accountSync: AccountSync | undefined;
  /** Set during a request to delete the account, whose success any other request may learn first. */
  private deletion: { isConfirmed: boolean } | undefined;

  constructor(environment: SyncEnvironment, stateStore: SyncStateStore) {
    this.environment = environment;
    this.stateStore = stateStore;
  }

  /** The database says who is signed in, because the iOS keychain outlives an uninstalled app. */
  async restoreSession(): Promise<void> {
    const { store, secureStorage, reportFailure } = this.environment;
    const { accountId } = await fetchSettings(store);
    if (accountId === null) return;
    const session = await readStoredSession(secureStorage).catch((error: unknown) => {
      reportFailure('loadSession', error);
      return null;
    });
    if (session?.account.userId === accountId) return this.startSync(session);
    const account = { userId: accountId, displayName: '' };
    this.stateStore.updateState({ account, isSessionEnded: true });
  }

  async signIn(session: Session): Promise<void> {
    const { store, secureStorage } = this.environment;
    this.stopSync();
    await writeStoredSession(secureStorage, session);
    await updateSettings(store, { accountId: session.account.userId });
    await this.startSync(session);
  }

  /** Tries to send every queued edit. Resolves with the number of edits and uploads that remain. */
  async flushChanges(): Promise<number> {
    const { store, startTimer } = this.environment;
    const { accountSync } = this;
    if (accountSync) {
      await new Promise<void>((resolve) => {
        const cancelTimeout = startTimer(resolve, FLUSH_TIMEOUT_MS);
        void accountSync.syncAllWorlds().then(cancelTimeout).then(resolve);
      });
    }
    let unsentCount = 0;
    for (const replica of await this.fetchReplicas()) {
      unsentCount += await countUnsentOps(store.tables, replica);
      if (replica.uploadId !== null) unsentCount += 1;
    }
    return unsentCount;
  }

  /** Discards nothing: the account's worlds and outbox stay, hidden, until it signs in again. */
  async signOut(): Promise<void> {
    const { store, secureStorage } = this.environment;
    await updateSettings(store, { accountId: null });
    this.accountSync?.session.revokeOnServer();
    this.stopSync();
    this.stateStore.updateState({ account: null, isSessionEnded: false });
    await secureStorage.deleteSecret();
  }

  async renameAccount(displayName: string): Promise<void> {
    const { session } = this.requireSync();
    const account = await session.authorizeRequest((accessToken) =>
      this.environment.api.renameAccount(accessToken, displayName),
    );
    await session.saveAccount(account);
  }

  async downloadAllWorlds(): Promise<void> {
    await this.requireSync().downloadAllWorlds();
  }

  /**
   * Keeps a copy of each world. They are downloaded first, because the server erases those that have
   * no other member. Rejects with an `AccountDeletionError`.
   */
  async deleteAccount({ skipDownload = false } = {}): Promise<void> {
    const { session } = this.requireSync();
    let step: AccountDeletionError['step'] = 'download';
    try {
      if (!skipDownload) await this.downloadAllWorlds();
      step = 'request';
      await this.requestDeletion(session);
      step = 'copy';
      await this.removeAccount(session.accountId);
    } catch (error) {
      throw new AccountDeletionError(step, error);
    } finally {
      this.deletion = undefined;
    }
  }

  requireSync(): AccountSync {
    if (this.accountSync) return this.accountSync;
    throw new SyncApiError({ code: 'SESSION_ENDED', message: 'No session is active.' });
  }

  stopSync(): void {
    this.accountSync?.stop();
    this.accountSync = undefined;
  }

  private async startSync(storedSession: StoredSession): Promise<void> {
    const { account } = storedSession;
    const worldIds = await this.fetchWorldIds(account.userId);
    const session = new AccountSession(this.environment, storedSession, {
      onAccountChanged: (changedAccount) =>
        this.stateStore.updateState({ account: changedAccount }),
      onSessionEnded: () => {
        this.stopSync();
        this.stateStore.updateState({ isSessionEnded: true });
      },
      onAccountUnknown: () => this.removeAccount(account.userId),
    });
    this.stopSync();
    this.accountSync = new AccountSync(this.environment, session, this.stateStore);
    this.stateStore.updateState({
      account,
      isSessionEnded: false,
      worldResults: {},
      discoveryResult: null,
    });
    this.accountSync.start(worldIds);
  }

  private async requestDeletion(session: AccountSession): Promise<void> {
    const deletion = { isConfirmed: false };
    this.deletion = deletion;
    const sendRequest = () =>
      session.authorizeRequest((accessToken) => this.environment.api.deleteAccount(accessToken));
    try {
      // After a lost reply, the repeated request is answered with ACCOUNT_UNKNOWN.
      await sendRequest().catch((error: unknown) => {
        if (!hasErrorCode(error, 'NETWORK')) throw error;
        return sendRequest();
      });
    } catch (error) {
      if (!deletion.isConfirmed) throw error;
    }
  }

  private async removeAccount(accountId: string): Promise<void> {
    const { store, showNotices } = this.environment;
    const { deletion } = this;
    if (deletion) deletion.isConfirmed = true;
    for (const worldId of await this.fetchWorldIds(accountId)) {
      await detachWorld(store, { worldId, accountId }, deletion ? null : 'accountUnknown');
    }
    await markAccountDeleted(store, accountId);
    // Several requests can learn at once that the account is gone.
    if (this.stateStore.getState().account?.userId !== accountId) return;
    await this.signOut();
    if (!deletion) showNotices([{ type: 'accountRemoved' }]);
  }

  /** Includes the worlds whose replica another account has taken over. */
  private async fetchWorldIds(accountId: string): Promise<string[]> {
    const { store } = this.environment;
    const replicas = await store.tables.replicas.fetchRows({ accountId });
    const copies = await fetchFallbackCopies(store, accountId);
    return [...replicas.map(({ id }) => id), ...copies.map(({ origin }) => origin.sharedWorldId)];
  }

  private async fetchReplicas() {
    const { account } = this.stateStore.getState();
    return account
      ? this.environment.store.tables.replicas.fetchRows({ accountId: account.userId })
      : [];
  }
}
