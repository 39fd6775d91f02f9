import type { Ingredient, Recipe } from '../../recipes/index.ts';
import { findProducer } from '../graph/resources.ts';
import { findDefaultRecipe, selectRecipe } from '../graph/selection.ts';
import type { RunInput } from '../graph/types.ts';
import { sumRemaining } from '../solve/amounts.ts';
import type { Plan } from '../solve/types.ts';

export interface ResourceSource {
  /** Undefined: the resource is gathered. */
  readonly recipe: Recipe | undefined;
  /** The recipe that applies while no source is chosen. */
  readonly defaultRecipe: Recipe | undefined;
  /** True when the resource is gathered because its recipe needs the resource itself. */
  readonly isCycleBreak: boolean;
  /** A farm overrides a chosen source. */
  readonly isFarmed: boolean;
}

export interface MemberSelection {
  readonly ingredient: Ingredient;
  readonly memberId: string;
  /** The product of a step that takes the ingredient. */
  readonly productId: string;
}

/** Everyday members that a row names by their kind, each with another member of that kind. */
const ANY_KINDS = [
  { kind: 'log', itemId: 'minecraft:oak_log', otherId: 'minecraft:spruce_log' },
  { kind: 'planks', itemId: 'minecraft:oak_planks', otherId: 'minecraft:spruce_log' },
  { kind: 'wool', itemId: 'minecraft:white_wool', otherId: 'minecraft:gray_wool' },
  { kind: 'cobblestone', itemId: 'minecraft:cobblestone', otherId: 'minecraft:cobbled_deepslate' },
] as const;
export type AnyKind = (typeof ANY_KINDS)[number]['kind'];

export function getSource({ graph }: Plan, resourceId: string): ResourceSource {
  const { settings, cycleBreakIds } = graph;
  const isCycleBreak = cycleBreakIds.has(resourceId);
  return {
    recipe: isCycleBreak ? undefined : selectRecipe(settings, resourceId),
    defaultRecipe: findDefaultRecipe(settings, resourceId),
    isCycleBreak,
    isFarmed: settings.choices.farmedItemIds.has(resourceId),
  };
}

function listConsumers({ steps }: Plan, resourceId: string) {
  return steps
    .filter((step) => step.inputs.some((input) => input.resourceId === resourceId))
    .flatMap((step) =>
      step.inputs
        .filter((input) => input.resourceId === resourceId)
        .map((input) => ({ step, input })),
    );
}

/** False when `findAnyKind` finds no kind for the item in any plan. */
export function mayHaveAnyKind(itemId: string): boolean {
  return ANY_KINDS.some((anyKind) => anyKind.itemId === itemId);
}

/** Set when a row should read "Any log": no line, recipe or choice asks for this very member. */
export function findAnyKind(plan: Plan, itemId: string): AnyKind | undefined {
  const anyKind = ANY_KINDS.find((candidate) => candidate.itemId === itemId);
  // A complete line counts too, so that logging does not rename the row.
  if (!anyKind || plan.linesByItemId.has(itemId)) return undefined;
  const { book, choices } = plan.graph.settings;
  const isOther = (memberId: string) =>
    (book.defaults.findWood(memberId) ?? memberId) === anyKind.otherId;
  const acceptsOther = ({ ingredient }: RunInput) =>
    ingredient.members.some(isOther) && !choices.memberByIngredientKey.has(ingredient.key);
  const isReplaceable = (resourceId: string): boolean =>
    sumRemaining(plan.linesByItemId.get(resourceId)) === 0 &&
    listConsumers(plan, resourceId).every(
      ({ step, input }) =>
        acceptsOther(input) ||
        (step.inputs.length === 1 &&
          book.defaults.findWood(step.productId) !== undefined &&
          isReplaceable(step.productId)),
    );
  return listConsumers(plan, itemId).length > 0 && isReplaceable(itemId) ? anyKind.kind : undefined;
}

/**
 * The tags that bear on a row, the widest first: those of its own recipe, those that resolved to it,
 * and those that resolved to something made from it alone, as oak planks are from oak logs.
 */
export function listMemberSelections(plan: Plan, resourceId: string): MemberSelection[] {
  const selections = new Map<Ingredient, MemberSelection>();
  function addSelection({ ingredient, resourceId: memberId }: RunInput, productId: string): void {
    if (ingredient.members.length > 1 && !selections.has(ingredient)) {
      selections.set(ingredient, { ingredient, memberId, productId });
    }
  }

  for (const input of findProducer(plan.graph, resourceId)?.inputs ?? [])
    addSelection(input, resourceId);
  for (const {
    tools,
    outputs: [product],
  } of plan.graph.nodes) {
    const tool = tools.find((candidate) => candidate.resourceId === resourceId);
    if (tool && product) addSelection(tool, product.resourceId);
  }
  const memberIds = new Set([resourceId]);
  for (const memberId of memberIds) {
    for (const { step, input } of listConsumers(plan, memberId)) {
      addSelection(input, step.productId);
      if (step.inputs.length === 1) memberIds.add(step.productId);
    }
  }
  return [...selections.values()].sort(
    (left, right) => right.ingredient.members.length - left.ingredient.members.length,
  );
}
