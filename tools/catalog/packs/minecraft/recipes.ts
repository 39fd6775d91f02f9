import { createInput, createOutput, createSelector } from '../../recipes/draft-builders.ts';
import type { FormatReader, PackFormats, ProcessDraft } from '../../recipes/draft.ts';
import { BUCKET } from '../../recipes/in-world.ts';
import {
  defineShapedFormat,
  defineShapelessFormat,
  defineSingleInputFormat,
  defineSlotFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import { readInput, readOutput, readSelector } from '../../recipes/parsing/stacks.ts';
import { isBeforeVersion } from '../../recipes/recipe-files.ts';
import {
  BREWING_FUEL,
  BREWING_FUEL_RECIPE,
  listCodedBrewingRecipes,
  listTippedArrowRecipes,
  readBrewing,
} from './recipes/brewing.ts';
import { DYE_COLORS, excludeItem, listDyeingRecipes } from './recipes/dyeing.ts';
import {
  describeRocketEffects,
  DYNAMIC_READERS,
  POTION_BREWING,
  readMapCloning,
} from './recipes/dynamic.ts';
import { WORLD_RECIPES } from './recipes/in-world.ts';
import {
  BLASTING,
  CAMPFIRE_COOKING,
  CRAFTING,
  SMELTING,
  SMITHING,
  SMOKING,
  STONECUTTING,
} from './recipes/processes.ts';

/** From 26.3, files state the time in a plain furnace, and the station applies its `speed`. */
function defineCookingFormat(process: ProcessDraft, defaultTicks: number, speed = 1): FormatReader {
  return extendFormat(defineSingleInputFormat(process), (file, { archive }) => {
    const ticks = file.find('cookingtime')?.asNumber();
    if (ticks === undefined) return { durationTicks: defaultTicks };
    return {
      durationTicks: isBeforeVersion(archive.gameVersion, '26.3')
        ? ticks
        : Math.ceil(ticks / speed),
    };
  });
}

/** In 1.20.1 the count is beside the result, not inside it. */
const readStonecutting: FormatReader = (file, context) => {
  const output = readOutput(file.get('result'), context);
  return {
    process: STONECUTTING,
    inputs: [readInput(file.get('ingredient'), context)],
    outputs: [{ ...output, amount: file.find('count')?.asNumber() ?? output.amount }],
  };
};

const readTransmutation: FormatReader = (file, context) => {
  if (file.isTrue('add_material_count_to_result')) return readMapCloning(file, context);
  const output = readOutput(file.get('result'), context);
  const selector = excludeItem(readSelector(file.get('input')), output.resourceId);
  return {
    process: CRAFTING,
    inputs: [{ selector, amount: 1 }, readInput(file.get('material'), context)],
    outputs: [output],
  };
};

const readShulkerBoxColoring: FormatReader = () => {
  const getItemId = (color: string) => `minecraft:${color}_shulker_box`;
  const boxes = createSelector('minecraft:shulker_box', ...DYE_COLORS.map(getItemId));
  return listDyeingRecipes(boxes, getItemId);
};

const readSuspiciousStew: FormatReader = () => ({
  process: CRAFTING,
  inputs: [
    createInput('minecraft:bowl'),
    createInput('minecraft:brown_mushroom'),
    createInput('minecraft:red_mushroom'),
    createInput('#minecraft:small_flowers'),
  ],
  outputs: [createOutput('minecraft:suspicious_stew')],
});

export const formats: PackFormats = {
  readers: {
    'minecraft:crafting_shaped': defineShapedFormat(CRAFTING),
    'minecraft:crafting_shapeless': defineShapelessFormat(CRAFTING),
    'minecraft:crafting_transmute': readTransmutation,
    'minecraft:crafting_special_shulkerboxcoloring': readShulkerBoxColoring,
    'minecraft:crafting_special_suspiciousstew': readSuspiciousStew,
    'minecraft:crafting_special_firework_rocket': describeRocketEffects,
    'minecraft:smelting': defineCookingFormat(SMELTING, 200),
    'minecraft:blasting': defineCookingFormat(BLASTING, 100, 2),
    'minecraft:smoking': defineCookingFormat(SMOKING, 100, 2),
    'minecraft:campfire_cooking': defineCookingFormat(CAMPFIRE_COOKING, 100),
    'minecraft:stonecutting': readStonecutting,
    'minecraft:smithing_transform': defineSlotFormat(SMITHING, 'template', 'base', 'addition'),
    'minecraft:brewing': readBrewing,
    ...DYNAMIC_READERS,
  },
  ignoredFields: { '*': 'category experience group show_notification' },
  listBuiltInRecipes: (context) => [
    ...WORLD_RECIPES,
    ...listCodedBrewingRecipes(context),
    ...listTippedArrowRecipes(context),
    BREWING_FUEL_RECIPE,
    POTION_BREWING,
  ],
  containerByItemId: {
    'minecraft:water_bucket': BUCKET,
    'minecraft:lava_bucket': BUCKET,
    'minecraft:milk_bucket': BUCKET,
    'minecraft:honey_bottle': 'minecraft:glass_bottle',
    'minecraft:dragon_breath': 'minecraft:glass_bottle',
  },
  substanceNames: {
    // Mod loaders register milk as a fluid in the base game's namespace.
    'fluid/minecraft:milk': { nameEn: 'Milk', nameEs: 'Leche' },
    [BREWING_FUEL]: { nameEn: 'Brewing Fuel', nameEs: 'Combustible de destilación' },
  },
};
