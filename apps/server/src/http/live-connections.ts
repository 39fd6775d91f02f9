import websocket, { type WebSocket } from '@fastify/websocket';
import {
  LIVE_PATH,
  LIVE_UNAUTHENTICATED_CLOSE_CODE,
  liveAuthenticationSchema,
  type LiveMessage,
} from '@village-planner/domain/wire';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { ServiceContext, WorldNotification } from '../service/context.ts';
import { verifyAccessToken } from '../service/sessions.ts';
import type { Storage } from '../storage.ts';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_MESSAGE_BYTES = 8_192;
/** A device that stops reading is disconnected, and syncs when it reconnects. */
const MAX_BUFFERED_BYTES = 65_536;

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
 * that could outlive a membership. A socket closes when its access token expires, which also
 * removes those whose peer has vanished.
 */
class LiveConnections {
  private readonly context: ServiceContext;
  private readonly socketsByUserId = new Map<string, Set<WebSocket>>();

  constructor(context: ServiceContext) {
    this.context = context;
  }

  acceptSocket(socket: WebSocket): void {
    const closeSocket = () => socket.close(LIVE_UNAUTHENTICATED_CLOSE_CODE);
    let closeTimer = setTimeout(closeSocket, AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(closeTimer));

    const authenticateSocket = async (data: Buffer) => {
      const { accessToken } = authenticationMessageSchema.assert(data.toString());
      const { userId, expiresAt } = await verifyAccessToken(this.context, accessToken);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(closeTimer);
      closeTimer = setTimeout(closeSocket, expiresAt - this.context.getTime());
      this.addSocket(userId, socket);
      sendMessage([socket], { type: 'ready' });
    };
    socket.once('message', (data: Buffer) => void authenticateSocket(data).catch(closeSocket));
  }

  sendNotification({ worldId, cursor, userIds }: WorldNotification): void {
    const sockets = userIds.flatMap((userId) => [...(this.socketsByUserId.get(userId) ?? [])]);
    sendMessage(sockets, { type: 'changed', worldId, cursor });
  }

  broadcastMessage(message: LiveMessage): void {
    for (const sockets of this.socketsByUserId.values()) sendMessage(sockets, message);
  }

  private addSocket(userId: string, socket: WebSocket): void {
    const sockets = this.socketsByUserId.get(userId) ?? new Set();
    this.socketsByUserId.set(userId, sockets.add(socket));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(userId);
    });
  }
}

export async function registerLiveRoute(
  app: FastifyInstance,
  context: ServiceContext,
  notifications: Storage['notifications'],
): Promise<void> {
  const connections = new LiveConnections(context);
  notifications.setListener({
    onNotification: (notification) => connections.sendNotification(notification),
    onReconnect: () => connections.broadcastMessage({ type: 'ready' }),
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
