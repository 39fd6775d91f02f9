import type { RecipeBook } from '../../recipes/index.ts';
import { createPlan, type PlanRequest } from '../index.ts';
import { createInstructions, findShortage } from './execute-plan.ts';

/** Describes why the plan of `request` is infeasible or wasteful; null when it is neither. */
export function findPlanDefect(book: RecipeBook, request: PlanRequest): string | null {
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
  const requirements = plan.fuel ? [...plan.materials, plan.fuel] : plan.materials;
  for (const { resourceId } of requirements.filter(({ amount }) => amount > 0)) {
    const supplies = new Map(instructions.supplies);
    supplies.set(resourceId, (supplies.get(resourceId) ?? 0) - 1);
    if (!findShortage(book, { ...instructions, supplies })) {
      return `${resourceId} could be gathered once fewer`;
    }
  }
  return null;
}
