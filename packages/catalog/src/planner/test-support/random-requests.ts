import * as fc from 'fast-check';
import { isItemId, type RecipeBook } from '../../recipes/index.ts';
import {
  createMemberChoice,
  createPlan,
  createSourceChoice,
  GATHER_SOURCE,
  listUsableRecipes,
  type PlanRequest,
} from '../index.ts';

export function pickSome<Value>(
  generate: fc.GeneratorValue,
  values: readonly Value[],
  maxLength: number,
) {
  if (values.length === 0) return [];
  return generate(() => fc.uniqueArray(fc.nat(values.length - 1), { minLength: 1, maxLength })).map(
    (index) => values[index] as Value,
  );
}

function listPossibleChoices(book: RecipeBook, request: PlanRequest) {
  const { resources, steps } = createPlan(book, request).graph;
  return [
    ...[...resources.keys()].flatMap((id) => [
      createSourceChoice(id, GATHER_SOURCE),
      ...listUsableRecipes(book, id).map((recipe) => createSourceChoice(id, recipe.id)),
    ]),
    ...steps
      .flatMap((step) => step.recipe.inputs)
      .flatMap(({ ingredient: { key, members } }) =>
        members.slice(1).map((memberId) => createMemberChoice(key, memberId)),
      ),
  ];
}

/** Choices and stock are drawn from what the plan touches, so that they have an effect on it. */
export function generateRequest(generate: fc.GeneratorValue, book: RecipeBook, itemIds: string[]) {
  const generateAmount = () => generate(() => fc.oneof(fc.nat(4), fc.nat(200)));
  const createGoal = (itemId: string) => ({
    itemId,
    target: 1 + generateAmount(),
    have: generate(fc.nat, 2),
  });
  let request: PlanRequest = { goals: pickSome(generate, itemIds, 10).map(createGoal) };
  // The second round reaches the inputs of the recipes that the first round chose.
  for (let round = 0; round < 2; round++) {
    const choices = pickSome(generate, listPossibleChoices(book, request), 10);
    request = { ...request, choices: [...(request.choices ?? []), ...choices] };
  }
  const relatedIds = [...createPlan(book, request).graph.resources.keys()].filter(isItemId);
  const relatedGoals = pickSome(generate, relatedIds, 4)
    .filter((itemId) => !request.goals.some((goal) => goal.itemId === itemId))
    .map(createGoal);
  const stocks = pickSome(generate, relatedIds, 10).map((itemId) => ({
    itemId,
    have: generateAmount(),
  }));
  return { ...request, goals: [...request.goals, ...relatedGoals], stocks };
}
