import type { OpInput } from '@village-planner/domain';
import { createPlan, type PlanRequest } from './create-plan.ts';
import { createFarmChoice, createSilkTouchChoice, type PlanChoiceEntry } from './graph/choices.ts';
import type { Plan } from './solve/types.ts';

export type Habit = { kind: 'silkTouch' | 'stonecutter' } | { kind: 'farm'; itemId: string };

export interface Suggestion {
  readonly habit: Habit;
  /** The Gather row that the habit shortens most. */
  readonly itemId: string;
  /** By how much that row falls. */
  readonly savedAmount: number;
  /** Turns the habit on for the world. */
  readonly op: OpInput;
}

/** Four stacks. */
const MIN_SAVED_AMOUNT = 256;
/** Each candidate costs one plan. */
const MAX_FARM_COUNT = 3;

function listCandidates({ graph, steps }: Plan, request: PlanRequest) {
  const {
    book: { defaults },
    choices,
    preferStonecutter,
  } = graph.settings;
  const candidates: { habit: Habit; op: OpInput; request: PlanRequest }[] = [];
  function addChoice(habit: Habit, args: PlanChoiceEntry): void {
    const nextRequest = { ...request, choices: [...(request.choices ?? []), args] };
    candidates.push({ habit, op: { kind: 'plan.choose', args }, request: nextRequest });
  }

  if (
    !choices.hasSilkTouch &&
    steps.some(({ productId }) => defaults.silkTouchItemIds.includes(productId))
  ) {
    addChoice({ kind: 'silkTouch' }, createSilkTouchChoice(true));
  }
  if (
    !preferStonecutter &&
    steps.some(({ productId }) => defaults.findStonecutterRecipe(productId))
  ) {
    const args = { preferStonecutter: true };
    candidates.push({
      habit: { kind: 'stonecutter' },
      op: { kind: 'world.update', args },
      request: { ...request, ...args },
    });
  }
  const farmSteps = steps
    .filter(
      ({ productId, productAmount }) =>
        productAmount >= MIN_SAVED_AMOUNT && defaults.farmItemIds.includes(productId),
    )
    .sort((left, right) => right.productAmount - left.productAmount);
  for (const { productId } of farmSteps.slice(0, MAX_FARM_COUNT)) {
    addChoice({ kind: 'farm', itemId: productId }, createFarmChoice(productId, true));
  }
  return candidates;
}

/** The row of `plan` that is shortened most in `nextPlan`. */
function findLargestSaving(plan: Plan, nextPlan: Plan) {
  const nextAmounts = new Map(
    nextPlan.materials.map(({ resourceId, amount }) => [resourceId, amount]),
  );
  return plan.materials
    .map(({ resourceId: itemId, amount }) => ({
      itemId,
      savedAmount: amount - (nextAmounts.get(itemId) ?? 0),
    }))
    .filter(({ savedAmount }) => savedAmount >= MIN_SAVED_AMOUNT)
    .sort((left, right) => right.savedAmount - left.savedAmount)[0];
}

/**
 * One function for each "How we play" setting that may shorten `plan`, the plan of `request`. Each
 * makes a plan, so run them apart. A saving of less than four stacks gives undefined.
 */
export function createSuggestionTasks(
  plan: Plan,
  request: PlanRequest,
): (() => Suggestion | undefined)[] {
  return listCandidates(plan, request).map(({ habit, op, request: nextRequest }) => () => {
    const saving = findLargestSaving(plan, createPlan(plan.graph.settings.book, nextRequest));
    return saving && { habit, op, ...saving };
  });
}
