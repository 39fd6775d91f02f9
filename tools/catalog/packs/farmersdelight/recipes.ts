import { ALWAYS } from '../../recipes/condition.ts';
import {
  createInput,
  createLabel,
  createOutput,
  createSelector,
  createUnion,
  defineDynamicFormat,
  defineProcess,
  markKept,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, PackFormats, RecipeDraft, Selector } from '../../recipes/draft.ts';
import { createBuiltInRecipe, defineWorldProcess } from '../../recipes/in-world.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import { defineShapelessFormat, extendFormat } from '../../recipes/parsing/layouts.ts';
import {
  readChanceOutput,
  readIngredientList,
  readInput,
  readOutput,
  readSelector,
} from '../../recipes/parsing/stacks.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';
import { CONTAINER_BY_ITEM_ID } from './containers.ts';

const COOKING_POT = 'farmersdelight:cooking_pot';
const COOKING = { ...defineProcess('farmersdelight:cooking', COOKING_POT), hasRemainders: true };
const CUTTING = defineProcess('farmersdelight:cutting', 'farmersdelight:cutting_board');
const SERVING = defineWorldProcess(
  'farmersdelight:serving',
  'minecraft:bowl',
  'Serving',
  'Emplatado',
);
const COMPOSTING = defineWorldProcess(
  'farmersdelight:composting',
  'minecraft:clock',
  'Composting',
  'Compostaje',
);

const DEFAULT_COOKING_TICKS = 200;
const SERVINGS_PER_FEAST = 4;
const FEASTS = [
  'gleaming_salad',
  'honey_glazed_ham',
  'roast_chicken',
  'shepherds_pie',
  'stuffed_pumpkin',
];

/** Each serving needs a container. A file that names none means the one that the food comes in. */
const readCooking = extendFormat(defineShapelessFormat(COOKING), (file, context) => {
  const { resourceId, amount } = readOutput(file.get('result'), context);
  const container = file.find('container');
  const defaultId = CONTAINER_BY_ITEM_ID[resourceId];
  const input = container ? readInput(container, context) : defaultId && createInput(defaultId);
  return {
    inputs: input ? [{ ...input, amount }] : [],
    requirements: [createLabel('Over a stove or a fire', 'Sobre un fogón o un fuego')],
    durationTicks: file.find('cookingtime')?.asNumber() ?? DEFAULT_COOKING_TICKS,
  };
});

const TOOLS_BY_ACTION = {
  axe_strip: createSelector('#minecraft:axes'),
  pickaxe_dig: createSelector('#minecraft:pickaxes'),
};

/** A tool is an action that the item can perform, usually beside the tag of such items. */
function readTool(tool: JsonNode): Selector {
  if (!Array.isArray(tool.value))
    return tool.find('action')?.lookUp(TOOLS_BY_ACTION) ?? readSelector(tool);
  return createUnion(
    tool
      .asArray()
      .filter((part) => !part.find('action'))
      .map((part) => readSelector(part)),
  );
}

/** From 1.21.1, a result's `item` is a whole stack. */
const readCutting: FormatReader = (file, context) => ({
  process: CUTTING,
  inputs: [
    ...readIngredientList(file, context),
    markKept({ selector: readTool(file.get('tool')), amount: 1 }),
  ],
  outputs: file
    .get('result')
    .asArray()
    .map((entry) => {
      const item = entry.get('item');
      return readChanceOutput(entry, typeof item.value === 'string' ? entry : item, context);
    }),
});

const readDough: FormatReader = () => ({
  process: CRAFTING,
  inputs: [createInput('minecraft:wheat'), markKept(createInput('minecraft:water_bucket'))],
  outputs: [createOutput('farmersdelight:wheat_dough')],
});

function createServingRecipe(feast: string): RecipeDraft {
  return {
    idSuffix: `serving/${feast}`,
    process: SERVING,
    inputs: [
      createInput(`farmersdelight:${feast}_block`),
      createInput('minecraft:bowl', SERVINGS_PER_FEAST),
    ],
    outputs: [createOutput(`farmersdelight:${feast}`, SERVINGS_PER_FEAST)],
    requirements: [
      createLabel('Use bowls on the placed feast', 'Usa cuencos en el banquete colocado'),
    ],
  };
}

export const formats: PackFormats = {
  readers: {
    'farmersdelight:cooking': readCooking,
    'farmersdelight:cutting': readCutting,
    'farmersdelight:dough': readDough,
    'farmersdelight:food_serving': defineDynamicFormat(
      CRAFTING,
      [COOKING_POT],
      'Craft a pot that holds a meal with its bowl or bottle to take out a serving.',
      'Combina una olla que tenga comida con su cuenco o frasco para sacar una ración.',
    ),
    // On 1.20.1 this wraps the crates, which depend on a setting that is on by default.
    'forge:conditional': (file, context) =>
      file
        .get('recipes')
        .asArray()
        .flatMap((entry) => context.readRecipe(entry.get('recipe'))),
  },
  conditionReaders: { 'farmersdelight:vanilla_crates_enabled': () => ALWAYS },
  ignoredFields: {
    'farmersdelight:cooking': 'recipe_book_tab',
    'farmersdelight:cutting': 'sound tool.type tool.fabric:type',
    'forge:conditional':
      'recipes.conditions recipes.recipe.category recipes.recipe.show_notification',
  },
  listBuiltInRecipes: () => [
    ...FEASTS.map(createServingRecipe),
    createBuiltInRecipe(
      COMPOSTING,
      [createInput('farmersdelight:organic_compost')],
      'farmersdelight:rich_soil',
      createLabel('Place it and wait', 'Colócalo y espera'),
    ),
  ],
  containerByItemId: CONTAINER_BY_ITEM_ID,
};
