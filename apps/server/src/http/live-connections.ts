import websocket, { type WebSocket } from '@fastify/websocket';
import {
  LIVE_PATH,
  LIVE_UNAUTHENTICATED_CLOSE_CODE,
  liveAuthenticationSchema,
  type LiveMessage,
} from '@village-planner/domain/wire';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { TokenClaims } from '../auth/token-codec.ts';
import type { Notification, ServiceContext } from '../service/context.ts';
import { verifyAccessToken } from '../service/sessions.ts';
import type { Storage } from '../storage.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_MESSAGE_BYTES = 8_192;
/** A device that stops reading is disconnected, and syncs when it reconnects. */
const MAX_BUFFERED_BYTES = 65_536;
const SOCKET_LIMIT_CLOSE_CODE = 4429;

const authenticationMessageSchema = type('string.json.parse').to(liveAuthenticationSchema);

function sendMessage(sockets: Iterable<WebSocket>, message: LiveMessage): void {
  const json = JSON.stringify(message);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(json);
  }
}

/**
 * This instance's sockets. A notification names its recipients, so a socket has no subscriptions
 * that could outlive a membership. A socket closes when its session ends, or when its access token
 * expires, which also removes those whose peer has vanished.
 */
class LiveConnections {
  private readonly context: ServiceContext;
  /** Each account's sockets, oldest first, with their session ids. */
  private readonly socketsByUserId = new Map<string, Map<WebSocket, string>>();

  constructor(context: ServiceContext) {
    this.context = context;
  }

  acceptSocket(socket: WebSocket): void {
    const closeSocket = () => socket.close(LIVE_UNAUTHENTICATED_CLOSE_CODE);
    let closeTimer = setTimeout(closeSocket, AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(closeTimer));

    const authenticateSocket = async (data: Buffer) => {
      const { accessToken } = authenticationMessageSchema.assert(data.toString());
      const claims = await verifyAccessToken(this.context, accessToken);
      await this.checkSession(socket, claims.sessionId);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(closeTimer);
      closeTimer = setTimeout(closeSocket, claims.expiresAt - this.context.getTime());
      this.addSocket(claims, socket);
      sendMessage([socket], { type: 'ready' });
      // A sign-out's notification may have arrived during the first check.
      await this.checkSession(socket, claims.sessionId);
    };
    socket.once('message', (data: Buffer) => void authenticateSocket(data).catch(closeSocket));
  }

  handleNotification(notification: Notification): void {
    if ('signedOutUserId' in notification) return this.checkSessions(notification.signedOutUserId);
    const { worldId, cursor, userIds } = notification;
    const sockets = userIds.flatMap((id) => [...(this.socketsByUserId.get(id)?.keys() ?? [])]);
    sendMessage(sockets, { type: 'changed', worldId, cursor });
  }

  /** Notifications of changes and of sign-outs may have been lost. */
  handleReconnect(): void {
    for (const userId of this.socketsByUserId.keys()) this.checkSessions(userId);
    this.broadcastMessage({ type: 'ready' });
  }

  broadcastMessage(message: LiveMessage): void {
    for (const sockets of this.socketsByUserId.values()) sendMessage(sockets.keys(), message);
  }

  /** Closes `socket` unless the store confirms its session. */
  private async checkSession(socket: WebSocket, sessionId: string): Promise<void> {
    try {
      const isLive = await this.context.store.hasSession(sessionId);
      if (!isLive) socket.close(LIVE_UNAUTHENTICATED_CLOSE_CODE);
    } catch {
      // The database is unavailable. The device reconnects with the same token.
      socket.terminate();
    }
  }

  private checkSessions(userId: string): void {
    for (const [socket, sessionId] of this.socketsByUserId.get(userId) ?? []) {
      void this.checkSession(socket, sessionId);
    }
  }

  private addSocket({ userId, sessionId }: TokenClaims, socket: WebSocket): void {
    const sockets = this.socketsByUserId.get(userId) ?? new Map<WebSocket, string>();
    this.socketsByUserId.set(userId, sockets.set(socket, sessionId));
    socket.once('close', () => this.removeSocket(userId, socket));

    // The oldest socket is the likeliest to have lost its peer.
    const [oldestSocket] = sockets.keys();
    if (oldestSocket && sockets.size > this.context.limits.sockets) {
      this.removeSocket(userId, oldestSocket);
      oldestSocket.close(SOCKET_LIMIT_CLOSE_CODE, 'The account has too many sockets.');
    }
  }

  private removeSocket(userId: string, socket: WebSocket): void {
    const sockets = this.socketsByUserId.get(userId);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.socketsByUserId.delete(userId);
  }
}

export async function registerLiveRoute(
  app: FastifyInstance,
  context: ServiceContext,
  notifications: Storage['notifications'],
): Promise<void> {
  const connections = new LiveConnections(context);
  notifications.setListener({
    onNotification: (notification) => connections.handleNotification(notification),
    onReconnect: () => connections.handleReconnect(),
    onError: (error) => app.log.error({ err: error }, 'Notification connection failed.'),
  });

  const heartbeatTimer = setInterval(
    () => connections.broadcastMessage({ type: 'heartbeat' }),
    HEARTBEAT_INTERVAL_MS,
  );
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake with an unreachable device would delay the shutdown.
    preClose() {
      clearInterval(heartbeatTimer);
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });
  app.get(LIVE_PATH, { websocket: true }, (socket) => connections.acceptSocket(socket));
}
