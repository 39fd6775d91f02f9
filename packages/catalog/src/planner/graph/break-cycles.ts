import type { Ingredient } from '../../recipes/index.ts';
import type { PlanChoices } from '../choices.ts';
import { getDefaultMember } from '../defaults/default-member.ts';
import type { CycleBreaks } from './expand-goals.ts';
import type { PlanGraph, ResourceNode } from './nodes.ts';

/** Returns resources of which each is made from the next, and the last from the first. */
export function findCycle(graph: PlanGraph): ResourceNode[] | undefined {
  const isAcyclicByStep = new Array<boolean>(graph.steps.length).fill(false);
  const path: ResourceNode[] = [];

  function visitResource(resource: ResourceNode): ResourceNode[] | undefined {
    const step = resource.producer;
    if (!step || isAcyclicByStep[step.index]) return undefined;
    if (path.includes(resource)) return path.slice(path.indexOf(resource));
    path.push(resource);
    for (const input of step.inputs) {
      const cycle = visitResource(input.resource);
      if (cycle) return cycle;
    }
    path.pop();
    isAcyclicByStep[step.index] = true;
    return undefined;
  }

  for (const resource of graph.resources.values()) {
    const cycle = visitResource(resource);
    if (cycle) return cycle;
  }
  return undefined;
}

/** An ingredient that is part of `cycle` only because the list's contents selected its member. */
function findInferredIngredient(
  cycle: readonly ResourceNode[],
  choices: PlanChoices,
  cycleBreaks: CycleBreaks,
): Ingredient | undefined {
  return cycle
    .flatMap((resource) => resource.producer?.inputs ?? [])
    .filter((input) => cycle.includes(input.resource))
    .flatMap(({ resource, recipeInputs }) =>
      recipeInputs.filter(
        ({ ingredient }) =>
          resource.id !== getDefaultMember(ingredient) &&
          resource.id !== choices.memberByIngredientKey.get(ingredient.key) &&
          !cycleBreaks.defaultedIngredients.has(ingredient),
      ),
    )[0]?.ingredient;
}

/**
 * Adds the decision that removes `cycle`. A chosen recipe is kept and its input is gathered. Among
 * equal candidates the smallest id is gathered, so that the order of the goals does not matter.
 */
export function breakCycle(
  cycle: readonly ResourceNode[],
  choices: PlanChoices,
  cycleBreaks: CycleBreaks,
): void {
  const ingredient = findInferredIngredient(cycle, choices, cycleBreaks);
  if (ingredient) {
    cycleBreaks.defaultedIngredients.add(ingredient);
    return;
  }
  const isChosen = cycle.map(
    ({ id, producer }) => choices.sourceByResourceId.get(id) === producer?.recipe.id,
  );
  const inputsOfChosen = cycle.filter((_, index) => isChosen.at(index - 1) && !isChosen[index]);
  const candidateIds = (inputsOfChosen.length > 0 ? inputsOfChosen : cycle).map(({ id }) => id);
  cycleBreaks.gatheredIds.add(candidateIds.reduce((left, right) => (left < right ? left : right)));
}
