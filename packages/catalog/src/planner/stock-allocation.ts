import { getMinimumBalance, getTotalProduced } from './balances.ts';
import { getDemand, type ResourceNode } from './graph/nodes.ts';

/** The index before the first step. */
const START_INDEX = -1;

/** How one item's stock is divided, so that no unit is counted twice. */
export interface StockAllocation {
  readonly demandAmount: number;
  readonly toolAmount: number;
  readonly fuelAmount: number;
  readonly unusedAmount: number;
}

/** The amount of `resource` that is required before the first step, net of by-products. */
export function getRequiredAmount(resource: ResourceNode): number {
  return Math.max(resource.stockAmount - getMinimumBalance(resource, START_INDEX), 0);
}

/** True for a crafted item, unless its stock is needed as fuel where steps cover the demand. */
function usesStockBeforeOutput(resource: ResourceNode): boolean {
  return resource.producer !== null && resource.fuelAmount === 0;
}

/**
 * The stock that goals and ingredients may use. A crafted item's stock covers tools and fuel first:
 * otherwise what is gathered for them would replace runs, and they would still be missing.
 */
export function getConsumableStock(resource: ResourceNode): number {
  const { producer, stockAmount, toolAmount, fuelAmount } = resource;
  return producer ? Math.max(stockAmount - toolAmount - fuelAmount, 0) : stockAmount;
}

/**
 * Raises `reservedAmount` where the run counts rely on stock that is not consumable. Returns true
 * when one rose. A loop over it terminates, because none can exceed its `stockAmount`.
 */
export function raiseReservedAmounts(resources: readonly ResourceNode[]): boolean {
  let hasRisen = false;
  for (const resource of resources) {
    if (resource.stockAmount === 0) continue;
    const consumableAmount = getConsumableStock(resource);
    const amount = resource.stockAmount - consumableAmount;
    if (amount > resource.reservedAmount && getRequiredAmount(resource) > consumableAmount) {
      resource.reservedAmount = amount;
      hasRisen = true;
    }
  }
  return hasRisen;
}

/** Consumable stock covers goals and ingredients. The rest covers tools, then fuel. */
export function allocateStock(resource: ResourceNode): StockAllocation {
  const requiredAmount = getRequiredAmount(resource);
  // The demand is net of refilled containers, so more than that can be in use at one time.
  const demand = usesStockBeforeOutput(resource)
    ? Math.max(getDemand(resource), requiredAmount)
    : requiredAmount;
  const demandAmount = Math.min(getConsumableStock(resource), demand);
  const toolAmount = Math.min(resource.stockAmount - demandAmount, resource.toolAmount);
  const remainingAmount = resource.stockAmount - demandAmount - toolAmount;
  const fuelAmount = Math.min(remainingAmount, resource.fuelAmount);
  return { demandAmount, toolAmount, fuelAmount, unusedAmount: remainingAmount - fuelAmount };
}

/** What the steps make of `resource` beyond the demand and do not burn. */
export function getLeftoverAmount(resource: ResourceNode): number {
  const demand = getDemand(resource);
  const initialAmount = usesStockBeforeOutput(resource)
    ? Math.min(getConsumableStock(resource), demand)
    : getRequiredAmount(resource);
  return initialAmount + getTotalProduced(resource) - demand - resource.surplusFuelAmount;
}
