import { EventEmitter } from 'node:events';
import { DatabaseSync } from 'node:sqlite';
import { mapTables, type Op, type OpInput, type RowSet } from '@village-planner/domain';
import { openStore } from '@village-planner/mobile/src/data/open-store.ts';
import { decodeRow } from '@village-planner/mobile/src/data/store/database/columns.ts';
import { HISTORY_LAYOUTS } from '@village-planner/mobile/src/data/store/database/history-layouts.ts';
import { MODEL_CLASSES } from '@village-planner/mobile/src/data/store/database/models.ts';
import type { SqlConnection } from '@village-planner/mobile/src/data/store/database/sql-connection.ts';
import {
  dispatchOps,
  type DispatchOptions,
} from '@village-planner/mobile/src/data/store/dispatch.ts';
import type {
  StoredRow,
  StoredTable,
} from '@village-planner/mobile/src/data/store/database/rows.ts';
import type { Store } from '@village-planner/mobile/src/data/store/store.ts';
import { createNodeSqlConnection } from '@village-planner/mobile/src/data/store/test-support/node-sql-connection.ts';
import type { SecureStorage } from '@village-planner/mobile/src/platform/secure-storage-types.ts';
import type { SyncNotice } from '@village-planner/mobile/src/data/sync/environment.ts';
import {
  startSyncEngine,
  type SyncEngine,
} from '@village-planner/mobile/src/data/sync/sync-engine.ts';
import { NetworkLink } from './network-link.ts';
import type { Sandbox } from './sandbox.ts';

const TABLE_LAYOUTS = { ...MODEL_CLASSES, ...HISTORY_LAYOUTS };

export class SimulatedStorageError extends Error {}

export function createMemoryStorage(): SecureStorage {
  let storedSecret: string | null = null;
  const setSecret = (secret: string | null) => {
    storedSecret = secret;
    return Promise.resolve();
  };
  return {
    readSecret: () => Promise.resolve(storedSecret),
    writeSecret: setSecret,
    deleteSecret: () => setSecret(null),
  };
}

interface DeviceEvents {
  connectivity: [isOnline: boolean];
  foreground: [isForeground: boolean];
  storeOpened: [store: Store];
}

/** The app's real store and sync engine, on a simulated clock and network. */
export class Device {
  readonly database = new DatabaseSync(':memory:');
  readonly link: NetworkLink;
  readonly events = new EventEmitter<DeviceEvents>();
  readonly secureStorage = createMemoryStorage();
  readonly notices: SyncNotice[] = [];
  readonly reportedFailures: unknown[] = [];
  /** The device's clock minus the true time. */
  clockErrorMs = 0;
  private readonly sandbox: Sandbox;
  private app: { store: Store; engine: SyncEngine; controller: AbortController } | undefined;

  constructor(sandbox: Sandbox) {
    this.sandbox = sandbox;
    this.link = new NetworkLink(sandbox);
  }

  get store(): Store {
    return this.requireApp().store;
  }

  get engine(): SyncEngine {
    return this.requireApp().engine;
  }

  /** Kills the app if it is running. Only the database and the secure storage carry over. */
  async launchApp(): Promise<void> {
    this.killApp();
    const { scheduler, random } = this.sandbox;
    const controller = new AbortController();
    const store = await this.openTrackedStore();
    this.events.emit('storeOpened', store);
    const engine = await startSyncEngine({
      store,
      api: this.link.createApi(controller.signal),
      secureStorage: this.secureStorage,
      startTimer: scheduler.startTimer,
      getRandomNumber: random.getNumber,
      subscribeToConnectivity: (listener) => this.subscribeToEvent('connectivity', listener),
      subscribeToForeground: (listener) => this.subscribeToEvent('foreground', listener),
      showNotices: (notices) => this.notices.push(...notices),
      reportFailure: (_operation, error) => this.reportedFailures.push(error),
    });
    this.app = { store, engine, controller };
  }

  killApp(): void {
    this.app?.controller.abort();
    this.app?.engine.stop();
    this.app = undefined;
  }

  /** Frees the database's native memory. */
  dispose(): void {
    this.killApp();
    this.database.close();
  }

  async signIn(playerName: string): Promise<void> {
    await this.engine.accounts.signIn(await this.sandbox.backend.signIn(playerName));
  }

  getAccountId(): string | undefined {
    return this.engine.state.getState().account?.userId;
  }

  setOnline(isOnline: boolean): void {
    this.link.isOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  dispatchOps(
    worldId: string,
    inputs: readonly OpInput[],
    options?: DispatchOptions,
  ): Promise<Op[]> {
    return dispatchOps(this.store, worldId, inputs, options);
  }

  /** Reads SQLite directly, so that WatermelonDB's records cannot hide what a restart would show. */
  readTable<Table extends StoredTable>(table: Table): StoredRow<Table>[] {
    const records = this.database.prepare(`select * from "${table}" order by id`).all();
    return records.map((record) => decodeRow(TABLE_LAYOUTS[table], record));
  }

  readWorld(worldId: string): RowSet {
    return mapTables((table) =>
      this.readTable(table).filter((row) => ('worldId' in row ? row.worldId : row.id) === worldId),
    ) as RowSet;
  }

  private async openTrackedStore(): Promise<Store> {
    const { scheduler, random } = this.sandbox;
    const store = await openStore(this.createFaultyConnection(), {
      getTime: () => scheduler.getTime() + this.clockErrorMs,
      createId: random.createId,
    });
    // WatermelonDB starts a queued write from a real timer.
    return { ...store, write: (action) => scheduler.trackTask(store.write(action)) };
  }

  private createFaultyConnection(): SqlConnection {
    const connection = createNodeSqlConnection(this.database);
    return {
      ...connection,
      executeScript: (sql) =>
        /^savepoint batch; (insert|delete)/.test(sql) && this.sandbox.drawFault('failedWrite', 0.1)
          ? Promise.reject(new SimulatedStorageError('Simulated commit failure.'))
          : connection.executeScript(sql),
    };
  }

  private subscribeToEvent(
    name: 'connectivity' | 'foreground',
    listener: (value: boolean) => void,
  ) {
    this.events.on(name, listener);
    return () => void this.events.off(name, listener);
  }

  private requireApp() {
    if (!this.app) throw new Error('The app is not running on this device.');
    return this.app;
  }
}
