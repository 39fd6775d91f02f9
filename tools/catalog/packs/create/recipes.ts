import { createFraction } from '@village-planner/catalog/recipe-file';
import {
  BUCKET_MILLIBUCKETS,
  createInput,
  createLabel,
  createOutput,
  createSelector,
  defineDynamicFormat,
  markKept,
} from '../../recipes/draft-builders.ts';
import type {
  FormatReader,
  PackFormats,
  ProcessDraft,
  ReaderContext,
  RecipeDraft,
  Registry,
} from '../../recipes/draft.ts';
import {
  BUCKET,
  createBuiltInRecipe,
  defineWorldProcess,
  FILLING,
} from '../../recipes/in-world.ts';
import { JsonNode } from '../../recipes/parsing/json-node.ts';
import { defineShapedFormat } from '../../recipes/parsing/layouts.ts';
import { readInput, readOutput } from '../../recipes/parsing/stacks.ts';
import { DYE_COLORS, listDyeingRecipes } from '../minecraft/recipes/dyeing.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';

function defineMachine(path: string, nameKey: string, ...stations: string[]): ProcessDraft {
  return {
    id: `create:${path}`,
    name: `create.recipe.${nameKey}`,
    stationItemIds: stations.map((station) => `create:${station}`),
  };
}

const EMPTYING = defineMachine('emptying', 'draining', 'item_drain');
const PROCESS_BY_TYPE = Object.fromEntries(
  [
    EMPTYING,
    { ...defineMachine('mixing', 'mixing', 'mechanical_mixer', 'basin'), hasRemainders: true },
    { ...defineMachine('compacting', 'packing', 'mechanical_press', 'basin'), hasRemainders: true },
    { ...defineMachine('item_application', 'item_application'), iconItemId: 'create:brass_hand' },
    defineMachine('crushing', 'crushing', 'crushing_wheel'),
    defineMachine('cutting', 'sawing', 'mechanical_saw'),
    defineMachine('deploying', 'deploying', 'deployer'),
    defineMachine('filling', 'spout_filling', 'spout'),
    defineMachine('haunting', 'fan_haunting', 'encased_fan'),
    defineMachine('milling', 'milling', 'millstone'),
    defineMachine('pressing', 'pressing', 'mechanical_press'),
    defineMachine('sandpaper_polishing', 'sandpaper_polishing', 'sand_paper'),
    defineMachine('splashing', 'fan_washing', 'encased_fan'),
  ].map((process) => [process.id, process]),
);

const FAN_REQUIREMENT_KEYS: Record<string, string> = {
  'create:haunting': 'create.recipe.fan_haunting.fan',
  'create:splashing': 'create.recipe.fan_washing.fan',
};

/** Items and fluids share one array. Only a fluid has an `amount`. */
function getRegistry(stack: JsonNode): Registry {
  return stack.find('amount') ? 'fluid' : 'item';
}

function readProcessing(file: JsonNode, context: ReaderContext): RecipeDraft {
  const process = file.get('type').lookUp(PROCESS_BY_TYPE);
  const heldItemIndex = file.isTrue('keep_held_item') ? 1 : -1;
  const heat = file.find('heat_requirement')?.asString();
  const requirementKey = heat
    ? `create.recipe.heat_requirement.${heat}`
    : FAN_REQUIREMENT_KEYS[process.id];
  const burners = heat ? ['create:blaze_burner'] : [];
  return {
    process: { ...process, stationItemIds: [...process.stationItemIds, ...burners] },
    inputs: file
      .get('ingredients')
      .asArray()
      .map((stack) => readInput(stack, context, getRegistry(stack)))
      .map((input, index) => (index === heldItemIndex ? markKept(input) : input)),
    outputs: file
      .get('results')
      .asArray()
      .map((stack) => readOutput(stack, context, getRegistry(stack))),
    requirements: requirementKey ? [context.names.getName(requirementKey)] : [],
  };
}

const readSequencedAssembly: FormatReader = (file, context) => {
  // The first ingredient of each step is the unfinished item, which is not a cost.
  const steps = file
    .get('sequence')
    .asArray()
    .map((step) => readProcessing(step, context))
    .map(({ process, inputs }) => ({ process, input: inputs[1] }));
  const stationItemIds = [...new Set(steps.flatMap((step) => step.process.stationItemIds))];

  // Here `chance` is a weight, and each run gives exactly one of the results.
  const results = file.get('results').asArray();
  const getWeight = (result: JsonNode) => result.find('chance')?.asNumber() ?? 1;
  const totalWeight = results.reduce((sum, result) => sum + getWeight(result), 0);

  return {
    process: { ...defineMachine('sequenced_assembly', 'sequenced_assembly'), stationItemIds },
    inputs: [readInput(file.get('ingredient'), context)],
    sequence: { loopCount: file.find('loops')?.asNumber() ?? 1, steps },
    outputs: results.map((result) => ({
      ...readOutput(result, context),
      chance: createFraction(getWeight(result), totalWeight),
    })),
  };
};

const ENCASING = defineWorldProcess(
  'create:encasing',
  'create:andesite_casing',
  'Encasing',
  'Revestimiento',
);

function listEncasingRecipes(material: string): RecipeDraft[] {
  return ['shaft', 'cogwheel', 'large_cogwheel'].map((part) =>
    createBuiltInRecipe(
      ENCASING,
      [createInput(`create:${part}`), markKept(createInput(`create:${material}_casing`))],
      `create:${material}_encased_${part}`,
      createLabel('Use the casing on the placed part', 'Usa el revestimiento en la pieza colocada'),
    ),
  );
}

const BUILT_IN_RECIPES: RecipeDraft[] = [
  ...['andesite', 'brass'].flatMap(listEncasingRecipes),
  createBuiltInRecipe(
    FILLING,
    [createInput('create:empty_blaze_burner')],
    'create:blaze_burner',
    createLabel('Use it on a blaze or its spawner', 'Úsalo en un blaze o en su generador'),
  ),
  {
    idSuffix: 'emptying/milk',
    process: EMPTYING,
    inputs: [createInput('minecraft:milk_bucket')],
    outputs: [createOutput('fluid/minecraft:milk', BUCKET_MILLIBUCKETS), createOutput(BUCKET)],
  },
];

/** Recipes that had files in 6.0.0, and that Create now generates when the game starts. */
function listGeneratedRecipes(context: ReaderContext): RecipeDraft[] {
  function createRecipe(process: string, input: string, output: string, count = 1): RecipeDraft {
    const file = new JsonNode({
      type: `create:${process}`,
      ingredients: [input],
      results: [{ id: output, count }],
    });
    return { ...readProcessing(file, context), id: `create:${process}/${input}` };
  }
  return [
    ...DYE_COLORS.map((color) =>
      createRecipe('splashing', `${color}_concrete_powder`, `${color}_concrete`),
    ),
    createRecipe('cutting', 'bamboo_block', 'stripped_bamboo_block'),
    createRecipe('cutting', 'stripped_bamboo_block', 'bamboo_planks', 3),
  ];
}

export const formats: PackFormats = {
  readers: {
    ...Object.fromEntries(Object.keys(PROCESS_BY_TYPE).map((type) => [type, readProcessing])),
    'create:sequenced_assembly': readSequencedAssembly,
    'create:mechanical_crafting': defineShapedFormat(
      defineMachine('mechanical_crafting', 'mechanical_crafting', 'mechanical_crafter'),
    ),
    'create:toolbox_dyeing': () =>
      listDyeingRecipes(createSelector('#create:toolboxes'), (color) => `create:${color}_toolbox`),
    'create:item_copying': defineDynamicFormat(
      CRAFTING,
      ['create:clipboard', 'create:schedule', 'create:filter', 'create:attribute_filter'],
      'Craft one that is set up with blank ones of the same kind to copy its contents.',
      'Combina uno configurado con otros en blanco del mismo tipo para copiar su contenido.',
    ),
  },
  ignoredFields: {
    // The real time depends on the machine's speed. A fluid's `nbt` is empty.
    '*': 'processingTime processing_time ingredients.nbt',
    'create:mechanical_crafting': 'acceptMirrored accept_mirrored',
    'create:sequenced_assembly': 'sequence.ingredients.nbt transitionalItem transitional_item',
  },
  releasedIngredientKeys: [
    [
      'create:pressing/path',
      'minecraft:dirt|minecraft:coarse_dirt|minecraft:rooted_dirt|minecraft:mycelium|minecraft:podzol',
      'minecraft:grass_block|minecraft:dirt|minecraft:coarse_dirt|minecraft:rooted_dirt',
    ],
  ],
  listBuiltInRecipes: (context) => [...BUILT_IN_RECIPES, ...listGeneratedRecipes(context)],
};
