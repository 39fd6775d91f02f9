import type { Session } from '@village-planner/domain/wire';
import type { DetachReason } from '../store/database/rows.ts';
import { fetchSettings, updateSettings } from '../store/queries/settings.ts';
import {
  AccountSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from './account-session.ts';
import { AccountSync } from './account-sync.ts';
import type { SyncEnvironment } from './environment.ts';
import { hasErrorCode } from './errors.ts';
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

  /** The account's worlds stay on this device as local worlds. */
  async deleteAccount(): Promise<void> {
    const { session } = this.requireSync();
    await this.flushChanges();
    try {
      await session.authorizeRequest((accessToken) =>
        this.environment.api.deleteAccount(accessToken),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'ACCOUNT_UNKNOWN')) throw error;
    }
    await this.removeAccount(null);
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
    const replicas = await this.environment.store.tables.replicas.fetchRows({
      accountId: account.userId,
    });
    const session = new AccountSession(this.environment, storedSession, {
      onAccountChanged: (changedAccount) =>
        this.stateStore.updateState({ account: changedAccount }),
      onSessionEnded: () => {
        this.stopSync();
        this.stateStore.updateState({ isSessionEnded: true });
      },
      onAccountUnknown: () => this.removeAccount('accountUnknown'),
    });
    this.stopSync();
    this.accountSync = new AccountSync(this.environment, session, this.stateStore);
    this.stateStore.updateState({ account, isSessionEnded: false, worldResults: {} });
    this.accountSync.start(replicas.map(({ id }) => id));
  }

  private async removeAccount(reason: DetachReason | null): Promise<void> {
    for (const { id: worldId, accountId } of await this.fetchReplicas()) {
      await detachWorld(this.environment.store, { worldId, accountId }, reason);
    }
    await this.signOut();
  }

  private async fetchReplicas() {
    const { account } = this.stateStore.getState();
    return account
      ? this.environment.store.tables.replicas.fetchRows({ accountId: account.userId })
      : [];
  }
}
