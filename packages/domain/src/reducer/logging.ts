import { OpRefusedError, type OpOutcome } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getStockId } from '../rows/ids.ts';
import type { Stock } from '../rows/schemas.ts';
import type { OpContext } from './context.ts';
import { insertEntry, stampCounter, type CounterChange } from './counter-history.ts';
import { recordEvent } from './events.ts';
import { changeLine, requireLine } from './lines.ts';

type LogArgs = OpArgs<'line.collect'> | OpArgs<'line.setHave'>;

/** What a `collect` or `setHave` op does to its counter, and how the feed describes it. */
interface LogEffect {
  change: CounterChange;
  mode: keyof typeof EVENT_TYPE_BY_MODE;
  enteredAmount: number;
}

const EVENT_TYPE_BY_MODE = {
  collected: 'collected',
  total: 'setTotal',
  done: 'setTotal',
  missing: 'setMissing',
} as const;

export function getCollectEffect({ amount }: OpArgs<'line.collect'>): LogEffect {
  return { change: { action: 'adjust', amount }, mode: 'collected', enteredAmount: amount };
}

export function getSetHaveEffect({ have, mode, amount = have }: OpArgs<'line.setHave'>): LogEffect {
  return { change: { action: 'setHave', amount: have }, mode, enteredAmount: amount };
}

function isEmptyEffect({ mode, enteredAmount }: LogEffect): boolean {
  return mode === 'collected' && enteredAmount === 0;
}

/** Returns the change in `have`. */
function changeStock(
  context: OpContext,
  listId: string,
  itemId: string,
  change: CounterChange,
): number {
  const { rows, at, actorId } = context;
  const id = getStockId(listId, itemId);
  const stock: Stock = rows.getRow('stocks', id) ?? {
    id,
    worldId: rows.worldId,
    listId,
    itemId,
    have: 0,
    updatedAt: at,
    updatedBy: actorId,
  };
  const { state, delta } = insertEntry(
    context,
    'stocks',
    { ...stock, target: 0, removed: false },
    change,
  );
  rows.putRow('stocks', stampCounter(context, { ...stock, have: state.have }));
  return delta;
}

function recordLog(
  context: OpContext,
  { listId, itemId, stockChanges = [] }: LogArgs,
  { mode, enteredAmount }: LogEffect,
  { delta, isStock }: { delta: number; isStock: boolean },
): void {
  const changedItemIds = new Set(isStock ? [itemId] : []);
  for (const stockChange of stockChanges) {
    if (changedItemIds.has(stockChange.itemId)) throw new OpRefusedError('INVALID');
    changedItemIds.add(stockChange.itemId);
    changeStock(context, listId, stockChange.itemId, {
      action: 'adjust',
      amount: stockChange.delta,
    });
  }
  const type = EVENT_TYPE_BY_MODE[mode];
  recordEvent(context, { type, mode, listId, itemId, amount: enteredAmount, delta, isStock });
}

export function logToLine(context: OpContext, args: LogArgs, effect: LogEffect): OpOutcome {
  const line = requireLine(context, args);
  if (isEmptyEffect(effect)) return { status: 'applied' };
  const delta = changeLine(context, line, effect.change);
  recordLog(context, args, effect, { delta, isStock: false });
  // A late amount may fall between a removal and a later request for the same item.
  const wasRemoved = context.rows.getEntriesOfOp(context.opId).some((entry) => entry.removedBefore);
  return line.removed || wasRemoved
    ? { status: 'applied', notice: 'LINE_REMOVED' }
    : { status: 'applied' };
}

export function logToStock(context: OpContext, args: LogArgs, effect: LogEffect): void {
  if (isEmptyEffect(effect)) return;
  const delta = changeStock(context, args.listId, args.itemId, effect.change);
  recordLog(context, args, effect, { delta, isStock: true });
}
