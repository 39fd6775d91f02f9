import type { ItemLine } from '@village-planner/domain';
import type { Ingredient, Recipe } from '../../recipes/index.ts';
import type { RunInput, RunOutput, PlanGraph } from '../graph/types.ts';
import type { Balance } from './balances.ts';

/** Amounts by resource id. */
export type Amounts = ReadonlyMap<string, number>;

export interface ResourceAmount {
  readonly resourceId: string;
  readonly amount: number;
}

/** An item that no step makes for the plan. `amount` is what is still missing. */
export interface Material extends ResourceAmount {
  /** For lines, recipes, tools and fuel together, before what is spare of it is subtracted. */
  readonly requiredAmount: number;
  /** The part of `requiredAmount` that is kept. */
  readonly toolAmount: number;
  /** The part of `requiredAmount` that is burned. */
  readonly fuelAmount: number;
}

/** See `describeStep` for the amounts of a step's inputs, and for its readiness. */
export interface PlanStep {
  readonly recipe: Recipe;
  readonly runCount: number;
  /** The output that the step runs for. */
  readonly productId: string;
  /** Over all runs. For a chance output, the expected total rounded down. */
  readonly productAmount: number;
  /** The part of `runCount` that refills containers which a later step empties. */
  readonly refillCount: number;
  /** True when the step is logged through the steps that use it: it only refills, or makes a fluid. */
  readonly isImplied: boolean;
  /** Set when the step makes a part of this station, ahead of the rest of the plan. */
  readonly forStationId: string | undefined;
  readonly inputs: readonly RunInput[];
  readonly outputs: readonly RunOutput[];
  readonly tools: readonly ResourceAmount[];
}

/** The items that cover a tag whose selected member is `resourceId`, that member last. */
export interface Substitution {
  readonly resourceId: string;
  readonly ingredient: Ingredient;
  readonly sources: readonly ResourceAmount[];
}

/** The solution of one recipe graph. */
export interface Schedule {
  readonly forStationId: string | undefined;
  readonly steps: readonly PlanStep[];
  /** The steps that run no resource's own recipe, but turn spare items into the form that the plan needs. */
  readonly conversions: readonly PlanStep[];
  readonly balances: { get(resourceId: string): Readonly<Balance> | undefined };
  readonly substitutions: readonly Substitution[];
  readonly fuelTicksByProcessId: Amounts;
  /** What the furnaces burn. */
  readonly fuels: readonly ResourceAmount[];
  readonly materials: readonly Material[];
}

export interface Stage extends Schedule {
  /** The spare items that no earlier stage needs. */
  readonly spare: Amounts;
}

export interface Plan {
  readonly graph: PlanGraph;
  /** In the order of their lists. */
  readonly linesByItemId: ReadonlyMap<string, readonly ItemLine[]>;
  readonly spare: Amounts;
  /** Raw materials, fuel and tools, one entry for each item, including those that are covered. */
  readonly materials: readonly Material[];
  /** Fluids, chemicals and energy that no step makes. */
  readonly substances: readonly ResourceAmount[];
  /** In execution order, with steps of one process adjacent where dependencies allow. */
  readonly steps: readonly PlanStep[];
  /** One for each station that is made ahead of the rest. */
  readonly stationStages: readonly Stage[];
  readonly mainStage: Stage;
}
