import type { Fraction, Ingredient, Recipe, RecipeBook } from '../../recipes/index.ts';
import type { PlanChoices } from './choices.ts';

/** What decides which recipe makes a resource, and which member a tag takes. */
export interface PlanSettings {
  readonly book: RecipeBook;
  readonly choices: PlanChoices;
  readonly preferStonecutter: boolean;
  /** The log whose wood is used where a recipe takes any wood. */
  readonly woodId: string;
}

export interface Resource {
  readonly id: string;
  /** Its position in `RecipeGraph.resources`. */
  readonly index: number;
  readonly isItem: boolean;
  /** Null: it is gathered. Undefined: no line and no recipe consumes it. */
  readonly producer: RecipeNode | null | undefined;
}

/** What one run takes. */
export interface RunInput {
  /** The member of `ingredient` that is made or gathered. */
  readonly resourceId: string;
  readonly ingredient: Ingredient;
  readonly amount: number;
  /** The container that a run gives back and that the input's own recipe fills again. */
  readonly containerId: string | undefined;
  /** What a run gives back of the input itself, as crushing does of obsidian. */
  readonly returnedPerRun: Fraction | undefined;
}

/** What one run gives. */
export interface RunOutput {
  readonly resourceId: string;
  readonly yieldPerRun: Fraction;
  /** True when the amount varies between runs. */
  readonly hasChance: boolean;
}

export interface NodeInput extends RunInput {
  readonly resource: Resource;
}

export interface NodeOutput extends RunOutput {
  readonly resource: Resource;
}

/** A recipe with its tags resolved. */
export interface RecipeNode {
  /** Unique in its graph: the index of the resource that it was first selected for. */
  readonly index: number;
  readonly recipe: Recipe;
  readonly inputs: readonly NodeInput[];
  /** Inputs that are needed once and kept. */
  readonly tools: readonly NodeInput[];
  /** One for each resource. */
  readonly outputs: readonly NodeOutput[];
}

export interface RecipeGraph {
  /** In execution order. */
  readonly nodes: readonly RecipeNode[];
  /** Every goal, input, output and possible tool, and the fuel. */
  readonly resources: ReadonlyMap<string, Resource>;
  /** Resources that are gathered only because their recipe would close a cycle. */
  readonly cycleBreakIds: ReadonlySet<string>;
}

/** Makes a station whose parts would otherwise be made with that station. */
export interface StationGraph extends RecipeGraph {
  readonly stationId: string;
  /** `stationId`, and the other stations that the plan makes and that these recipes need. */
  readonly goalIds: readonly string[];
}

/** Everything that a set of goals can need. It holds no amounts and is never modified. */
export interface PlanGraph extends RecipeGraph {
  readonly settings: PlanSettings;
  readonly stationGraphs: readonly StationGraph[];
}
