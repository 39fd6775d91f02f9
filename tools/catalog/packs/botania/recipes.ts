import { createFraction } from '@village-planner/catalog/recipe-file';
import {
  BUCKET_MILLIBUCKETS,
  createInput,
  createLabel,
  createOutput,
  createSelector,
  defineProcess,
  getPath,
  markKept,
  omitRecipe,
  WATER,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, InputDraft, PackFormats, ProcessDraft } from '../../recipes/draft.ts';
import { createBuiltInRecipe, FILLING } from '../../recipes/in-world.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapedFormat,
  defineShapelessFormat,
  defineSingleInputFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import {
  readIngredientList,
  readInput,
  readResults,
  readVariant,
} from '../../recipes/parsing/stacks.ts';
import { BREWS, ELVEN_TRADE_MANA_COST, FLOWER_MANA_COSTS } from './recipes/mana-costs.ts';
import { DYNAMIC_READERS, ELVEN_TRADE } from './recipes/dynamic.ts';
import { WATER_BOTTLE } from '../minecraft/variants/potions.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';

const MANA = 'energy/botania:mana';

function defineStation(path: string, station = path): ProcessDraft {
  return defineProcess(`botania:${path}`, `botania:${station}`);
}

function readMana(file: JsonNode): InputDraft {
  return createInput(MANA, file.get('mana').asNumber());
}

/** Block tags are read as the item tags of the same name. */
function readBlockInput(state: JsonNode): InputDraft {
  const id = state.get('block', 'tag').asId();
  if (id === 'minecraft:water') return createInput(WATER, BUCKET_MILLIBUCKETS);
  // This block tag has no item tag. Stone is its usual member.
  if (id === 'botania:marimorphosis_convertable') return createInput('minecraft:stone');
  return createInput(state.find('tag') ? `#${id}` : id);
}

const readManaInfusion = extendFormat(
  defineSingleInputFormat({
    ...defineStation('mana_infusion', 'mana_pool'),
    name: 'botania.nei.manaPool',
  }),
  (file) => ({
    inputs: [...file.pick('catalyst').map(readBlockInput).map(markKept), readMana(file)],
  }),
);

const readPetalApothecary = extendFormat(
  defineShapelessFormat(defineStation('petal_apothecary', 'apothecary_default')),
  (file, context) => ({
    inputs: [readInput(file.get('reagent'), context), createInput(WATER, BUCKET_MILLIBUCKETS)],
  }),
);

const readTerraPlate = extendFormat(
  defineShapelessFormat(defineStation('terra_plate')),
  (file) => ({ inputs: [readMana(file)] }),
);

/** The altar gives runes back and uses up one livingrock; its files state neither. */
const readRunicAltar: FormatReader = (file, context) => {
  const runeIds = context.listMembers(createSelector('#botania:runes'));
  const isRune = ({ selector }: InputDraft) =>
    context.listMembers(selector).every((itemId) => runeIds.includes(itemId));
  return {
    process: defineStation('runic_altar'),
    inputs: [
      ...readIngredientList(file, context).map((input) =>
        isRune(input) ? markKept(input) : input,
      ),
      createInput('botania:livingrock'),
      readMana(file),
    ],
    outputs: readResults(file, context),
  };
};

const readElvenTrade: FormatReader = (file, context) => {
  const isReturnedUnchanged = file.get('ingredients').isEqualTo(file.get('output'));
  if (isReturnedUnchanged) return omitRecipe();
  return {
    process: ELVEN_TRADE,
    inputs: [...readIngredientList(file, context), createInput(MANA, ELVEN_TRADE_MANA_COST)],
    outputs: readResults(file, context),
  };
};

const readPureDaisy: FormatReader = (file) => {
  const output = file.get('output');
  return {
    process: defineStation('pure_daisy'),
    inputs: [readBlockInput(file.get('input'))],
    outputs: [createOutput((output.find('name') ?? output).asId())],
  };
};

/** A flask holds more of a brew than a vial does, for twice the mana. */
const readBrew: FormatReader = (file, context) => {
  const brew = file.get('brew');
  return Object.entries({ vial: 1, flask: 2 }).map(([container, manaFactor]) => ({
    idSuffix: container,
    process: defineStation('brew', 'brewery'),
    inputs: [
      createInput(`botania:${container}`),
      ...readIngredientList(file, context),
      createInput(MANA, brew.lookUp(BREWS).manaCost * manaFactor),
    ],
    outputs: [createOutput(`botania:brew_${container}/${getPath(brew.asId())}`)],
  }));
};

/** The flower picks one of its recipes for the input block, by weight. */
const readFlowerConversion: FormatReader = (file, context) => {
  const type = file.get('type');
  const totalWeight = context.recipeFiles
    .filter((other) => other.get('type').isEqualTo(type))
    .filter((other) => other.get('input').isEqualTo(file.get('input')))
    .reduce((sum, other) => sum + other.get('weight').asNumber(), 0);
  const chance = createFraction(file.get('weight').asNumber(), totalWeight);
  return {
    process: defineStation(getPath(type.asId())),
    inputs: [readBlockInput(file.get('input')), createInput(MANA, type.lookUp(FLOWER_MANA_COSTS))],
    outputs: [{ ...createOutput(file.get('output').get('block').asId()), chance }],
    requirements: file.find('biome_bonus') && [
      createLabel('Far more likely in its own biome', 'Mucho más probable en su propio bioma'),
    ],
  };
};

const readOutputDataWrapper: FormatReader = (file, context) => {
  return context.readRecipe(file.get('recipe')).map((draft) =>
    'outputs' in draft
      ? {
          ...draft,
          outputs: draft.outputs.map((output) => ({
            ...output,
            ...readVariant(file, output.resourceId, context),
          })),
        }
      : draft,
  );
};

/** The file names any potion, and the code accepts only water. */
const readWaterBottleCrafting: FormatReader = (file, context) => {
  const recipe = defineShapedFormat(CRAFTING)(file, context);
  const isPotion = (cell: InputDraft | null) =>
    cell?.selector.kind === 'resource' && cell.selector.id === 'minecraft:potion';
  return {
    ...recipe,
    grid: recipe.grid?.map((row) =>
      row.map((cell) => (isPotion(cell) ? createInput(WATER_BOTTLE) : cell)),
    ),
  };
};

const RELEASED_DYE_KEY =
  'minecraft:white_dye|minecraft:orange_dye|minecraft:magenta_dye|minecraft:light_blue_dye|minecraft:yellow_dye|mi~6ab1e26b';

export const formats: PackFormats = {
  readers: {
    'botania:brew': readBrew,
    'botania:elven_trade': readElvenTrade,
    'botania:mana_infusion': readManaInfusion,
    'botania:marimorphosis': readFlowerConversion,
    'botania:orechid': readFlowerConversion,
    'botania:orechid_ignem': readFlowerConversion,
    'botania:petal_apothecary': readPetalApothecary,
    'botania:pure_daisy': readPureDaisy,
    'botania:state_copying_pure_daisy': readPureDaisy,
    'botania:runic_altar': readRunicAltar,
    'botania:runic_altar_head': readRunicAltar,
    'botania:terra_plate': readTerraPlate,
    'botania:armor_upgrade': defineShapedFormat(CRAFTING),
    'botania:mana_upgrade': defineShapedFormat(CRAFTING),
    'botania:mana_upgrade_shapeless': defineShapelessFormat(CRAFTING),
    'botania:twig_wand': defineShapedFormat(CRAFTING),
    'botania:water_bottle_matching_shaped': readWaterBottleCrafting,
    'botania:nbt_output_wrapper': readOutputDataWrapper,
    // The `gog` alternative needs the Garden of Glass add-on.
    'botania:gog_alternation': (file, context) => context.readRecipe(file.get('base')),
    ...DYNAMIC_READERS,
  },
  ignoredFields: {
    // These repeat whether a block state has `block` or `tag`.
    '*': 'catalyst.type input.type output.type',
    'botania:gog_alternation': 'base.category base.group base.show_notification gog',
    'botania:marimorphosis': 'biome_bonus_tag',
    'botania:nbt_output_wrapper': 'recipe.category recipe.group',
    'botania:pure_daisy': 'success_function',
  },
  releasedIngredientKeys: [
    ['botania:fertilizer_dye', '#forge:dyes', RELEASED_DYE_KEY],
    [
      'botania:lens_normal',
      '#forge:glass/colorless|#forge:glass_panes/colorless',
      'minecraft:glass|minecraft:glass_pane',
    ],
    ['botania:phantom_ink', '#forge:dyes', RELEASED_DYE_KEY],
    [
      'botania:phantom_ink',
      '#forge:glass',
      'minecraft:glass|minecraft:white_stained_glass|minecraft:orange_stained_glass|minecraft:magenta_stained_glass|mi~46a2ea3c',
    ],
  ],
  listBuiltInRecipes: () => [
    createBuiltInRecipe(
      FILLING,
      [createInput('minecraft:glass_bottle')],
      'botania:ender_air_bottle',
      createLabel('Use it on the air of the End', 'Úsalo en el aire del End'),
    ),
  ],
  substanceNames: { [MANA]: createLabel('Mana', 'Maná') },
};
