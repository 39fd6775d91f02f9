import type { SyncResponse } from '@village-planner/domain/wire';
import { ApiError } from './api-error.ts';
import type { Exchange } from './commit-ops.ts';
import type { ServiceContext } from './context.ts';
import { countEntries, requireEntryLimit, selectKnownOps } from './exchange-ops.ts';
import { runExchanges } from './exchanges.ts';

const MAX_EXCHANGES_PER_BATCH = 32;
const FULL_BATCH_ENTRY_COUNT = 500;

export type QueueContext = ServiceContext & { exchangeQueue: ExchangeQueue };

type QueuedExchange = PromiseWithResolvers<SyncResponse> & { exchange: Exchange };

function takeBatch(queue: QueuedExchange[]): QueuedExchange[] {
  let batchLength = 0;
  let entryCount = 0;
  for (const { exchange } of queue.slice(0, MAX_EXCHANGES_PER_BATCH)) {
    batchLength += 1;
    entryCount += countEntries(exchange.ops);
    if (entryCount >= FULL_BATCH_ENTRY_COUNT) break;
  }
  return queue.splice(0, batchLength);
}

/**
 * Group commit: the exchanges that arrive during a world's transaction share the next one. A busy
 * world then holds one connection, and its throughput is not bound by one disk flush per request.
 * Correctness does not depend on the queue, but on the world's lock in the database.
 */
export class ExchangeQueue {
  private readonly context: ServiceContext;
  private readonly queuesByWorldId = new Map<string, QueuedExchange[]>();

  constructor(context: ServiceContext) {
    this.context = context;
  }

  runExchange(worldId: string, request: Exchange): Promise<SyncResponse> {
    requireEntryLimit(request.ops);
    const exchange = { ...request, ops: selectKnownOps(request.ops) };
    const queuedExchange = { ...Promise.withResolvers<SyncResponse>(), exchange };
    const queue = this.queuesByWorldId.get(worldId);
    if (queue) queue.push(queuedExchange);
    else void this.drainQueue(worldId, [queuedExchange]);
    return queuedExchange.promise;
  }

  private async drainQueue(worldId: string, queue: QueuedExchange[]): Promise<void> {
    this.queuesByWorldId.set(worldId, queue);
    while (queue.length > 0) await this.runNextBatch(worldId, queue);
    this.queuesByWorldId.delete(worldId);
  }

  private async runNextBatch(worldId: string, queue: QueuedExchange[]): Promise<void> {
    const batch = takeBatch(queue);
    try {
      const exchanges = batch.map(({ exchange }) => exchange);
      const results = await runExchanges(this.context, worldId, exchanges);
      for (const { exchange, resolve, reject } of batch) {
        const result = results.get(exchange);
        if (result instanceof ApiError) reject(result);
        else if (result) resolve(result);
      }
      queue.unshift(...batch.filter(({ exchange }) => !results.has(exchange)));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
