import { randomBytes } from 'node:crypto';
import { mapTables, type RowSet } from '@village-planner/domain';
import type { TokenClaims, TokenCodec } from '@village-planner/server/auth/token-codec.ts';
import { ApiError } from '@village-planner/server/service/api-error.ts';
import type { ServiceContext } from '@village-planner/server/service/context.ts';
import { SERVICE_LIMITS, type ServiceLimits } from '@village-planner/server/service/limits.ts';
import { createService } from '@village-planner/server/service/service.ts';
import {
  createSyncApi,
  SyncApiError,
  type LiveListener,
  type SendRequest,
  type SyncApi,
} from '../../apps/mobile/src/data/sync/sync-api.ts';
import { AppleStandIn } from './apple-stand-in.ts';
import { signInDirectly } from './direct-sign-in.ts';
import { createMemoryState, type MemoryState } from './memory-state.ts';
import { MemoryStore } from './memory-store.ts';
import { listTableRows } from './memory-world-repository.ts';

/** JWTs are signed on the thread pool, whose timing would make a seeded simulation irreproducible. */
function createMemoryTokenCodec(): TokenCodec {
  const claimsByToken = new Map<string, TokenClaims>();
  return {
    signToken(kind, claims) {
      const token = `${kind}.${claimsByToken.size}`;
      claimsByToken.set(token, claims);
      return Promise.resolve(token);
    },
    verifyToken(kind, token, now) {
      const claims = token.startsWith(`${kind}.`) ? claimsByToken.get(token) : undefined;
      return Promise.resolve(claims && now < claims.expiresAt ? claims : undefined);
    },
  };
}

/** Copies `value` as the network would, so that device and server share no object. */
function copyAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** Creates the in-memory `SyncApi`: the server's own service, with no HTTP, database or timer. */
export function createMemoryBackend({
  getTime = Date.now,
  getRandomBytes = randomBytes,
  limits = SERVICE_LIMITS,
}: {
  limits?: ServiceLimits;
  getTime?: () => number;
  getRandomBytes?: (length: number) => Uint8Array;
} = {}) {
  const store = new MemoryStore();
  const apple = new AppleStandIn();
  const connections = new Set<{ claims: TokenClaims; listener: LiveListener }>();

  const context: ServiceContext = {
    store,
    apple: apple.createClient(() => 'https://memory-backend.invalid'),
    tokens: createMemoryTokenCodec(),
    limits,
    isWebOrigin: () => false,
    getTime,
    getRandomBytes,
    publishNotification(notification) {
      for (const connection of [...connections]) {
        const { claims, listener } = connection;
        if (getTime() >= claims.expiresAt || !store.state.sessions.has(claims.sessionId)) {
          connections.delete(connection);
          listener.onClose('UNAUTHENTICATED');
        } else if ('worldId' in notification && notification.userIds.includes(claims.userId)) {
          listener.onWorldChanged(notification.worldId, notification.cursor);
        }
      }
    },
  };
  const service = createService(context);

  const sendRequest: SendRequest = async (name, input, accessToken) => {
    try {
      const request = { ...copyAsJson(input), accessToken, address: 'memory' };
      return copyAsJson(await service.handleRequest(name, request));
    } catch (error) {
      throw error instanceof ApiError ? new SyncApiError(error.response) : error;
    }
  };

  const openLiveConnection: SyncApi['openLiveConnection'] = (accessToken, listener) => {
    const closeController = new AbortController();
    void context.tokens.verifyToken('access', accessToken, getTime()).then((claims) => {
      if (closeController.signal.aborted) return;
      if (!claims || !store.state.sessions.has(claims.sessionId))
        return listener.onClose('UNAUTHENTICATED');
      const connection = { claims, listener };
      connections.add(connection);
      closeController.signal.addEventListener('abort', () => connections.delete(connection));
      listener.onReady();
    });
    return { close: () => closeController.abort() };
  };

  function restartWithState(state: MemoryState): void {
    store.state = state;
    const closedConnections = [...connections];
    connections.clear();
    for (const { listener } of closedConnections) listener.onClose('NETWORK');
  }

  return {
    api: createSyncApi(sendRequest, openLiveConnection),
    apple,
    context,
    signIn: (name: string) => signInDirectly(context, name),
    /** Call it while no request is in progress. */
    createBackup: () => structuredClone(store.state),
    restoreBackup: (backup: MemoryState) => restartWithState(structuredClone(backup)),
    restartEmpty: () => restartWithState(createMemoryState()),
    getRows: (worldId: string) =>
      mapTables((table) => listTableRows(store.state.worlds.get(worldId), table)) as RowSet,
    getOpLog: (worldId: string) => [...(store.state.worlds.get(worldId)?.opRecords.values() ?? [])],
  };
}
