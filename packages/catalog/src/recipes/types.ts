import type { Fraction } from './fraction.ts';

export interface LocalizedName {
  readonly nameEn: string;
  readonly nameEs: string;
  /** True when `nameEs` is model-translated and the game itself shows `nameEn`. */
  readonly isModelTranslated?: boolean;
}

/** Recipes differ by game version, so a recipe scope names one. A `World` is a valid scope. */
export interface RecipeScope {
  readonly gameVersion: string;
  /** Omitted: every pack. The base game is always enabled. */
  readonly enabledPacks?: readonly string[];
}

/** `energy` covers mana, soul energy, ink and experience. */
export type SubstanceKind = 'fluid' | 'chemical' | 'energy';

/**
 * A resource that is not an item and never becomes a list line. A resource id is either an item
 * id (`minecraft:stick`) or a substance id (`fluid/minecraft:water`); see `isItemId`.
 */
export interface Substance extends LocalizedName {
  readonly id: string;
  /** Fluids and chemicals are measured in millibuckets, energy in its own points. */
  readonly kind: SubstanceKind;
  /** The item that holds 1,000 mB of a fluid. */
  readonly bucketItemId: string | null;
}

export interface Process extends LocalizedName {
  /** For example `minecraft:crafting`, `minecraft:stonecutting` or `create:mixing`. */
  readonly id: string;
  /**
   * Every block that the process needs, the main one first; empty for work done in the world.
   * Processes with one id may differ here, as heated mixing adds a burner.
   */
  readonly stationItemIds: readonly string[];
  /** The main station, or an item that represents work done in the world. */
  readonly iconItemId: string;
  /** True when the station burns furnace fuel. */
  readonly usesFuel: boolean;
}

/** The resources that one input accepts. Within a book, equal keys share one object. */
export interface Ingredient {
  /** A resource id, `#` and a tag id, or an expression over those. At most 120 characters. */
  readonly key: string;
  /** Resource ids within the scope; never empty. The first one is the default. */
  readonly members: readonly [string, ...string[]];
}

export interface RecipeInput {
  readonly ingredient: Ingredient;
  /** A positive integer per run, with grid cells and sequence loops already summed. */
  readonly amount: number;
  /** True for a tool or catalyst: `amount` is needed once, whatever the run count. */
  readonly isKept: boolean;
  /** The item data that the input must have, where that makes no item of its own. */
  readonly variant: LocalizedName | null;
}

export interface RecipeOutput {
  readonly resourceId: string;
  /** A positive integer. */
  readonly amount: number;
  /** The probability per run, in (0, 1]. */
  readonly chance: Fraction;
  /** The item data that the output has, such as a tool's enchantment. */
  readonly variant: LocalizedName | null;
}

export interface RecipeGrid {
  readonly width: number;
  /** Row-major indexes into `Recipe.inputs`; null for an empty cell. */
  readonly cells: readonly (number | null)[];
}

export interface RecipeSequence {
  readonly loopCount: number;
  /** `Recipe.inputs[0]` enters the first step. */
  readonly steps: readonly {
    readonly process: Process;
    /** What one pass through the step consumes; `index` points into `Recipe.inputs`. */
    readonly input: { readonly index: number; readonly amount: number } | null;
  }[];
}

/** A recipe with fixed inputs and outputs. */
export interface Recipe {
  /** Unique within a book and stable across catalog builds. */
  readonly id: string;
  readonly packId: string;
  readonly process: Process;
  /** Items, fluids, chemicals and energy. Two inputs may resolve to the same resource. */
  readonly inputs: readonly RecipeInput[];
  /** The main product first. One resource may occur several times; see `getExpectedYield`. */
  readonly outputs: readonly RecipeOutput[];
  readonly grid: RecipeGrid | null;
  readonly sequence: RecipeSequence | null;
  /** Conditions that are not consumed, such as heat, research or a pedestal tier. */
  readonly requirements: readonly LocalizedName[];
  /** Game ticks per run, at 20 a second. Always set when `process.usesFuel` is true. */
  readonly durationTicks: number | null;
  /** True when emptied buckets and bottles come back; see `getReturnedContainer`. */
  readonly returnsContainers: boolean;
}

/** A recipe whose inputs or result depend on an item's data, so that it cannot be counted. */
export interface DynamicRecipe {
  readonly id: string;
  readonly packId: string;
  readonly process: Process;
  readonly note: LocalizedName;
}

/** `perInput`: one station for each item that a run takes. */
export type StationCount = number | 'perInput';

/** How a survival player gets things, as the catalog builder worked it out. */
export interface RecipeDefaults {
  /** Undefined: the resource is gathered. */
  findRecipe(resourceId: string): Recipe | undefined;
  /** Undefined when the stonecutter changes nothing for the item. */
  findStonecutterRecipe(itemId: string): Recipe | undefined;
  /** The recipes that pack or unpack other items into this one, and that can be undone. */
  listLosslessRecipes(itemId: string): readonly Recipe[];
  /** The recipes that replace defaults while one of `selfMadeStationIds` is made. */
  listPartRecipes(stationId: string): readonly Recipe[];
  /** The everyday member: oak, cobblestone, white. */
  getMember(recipe: Recipe, ingredient: Ingredient): string;
  /** The log that a wooden item is made of. */
  findWood(itemId: string): string | undefined;
  getStationCount(stationId: string): StationCount;
  /** Stations that the default recipes of their own parts need. */
  readonly selfMadeStationIds: readonly string[];
  /** Blocks with a recipe that are mined as they are with Silk Touch. */
  readonly silkTouchItemIds: readonly string[];
  /** Crafted items for which players commonly build a farm. */
  readonly farmItemIds: readonly string[];
}

/**
 * The recipes of one scope, with conditions and replacements applied. Recipes are decoded on first
 * use and cached. Lists are in pack order, the base game first.
 */
export interface RecipeBook {
  readonly gameVersion: string;
  readonly packIds: readonly string[];
  readonly defaults: RecipeDefaults;
  /** Also takes an id that an earlier catalog gave the recipe. */
  getRecipe(recipeId: string): Recipe | undefined;
  /** Includes recipes that have the resource as a by-product. */
  getRecipesByOutput(resourceId: string): readonly Recipe[];
  /** Includes recipes that accept the resource as a tag member or keep it as a tool. */
  getRecipesByInput(resourceId: string): readonly Recipe[];
  getDynamicRecipes(itemId: string): readonly DynamicRecipe[];
  /** Decodes every recipe; screens should use the lookups. */
  listRecipes(): readonly Recipe[];
  listStationIds(): readonly string[];
  listDynamicRecipes(): readonly DynamicRecipe[];
  getSubstance(resourceId: string): Substance | undefined;
  /** The item that comes back for each `itemId` that the recipe consumes, such as a bucket. */
  getReturnedContainer(recipe: Recipe, itemId: string): string | undefined;
}
