import { getDemand, type ResourceNode } from './graph/nodes.ts';
import { getMinimumBalance } from './run-counts.ts';

/** The index before the first step. */
const START_INDEX = -1;

/** How one item's stock is divided, so that no unit is counted twice. */
export interface StockAllocation {
  readonly demandAmount: number;
  readonly toolAmount: number;
  readonly fuelAmount: number;
  readonly unusedAmount: number;
}

/** The amount of a gathered resource that is required before the first step, net of by-products. */
export function getRequiredAmount(resource: ResourceNode): number {
  return Math.max(resource.stockAmount - getMinimumBalance(resource, START_INDEX), 0);
}

/** Stock covers goals and ingredients first, then tools, then fuel. */
export function allocateStock(resource: ResourceNode): StockAllocation {
  const demand = resource.producer ? getDemand(resource) : getRequiredAmount(resource);
  const demandAmount = Math.min(resource.stockAmount, demand);
  const toolAmount = Math.min(resource.stockAmount - demandAmount, resource.toolAmount);
  const remainingAmount = resource.stockAmount - demandAmount - toolAmount;
  const fuelAmount = Math.min(remainingAmount, resource.fuelAmount);
  return { demandAmount, toolAmount, fuelAmount, unusedAmount: remainingAmount - fuelAmount };
}
