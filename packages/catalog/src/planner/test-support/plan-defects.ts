import { BASIC_STATION_IDS, createPlan } from '../index.ts';
import { createInstructions, findShortage } from './execute-plan.ts';

export function findPlanShortage(book, request) {
  return findShortage(book, createInstructions(createPlan(book, request), request));
}

/** Describes why the plan of `request` is infeasible or wasteful; null when it is neither. */
export function findPlanDefect(book, request) {
  const plan = createPlan(book, request);
  const instructions = createInstructions(plan, request);
  const shortage = findShortage(book, instructions);
  if (shortage) return shortage;

  for (const reducedStep of instructions.steps) {
    const steps = instructions.steps.map((step) =>
      step === reducedStep ? { ...step, runCount: step.runCount - 1 } : step,
    );
    if (!findShortage(book, { ...instructions, steps })) {
      return `${reducedStep.recipe.id} could run once fewer`;
    }
  }
  for (const { resourceId } of plan.materials.filter(
    ({ amount, toolAmount }) => amount > toolAmount,
  )) {
    const supplies = new Map(instructions.supplies);
    supplies.set(resourceId, supplies.get(resourceId) - 1);
    if (!findShortage(book, { ...instructions, supplies })) {
      return `${resourceId} could be gathered once fewer`;
    }
  }
  return null;
}

/** The stations on the plan's lines that a step uses before the plan first makes them. */
export function listLateStationIds({ steps, linesByItemId }) {
  return [...linesByItemId.keys()].filter((itemId) => {
    const useIndex = steps.findIndex(({ recipe }) =>
      recipe.process.stationItemIds.includes(itemId),
    );
    const makeIndex = steps.findIndex(({ productId }) => productId === itemId);
    return useIndex >= 0 && useIndex <= makeIndex && !BASIC_STATION_IDS.includes(itemId);
  });
}
