import type { Account, Session } from '@village-planner/domain/wire';
import type { SecureStorage } from '../../platform/secure-storage-types.ts';
import type { SyncEnvironment } from './environment.ts';
import { hasErrorCode } from './errors.ts';
import { SyncApiError } from './sync-api.ts';

/** What outlives a restart. The access token is kept in memory only. */
export type StoredSession = Pick<Session, 'account' | 'refreshToken'>;

export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const secret = await storage.readSecret();
  return secret === null ? null : (JSON.parse(secret) as StoredSession);
}

export function writeStoredSession(
  storage: SecureStorage,
  { account, refreshToken }: StoredSession,
): Promise<void> {
  return storage.writeSecret(JSON.stringify({ account, refreshToken }));
}

export interface SessionListener {
  onAccountChanged(account: Account): void;
  onSessionEnded(): void;
  onAccountUnknown(): Promise<void>;
}

/** The tokens of one sign-in. */
export class AccountSession {
  readonly accountId: string;
  private readonly environment: SyncEnvironment;
  private readonly listener: SessionListener;
  private refreshToken: string;
  private accessToken: string | undefined;
  private renewal: Promise<string> | undefined;
  private isClosed = false;

  constructor(
    environment: SyncEnvironment,
    session: StoredSession & { accessToken?: string },
    listener: SessionListener,
  ) {
    this.environment = environment;
    this.listener = listener;
    this.accountId = session.account.userId;
    this.refreshToken = session.refreshToken;
    this.accessToken = session.accessToken;
  }

  /** Calls `sendRequest` with an access token, and once more with a new one if that has expired. */
  async authorizeRequest<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      const accessToken = await this.getAccessToken();
      return await sendRequest(accessToken).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
        this.discardAccessToken(accessToken);
        return sendRequest(await this.getAccessToken());
      });
    } catch (error) {
      if (this.isClosed) throw error;
      if (hasErrorCode(error, 'SESSION_ENDED')) this.listener.onSessionEnded();
      if (hasErrorCode(error, 'ACCOUNT_UNKNOWN')) await this.listener.onAccountUnknown();
      throw error;
    }
  }

  discardAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) this.accessToken = undefined;
  }

  async saveAccount(account: Account): Promise<void> {
    this.requireOpen();
    const { refreshToken } = this;
    await writeStoredSession(this.environment.secureStorage, { account, refreshToken });
    this.requireOpen();
    this.listener.onAccountChanged(account);
  }

  /** After this call the session authorizes no request and stores no token. */
  close(): void {
    this.isClosed = true;
  }

  requireOpen(): void {
    if (!this.isClosed) return;
    throw new SyncApiError({ code: 'SESSION_ENDED', message: 'The session is closed.' });
  }

  /** Without a connection the session is not revoked, but this device no longer has its token. */
  revokeOnServer(): void {
    this.environment.api.signOut(this.refreshToken).catch(() => undefined);
  }

  private async getAccessToken(): Promise<string> {
    this.requireOpen();
    if (this.accessToken !== undefined) return this.accessToken;
    // Each renewal replaces the refresh token, so concurrent requests must share one.
    this.renewal ??= this.renewSession().finally(() => (this.renewal = undefined));
    return this.renewal;
  }

  private async renewSession(): Promise<string> {
    const session = await this.environment.api.refreshSession(this.refreshToken);
    this.requireOpen();
    // The new token is used only once it is stored: using it invalidates the stored one.
    await writeStoredSession(this.environment.secureStorage, session);
    this.requireOpen();
    this.refreshToken = session.refreshToken;
    this.accessToken = session.accessToken;
    this.listener.onAccountChanged(session.account);
    return session.accessToken;
  }
}
