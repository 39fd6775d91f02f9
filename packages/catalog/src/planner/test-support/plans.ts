import { loadRecipeBook } from '../../recipes/index.ts';
import { createPlan, listLeftovers } from '../index.ts';

export const baseBook = await loadRecipeBook({ gameVersion: '1.21.1', enabledPacks: [] });
export const moddedBook = await loadRecipeBook({ gameVersion: '1.20.1' });

/** An id without a namespace is the base game's. */
export function expandId(id) {
  return id.includes(':') ? id : `minecraft:${id}`;
}

export function shortenId(id) {
  return id.replace(/^minecraft:/, '');
}

export function indexAmounts(entries, field = 'amount') {
  return Object.fromEntries(
    entries
      .filter((entry) => entry[field] > 0)
      .map((entry) => [shortenId(entry.resourceId), entry[field]]),
  );
}

export function createLines(goals, listId = 'list') {
  return Object.entries(goals).map(([id, target]) => ({
    listId,
    itemId: expandId(id),
    target,
    have: 0,
  }));
}

export function createPlanRequest(goals, { spare = {}, ...options } = {}) {
  const spareEntries = Object.entries(spare).map(([id, amount]) => [expandId(id), amount]);
  return { ...options, lines: createLines(goals), spare: new Map(spareEntries) };
}

export function findStepOf(plan, id) {
  return plan.steps.find((step) => step.productId === expandId(id));
}

/** `gather` includes tools and fuel. */
export function planAmounts(book, goals, options?) {
  const plan = createPlan(book, createPlanRequest(goals, options));
  return {
    plan,
    gather: indexAmounts(plan.materials),
    tools: indexAmounts(plan.materials, 'toolAmount'),
    leftovers: indexAmounts(listLeftovers(plan)),
    productIds: plan.steps.map((step) => shortenId(step.productId)),
    runCounts: Object.fromEntries(
      plan.steps.map((step) => [shortenId(step.productId), step.runCount]),
    ),
  };
}
