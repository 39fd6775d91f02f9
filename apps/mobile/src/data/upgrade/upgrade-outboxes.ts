import { BASE_PACK_ID, type Craft, type OpEnvelope, type World } from '@village-planner/domain';
import { upgradeOps, type CounterEntryV1, type StockV1 } from '@village-planner/domain/upgrade';
import { listPackVersions } from '../commands/game-settings.ts';
import type { OutboxEntry } from '../store/database/rows.ts';
import type { Transaction } from '../store/database/transaction.ts';
import { indexById } from '../store/prediction.ts';
import type { Store } from '../store/store.ts';
import { readConfirmedRows, readShownRows } from './version-1-tables.ts';

interface OutboxKey {
  worldId: string;
  accountId: string;
}

interface StockArgs {
  listId: string;
  itemId: string;
  amount: number;
  have: number;
  stockChanges?: Craft['changes'];
}

/**
 * Returns an entry for each "set stock" of `ops`, by replaying them on `stocks`. The database has no
 * predicted entries for an account whose world another account has since loaded.
 */
function estimateStockEntries(
  { worldId, accountId }: OutboxKey,
  stocks: readonly StockV1[],
  ops: readonly OpEnvelope[],
): CounterEntryV1[] {
  const amounts = new Map(stocks.map(({ listId, itemId, have }) => [listId + itemId, have]));
  const addAmount = (key: string, delta: number) =>
    amounts.set(key, Math.max((amounts.get(key) ?? 0) + delta, 0));
  return ops.flatMap(({ id: opId, kind, args, at }) => {
    const { listId, itemId, amount, have, stockChanges = [] } = args as StockArgs;
    for (const change of stockChanges) addAmount(listId + change.itemId, change.delta);
    if (kind === 'stock.collect') addAmount(listId + itemId, amount);
    if (kind !== 'stock.setHave') return [];
    const haveBefore = amounts.get(listId + itemId) ?? 0;
    amounts.set(listId + itemId, have);
    return {
      id: `${opId}:0`,
      worldId,
      opId,
      memberId: accountId,
      at,
      seq: 0,
      undone: false,
      listId,
      counterId: listId + itemId,
      counterTable: 'stocks',
      action: 'setHave',
      amount: have,
      initialHave: 0,
      targetBefore: 0,
      haveBefore,
      removedBefore: false,
    };
  });
}

async function upgradeOutbox(
  store: Store,
  transaction: Transaction,
  key: OutboxKey,
): Promise<void> {
  const { worldId, accountId } = key;
  const inOutbox = 'where world_id = ? and account_id = ?';
  const parameters = [worldId, accountId];
  const outbox = await readShownRows<OutboxEntry>(
    store,
    'outbox',
    `${inOutbox} order by position`,
    parameters,
  );
  const acknowledgedOps = outbox.flatMap(({ op, status }) => (status === 'acknowledged' ? op : []));
  const unsentOps = outbox.flatMap(({ op, status }) => (status === 'acknowledged' ? [] : op));

  const [world] = await readConfirmedRows<World>(store, 'worlds', 'shown.id = ?', [worldId]);
  const stocks = await readConfirmedRows<StockV1>(store, 'stocks', 'shown.world_id = ?', [worldId]);
  const storedEntries = await readShownRows<CounterEntryV1>(
    store,
    'counterEntries',
    `where op_id in (select id from v1_outbox ${inOutbox})`,
    parameters,
  );
  const entriesById = indexById([
    ...estimateStockEntries(key, stocks, unsentOps),
    ...storedEntries,
  ]);
  const context = {
    memberId: accountId,
    packVersions: listPackVersions(),
    entries: [...entriesById.values()],
  };
  const opsById = indexById([
    // The packs before these ops are unknown. Resent to a restored server, the first adds all of its own.
    ...upgradeOps(acknowledgedOps, { ...context, enabledPacks: [BASE_PACK_ID] }),
    ...upgradeOps(unsentOps, { ...context, enabledPacks: world?.enabledPacks ?? [BASE_PACK_ID] }),
  ]);
  for (const entry of outbox) {
    transaction.putRow('outbox', { ...entry, op: opsById.get(entry.id) ?? entry.op });
  }
  await transaction.commit();
}

/** Converts the queued and the acknowledged ops of every account. It commits `transaction`. */
export async function upgradeOutboxes(store: Store, transaction: Transaction): Promise<void> {
  const keys = await store.selectRows<OutboxKey>(
    'select distinct world_id as worldId, account_id as accountId from v1_outbox',
    [],
  );
  for (const key of keys) await upgradeOutbox(store, transaction, key);
}
