import type { Recipe } from '../recipes/index.ts';
import type { PlanGraph } from './graph/nodes.ts';

/** A material line. A complete line adds no demand, but still decides how tags resolve. */
export interface PlanGoal {
  readonly itemId: string;
  readonly target: number;
  readonly have: number;
}

/** The arguments of a `plan.choose` op. A null `choice` restores the default. */
export interface PlanChoiceEntry {
  readonly subject: string;
  readonly choice: string | null;
}

export interface PlanRequest {
  readonly goals: readonly PlanGoal[];
  readonly stocks?: readonly { readonly itemId: string; readonly have: number }[];
  readonly choices?: readonly PlanChoiceEntry[];
  readonly preferStonecutter?: boolean;
}

export interface ResourceAmount {
  readonly resourceId: string;
  readonly amount: number;
}

/** Something that the player supplies. `amount` is what is still missing after stock. */
export interface Requirement extends ResourceAmount {
  /** The amount before stock is subtracted. */
  readonly requiredAmount: number;
}

/** The fuel that no step yields. Where the plan crafts its fuel, this is the stock that is burned. */
export interface FuelRequirement extends Requirement {
  /** The number of runs that burn fuel, from any source. */
  readonly runCount: number;
}

/** See `describeStep` for a step's inputs and readiness. */
export interface PlanStep {
  /** The position in the execution order, counting steps that need no run. */
  readonly index: number;
  readonly recipe: Recipe;
  readonly runCount: number;
  /** The output that the step runs for. */
  readonly productId: string;
  /** Over all runs. For a chance output, the expected total rounded down. */
  readonly productAmount: number;
}

export interface Plan {
  /** Raw items, including those that stock already covers. */
  readonly materials: readonly Requirement[];
  /** Fluids, chemicals and energy that no step makes. */
  readonly substances: readonly ResourceAmount[];
  readonly fuel: FuelRequirement | null;
  readonly tools: readonly Requirement[];
  readonly stationItemIds: readonly string[];
  readonly stockedItemIds: readonly string[];
  /** In execution order, with steps of one process adjacent where dependencies allow. */
  readonly steps: readonly PlanStep[];
  /** What the steps make beyond the demand and do not burn. */
  readonly leftovers: readonly ResourceAmount[];
  /** Input for this module's queries; other modules do not read it. */
  readonly graph: PlanGraph;
}
