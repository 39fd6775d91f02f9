import type { Recipe } from '../../recipes/index.ts';
import { createNode } from './create-node.ts';
import { orderNodes } from './order-nodes.ts';
import { findProducer, getOrCreateResource, type ResourceDraft } from './resources.ts';
import { FUEL_ITEM_ID, selectRecipe } from './selection.ts';
import type { PlanGraph, PlanSettings, RecipeGraph, RecipeNode, StationGraph } from './types.ts';

type RecipeSelector = (resourceId: string) => Recipe | undefined;

/** True when the node only gives back what it took of `resource`, as draining does of a bottle. */
function onlyReturns({ recipe, outputs }: RecipeNode, resource: ResourceDraft): boolean {
  return (
    outputs.length < recipe.outputs.length &&
    outputs.every((output) => output.resource !== resource)
  );
}

/** `cycle` lists resources of which each is made from the next, and the last from the first. */
function expandGoals(
  settings: PlanSettings,
  goalIds: readonly string[],
  findRecipe: RecipeSelector,
) {
  const resources = new Map<string, ResourceDraft>();
  const getResource = (resourceId: string) =>
    getOrCreateResource(settings.book, resources, resourceId);
  const expansion = { settings, getResource, expandResource };
  const nodes: RecipeNode[] = [];
  const path: ResourceDraft[] = [];
  let cycle: ResourceDraft[] = [];

  function addNode(recipe: Recipe, product: ResourceDraft): RecipeNode {
    path.push(product);
    const node = createNode(expansion, recipe, product.index);
    path.pop();
    nodes.push(node);
    return node;
  }

  function getNode(recipe: Recipe, product: ResourceDraft): RecipeNode {
    if (recipe.outputs.length === 1) return addNode(recipe, product);
    // Co-products, such as hydrogen and oxygen, share one node.
    const producers = recipe.outputs.map(({ resourceId }) => resources.get(resourceId)?.producer);
    return producers.find((node) => node?.recipe === recipe) ?? addNode(recipe, product);
  }

  function expandResource(resource: ResourceDraft): RecipeNode | null {
    if (resource.producer !== undefined) return resource.producer;
    if (path.includes(resource)) {
      cycle = path.slice(path.indexOf(resource));
      return null;
    }
    const recipe = findRecipe(resource.id);
    const node = recipe ? getNode(recipe, resource) : null;
    if (node && onlyReturns(node, resource)) cycle = [resource];
    resource.producer = node;
    return node;
  }

  for (const goalId of goalIds) expandResource(getResource(goalId));
  getResource(FUEL_ITEM_ID);
  return { resources, nodes, cycle: cycle.map(({ id }) => id) };
}

/**
 * A chosen recipe is kept and its input is gathered. Among equal candidates the smallest id is
 * gathered, so that the order of the goals does not matter.
 */
function selectCycleBreak({ choices }: PlanSettings, cycle: readonly string[]): string {
  const isChosen = cycle.map((resourceId) => choices.sourceByResourceId.has(resourceId));
  const inputsOfChosen = cycle.filter((_, index) => isChosen.at(index - 1) && !isChosen[index]);
  const candidateIds = inputsOfChosen.length > 0 ? inputsOfChosen : cycle;
  return candidateIds.reduce((left, right) => (left < right ? left : right));
}

function buildRecipeGraph(
  settings: PlanSettings,
  goalIds: readonly string[],
  findRecipe: RecipeSelector,
): RecipeGraph {
  const cycleBreakIds = new Set<string>();
  for (;;) {
    const { resources, nodes, cycle } = expandGoals(settings, goalIds, (resourceId) =>
      cycleBreakIds.has(resourceId) ? undefined : findRecipe(resourceId),
    );
    if (cycle.length === 0) {
      return { nodes: orderNodes(nodes, resources), resources, cycleBreakIds };
    }
    cycleBreakIds.add(selectCycleBreak(settings, cycle));
  }
}

function buildStationGraph(
  settings: PlanSettings,
  mainGraph: RecipeGraph,
  stationId: string,
): StationGraph {
  const partRecipes = settings.book.defaults.listPartRecipes(stationId);
  const findRecipe = (resourceId: string) => {
    const recipe = mainGraph.cycleBreakIds.has(resourceId)
      ? undefined
      : selectRecipe(settings, resourceId);
    return (
      recipe && (partRecipes.find(({ outputs }) => outputs[0]?.resourceId === resourceId) ?? recipe)
    );
  };

  function addNeededStations(goalIds: readonly string[]): StationGraph {
    const graph = buildRecipeGraph(settings, goalIds, findRecipe);
    const neededIds = graph.nodes
      .flatMap((node) => node.recipe.process.stationItemIds)
      .filter((itemId) => findProducer(mainGraph, itemId) && !goalIds.includes(itemId));
    return neededIds.length > 0
      ? addNeededStations([...goalIds, ...new Set(neededIds)])
      : { ...graph, stationId, goalIds };
  }
  return addNeededStations([stationId]);
}

export function buildGraph(settings: PlanSettings, goalIds: readonly string[]): PlanGraph {
  const graph = buildRecipeGraph(settings, goalIds, (resourceId) =>
    selectRecipe(settings, resourceId),
  );
  const stationGraphs = settings.book.defaults.selfMadeStationIds
    .filter((stationId) => findProducer(graph, stationId))
    .map((stationId) => buildStationGraph(settings, graph, stationId));
  return { ...graph, settings, stationGraphs };
}
