import type { Ingredient, Recipe } from '../recipes/index.ts';
import type { ResourceNode, StepNode } from './graph/nodes.ts';
import { allocateStock } from './stock-allocation.ts';
import type { Plan } from './types.ts';

export interface ResourcePurpose {
  /** True when the list has a line for the resource itself. */
  readonly isGoal: boolean;
  /** What steps consume of it. */
  readonly ingredientAmount: number;
  /** The other goals that need it, the one that lacks the most first. */
  readonly goalItemIds: readonly string[];
}

export interface StockStatus {
  readonly amount: number;
  /** The part of `amount` that the plan has no use for. */
  readonly unusedAmount: number;
  /** The part of `amount` that covers the item's own goal line and is not yet logged there. */
  readonly goalAmount: number;
}

export interface ResourceSource {
  /** Null: the resource is gathered. */
  readonly recipe: Recipe | null;
  /** True when the resource is gathered because its recipe needs the resource itself. */
  readonly isCycleBreak: boolean;
}

export interface MemberSelection {
  readonly ingredient: Ingredient;
  readonly memberId: string;
  /** The product of a step that takes the ingredient. */
  readonly productId: string;
}

/** For a query that depends only on the run counts, which plans with the same `steps` share. */
function memoizeBySteps<Result>(query: (plan: Plan, resourceId: string) => Result): typeof query {
  const resultsBySteps = new WeakMap<Plan['steps'], Map<string, Result>>();
  return (plan, resourceId) => {
    const results = resultsBySteps.get(plan.steps) ?? new Map<string, Result>();
    const result = results.get(resourceId) ?? query(plan, resourceId);
    resultsBySteps.set(plan.steps, results.set(resourceId, result));
    return result;
  };
}

function listProducts(step: StepNode): ResourceNode[] {
  return step.outputs.map(({ resource }) => resource).filter(({ producer }) => producer === step);
}

function listConsumingSteps(resource: ResourceNode): StepNode[] {
  return resource.consumers.filter((input) => input.consumedAmount > 0).map(({ step }) => step);
}

function keepsTool({ tools, containerLoop }: StepNode, itemId: string): boolean {
  return (
    containerLoop?.containerInput.resource.id === itemId ||
    tools.some((tool) => tool.resource.id === itemId)
  );
}

const listToolSteps = memoizeBySteps((plan, itemId): readonly StepNode[] =>
  plan.graph.steps.filter((step) => step.runCount > 0 && keepsTool(step, itemId)),
);

function listDependentGoalIds(firstSteps: readonly StepNode[]): string[] {
  const goals: ResourceNode[] = [];
  const steps = new Set(firstSteps);
  // The set grows during the loop, which makes it a breadth-first traversal.
  for (const step of steps) {
    for (const { resource } of step.outputs) {
      if (resource.producer !== step) continue;
      if (resource.goalAmount > 0) goals.push(resource);
      for (const input of resource.consumers) {
        if (input.consumedAmount > 0) steps.add(input.step);
      }
    }
  }
  return goals.sort((left, right) => right.goalAmount - left.goalAmount).map(({ id }) => id);
}

const listIngredientGoalIds = memoizeBySteps((plan, resourceId) => {
  const resource = plan.graph.resources.get(resourceId);
  return listDependentGoalIds(resource ? listConsumingSteps(resource) : []);
});

export function getPurpose(plan: Plan, resourceId: string): ResourcePurpose {
  const resource = plan.graph.resources.get(resourceId);
  return {
    isGoal: Boolean(resource?.goal),
    ingredientAmount: resource?.consumedAmount ?? 0,
    goalItemIds: listIngredientGoalIds(plan, resourceId),
  };
}

/** The goals whose steps keep `itemId` as a tool. */
export const listToolGoalIds = memoizeBySteps((plan, itemId): readonly string[] =>
  listDependentGoalIds(listToolSteps(plan, itemId)),
);

/** The number of other resources that every step accepts in place of this ingredient or tool. */
export function countAlternatives(plan: Plan, resourceId: string, isKept: boolean): number {
  const resource = plan.graph.resources.get(resourceId);
  const edges = isKept
    ? listToolSteps(plan, resourceId).flatMap((step) =>
        step.tools.filter((tool) => tool.resource === resource),
      )
    : (resource?.consumers.filter((input) => input.consumedAmount > 0) ?? []);
  const [first, ...others] = new Set(
    edges.flatMap((edge) => edge.recipeInputs.map((input) => input.ingredient)),
  );
  const isAlternative = (memberId: string) =>
    memberId !== resourceId && others.every(({ members }) => members.includes(memberId));
  return first?.members.filter(isAlternative).length ?? 0;
}

/** True when the goals consume the resource without crafting it, even if no more is needed now. */
export function isRawMaterial(plan: Plan, resourceId: string): boolean {
  const resource = plan.graph.resources.get(resourceId);
  return resource !== undefined && resource.isUsed && !resource.producer;
}

/** True when a step keeps the item, even if that step needs no run now. */
export const isTool = memoizeBySteps((plan, itemId) =>
  plan.graph.steps.some((step) => keepsTool(step, itemId)),
);

export function getStockStatus(plan: Plan, itemId: string): StockStatus {
  const resource = plan.graph.resources.get(itemId);
  if (!resource) return { amount: 0, unusedAmount: 0, goalAmount: 0 };
  const { demandAmount, unusedAmount } = allocateStock(resource);
  const goalAmount = Math.max(demandAmount - resource.consumedAmount, 0);
  return { amount: resource.stockAmount, unusedAmount, goalAmount };
}

export function getSource(plan: Plan, resourceId: string): ResourceSource {
  return {
    recipe: plan.graph.resources.get(resourceId)?.producer?.recipe ?? null,
    isCycleBreak: plan.graph.cycleBreakIds.has(resourceId),
  };
}

/**
 * The tags whose member decides that the plan needs `resourceId`: those that resolved to it, and
 * those that resolved to something made from it alone, as oak planks are from oak logs.
 */
export function listMemberSelections(plan: Plan, resourceId: string): MemberSelection[] {
  const selections = new Map<Ingredient, MemberSelection>();
  const memberIds = new Set([resourceId]);
  for (const memberId of memberIds) {
    const resource = plan.graph.resources.get(memberId);
    const consumingSteps = resource ? listConsumingSteps(resource) : [];
    for (const step of [...consumingSteps, ...listToolSteps(plan, memberId)]) {
      const [product] = listProducts(step);
      if (!product) continue;
      if (step.inputs.every((input) => input.resource === resource)) memberIds.add(product.id);
      const recipeInputs = [...step.inputs, ...step.tools]
        .filter((input) => input.resource === resource)
        .flatMap((input) => input.recipeInputs);
      for (const { ingredient } of recipeInputs) {
        if (ingredient.members.length > 1 && !selections.has(ingredient)) {
          selections.set(ingredient, { ingredient, memberId, productId: product.id });
        }
      }
    }
  }
  return [...selections.values()].sort(
    (left, right) => right.ingredient.members.length - left.ingredient.members.length,
  );
}
