import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import { combineAll, negateCondition } from '../../recipes/condition.ts';
import {
  BUCKET_MILLIBUCKETS,
  createInput,
  createLabel,
  createSelector,
  defineProcess,
  getNamespace,
  omitRecipe,
  prefixName,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, InputDraft, PackFormats } from '../../recipes/draft.ts';
import type { NameLookup } from '../../recipes/names/name-lookup.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapedFormat,
  defineShapelessFormat,
  defineSingleInputFormat,
  defineSlotFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import {
  readChanceOutput,
  readInput,
  readOutput,
  readSelector,
} from '../../recipes/parsing/stacks.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';
import { CODED_READERS } from './recipes/coded-recipes.ts';
import { readCrystallarieum } from './recipes/crystallarieum.ts';
import { DYNAMIC_READERS } from './recipes/dynamic.ts';
import { EXPERIENCE, readEnchanter, readEnchantmentUpgrade } from './recipes/enchanter.ts';
import { IGNORED_FIELDS } from './recipes/ignored-fields.ts';
import { INK_NAMES, readInkConversion } from './recipes/ink.ts';
import { definePedestalFormat } from './recipes/pedestal.ts';
import { readWorkshopBrewing, readWorkshopCrafting } from './recipes/potion-workshop.ts';
import {
  defineDipping,
  defineDropProcess,
  FUSION_SHRINE,
  PRIMORDIAL_FIRE,
  SPIRIT_INSTILLER,
  TITRATION_BARREL,
} from './recipes/processes.ts';

const ANVIL = 'minecraft:anvil';

const WORLD_CONDITIONS = {
  day: createLabel('By day', 'De día'),
  night: createLabel('At night', 'De noche'),
  midnight: createLabel('At midnight', 'A medianoche'),
  full_moon: createLabel('Full moon', 'Luna llena'),
  new_moon: createLabel('New moon', 'Luna nueva'),
  rain: createLabel('Rain', 'Lluvia'),
  not_thunder: createLabel('No thunderstorm', 'Sin tormenta'),
  clear_sky: createLabel('Clear sky', 'Cielo despejado'),
};

/** The shrine and the barrel each use up one bucket of their fluid. */
function readFluid(file: JsonNode): InputDraft[] {
  return file
    .pick('fluid')
    .map((fluid) => ({ selector: readSelector(fluid, 'fluid'), amount: BUCKET_MILLIBUCKETS }));
}

const WORLD_CONDITION_KEYS = ['time', 'time_of_day', 'moon_phase', 'weather', 'weather_condition'];

/** 1.20.1 has an array of conditions, and 1.21.1 one object. */
function readWorldConditions(conditions: JsonNode): LocalizedName[] {
  return (Array.isArray(conditions.value) ? conditions.asArray() : [conditions])
    .flatMap((condition) => condition.pick(...WORLD_CONDITION_KEYS))
    .map((value) => value.lookUp(WORLD_CONDITIONS));
}

const readFusion = extendFormat(defineShapelessFormat(FUSION_SHRINE), (file) => ({
  inputs: readFluid(file),
  requirements: file.pick('world_conditions').flatMap(readWorldConditions),
}));

/** From 1.21.1, a result with a chance wraps its stack. */
const readCinderhearth: FormatReader = (file, context) => ({
  process: defineProcess('spectrum:cinderhearth', 'spectrum:cinderhearth'),
  inputs: [readInput(file.get('ingredient'), context)],
  outputs: file
    .get('results')
    .asArray()
    .map((entry) => readChanceOutput(entry, entry.find('result') ?? entry, context)),
});

const readTitrationBarrel = extendFormat(
  defineShapelessFormat(TITRATION_BARREL),
  (file, context) => {
    const servingCount = readOutput(file.get('result'), context).amount;
    const hours = file.get('min_fermentation_time_hours').asNumber();
    return {
      inputs: [
        ...file.pick('tapping_item').map((item) => createInput(item.asId(), servingCount)),
        ...readFluid(file),
      ],
      requirements: [
        createLabel(
          `Sealed for at least ${hours} h of real time`,
          `Sellado al menos ${hours} h de tiempo real`,
        ),
      ],
    };
  },
);

/** Most recipes are unlocked by a hidden advancement, which has no title. */
function describeAdvancement(id: string, names: NameLookup): LocalizedName {
  const key = `advancements.spectrum.${id.split(/[:/]/).at(-1)}.title`;
  const isHidden = /^spectrum:(unlocks|hidden)\//.test(id) || !names.hasName(key);
  return isHidden
    ? createLabel('Unlocked as you progress', 'Se desbloquea al progresar')
    : prefixName('Advancement', 'Progreso', names.getName(key));
}

/** Adds the duration and the advancement, which any of Spectrum's formats may state. */
function addCommonFields(readFormat: FormatReader): FormatReader {
  return (file, context) =>
    [readFormat(file, context)].flat().map((draft) => {
      if ('note' in draft) return draft;
      const advancements = file
        .pick('required_advancement')
        .map((id) => describeAdvancement(id.asId(), context.names));
      return {
        durationTicks: file.find('time')?.asNumber(),
        ...draft,
        requirements: [...(draft.requirements ?? []), ...advancements],
      };
    });
}

const READERS: Record<string, FormatReader> = {
  anvil_crushing: defineSingleInputFormat({
    ...defineDropProcess('anvil_crushing', ANVIL),
    stationItemIds: [ANVIL],
  }),
  cinderhearth: readCinderhearth,
  crystallarieum_growing: readCrystallarieum,
  dragonrot_converting: defineSingleInputFormat(defineDipping('dragonrot')),
  enchanter: readEnchanter,
  enchantment_upgrade: readEnchantmentUpgrade,
  // A fusion without a result changes the weather.
  fusion_shrine: (file, context) =>
    file.find('result') ? readFusion(file, context) : omitRecipe(),
  gated_crafting_shaped: defineShapedFormat(CRAFTING),
  gated_crafting_shapeless: defineShapelessFormat(CRAFTING),
  ink_converting: readInkConversion,
  liquid_crystal_converting: defineSingleInputFormat(defineDipping('liquid_crystal')),
  midnight_solution_converting: defineSingleInputFormat(defineDipping('midnight_solution')),
  mud_converting: defineSingleInputFormat(defineDipping('mud')),
  pedestal: definePedestalFormat(defineShapedFormat),
  pedestal_shapeless: definePedestalFormat(defineShapelessFormat),
  potion_workshop_brewing: readWorkshopBrewing,
  potion_workshop_crafting: readWorkshopCrafting,
  potion_workshop_reacting: omitRecipe,
  primordial_fire_burning: defineSingleInputFormat(PRIMORDIAL_FIRE),
  spirit_instiller: defineSlotFormat(
    SPIRIT_INSTILLER,
    'center_ingredient',
    'ingredient1',
    'ingredient2',
  ),
  titration_barrel: readTitrationBarrel,
};

export const formats: PackFormats = {
  readers: {
    ...Object.fromEntries(
      Object.entries(READERS).map(([path, reader]) => [
        `spectrum:${path}`,
        addCommonFields(reader),
      ]),
    ),
    ...CODED_READERS,
    ...DYNAMIC_READERS,
  },
  ignoredFields: IGNORED_FIELDS,
  conditionReaders: {
    'spectrum:integration_pack_active': (node, { requireMod }) =>
      requireMod(node.get('integration_pack').asString()),
    'spectrum:enchantments_exist': (node, { requireMod }) =>
      combineAll(
        node
          .get('values')
          .asArray()
          .map((id) => requireMod(getNamespace(id.asId()))),
      ),
    'spectrum:fluid_tag_empty': (node, { requireTag }) =>
      negateCondition(requireTag('fluid', node.get('tag'))),
  },
  tagSubstitutes: {
    // On 1.20.1, Spectrum names the tags of the Fabric builds of Create and AE2; the sources are Forge builds.
    'c:certus_quartz': createSelector('#forge:gems/certus_quartz'),
    'c:copper_ores': createSelector('#forge:ores/copper'),
    'c:gold_ores': createSelector('#forge:ores/gold'),
    'c:iron_ores': createSelector('#forge:ores/iron'),
    'c:zinc_ores': createSelector('#forge:ores/zinc'),
    // Cheong is in code, where 1.21.1 has the newer name of this tag.
    'c:fruits': createSelector('#c:foods/fruit'),
    // The pillager memory writes `tag` where it means `item`.
    'minecraft:emerald': createSelector('minecraft:emerald'),
  },
  containerByItemId: { 'spectrum:bloodboil_syrup': 'minecraft:glass_bottle' },
  substanceNames: {
    ...INK_NAMES,
    [EXPERIENCE]: createLabel('Experience points', 'Puntos de experiencia'),
  },
};
