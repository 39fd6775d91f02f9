import {
  createFraction,
  getExpectedYield,
  type Ingredient,
  type Recipe,
  type RecipeBook,
  type RecipeInput,
} from '../../recipes/index.ts';
import { GATHER_SOURCE, type PlanChoices } from '../choices.ts';
import { getDefaultMember, getFallbackMember, getFixedMember } from '../defaults/default-member.ts';
import { getDefaultRecipe } from '../defaults/default-recipe.ts';
import { memoizeByBook } from '../memoize-by-book.ts';
import { listUsableRecipes } from '../usable-recipes.ts';
import { findMatchingMember } from './match-member.ts';
import {
  getOrCreateResource,
  type InputEdge,
  type PlanGraph,
  type ResourceNode,
  type StepNode,
} from './nodes.ts';

export interface ExpansionSettings {
  readonly book: RecipeBook;
  readonly choices: PlanChoices;
  readonly preferStonecutter: boolean;
  readonly isStocked: (itemId: string) => boolean;
}

/** Decisions that remove the cycles that an earlier expansion had. */
export interface CycleBreaks {
  readonly gatheredIds: Set<string>;
  /** Ingredients that take their default member, whatever the list uses. */
  readonly defaultedIngredients: Set<Ingredient>;
}

interface PendingInput {
  readonly step: StepNode;
  readonly input: RecipeInput;
}

interface Expansion extends ExpansionSettings {
  readonly cycleBreaks: CycleBreaks;
  readonly resources: Map<string, ResourceNode>;
  readonly stepByRecipe: Map<Recipe, StepNode>;
  readonly memberByIngredient: Map<Ingredient, string>;
  /** Inputs whose member depends on what the rest of the list uses. */
  readonly pendingInputs: Map<Ingredient, [PendingInput, ...PendingInput[]]>;
}

function selectRecipe(expansion: Expansion, resourceId: string): Recipe | null {
  const { book, choices, cycleBreaks, preferStonecutter } = expansion;
  const source = choices.sourceByResourceId.get(resourceId);
  if (source === GATHER_SOURCE || cycleBreaks.gatheredIds.has(resourceId)) return null;
  // A chosen recipe is missing while its pack is disabled, and in another game version.
  const chosenRecipe =
    source === undefined
      ? undefined
      : listUsableRecipes(book, resourceId).find((recipe) => recipe.id === source);
  return chosenRecipe ?? getDefaultRecipe(book, resourceId, preferStonecutter);
}

const listYields = memoizeByBook((_, recipe: Recipe) =>
  [...new Set(recipe.outputs.map((output) => output.resourceId))].map((resourceId) => ({
    resourceId,
    yieldPerRun: getExpectedYield(recipe, resourceId),
  })),
);

function addOutputs({ book, resources }: Expansion, step: StepNode): void {
  for (const { resourceId, yieldPerRun } of listYields(book, step.recipe)) {
    const resource = getOrCreateResource(resources, resourceId);
    step.outputs.push({ step, resource, yieldPerRun, producedAmount: 0 });
  }
}

function expandResource(expansion: Expansion, resource: ResourceNode): void {
  if (resource.isUsed) return;
  resource.isUsed = true;
  const recipe = selectRecipe(expansion, resource.id);
  if (!recipe) return;
  // Co-products, such as hydrogen and oxygen, share one step.
  resource.producer = expansion.stepByRecipe.get(recipe) ?? null;
  if (resource.producer) return;

  const step: StepNode = {
    recipe,
    inputs: [],
    tools: [],
    outputs: [],
    fuelInput: null,
    containerLoop: null,
    index: expansion.stepByRecipe.size,
    runCount: 0,
  };
  resource.producer = step;
  expansion.stepByRecipe.set(recipe, step);
  addOutputs(expansion, step);
  for (const input of recipe.inputs) addInput(expansion, step, input);
}

function addEdge(edges: InputEdge[], step: StepNode, resource: ResourceNode, input: RecipeInput) {
  const existingEdge = edges.find((edge) => edge.resource === resource);
  if (existingEdge) {
    existingEdge.recipeInputs.push(input);
    existingEdge.amountPerRun += input.amount;
  } else {
    edges.push({
      step,
      resource,
      recipeInputs: [input],
      amountPerRun: input.amount,
      recycledOutput: undefined,
      consumedAmount: 0,
    });
  }
}

/**
 * Subtracts an input from the output of the same resource, as when a smithing template is
 * duplicated. Returns false, and changes nothing, unless the output covers the input.
 */
function subtractFromOutput(step: StepNode, resource: ResourceNode, amount: number): boolean {
  const output = step.outputs.find((candidate) => candidate.resource === resource);
  if (!output) return false;
  const { numerator, denominator } = output.yieldPerRun;
  const netNumerator = numerator - amount * denominator;
  if (netNumerator <= 0) return false;
  output.yieldPerRun = createFraction(netNumerator, denominator);
  return true;
}

function connectInput(expansion: Expansion, step: StepNode, input: RecipeInput, memberId: string) {
  const resource = getOrCreateResource(expansion.resources, memberId);
  if (input.isKept || subtractFromOutput(step, resource, input.amount)) {
    addEdge(step.tools, step, resource, input);
  } else {
    addEdge(step.inputs, step, resource, input);
    expandResource(expansion, resource);
  }
}

/** The member of an input, if it does not depend on the rest of the list or is already decided. */
function findKnownMember(
  { choices, memberByIngredient }: Expansion,
  recipe: Recipe,
  ingredient: Ingredient,
): string | undefined {
  if (ingredient.members.length === 1) return ingredient.members[0];
  const fixedId = getFixedMember(recipe, ingredient);
  const chosenId = choices.memberByIngredientKey.get(ingredient.key);
  // Choosing red candles for other recipes must not dye red candles from red candles.
  const isOwnColor = fixedId !== undefined && chosenId === recipe.outputs[0]?.resourceId;
  if (chosenId !== undefined && ingredient.members.includes(chosenId) && !isOwnColor)
    return chosenId;
  return fixedId ?? memberByIngredient.get(ingredient);
}

function addInput(expansion: Expansion, step: StepNode, input: RecipeInput): void {
  const memberId = findKnownMember(expansion, step.recipe, input.ingredient);
  if (memberId !== undefined) {
    connectInput(expansion, step, input, memberId);
    return;
  }
  const pendingInputs = expansion.pendingInputs.get(input.ingredient);
  if (pendingInputs) pendingInputs.push({ step, input });
  else expansion.pendingInputs.set(input.ingredient, [{ step, input }]);
}

function selectMember(expansion: Expansion, recipe: Recipe, ingredient: Ingredient): string {
  const { book, resources, isStocked, cycleBreaks } = expansion;
  if (cycleBreaks.defaultedIngredients.has(ingredient)) return getDefaultMember(ingredient);
  const fallbackId = getFallbackMember(recipe, ingredient);
  return (
    findMatchingMember(book, ingredient, fallbackId, (id) => resources.get(id)?.isUsed === true) ??
    findMatchingMember(book, ingredient, fallbackId, isStocked) ??
    fallbackId
  );
}

/** The pending inputs of the ingredient that has the fewest members. */
function findNextPendingInputs({ pendingInputs }: Expansion) {
  let smallest: Ingredient | undefined;
  for (const ingredient of pendingInputs.keys()) {
    if (!smallest || ingredient.members.length < smallest.members.length) smallest = ingredient;
  }
  return smallest && pendingInputs.get(smallest);
}

/** The smallest tag resolves first, so that `#spruce_logs` decides `#logs`. */
function resolvePendingInputs(expansion: Expansion): void {
  let inputs = findNextPendingInputs(expansion);
  while (inputs) {
    const { ingredient } = inputs[0].input;
    const memberId = selectMember(expansion, inputs[0].step.recipe, ingredient);
    expansion.pendingInputs.delete(ingredient);
    expansion.memberByIngredient.set(ingredient, memberId);
    for (const { step, input } of inputs) connectInput(expansion, step, input, memberId);
    inputs = findNextPendingInputs(expansion);
  }
}

/** Selects a recipe and members for all that the goals need. The steps are unordered. */
export function expandGoals(
  goalItemIds: readonly string[],
  settings: ExpansionSettings,
  cycleBreaks: CycleBreaks,
): PlanGraph {
  const expansion: Expansion = {
    ...settings,
    cycleBreaks,
    resources: new Map(),
    stepByRecipe: new Map(),
    memberByIngredient: new Map(),
    pendingInputs: new Map(),
  };
  const { resources, stepByRecipe } = expansion;
  for (const itemId of goalItemIds) {
    expandResource(expansion, getOrCreateResource(resources, itemId));
  }
  resolvePendingInputs(expansion);
  return {
    resources,
    steps: [...stepByRecipe.values()],
    stepByRecipe,
    cycleBreakIds: cycleBreaks.gatheredIds,
  };
}
