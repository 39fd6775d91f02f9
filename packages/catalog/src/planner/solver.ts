import { getRemaining } from '@village-planner/domain';
import type { RecipeBook } from '../recipes/index.ts';
import { parseChoices } from './choices.ts';
import { FUEL_ITEM_ID, getFuelAmount } from './fuel.ts';
import { buildGraph } from './graph/build-graph.ts';
import { getOrCreateResource, type PlanGraph } from './graph/nodes.ts';
import { assignRunCounts } from './run-counts.ts';
import { assignToolAmounts } from './tools.ts';
import type { PlanRequest } from './types.ts';

function getStockedItemIds({ stocks = [] }: PlanRequest): Set<string> {
  return new Set(stocks.filter(({ have }) => have > 0).map(({ itemId }) => itemId));
}

function areArraysEqual<Value>(
  left: readonly Value[],
  right: readonly Value[],
  getKey: (value: Value) => string,
): boolean {
  const rightKeys = right.map(getKey);
  return (
    left.length === right.length && left.every((value, index) => getKey(value) === rightKeys[index])
  );
}

function assignAmounts(graph: PlanGraph, { goals, stocks = [] }: PlanRequest): void {
  for (const resource of graph.resources.values()) {
    resource.goalAmount = 0;
    resource.stockAmount = 0;
    resource.toolAmount = 0;
  }
  for (const goal of goals) {
    const resource = getOrCreateResource(graph.resources, goal.itemId);
    resource.goal = goal;
    resource.goalAmount += getRemaining(goal);
  }
  for (const { itemId, have } of stocks) {
    getOrCreateResource(graph.resources, itemId).stockAmount += have;
  }
  assignRunCounts(graph);
  assignToolAmounts(graph);
  const fuel = getOrCreateResource(graph.resources, FUEL_ITEM_ID);
  fuel.fuelAmount = getFuelAmount(graph.steps, (step) => step.runCount);
}

/** One graph, shared by all requests that differ only in their amounts. */
export class Solver {
  private readonly book: RecipeBook;
  private readonly graph: PlanGraph;
  /** The items whose stock the graph's structure depends on. */
  private readonly isStockedByItemId = new Map<string, boolean>();
  private solvedRequest: PlanRequest;

  constructor(book: RecipeBook, request: PlanRequest) {
    const { goals, choices = [], preferStonecutter = false } = request;
    const stockedItemIds = getStockedItemIds(request);
    const isStocked = (itemId: string) => {
      this.isStockedByItemId.set(itemId, stockedItemIds.has(itemId));
      return stockedItemIds.has(itemId);
    };
    const settings = { book, choices: parseChoices(choices), preferStonecutter, isStocked };
    this.book = book;
    this.graph = buildGraph(
      goals.map((goal) => goal.itemId),
      settings,
    );
    this.solvedRequest = request;
    assignAmounts(this.graph, request);
  }

  canSolve(book: RecipeBook, request: PlanRequest): boolean {
    const { goals, choices = [], preferStonecutter } = this.solvedRequest;
    const stockedItemIds = getStockedItemIds(request);
    return (
      book === this.book &&
      request.preferStonecutter === preferStonecutter &&
      areArraysEqual(request.goals, goals, (goal) => goal.itemId) &&
      areArraysEqual(
        request.choices ?? [],
        choices,
        (entry) => `${entry.subject}\n${entry.choice}`,
      ) &&
      [...this.isStockedByItemId].every(
        ([itemId, isStocked]) => stockedItemIds.has(itemId) === isStocked,
      )
    );
  }

  /** The graph with the amounts of `request`. They are valid until the next call. */
  solveGraph(request: PlanRequest): PlanGraph {
    if (request !== this.solvedRequest) assignAmounts(this.graph, request);
    this.solvedRequest = request;
    return this.graph;
  }
}
