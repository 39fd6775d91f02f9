import * as fc from 'fast-check';
import { isItemId } from '../../recipes/index.ts';
import {
  createMemberChoice,
  createPlan,
  createSourceChoice,
  GATHER_SOURCE,
  listUsableRecipes,
} from '../index.ts';
import { expandId } from './plans.ts';

const CONTAINERS = [
  ['bucket', 'water_bucket', 'lava_bucket', 'milk_bucket'],
  ['glass_bottle', 'honey_bottle', 'dragon_breath'],
].map((ids) => ids.map(expandId));

function pickSome(generate, values, maxLength) {
  if (values.length === 0) return [];
  return generate(() => fc.uniqueArray(fc.nat(values.length - 1), { minLength: 1, maxLength })).map(
    (index) => values[index],
  );
}

function generateAmount(generate) {
  return generate(() => fc.oneof(fc.nat(4), fc.nat(200)));
}

function generateLines(generate, itemIds) {
  return [...new Set(itemIds)].map((itemId) => {
    const have = generate(fc.nat, 1);
    return { listId: 'list', itemId, target: 1 + generateAmount(generate), have };
  });
}

function listPossibleChoices(book, { resources, nodes }) {
  return [
    ...[...resources.keys()].flatMap((id) => [
      createSourceChoice(id, GATHER_SOURCE),
      ...listUsableRecipes(book, id).map((recipe) => createSourceChoice(id, recipe.id)),
    ]),
    ...nodes
      .flatMap((node) => node.recipe.inputs)
      .flatMap(({ ingredient: { key, members } }) =>
        members.slice(1, 4).map((memberId) => createMemberChoice(key, memberId)),
      ),
  ];
}

/** The plan's own items, with other members of its tags, their logs and their other forms. */
function listRelatedIds({ defaults }, { resources, nodes }) {
  const memberIds = nodes
    .flatMap((node) => node.recipe.inputs)
    .flatMap(({ ingredient }) => ingredient.members.slice(0, 3));
  const ids = [...resources.keys(), ...memberIds].flatMap((id) => [
    id,
    defaults.findWood(id) ?? 'minecraft:charcoal',
    ...defaults.listLosslessRecipes(id).map((recipe) => recipe.inputs[0].ingredient.members[0]),
  ]);
  return [...new Set([...ids, 'minecraft:coal', 'minecraft:coal_block'])].filter(isItemId);
}

/** Choices and spare items are drawn from what the plan touches, so that they have an effect on it. */
export function generateRequest(generate, book, itemIds, choiceRoundCount = 2) {
  const goalIds = pickSome(generate, itemIds, 6);
  const choices = [];
  const getGraph = () =>
    createPlan(book, { lines: goalIds.map((itemId) => ({ itemId, target: 1, have: 0 })), choices })
      .graph;
  // A later round reaches the inputs of the recipes that an earlier one chose.
  for (let round = 0; round < choiceRoundCount; round++) {
    choices.push(...pickSome(generate, listPossibleChoices(book, getGraph()), 6));
  }
  const relatedIds = listRelatedIds(book, getGraph());
  return {
    lines: generateLines(generate, [...goalIds, ...pickSome(generate, relatedIds, 3)]),
    spare: new Map(
      pickSome(generate, relatedIds, 10).map((itemId) => [itemId, 1 + generateAmount(generate)]),
    ),
    choices,
  };
}

/** A list whose chosen recipes empty, fill and use up one kind of container, of which some are spare. */
export function generateContainerRequest(generate, book) {
  const containerIds = generate(() => fc.constantFrom(...CONTAINERS));
  const products = containerIds
    .flatMap((id) => pickSome(generate, book.getRecipesByInput(id), 4))
    .flatMap(({ id, outputs }) =>
      outputs.map(({ resourceId }) => ({ itemId: resourceId, recipeId: id })),
    )
    .filter(({ itemId }) => itemId !== containerIds[0] && isItemId(itemId));
  const goalIds = [...products.map(({ itemId }) => itemId), ...pickSome(generate, containerIds, 1)];
  return {
    lines: [...new Set(goalIds)].map((itemId) => ({
      listId: 'list',
      itemId,
      target: 1 + generate(fc.nat, 4),
      have: 0,
    })),
    spare: new Map(containerIds.map((itemId) => [itemId, generate(fc.nat, 8)])),
    choices: products.map(({ itemId, recipeId }) => createSourceChoice(itemId, recipeId)),
  };
}
