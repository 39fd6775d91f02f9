import {
  createFraction,
  getExpectedYield,
  hasChanceYield,
  type Recipe,
  type RecipeBook,
} from '../../recipes/index.ts';
import { selectMember } from './selection.ts';
import type {
  NodeInput,
  NodeOutput,
  PlanSettings,
  RecipeNode,
  Resource,
  RunOutput,
} from './types.ts';

interface Expansion {
  readonly settings: PlanSettings;
  getResource(resourceId: string): Resource;
  /** Selects how a consumed resource is made. Returns its producer, or null if it is gathered. */
  expandResource(resource: Resource): RecipeNode | null;
}

interface NodeDraft extends RecipeNode {
  readonly inputs: NodeInput[];
  readonly tools: NodeInput[];
  outputs: NodeOutput[];
}

/** True when every run gives the same amount of one resource. */
export function hasPlainOutput({ outputs }: Recipe): boolean {
  return outputs.length === 1 && outputs[0]?.chance.denominator === 1;
}

/** One for each resource. */
export function listOutputs(recipe: Recipe): RunOutput[] {
  const product = recipe.outputs[0];
  if (product && hasPlainOutput(recipe)) {
    const yieldPerRun = { numerator: product.amount, denominator: 1 };
    return [{ resourceId: product.resourceId, yieldPerRun, hasChance: false }];
  }
  return [...new Set(recipe.outputs.map((output) => output.resourceId))].map((resourceId) => ({
    resourceId,
    yieldPerRun: getExpectedYield(recipe, resourceId),
    hasChance: hasChanceYield(recipe, resourceId),
  }));
}

/** The container that `recipe` gives back for `input`, if `filling` makes the input from just one. */
function findContainerId(
  book: RecipeBook,
  recipe: Recipe,
  input: NodeInput,
  filling: RecipeNode,
): string | undefined {
  const returnedId = book.getReturnedContainer(recipe, input.resourceId);
  if (returnedId === undefined && recipe.outputs.length === 1) return undefined;
  if (!hasPlainOutput(filling.recipe) || filling.recipe.outputs[0]?.amount !== 1) return undefined;
  for (const { resourceId, amount } of filling.inputs) {
    // A recipe that drains a container lists it as an output.
    const isDrained =
      !hasChanceYield(recipe, resourceId) &&
      getExpectedYield(recipe, resourceId).numerator === input.amount;
    if (amount === 1 && (resourceId === returnedId || isDrained)) return resourceId;
  }
  return undefined;
}

function removeOutput(node: NodeDraft, resourceId: string): void {
  node.outputs = node.outputs.filter((output) => output.resourceId !== resourceId);
}

/** Which member serves as the tool depends on what is spare, so each is a resource. */
function addTool(expansion: Expansion, node: NodeDraft, tool: NodeInput): void {
  for (const memberId of tool.ingredient.members) expansion.getResource(memberId);
  node.tools.push(tool);
}

/** An input that is also an output: a smithing template that is copied, or crushed obsidian. */
function addReturnedInput(
  expansion: Expansion,
  node: NodeDraft,
  input: NodeInput,
  output: NodeOutput,
): void {
  const { numerator, denominator } = output.yieldPerRun;
  const netNumerator = numerator - input.amount * denominator;
  removeOutput(node, output.resourceId);
  if (netNumerator > 0) {
    node.outputs.push({ ...output, yieldPerRun: createFraction(netNumerator, denominator) });
    addTool(expansion, node, input);
  } else {
    expansion.expandResource(input.resource);
    node.inputs.push({ ...input, returnedPerRun: output.yieldPerRun });
  }
}

function addInput(expansion: Expansion, node: NodeDraft, input: NodeInput): void {
  const output = node.outputs.find(({ resource }) => resource === input.resource);
  if (output) {
    addReturnedInput(expansion, node, input, output);
    return;
  }
  const producer = expansion.expandResource(input.resource);
  const containerId =
    producer && findContainerId(expansion.settings.book, node.recipe, input, producer);
  if (containerId) removeOutput(node, containerId);
  node.inputs.push(containerId ? { ...input, containerId } : input);
}

export function createNode(expansion: Expansion, recipe: Recipe, index: number): RecipeNode {
  const outputs = listOutputs(recipe).map(({ resourceId, yieldPerRun, hasChance }) => ({
    resource: expansion.getResource(resourceId),
    resourceId,
    yieldPerRun,
    hasChance,
  }));
  const node: NodeDraft = { index, recipe, inputs: [], tools: [], outputs };
  recipe.inputs.forEach(({ ingredient, amount, isKept }) => {
    const resourceId = selectMember(expansion.settings, recipe, ingredient);
    const resource = expansion.getResource(resourceId);
    const input = {
      resource,
      resourceId,
      ingredient,
      amount,
      containerId: undefined,
      returnedPerRun: undefined,
    };
    if (isKept) addTool(expansion, node, input);
    else addInput(expansion, node, input);
  });
  return node;
}
