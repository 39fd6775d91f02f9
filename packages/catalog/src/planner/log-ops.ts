import {
  createLineLogOp,
  getHaveAfterEntry,
  getRemaining,
  type LineAmounts,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import type { ResourceNode } from './graph/nodes.ts';
import { allocateStock, getRequiredAmount } from './stock-allocation.ts';
import { getStepStockChanges, type StockChange } from './stock-usage.ts';
import type { Plan } from './types.ts';

/**
 * The row that an entry is made on. `step`: the item was crafted, which uses its inputs up.
 * `stock`: the stock is corrected and nothing else changes.
 */
export interface PlanLogTarget {
  readonly kind: 'material' | 'tool' | 'fuel' | 'step' | 'stock';
  readonly itemId: string;
}

/** The goal line that an entry fills before the stock. A crafted goal is not filled by a tool. */
function findLine(resource: ResourceNode | undefined, { kind }: PlanLogTarget): LineAmounts | null {
  const fillsLine = kind === 'step' || (kind !== 'stock' && !resource?.producer);
  return fillsLine ? (resource?.goal ?? null) : null;
}

function getCappedHave(line: LineAmounts | null): number {
  return line ? Math.min(line.have, line.target) : 0;
}

/** The stock at which the row is complete, given the order of `allocateStock`. */
function getStockTarget(resource: ResourceNode, { kind }: PlanLogTarget): number {
  const output = resource.suppliers.find(({ step }) => step === resource.producer);
  if (kind === 'step') return resource.stockAmount + (output?.producedAmount ?? 0);
  const allocation = allocateStock(resource);
  return (
    (output ? allocation.demandAmount : getRequiredAmount(resource)) +
    (kind === 'material' ? allocation.toolAmount : resource.toolAmount) +
    (kind === 'fuel' ? resource.fuelAmount : allocation.fuelAmount)
  );
}

/** The amounts that Total held, Missing and Mark done refer to. `have` is line plus stock. */
export function getLogAmounts(plan: Plan, logTarget: PlanLogTarget): LineAmounts {
  const resource = plan.graph.resources.get(logTarget.itemId);
  if (!resource) return { have: 0, target: 0 };
  const lineHave = getCappedHave(findLine(resource, logTarget));
  return {
    have: lineHave + resource.stockAmount,
    target: lineHave + getStockTarget(resource, logTarget),
  };
}

function isOnlyGoal(resource: ResourceNode): boolean {
  const { producer, stockAmount, consumedAmount, toolAmount, fuelAmount } = resource;
  return !producer && stockAmount + consumedAmount + toolAmount + fuelAmount === 0;
}

/** The entry that changes one of two counters by its share `delta` of `entry`. */
function createPartialEntry(entry: LogEntry, haveBefore: number, delta: number): LogEntry {
  return entry.mode === 'collected'
    ? { mode: 'collected', amount: delta }
    : { mode: 'total', amount: haveBefore + delta };
}

/**
 * The ops for an entry on a Gather or Craft row. When the item is also a goal, a rise fills its line
 * first and the rest is stock; a fall empties the stock first.
 */
export function createPlanLogOps(
  plan: Plan,
  listId: string,
  logTarget: PlanLogTarget,
  entry: LogEntry,
): OpInput[] {
  const { kind, itemId } = logTarget;
  const amounts = getLogAmounts(plan, logTarget);
  const delta = getHaveAfterEntry(amounts, entry) - amounts.have;
  if (delta === 0 && (entry.mode === 'collected' || entry.mode === 'done')) return [];

  const stockChanges = kind === 'step' ? getStepStockChanges(plan, itemId, delta) : [];
  const resource = plan.graph.resources.get(itemId);
  const line = findLine(resource, logTarget);
  function createOp(
    counterKind: 'line' | 'stock',
    { have, target }: LineAmounts,
    counterEntry: LogEntry,
    changes: StockChange[],
  ): OpInput {
    const amount = getHaveAfterEntry({ have, target }, counterEntry) - have;
    const craft = kind === 'step' && amount > 0 ? { amount, changes } : undefined;
    if (counterKind === 'line') {
      return createLineLogOp({ listId, itemId, have, target }, counterEntry, craft);
    }
    return counterEntry.mode === 'collected' || craft
      ? { kind: 'storage.collect', args: { itemId, amount, ...(craft && { craft }) } }
      : { kind: 'storage.setHave', args: { itemId, have: have + amount } };
  }
  if (!resource || !line) return [createOp('stock', amounts, entry, stockChanges)];
  if (isOnlyGoal(resource)) return [createOp('line', line, entry, [])];

  const { stockAmount } = resource;
  const lineDelta =
    delta > 0 ? Math.min(delta, getRemaining(line)) : Math.min(delta + stockAmount, 0);
  const lineEntry = createPartialEntry(entry, getCappedHave(line), lineDelta);
  const stockEntry = createPartialEntry(entry, stockAmount, delta - lineDelta);
  const stock = { ...amounts, have: stockAmount };
  if (lineDelta === 0) return [createOp('stock', stock, stockEntry, stockChanges)];
  const lineOp = createOp('line', line, lineEntry, stockChanges);
  return lineDelta === delta ? [lineOp] : [lineOp, createOp('stock', stock, stockEntry, [])];
}
