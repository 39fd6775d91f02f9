import { hasChanceYield, isItemId, type LocalizedName, type Recipe } from '../recipes/index.ts';
import {
  getDemand,
  getProducedAmount,
  type InputEdge,
  type ResourceNode,
  type StepNode,
} from './graph/nodes.ts';
import type { Plan, PlanStep, ResourceAmount } from './types.ts';

export interface StepInput extends ResourceAmount {
  /** The part of `amount` that is in stock. */
  readonly availableAmount: number;
  readonly variant: LocalizedName | null;
}

export interface StepDetails {
  /** The runs that the stock allows now, if this step goes first. */
  readonly readyRunCount: number;
  /** The amount of the product that those runs make. */
  readonly readyAmount: number;
  /** Totals over all runs. */
  readonly inputs: readonly StepInput[];
  readonly tools: readonly StepInput[];
  readonly byProducts: readonly ResourceAmount[];
  /** True when the amount of the product varies between runs. */
  readonly hasChanceYield: boolean;
  /** True when the step fills containers that later steps empty, so that their runs alternate. */
  readonly refillsContainers: boolean;
}

export function createPlanStep(step: StepNode): PlanStep {
  const { recipe, runCount, outputs, index } = step;
  const product =
    outputs.find(
      ({ resource }) => resource.producer === step && getDemand(resource) > resource.stockAmount,
    ) ?? outputs.find(({ resource }) => resource.producer === step);
  if (!product) throw new Error(`The step of recipe ${recipe.id} is the producer of no output.`);
  const { resource, producedAmount } = product;
  return { index, recipe, runCount, productId: resource.id, productAmount: producedAmount };
}

/** Also finds a step that needs no run any more, which `plan.steps` leaves out. */
export function findStep(plan: Plan, recipe: Recipe): PlanStep | undefined {
  const step = plan.graph.stepByRecipe.get(recipe);
  return step && createPlanStep(step);
}

/** A substance has no stock. A gathered one is always available, a crafted one as its inputs allow. */
function getAvailableAmount(resource: ResourceNode): number {
  if (isItemId(resource.id)) return resource.stockAmount;
  const output = resource.suppliers.find(({ step }) => step === resource.producer);
  if (!output) return Infinity;
  const readyRunCount = getReadyRunCount(output.step);
  // By-products may cover part of the demand, so a producer that is fully ready sets no limit.
  if (readyRunCount === output.step.runCount) return Infinity;
  return getProducedAmount(readyRunCount, output.yieldPerRun);
}

function getReadyRunCount(step: StepNode): number {
  if (step.tools.some((tool) => getAvailableAmount(tool.resource) < tool.amountPerRun)) return 0;
  return Math.min(
    step.runCount,
    ...step.inputs.map((input) =>
      Math.floor(getAvailableAmount(input.resource) / input.amountPerRun),
    ),
  );
}

function describeInput({ resource, recipeInputs }: InputEdge, amount: number): StepInput {
  const availableAmount = Math.min(getAvailableAmount(resource), amount);
  const variant = recipeInputs.find((input) => input.variant)?.variant ?? null;
  return { resourceId: resource.id, amount, availableAmount, variant };
}

export function describeStep(plan: Plan, { index, productId }: PlanStep): StepDetails {
  const step = plan.graph.steps[index];
  if (!step) throw new Error(`The plan has no step at index ${index}.`);
  const readyRunCount = getReadyRunCount(step);
  const product = step.outputs.find(({ resource }) => resource.id === productId);
  return {
    readyRunCount,
    readyAmount: product ? getProducedAmount(readyRunCount, product.yieldPerRun) : 0,
    inputs: step.inputs.map((input) => describeInput(input, input.amountPerRun * step.runCount)),
    tools: step.tools.map((tool) => describeInput(tool, tool.amountPerRun)),
    byProducts: step.outputs
      .filter(({ resource }) => resource.id !== productId)
      .map(({ resource, yieldPerRun }) => ({
        resourceId: resource.id,
        amount: getProducedAmount(step.runCount, yieldPerRun),
      })),
    hasChanceYield: hasChanceYield(step.recipe, productId),
    refillsContainers: step.containerLoop !== null,
  };
}
