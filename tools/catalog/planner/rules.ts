import type { StationCount } from '@village-planner/catalog/recipes';

/** What a pack's `planner.ts` exports as `plannerRules`: how its players get things. */
export interface PlannerRules {
  /** Resources that have a recipe but that a survival player takes from the world. */
  readonly gathered?: readonly RegExp[];
  /** Where a tag has several members, the first entry that matches one selects it. */
  readonly everydayMembers?: readonly RegExp[];
  /**
   * For products whose recipes the general rules rank badly, an input or the process of the usual
   * recipes, the best first. The first entry that matches the product applies.
   */
  readonly preferredSources?: readonly (readonly [product: RegExp, ...sources: RegExp[]])[];
  /** The stations that a player builds earliest come first. */
  readonly preferredProcessIds?: readonly string[];
  /** Used only when no other process makes the resource. */
  readonly fallbackProcessIds?: readonly string[];
  /** Processes that recycle, transmute or automate another. A player may still choose them. */
  readonly excludedProcessIds?: readonly string[];
  /** Items that are a later state of another, so that a recipe from one to the other undoes work. */
  readonly laterStates?: readonly RegExp[];
  /** Blocks with a recipe that are mined as they are when the world has Silk Touch. */
  readonly silkTouchItemIds?: readonly string[];
  /** Crafted items for which players commonly build a farm. */
  readonly farmItemIds?: readonly string[];
  /** Stations of which a recipe needs more than one. */
  readonly stationCounts?: Readonly<Record<string, StationCount>>;
}

/** The rules that choose recipes. The base game's are first, and so are its everyday members. */
export function mergeRules(packRules: readonly PlannerRules[]) {
  return {
    gathered: packRules.flatMap((rules) => rules.gathered ?? []),
    everydayMembers: packRules.flatMap((rules) => rules.everydayMembers ?? []),
    // A mod's entry for one of its ingots overrides the base game's entry for every ingot.
    preferredSources: packRules.toReversed().flatMap((rules) => rules.preferredSources ?? []),
    preferredProcessIds: packRules.flatMap((rules) => rules.preferredProcessIds ?? []),
    fallbackProcessIds: packRules.flatMap((rules) => rules.fallbackProcessIds ?? []),
    excludedProcessIds: packRules.flatMap((rules) => rules.excludedProcessIds ?? []),
    laterStates: packRules.flatMap((rules) => rules.laterStates ?? []),
  };
}
export type MergedRules = ReturnType<typeof mergeRules>;

export function matchesAny(patterns: readonly RegExp[], id: string): boolean {
  return patterns.some((pattern) => pattern.test(id));
}
