import type { EndpointName } from '@village-planner/domain/wire';
import type { ArkErrors, Type } from 'arktype';
import {
  createSyncApi,
  SyncApiError,
  type LiveListener,
  type SendRequest,
  type SyncApi,
} from './sync-api.ts';

const DEFAULT_TIMEOUTS = {
  requestTimeoutMs: 30_000,
  /** The last chunk's request lasts until the server has stored the whole world. */
  snapshotTimeoutMs: 180_000,
  /** Longer than two of the server's heartbeat intervals. */
  socketIdleTimeoutMs: 60_000,
};

const CAPTIVE_PORTAL_STATUS = 511;

type HttpOptions = typeof DEFAULT_TIMEOUTS & { baseUrl: string };

/** Loads on first use, because building the schemas would delay the app's start-up. */
function loadWireModule() {
  return import('@village-planner/domain/wire');
}

function createNetworkError(name: EndpointName, problem: string): SyncApiError {
  return new SyncApiError({ code: 'NETWORK', message: `Request ${name} failed: ${problem}.` });
}

/** Classifies a reply that is not the API's own. No such reply may count as a refusal. */
function createStatusError(name: EndpointName, status: number): SyncApiError {
  const message = `Request ${name} failed: unexpected body with status ${status}.`;
  if (status === CAPTIVE_PORTAL_STATUS) return new SyncApiError({ code: 'NETWORK', message });
  if (status === 429) return new SyncApiError({ code: 'RATE_LIMITED', message });
  return new SyncApiError({ code: status >= 500 ? 'UNAVAILABLE' : 'UNEXPECTED_RESPONSE', message });
}

/** Whether the reply has the endpoint's own fields, so that only values inside them are unknown. */
function hasUnknownValues(schema: Type, payload: unknown): boolean {
  const errors = schema(payload) as ArkErrors;
  return errors.issues.every(({ path }) => path.length > 1);
}

async function sendHttpRequest(
  options: HttpOptions,
  name: EndpointName,
  { params = {}, body }: { params?: Record<string, string>; body?: unknown },
  accessToken?: string,
): Promise<unknown> {
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (accessToken !== undefined) headers.Authorization = `Bearer ${accessToken}`;
  if (body !== undefined) headers['Content-Type'] = 'application/json';

  // React Native has no AbortSignal.timeout().
  const controller = new AbortController();
  const timeoutMs =
    name === 'uploadSnapshotChunk' ? options.snapshotTimeoutMs : options.requestTimeoutMs;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { ENDPOINTS, errorResponseSchema, getEndpointPath } = await loadWireModule();
    const endpoint = ENDPOINTS[name];
    const path = getEndpointPath(name).replace(/:(\w+)/g, (_match, key: string) =>
      encodeURIComponent(params[key] ?? ''),
    );
    const response = await fetch(options.baseUrl + path, {
      method: endpoint.method,
      headers,
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    const payload: unknown = await response.json().catch((error: unknown) => {
      throw response.ok ? error : createStatusError(name, response.status);
    });
    if (response.ok && endpoint.response.allows(payload)) return payload;
    if (response.ok && hasUnknownValues(endpoint.response, payload)) {
      const message = `The response to ${name} has values that this version does not know.`;
      throw new SyncApiError({ code: 'CLIENT_TOO_OLD', message });
    }
    if (!response.ok && errorResponseSchema.allows(payload)) {
      // No handler answers NOT_FOUND, so the server lacks the route.
      const code = payload.code === 'NOT_FOUND' ? 'SERVER_TOO_OLD' : payload.code;
      throw new SyncApiError({ ...payload, code });
    }
    throw createStatusError(name, response.status);
  } catch (error) {
    if (error instanceof SyncApiError) throw error;
    throw createNetworkError(name, controller.signal.aborted ? 'timeout' : 'no readable response');
  } finally {
    clearTimeout(timer);
  }
}

function openWebSocket(options: HttpOptions, accessToken: string, listener: LiveListener) {
  let socket: WebSocket | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    clearTimeout(idleTimer);
    socket?.close();
  }

  function reportFailure(code: 'UNAUTHENTICATED' | 'NETWORK'): void {
    if (isClosed) return;
    close();
    listener.onClose(code);
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => reportFailure('NETWORK'), options.socketIdleTimeoutMs);
  }

  async function connectSocket(): Promise<void> {
    const { LIVE_PATH, LIVE_UNAUTHENTICATED_CLOSE_CODE, liveMessageSchema } =
      await loadWireModule();
    if (isClosed) return;
    restartIdleTimer();
    socket = new WebSocket(options.baseUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => {
      // Android ignores close() on a socket that is still connecting.
      if (isClosed) socket?.close();
      else socket?.send(JSON.stringify({ accessToken }));
    };
    socket.onerror = () => reportFailure('NETWORK');
    socket.onclose = ({ code }) =>
      reportFailure(code === LIVE_UNAUTHENTICATED_CLOSE_CODE ? 'UNAUTHENTICATED' : 'NETWORK');
    socket.onmessage = ({ data }) => {
      if (isClosed) return;
      restartIdleTimer();
      let message: unknown;
      try {
        message = JSON.parse(String(data));
      } catch {
        return reportFailure('NETWORK');
      }
      // A newer server may send message types that this version does not know.
      if (!liveMessageSchema.allows(message)) return;
      if (message.type === 'ready') listener.onReady();
      if (message.type === 'changed') listener.onWorldChanged(message.worldId, message.cursor);
    };
  }

  connectSocket().catch(() => reportFailure('NETWORK'));
  return { close };
}

/** `serverUrl` is the server's absolute http or https URL. */
export function createHttpSyncApi(
  serverUrl: string,
  timeouts: Partial<typeof DEFAULT_TIMEOUTS> = {},
): SyncApi {
  const options = { ...DEFAULT_TIMEOUTS, ...timeouts, baseUrl: serverUrl.replace(/\/+$/, '') };
  return createSyncApi(
    // sendHttpRequest checks each payload against the response schema of its endpoint.
    sendHttpRequest.bind(null, options) as SendRequest,
    (accessToken, listener) => openWebSocket(options, accessToken, listener),
  );
}
