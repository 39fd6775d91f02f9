import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import {
  createInput,
  createLabel,
  createOutput,
  defineDynamicFormat,
  defineProcess,
  omitRecipe,
  prefixName,
  TICKS_PER_SECOND,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, PackFormats } from '../../recipes/draft.ts';
import type { NameLookup } from '../../recipes/names/name-lookup.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapelessFormat,
  defineSingleInputFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import { readIngredientList, readInput, readOutput } from '../../recipes/parsing/stacks.ts';
import { createBrewingRecipe } from '../minecraft/recipes/brewing.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';
import { createBookStack } from '../minecraft/variants/enchanted-books.ts';
import { POTION_FORMS } from '../minecraft/variants/potions.ts';

const CAULDRON = defineProcess('goety:cauldron', 'goety:witch_cauldron');
const SOUL_ENERGY = 'energy/goety:soul';

/** The result of a ritual that summons or converts a creature. */
const NO_RESULT = 'goety:jei_dummy/none';

function readRitualRequirements(file: JsonNode, names: NameLookup): LocalizedName[] {
  return [
    prefixName(
      'Ritual Type',
      'Tipo de ritual',
      names.getName(`jei.goety.craftType.${file.get('craftType').asString()}`),
    ),
    ...file
      .pick('research')
      .map((research) =>
        prefixName(
          'Research',
          'Investigación',
          names.getItemName(`goety:${research.asString()}_scroll`),
        ),
      ),
    ...file
      .pick('entity_to_sacrifice')
      .map((entity) =>
        prefixName('Sacrifice', 'Sacrificio', names.getName(entity.get('display_name').asString())),
      ),
    ...file
      .pick('xpLevelCost')
      .map((cost) =>
        createLabel(
          `Experience levels: ${cost.asNumber()}`,
          `Niveles de experiencia: ${cost.asNumber()}`,
        ),
      ),
  ];
}

const readRitual: FormatReader = (file, context) => {
  const output = readOutput(file.get('result'), context);
  if (output.resourceId === NO_RESULT) return omitRecipe();
  const enchantment = file.find('enchantment');
  const durationSeconds = file.get('duration').asNumber();
  const soulCostPerSecond = file.get('soulCost').asNumber();
  return {
    process: { ...defineProcess('goety:ritual', 'goety:dark_altar'), hasRemainders: true },
    inputs: [
      readInput(file.get('activation_item'), context),
      ...readIngredientList(file, context),
      createInput(SOUL_ENERGY, soulCostPerSecond * durationSeconds),
    ],
    outputs: [enchantment ? readOutput(createBookStack(enchantment.asId(), 1), context) : output],
    requirements: readRitualRequirements(file, context.names),
    durationTicks: durationSeconds * TICKS_PER_SECOND,
  };
};

const readCursedInfuser: FormatReader = (file, context) => {
  const station = file.isTrue('grim') ? 'goety:grim_infuser' : 'goety:cursed_infuser';
  return {
    ...defineSingleInputFormat(defineProcess(station, station))(file, context),
    durationTicks: file.find('cookingTime')?.asNumber(),
  };
};

const describeBrew = defineDynamicFormat(
  CAULDRON,
  ['goety:brew', 'goety:splash_brew', 'goety:lingering_brew', 'goety:gas_brew'],
  'Boil nether wart, then add an ingredient for each effect. The cost depends on the effects that you combine.',
  'Hierve una verruga del Nether y añade un ingrediente por efecto. El coste depende de los efectos que combines.',
);

export const formats: PackFormats = {
  readers: {
    'goety:ritual': readRitual,
    'goety:cursed_infuser_recipes': readCursedInfuser,
    'goety:brazier': extendFormat(
      defineShapelessFormat(defineProcess('goety:brazier', 'goety:necro_brazier')),
      (file) => ({ inputs: [createInput(SOUL_ENERGY, file.get('soulCost').asNumber())] }),
    ),
    'goety:cauldron': extendFormat(defineShapelessFormat(CAULDRON), (file, context) => ({
      inputs: [
        readInput(file.get('take_with'), context),
        createInput(SOUL_ENERGY, file.get('soulCost').asNumber()),
      ],
      requirements: [
        createLabel('Filled with water, over a fire', 'Lleno de agua, sobre un fuego'),
      ],
    })),
    'goety:cauldron_sus': defineDynamicFormat(
      CAULDRON,
      ['minecraft:suspicious_stew'],
      'Boil a red and a brown mushroom with a flower, which sets the effect. Take it out with a bowl.',
      'Hierve un champiñón rojo y uno marrón con una flor, que da el efecto. Sácalo con un cuenco.',
    ),
    'goety:scroll_cloning': defineDynamicFormat(
      CRAFTING,
      ['#goety:replicable_scrolls'],
      'Surround the scroll with eight paper to copy it.',
      'Rodea el pergamino con ocho de papel para copiarlo.',
    ),
    'goety:pulverize': (file, context) => ({
      process: defineProcess('goety:pulverize', 'goety:pulverize_focus'),
      inputs: [readInput(file.get('ingredient'), context)],
      outputs: file.pick('item_result', 'block_result').map((stack) => readOutput(stack, context)),
    }),
    'goety:soul_absorber_recipes': (file, context) => ({
      process: defineProcess('goety:soul_absorber', 'goety:soul_absorber'),
      inputs: [readInput(file.get('ingredient'), context)],
      outputs: [createOutput(SOUL_ENERGY, file.get('soulIncrease').asNumber())],
      durationTicks: file.find('cookingtime')?.asNumber(),
    }),
  },
  ignoredFields: {
    'goety:cauldron': 'color levelLeft',
    // The requirement names the sacrifice by its `display_name`.
    'goety:ritual': 'entity_to_sacrifice.tag ritual_type',
    // A stash urn holds the emeralds that it was made from.
    'minecraft:crafting_shaped': 'result.nbt',
  },
  // Its result is an item that does not exist.
  invalidRecipeIds: ['goety:end/big_end_stone_bricks_stonecutting'],
  formerRecipeIds: {
    'goety:haunted/haunted_hanging_sign': ['goety:haunted_hanging_sign'],
    'goety:haunted/trapped_haunted_chest': ['goety:trapped_haunted_chest'],
    'goety:rotten/rotten_hanging_sign': ['goety:rotten_hanging_sign'],
    'goety:windswept/windswept_hanging_sign': ['goety:windswept_hanging_sign'],
  },
  listBuiltInRecipes: () => [
    ...POTION_FORMS.map((form) => ({
      ...createBrewingRecipe(
        `minecraft:${form}/awkward`,
        createInput('goety:spider_egg'),
        `goety:${form}/climbing`,
      ),
      idSuffix: `brewing/${form}_climbing`,
    })),
    {
      ...createBrewingRecipe(
        'goety:snap_fungus',
        createInput('minecraft:lily_of_the_valley'),
        'goety:berserk_fungus',
      ),
      idSuffix: 'brewing/berserk_fungus',
    },
    { ...describeBrew(), idSuffix: 'brew' },
  ],
  toolItemIds: ['goety:philosophers_stone'],
  substanceNames: { [SOUL_ENERGY]: createLabel('Soul Energy', 'Energía de almas') },
};
