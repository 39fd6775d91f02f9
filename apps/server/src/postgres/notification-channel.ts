import { setTimeout as sleep } from 'node:timers/promises';
import { type } from 'arktype';
import { Client, type ClientConfig } from 'pg';
import type { Notification } from '../service/context.ts';
import type { NotificationListener } from '../storage.ts';
import { CONNECTION_TIMEOUT_MS } from './connection.ts';

const CHANNEL_NAME = 'world_changes';
const RECONNECT_DELAY_MS = 1_000;
/** A connection that only listens would not notice a silent network failure. */
const PING_INTERVAL_MS = 20_000;
/** Under load, notifications are sent in batches at this interval. */
const FLUSH_INTERVAL_MS = 10;

const payloadSchema = type('string.json.parse').to(
  type({ worldId: 'string', cursor: 'string', userIds: 'string[]' }).or({
    signedOutUserId: 'string',
  }),
);

/** LISTEN and NOTIFY on a dedicated connection, which reconnects until it is closed. */
export class NotificationChannel {
  private readonly clientConfig: ClientConfig;
  private readonly pendingPayloads = new Map<string, string>();
  private listener: NotificationListener | undefined;
  private client: Client | undefined;
  /** Pings while connected, and reconnects while not. */
  private timer: NodeJS.Timeout | undefined;
  private isFlushing = false;
  private isClosed = false;

  constructor(clientConfig: ClientConfig) {
    this.clientConfig = { ...clientConfig, query_timeout: CONNECTION_TIMEOUT_MS };
  }

  get isConnected(): boolean {
    return this.client !== undefined;
  }

  setListener(listener: NotificationListener): void {
    this.listener = listener;
  }

  async connect(): Promise<void> {
    const client = new Client(this.clientConfig);
    client.on('error', (error) => this.handleConnectionError(client, error));
    client.on('notification', ({ payload }) => {
      const notification = payloadSchema(payload);
      if (!(notification instanceof type.errors)) this.listener?.onNotification(notification);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isClosed) return client.end();

    this.client = client;
    this.timer = setInterval(() => {
      client.query('select').catch((error: unknown) => this.handleConnectionError(client, error));
    }, PING_INTERVAL_MS);
    this.listener?.onReconnect();
    void this.flushPayloads();
  }

  publishNotification(notification: Notification): void {
    // A newer cursor supersedes an unsent one for the same recipients.
    const key = JSON.stringify({ ...notification, cursor: undefined });
    this.pendingPayloads.set(key, JSON.stringify(notification));
    void this.flushPayloads();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.timer);
    await this.sendPendingPayloads();
    await this.client?.end();
  }

  private async flushPayloads(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    while (this.isConnected && this.pendingPayloads.size > 0) {
      await this.sendPendingPayloads();
      await sleep(FLUSH_INTERVAL_MS);
    }
    this.isFlushing = false;
  }

  private async sendPendingPayloads(): Promise<void> {
    const { client } = this;
    if (!client) return;
    const batch = new Map(this.pendingPayloads);
    this.pendingPayloads.clear();
    try {
      const text = 'select count(pg_notify($1, payload)) from unnest($2::text[]) payload';
      await client.query(text, [CHANNEL_NAME, [...batch.values()]]);
    } catch (error) {
      for (const [key, payload] of batch) {
        if (!this.pendingPayloads.has(key)) this.pendingPayloads.set(key, payload);
      }
      this.handleConnectionError(client, error);
    }
  }

  private handleConnectionError(client: Client, error: unknown): void {
    if (client !== this.client) return;
    this.client = undefined;
    void client.end();
    this.scheduleReconnect(error);
  }

  private scheduleReconnect(error: unknown): void {
    if (this.isClosed) return;
    this.listener?.onError(error);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.connect().catch((connectError: unknown) => this.scheduleReconnect(connectError));
    }, RECONNECT_DELAY_MS);
  }
}
