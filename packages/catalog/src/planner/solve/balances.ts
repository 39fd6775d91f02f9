import type { Ingredient } from '../../recipes/index.ts';
import type { RecipeGraph, Resource } from '../graph/types.ts';
import type { PlanStep } from './types.ts';

/** One resource's totals in one solution. They do not change once it is complete. */
export interface Balance {
  readonly resource: Resource;
  spareAmount: number;
  /** What lines lack. */
  goalAmount: number;
  /** What lines, recipes and furnaces take. */
  demandAmount: number;
  /** What must be at hand before the steps that have been counted so far. Tools are apart. */
  requiredAmount: number;
  toolAmount: number;
  /** What the resource's own recipe has to make, and the step that runs it. */
  craftedAmount: number;
  step: PlanStep | undefined;
  /** The parts of the demand that other members of a tag may cover. */
  amountByIngredient: Map<Ingredient, number> | undefined;
  hasByProduct: boolean;
  /** For a filled container: the empty one, and the part of the demand after which it comes back. */
  containerId: string | undefined;
  refilledAmount: number;
  /** The most containers that are full at one time in a step that empties this resource. */
  containerCount: number;
}

/** The part of `requiredAmount` that is not spare. Spare items cover tools first. */
export function getShortfall({ requiredAmount, spareAmount, toolAmount }: Balance): number {
  return spareAmount > toolAmount
    ? Math.max(requiredAmount + toolAmount - spareAmount, 0)
    : requiredAmount;
}

/** The balances of a graph's resources. They are kept apart from the graph, which holds no amounts. */
export class Balances {
  /** In the order of their creation. */
  readonly all: Balance[] = [];
  private readonly resources: RecipeGraph['resources'];
  private readonly byIndex: (Balance | undefined)[];

  constructor({ resources }: RecipeGraph) {
    this.resources = resources;
    this.byIndex = new Array<undefined>(resources.size).fill(undefined);
  }

  get(resourceId: string): Balance | undefined {
    const resource = this.resources.get(resourceId);
    return resource && this.byIndex[resource.index];
  }

  getOrCreate(resource: Resource): Balance {
    return (this.byIndex[resource.index] ??= this.createBalance(resource));
  }

  getOrCreateById(resourceId: string): Balance {
    const resource = this.resources.get(resourceId);
    if (!resource) throw new Error(`The graph was not built for ${resourceId}.`);
    return this.getOrCreate(resource);
  }

  private createBalance(resource: Resource): Balance {
    const balance = {
      resource,
      spareAmount: 0,
      goalAmount: 0,
      demandAmount: 0,
      requiredAmount: 0,
      toolAmount: 0,
      craftedAmount: 0,
      step: undefined,
      amountByIngredient: undefined,
      hasByProduct: false,
      containerId: undefined,
      refilledAmount: 0,
      containerCount: 0,
    };
    this.all.push(balance);
    return balance;
  }
}
