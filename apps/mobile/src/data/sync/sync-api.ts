import type { World } from '@village-planner/domain';
import type {
  Account,
  EndpointInput,
  EndpointName,
  EndpointResponse,
  ErrorCode,
  ErrorResponse,
  ForbiddenReason,
  Invite,
  Session,
  SnapshotChunk,
  SnapshotProgress,
  SyncRequest,
  SyncResponse,
} from '@village-planner/domain/wire';
import type { SignInApi } from '../../platform/sign-in/sign-in-provider.ts';

/**
 * `NETWORK`: no connection, a timeout, or a captive portal. `UNEXPECTED_RESPONSE`: a reply that is
 * not the API's, such as a proxy's own 400. After either, the request may have been applied.
 */
type SyncErrorCode = ErrorCode | 'NETWORK' | 'UNEXPECTED_RESPONSE';

export class SyncApiError extends Error {
  readonly code: SyncErrorCode;
  readonly reason: ForbiddenReason | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(details: Omit<ErrorResponse, 'code'> & { code: SyncErrorCode }) {
    super(details.message);
    this.name = 'SyncApiError';
    this.code = details.code;
    this.reason = details.reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export interface LiveListener {
  /** Notifications are flowing, and earlier ones may have been lost. Can be called again. */
  onReady(): void;
  /** `worldId` can be a world that the account shared or joined on another device. */
  onWorldChanged(worldId: string, cursor: string): void;
  /** Called at most once, and not after `close()`. The caller reconnects. */
  onClose(code: 'UNAUTHENTICATED' | 'NETWORK'): void;
}

/** The backend as the app sees it. Every method rejects with a `SyncApiError`. */
export interface SyncApi extends SignInApi {
  refreshSession(refreshToken: string): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
  renameAccount(accessToken: string, displayName: string): Promise<Account>;
  deleteAccount(accessToken: string): Promise<void>;

  listWorlds(accessToken: string): Promise<World[]>;
  uploadSnapshotChunk(
    accessToken: string,
    worldId: string,
    chunk: SnapshotChunk,
  ): Promise<SnapshotProgress>;
  syncWorld(accessToken: string, worldId: string, request: SyncRequest): Promise<SyncResponse>;
  openLiveConnection(accessToken: string, listener: LiveListener): { close(): void };

  /** Returns the invites that can still be redeemed, newest first. */
  listInvites(accessToken: string, worldId: string): Promise<Invite[]>;
  createInvite(accessToken: string, worldId: string): Promise<Invite>;
  revokeInvite(accessToken: string, worldId: string, code: string): Promise<void>;
  redeemInvite(accessToken: string, code: string): Promise<World>;
  removeMember(accessToken: string, worldId: string, userId: string): Promise<void>;
  leaveWorld(accessToken: string, worldId: string): Promise<void>;
}

export type SendRequest = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  accessToken?: string,
) => Promise<EndpointResponse<Name>>;

/** Maps each `SyncApi` method to its endpoint, over any transport. */
export function createSyncApi(
  sendRequest: SendRequest,
  openLiveConnection: SyncApi['openLiveConnection'],
): SyncApi {
  return {
    createNonce: async () => (await sendRequest('createNonce', {})).nonce,
    signInWithApple: (body) => sendRequest('signInWithApple', { body }),
    startBrowserSignIn: (returnUrl) => sendRequest('startBrowserSignIn', { body: { returnUrl } }),
    finishBrowserSignIn: (code, verifier) =>
      sendRequest('finishBrowserSignIn', { body: { code, verifier } }),
    refreshSession: (refreshToken) => sendRequest('refreshSession', { body: { refreshToken } }),
    async signOut(refreshToken) {
      await sendRequest('signOut', { body: { refreshToken } });
    },
    renameAccount: (accessToken, displayName) =>
      sendRequest('renameAccount', { body: { displayName } }, accessToken),
    async deleteAccount(accessToken) {
      await sendRequest('deleteAccount', {}, accessToken);
    },

    listWorlds: async (accessToken) => (await sendRequest('listWorlds', {}, accessToken)).worlds,
    uploadSnapshotChunk: (accessToken, id, body) =>
      sendRequest('uploadSnapshotChunk', { params: { id }, body }, accessToken),
    syncWorld: (accessToken, id, body) =>
      sendRequest('syncWorld', { params: { id }, body }, accessToken),
    openLiveConnection,

    listInvites: async (accessToken, id) =>
      (await sendRequest('listInvites', { params: { id } }, accessToken)).invites,
    createInvite: (accessToken, worldId) =>
      sendRequest('createInvite', { body: { worldId } }, accessToken),
    async revokeInvite(accessToken, worldId, code) {
      await sendRequest('revokeInvite', { body: { worldId, code } }, accessToken);
    },
    redeemInvite: async (accessToken, code) =>
      (await sendRequest('redeemInvite', { body: { code } }, accessToken)).world,
    async removeMember(accessToken, id, userId) {
      await sendRequest('removeMember', { params: { id, userId } }, accessToken);
    },
    async leaveWorld(accessToken, id) {
      await sendRequest('leaveWorld', { params: { id } }, accessToken);
    },
  };
}
