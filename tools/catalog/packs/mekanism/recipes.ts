import {
  createInput,
  createLabel,
  createOutput,
  defineDynamicFormat,
  defineProcess,
  getNamespace,
} from '../../recipes/draft-builders.ts';
import type {
  FormatReader,
  PackFormats,
  ProcessDraft,
  RecipeDraft,
  Registry,
} from '../../recipes/draft.ts';
import { defineWorldProcess } from '../../recipes/in-world.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import { defineShapedFormat, type LayoutReader } from '../../recipes/parsing/layouts.ts';
import { readChance, readInput, readOutput } from '../../recipes/parsing/stacks.ts';
import { isBeforeVersion } from '../../recipes/recipe-files.ts';
import { defineShieldDecoration } from '../minecraft/recipes/dynamic.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';
import { RELEASED_IDS } from './recipes/released-ids.ts';

const JOULES = 'energy/mekanism:joules';
/** From 26.4, the files no longer count in joules. */
const ENERGY = 'energy/mekanism:energy';

/** What each key of a recipe file holds. A period separates nested keys. */
type Slots = Record<string, Registry>;

const ITEM_INPUT: Slots = { input: 'item' };
const CHEMICAL_INPUT: Slots = { input: 'chemical' };
const TWO_CHEMICALS: Slots = { left_input: 'chemical', right_input: 'chemical' };
const TANK_INPUT: Slots = {
  chemical_input: 'chemical',
  gas_input: 'chemical',
  slurry_input: 'chemical',
};
const MIXED_INPUTS: Slots = { item_input: 'item', fluid_input: 'fluid', ...TANK_INPUT };
const ITEM_OUTPUT: Slots = { output: 'item' };
const CHEMICAL_OUTPUT: Slots = { output: 'chemical' };
const TANK_OUTPUT: Slots = { chemical_output: 'chemical', gas_output: 'chemical' };
const SEPARATOR_OUTPUTS: Slots = {
  left_chemical_output: 'chemical',
  left_gas_output: 'chemical',
  right_chemical_output: 'chemical',
  right_gas_output: 'chemical',
  'output.left': 'chemical',
  'output.right': 'chemical',
};

function listStacks(file: JsonNode, slots: Slots) {
  return Object.entries(slots).flatMap(([key, registry]) =>
    key
      .split('.')
      .reduce((nodes, part) => nodes.flatMap((node) => node.pick(part)), [file])
      .map((stack) => ({ stack, registry })),
  );
}

/**
 * `usageTicks` is the run time, without upgrades, of a machine that draws its chemical on every
 * tick. Its files state the amount per tick.
 */
function defineMachineFormat(
  process: ProcessDraft,
  inputSlots: Slots,
  outputSlots: Slots,
  usageTicks = 1,
): LayoutReader {
  return (file, context) => {
    const chemicalFactor = file.find('per_tick_usage')?.value === false ? 1 : usageTicks;
    return {
      process,
      inputs: listStacks(file, inputSlots).map(({ stack, registry }) => {
        const input = readInput(stack, context, registry);
        return registry === 'chemical'
          ? { ...input, amount: input.amount * chemicalFactor }
          : input;
      }),
      outputs: listStacks(file, outputSlots).map(({ stack, registry }) =>
        readOutput(stack, context, registry),
      ),
      durationTicks: file.find('duration')?.asNumber(),
    };
  };
}

function defineMachine(path: string, station: string): ProcessDraft {
  return defineProcess(`mekanism:${path}`, `mekanism:${station}`);
}

/** [type, station, inputs, outputs, usageTicks] */
const MACHINES: [string, string, Slots, Slots, number?][] = [
  ['activating', 'solar_neutron_activator', CHEMICAL_INPUT, CHEMICAL_OUTPUT],
  ['centrifuging', 'isotopic_centrifuge', CHEMICAL_INPUT, CHEMICAL_OUTPUT],
  ['chemical_infusing', 'chemical_infuser', TWO_CHEMICALS, CHEMICAL_OUTPUT],
  ['combining', 'combiner', { main_input: 'item', extra_input: 'item' }, ITEM_OUTPUT],
  ['compressing', 'osmium_compressor', MIXED_INPUTS, ITEM_OUTPUT, 200],
  ['crushing', 'crusher', ITEM_INPUT, ITEM_OUTPUT],
  ['crystallizing', 'chemical_crystallizer', CHEMICAL_INPUT, ITEM_OUTPUT],
  ['dissolution', 'chemical_dissolution_chamber', MIXED_INPUTS, CHEMICAL_OUTPUT, 100],
  ['enriching', 'enrichment_chamber', ITEM_INPUT, ITEM_OUTPUT],
  ['evaporating', 'thermal_evaporation_controller', { input: 'fluid' }, { output: 'fluid' }],
  ['injecting', 'chemical_injection_chamber', MIXED_INPUTS, ITEM_OUTPUT, 200],
  ['metallurgic_infusing', 'metallurgic_infuser', MIXED_INPUTS, ITEM_OUTPUT],
  ['nucleosynthesizing', 'antiprotonic_nucleosynthesizer', MIXED_INPUTS, ITEM_OUTPUT],
  ['oxidizing', 'chemical_oxidizer', ITEM_INPUT, CHEMICAL_OUTPUT],
  ['painting', 'painting_machine', MIXED_INPUTS, ITEM_OUTPUT],
  ['pigment_extracting', 'pigment_extractor', ITEM_INPUT, CHEMICAL_OUTPUT],
  ['pigment_mixing', 'pigment_mixer', TWO_CHEMICALS, CHEMICAL_OUTPUT],
  ['purifying', 'purification_chamber', MIXED_INPUTS, ITEM_OUTPUT, 200],
  [
    'reaction',
    'pressurized_reaction_chamber',
    MIXED_INPUTS,
    { item_output: 'item', 'output.item': 'item', ...TANK_OUTPUT, 'output.chemical': 'chemical' },
  ],
  ['separating', 'electrolytic_separator', { input: 'fluid' }, SEPARATOR_OUTPUTS],
  ['washing', 'chemical_washer', MIXED_INPUTS, CHEMICAL_OUTPUT],
];

const ROTARY = defineMachine('rotary', 'rotary_condensentrator');
const readCondensing = defineMachineFormat(ROTARY, TANK_INPUT, { fluid_output: 'fluid' });
const readDecondensing = defineMachineFormat(ROTARY, { fluid_input: 'fluid' }, TANK_OUTPUT);

const readRotary: FormatReader = (file, context) => [
  { ...readCondensing(file, context), idSuffix: 'condensing' },
  { ...readDecondensing(file, context), idSuffix: 'decondensing' },
];

const readSawing: FormatReader = (file, context) => ({
  process: defineMachine('sawing', 'precision_sawmill'),
  inputs: [readInput(file.get('input'), context)],
  outputs: [
    ...file.pick('main_output').map((stack) => readOutput(stack, context)),
    ...file.pick('secondary_output').map((stack) => ({
      ...readOutput(stack, context),
      chance: readChance(file.get('secondary_chance')),
    })),
  ],
});

// Conversions happen in a slot of the machine that uses the result, so they need no station.
const readChemicalConversion = defineMachineFormat(
  defineWorldProcess(
    'mekanism:chemical_conversion',
    'mekanism:metallurgic_infuser',
    "A machine's chemical slot",
    'Ranura de químicos de una máquina',
  ),
  ITEM_INPUT,
  CHEMICAL_OUTPUT,
);

const readEnergyConversion: FormatReader = (file, context) => ({
  process: defineWorldProcess(
    'mekanism:energy_conversion',
    'mekanism:basic_energy_cube',
    "A machine's energy slot",
    'Ranura de energía de una máquina',
  ),
  inputs: [readInput(file.get('input'), context)],
  outputs: [
    createOutput(
      isBeforeVersion(context.archive.gameVersion, '26.4') ? JOULES : ENERGY,
      file.get('output').asNumber(),
    ),
  ],
});

const BINS = ['basic', 'advanced', 'elite', 'ultimate'].map((tier) => `mekanism:${tier}_bin`);

const FISSION: RecipeDraft = {
  idSuffix: 'fission',
  process: {
    ...defineProcess('mekanism:fission', 'mekanismgenerators:fission_reactor_casing'),
    name: createLabel('Fission Reactor', 'Reactor de fisión'),
  },
  inputs: [createInput('chemical/mekanism:fissile_fuel')],
  outputs: [createOutput('chemical/mekanism:nuclear_waste')],
};

const PHASE_SHIFTING: RecipeDraft = {
  idSuffix: 'phase_shifting',
  process: {
    ...defineMachine('phase_shifting', 'sps_casing'),
    name: createLabel('Supercritical Phase Shifter', 'Cambiador de fase supercrítico'),
  },
  inputs: [createInput('chemical/mekanism:polonium', 1000)],
  outputs: [createOutput('chemical/mekanism:antimatter')],
};

export const formats: PackFormats = {
  readers: {
    ...Object.fromEntries(
      MACHINES.map(([path, station, inputSlots, outputSlots, usageTicks]) => [
        `mekanism:${path}`,
        defineMachineFormat(defineMachine(path, station), inputSlots, outputSlots, usageTicks),
      ]),
    ),
    'mekanism:rotary': readRotary,
    'mekanism:sawing': readSawing,
    'mekanism:chemical_conversion': readChemicalConversion,
    'mekanism:gas_conversion': readChemicalConversion,
    'mekanism:infusion_conversion': readChemicalConversion,
    'mekanism:energy_conversion': readEnergyConversion,
    'mekanism:mek_data': defineShapedFormat(CRAFTING),
    'mekanismtools:paxel': defineShapedFormat(CRAFTING),
    'mekanismtools:banner_shield': defineShieldDecoration(
      ...['bronze', 'lapis_lazuli', 'osmium', 'refined_glowstone', 'refined_obsidian', 'steel'].map(
        (material) => `mekanismtools:${material}_shield`,
      ),
    ),
    'mekanism:bin_insert': defineDynamicFormat(
      CRAFTING,
      BINS,
      'Craft a bin with items of the kind that it holds to put them inside.',
      'Combina un contenedor con objetos del tipo que guarda para meterlos dentro.',
    ),
    'mekanism:bin_extract': defineDynamicFormat(
      CRAFTING,
      BINS,
      'Craft a filled bin by itself to take out a stack of what it holds.',
      'Pon un contenedor lleno, solo, en la cuadrícula para sacar una pila de lo que guarda.',
    ),
    'mekanism:clear_configuration': defineDynamicFormat(
      CRAFTING,
      MACHINES.map(([, station]) => `mekanism:${station}`),
      'Craft a used machine by itself to reset its settings.',
      'Pon una máquina usada, sola, en la cuadrícula para restablecer sus ajustes.',
    ),
  },
  // Plans do not count the power that machines draw.
  ignoredFields: {
    'mekanism:crystallizing': 'chemicalType typeDisplay',
    'mekanism:dissolution': 'output.chemicalType',
    // The item data says only that a tool is undamaged.
    'mekanism:nucleosynthesizing': 'itemInput.ingredient.count itemInput.ingredient.nbt output.nbt',
    'mekanism:reaction': 'energyRequired energy_required',
    'mekanism:separating': 'energyMultiplier energy_multiplier',
  },
  ...RELEASED_IDS,
  listBuiltInRecipes: () => [FISSION, PHASE_SHIFTING],
  substanceNames: {
    [JOULES]: createLabel('Energy (J)', 'Energía (J)'),
    [ENERGY]: createLabel('Energy', 'Energía'),
  },
  conditionReaders: {
    'mekanism:mod_version_loaded': (node, { requireMod }) =>
      requireMod(node.get('modid').asString()),
    'mekanism:condition_exists': (node, { requireMod }) =>
      requireMod(getNamespace(node.get('condition').get('type').asId())),
  },
};
