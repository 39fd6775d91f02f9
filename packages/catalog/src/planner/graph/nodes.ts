import type { Fraction, Recipe, RecipeInput } from '../../recipes/index.ts';

export interface ResourceNode {
  readonly id: string;
  /** True for a goal or a consumed input; false for a resource that is only a tool or by-product. */
  isUsed: boolean;
  /** The step that runs to cover this resource's demand. Null: the resource is gathered. */
  producer: StepNode | null;
  readonly consumers: InputEdge[];
  /** Every output that yields the resource, the producer's included. */
  readonly suppliers: OutputEdge[];
  /** The loops in which the resource is the empty container. */
  readonly containerLoops: ContainerLoop[];
  goal: { target: number; have: number } | null;
  /** What the goal line still lacks. */
  goalAmount: number;
  stockAmount: number;
  /** The part of `stockAmount` that replaces no run, because it is needed as tools or fuel. */
  reservedAmount: number;
  /** The sum of `consumedAmount` over `consumers`. */
  consumedAmount: number;
  toolAmount: number;
  /** The fuel that is gathered or in stock. Crafted fuel is part of `consumedAmount` instead. */
  fuelAmount: number;
  /** The fuel that is not gathered because the surplus of steps covers it. */
  surplusFuelAmount: number;
}

export interface InputEdge {
  readonly step: StepNode;
  readonly resource: ResourceNode;
  /** The recipe's inputs that resolved to `resource`. */
  readonly recipeInputs: RecipeInput[];
  amountPerRun: number;
  /** The same step's output of the resource, which its later runs take again. */
  recycledOutput: OutputEdge | undefined;
  /** Over all runs, less what is recycled and less the containers that are refilled. */
  consumedAmount: number;
}

export interface OutputEdge {
  readonly step: StepNode;
  readonly resource: ResourceNode;
  yieldPerRun: Fraction;
  /** Over all runs, rounded down. */
  producedAmount: number;
}

/** Containers that circulate between a step that fills them and the steps that empty them. */
export interface ContainerLoop {
  readonly filledItem: ResourceNode;
  /** The filling step's input of empty containers. */
  readonly containerInput: InputEdge;
  /** Inputs that consume the filled item and return its container. */
  readonly emptyingInputs: readonly InputEdge[];
  /** Emptied containers that are not refilled. */
  surplusAmount: number;
}

export interface StepNode {
  readonly recipe: Recipe;
  /** One edge per resource. */
  readonly inputs: InputEdge[];
  readonly tools: InputEdge[];
  outputs: OutputEdge[];
  /** Set on a furnace step whose fuel the plan crafts. It is not one of `inputs`. */
  fuelInput: InputEdge | null;
  /** Set on the step that fills the containers. */
  containerLoop: ContainerLoop | null;
  /** Position in `PlanGraph.steps`. */
  index: number;
  runCount: number;
}

export interface PlanGraph {
  readonly resources: Map<string, ResourceNode>;
  /** In execution order. Includes steps whose `runCount` is 0. */
  readonly steps: readonly StepNode[];
  readonly stepByRecipe: ReadonlyMap<Recipe, StepNode>;
  /** Resources that are gathered only because their recipe would close a cycle. */
  readonly cycleBreakIds: ReadonlySet<string>;
}

export function getOrCreateResource(
  resources: Map<string, ResourceNode>,
  id: string,
): ResourceNode {
  let resource = resources.get(id);
  if (!resource) {
    resource = {
      id,
      isUsed: false,
      producer: null,
      consumers: [],
      suppliers: [],
      containerLoops: [],
      goal: null,
      goalAmount: 0,
      stockAmount: 0,
      reservedAmount: 0,
      consumedAmount: 0,
      toolAmount: 0,
      fuelAmount: 0,
      surplusFuelAmount: 0,
    };
    resources.set(id, resource);
  }
  return resource;
}

/** What goals and steps take of `resource`. Tools and gathered fuel are counted apart. */
export function getDemand(resource: ResourceNode): number {
  return resource.goalAmount + resource.consumedAmount;
}

export function isFuelInput(input: InputEdge): boolean {
  return input === input.step.fuelInput;
}

export function getProducedAmount(runCount: number, yieldPerRun: Fraction): number {
  return Math.floor((runCount * yieldPerRun.numerator) / yieldPerRun.denominator);
}
