import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import {
  createInput,
  createLabel,
  createOutput,
  defineProcess,
  omitRecipe,
  prefixName,
  TICKS_PER_SECOND,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, PackFormats } from '../../recipes/draft.ts';
import type { NameLookup } from '../../recipes/names/name-lookup.ts';
import { describeEnchantment } from '../../recipes/names/variants.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapelessFormat,
  defineSingleInputFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import { readIngredientList, readInput, readOutput } from '../../recipes/parsing/stacks.ts';

const SOUL_ENERGY = 'energy/goety:soul';

/** The result of a ritual that summons or converts a creature. */
const NO_RESULT = 'goety:jei_dummy/none';

function readRitualRequirements(file: JsonNode, names: NameLookup): LocalizedName[] {
  return [
    names.getName(`jei.goety.craftType.${file.get('craftType').asString()}`),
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
  const variant = enchantment
    ? describeEnchantment(enchantment.asId(), 1, context.names)
    : output.variant;
  const durationSeconds = file.get('duration').asNumber();
  const soulCostPerSecond = file.get('soulCost').asNumber();
  return {
    process: { ...defineProcess('goety:ritual', 'goety:dark_altar'), hasRemainders: true },
    inputs: [
      readInput(file.get('activation_item'), context),
      ...readIngredientList(file, context),
      createInput(SOUL_ENERGY, soulCostPerSecond * durationSeconds),
    ],
    outputs: [{ ...output, variant }],
    requirements: readRitualRequirements(file, context.names),
    durationTicks: durationSeconds * TICKS_PER_SECOND,
  };
};

const readCursedInfuser: FormatReader = (file, context) => {
  const station = file.isTrue('grim') ? 'goety:grim_infuser' : 'goety:cursed_infuser';
  return defineSingleInputFormat(defineProcess(station, station))(file, context);
};

export const formats: PackFormats = {
  readers: {
    'goety:ritual': readRitual,
    'goety:cursed_infuser_recipes': readCursedInfuser,
    'goety:brazier': extendFormat(
      defineShapelessFormat(defineProcess('goety:brazier', 'goety:necro_brazier')),
      (file) => ({ inputs: [createInput(SOUL_ENERGY, file.get('soulCost').asNumber())] }),
    ),
    'goety:pulverize': (file, context) => ({
      process: defineProcess('goety:pulverize', 'goety:pulverize_focus'),
      inputs: [readInput(file.get('ingredient'), context)],
      outputs: [readOutput(file.get('item_result', 'block_result'), context)],
    }),
    'goety:soul_absorber_recipes': (file, context) => ({
      process: defineProcess('goety:soul_absorber', 'goety:soul_absorber'),
      inputs: [readInput(file.get('ingredient'), context)],
      outputs: [createOutput(SOUL_ENERGY, file.get('soulIncrease').asNumber())],
    }),
  },
  toolItemIds: ['goety:philosophers_stone'],
  substanceNames: { [SOUL_ENERGY]: createLabel('Soul Energy', 'Energía de almas') },
};
