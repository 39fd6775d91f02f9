import { getRemaining } from '@village-planner/domain';
import type { RecipeBook } from '../recipes/index.ts';
import { parseChoices } from './choices.ts';
import { buildGraph } from './graph/build-graph.ts';
import { getOrCreateResource, type PlanGraph, type ResourceNode } from './graph/nodes.ts';
import { affectsSchedule, assignSchedule, type Schedule } from './schedule.ts';
import type { PlanRequest } from './types.ts';

export function getStockedItemIds({ stocks = [] }: PlanRequest): Set<string> {
  return new Set(stocks.filter(({ have }) => have > 0).map(({ itemId }) => itemId));
}

function areArraysEqual<Value>(
  left: readonly Value[],
  right: readonly Value[],
  getKey: (value: Value) => string,
): boolean {
  const areEqual = (value: Value, other: Value) =>
    value === other || getKey(value) === getKey(other);
  return (
    left.length === right.length &&
    left.every((value, index) => areEqual(value, right[index] as Value))
  );
}

const EMPTY_REQUEST: PlanRequest = { goals: [] };

/** Replaces the amounts of `previousRequest` with those of `request`. Returns what has changed. */
function updateAmounts(
  { resources }: PlanGraph,
  previousRequest: PlanRequest,
  request: PlanRequest,
): ResourceNode[] {
  const changedResources: ResourceNode[] = [];
  request.goals.forEach((goal, index) => {
    const previousGoal = previousRequest.goals[index];
    if (goal === previousGoal) return;
    const resource = getOrCreateResource(resources, goal.itemId);
    const delta = getRemaining(goal) - (previousGoal ? getRemaining(previousGoal) : 0);
    resource.goal = goal;
    resource.goalAmount += delta;
    if (delta !== 0) changedResources.push(resource);
  });

  const stockDeltas = new Map<string, number>();
  const addStockDelta = (itemId: string, delta: number) =>
    stockDeltas.set(itemId, (stockDeltas.get(itemId) ?? 0) + delta);
  for (const { itemId, have } of previousRequest.stocks ?? []) addStockDelta(itemId, -have);
  for (const { itemId, have } of request.stocks ?? []) addStockDelta(itemId, have);
  for (const [itemId, delta] of stockDeltas) {
    const resource = getOrCreateResource(resources, itemId);
    resource.stockAmount += delta;
    if (delta !== 0) changedResources.push(resource);
  }
  return changedResources;
}

/** One graph, shared by all requests that differ only in their amounts. */
export class Solver {
  private readonly book: RecipeBook;
  private readonly graph: PlanGraph;
  /** The items whose stock the graph's structure depends on. */
  private readonly isStockedByItemId = new Map<string, boolean>();
  private solvedRequest: PlanRequest;
  /** Of the request that was solved last. */
  schedule: Schedule;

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
    updateAmounts(this.graph, EMPTY_REQUEST, request);
    this.schedule = assignSchedule(this.graph);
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
    if (request === this.solvedRequest) return this.graph;
    const changedResources = updateAmounts(this.graph, this.solvedRequest, request);
    if (changedResources.some(affectsSchedule)) this.schedule = assignSchedule(this.graph);
    this.solvedRequest = request;
    return this.graph;
  }
}
