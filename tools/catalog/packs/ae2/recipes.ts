import {
  BUCKET_MILLIBUCKETS,
  createInput,
  createLabel,
  createOutput,
  defineDynamicFormat,
  defineProcess,
  markKept,
  omitRecipe,
  WATER,
} from '../../recipes/draft-builders.ts';
import type { FormatReader, PackFormats } from '../../recipes/draft.ts';
import { defineWorldProcess } from '../../recipes/in-world.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapelessFormat,
  defineSingleInputFormat,
  extendFormat,
} from '../../recipes/parsing/layouts.ts';
import { readInput, readInputs, readOutput, readResults } from '../../recipes/parsing/stacks.ts';
import { BUILT_IN_RECIPES } from './recipes/built-in.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';

const TRANSFORMATION = defineWorldProcess(
  'ae2:transform',
  'ae2:charged_certus_quartz_crystal',
  'In-world transformation',
  'Transformación en el mundo',
);
const DISASSEMBLY = defineWorldProcess(
  'ae2:storage_cell_disassembly',
  'ae2:item_cell_housing',
  'Disassembly',
  'Desmontaje',
);

const IN_WATER = createLabel('Drop the items in water', 'Suelta los objetos en agua');
const CIRCUMSTANCES = {
  'minecraft:water': IN_WATER,
  explosion: createLabel(
    'Set off an explosion beside the items',
    'Provoca una explosión junto a los objetos',
  ),
};

const ENTROPY_MODES = {
  heat: createLabel('Heating', 'Calentar'),
  cool: createLabel('Cooling', 'Enfriar'),
};

const UPGRADABLE_ITEMS = [
  'ae2:wireless_terminal',
  'ae2:wireless_crafting_terminal',
  'ae2:matter_cannon',
  'ae2:color_applicator',
];

const readInscriber: FormatReader = (file, context) => {
  const slots = file.get('ingredients');
  const outerInputs = readInputs(slots.pick('top', 'bottom'), context);
  const keepsOuterInputs = file.get('mode').lookUp({ inscribe: true, press: false });
  return {
    process: defineProcess('ae2:inscriber', 'ae2:inscriber'),
    inputs: [
      readInput(slots.get('middle'), context),
      ...(keepsOuterInputs ? outerInputs.map(markKept) : outerInputs),
    ],
    outputs: readResults(file, context),
  };
};

const readTransformation = extendFormat(defineShapelessFormat(TRANSFORMATION), (file) => ({
  requirements: [file.find('circumstance')?.get('tag', 'type').lookUp(CIRCUMSTANCES) ?? IN_WATER],
}));

/** A placed block or a fluid's source block. Air and flowing fluids cannot be collected. */
function readPlacedResource(side: JsonNode) {
  const [state] = side.pick('block', 'fluid');
  const id = state?.get('id').asId();
  const isFlowing = String(state?.find('properties')?.find('source')?.value) === 'false';
  if (id === undefined || id === 'minecraft:air' || id.includes(':flowing_') || isFlowing)
    return undefined;
  return side.find('fluid') ? createOutput(`fluid/${id}`, BUCKET_MILLIBUCKETS) : createOutput(id);
}

const readEntropy: FormatReader = (file, context) => {
  const source = readPlacedResource(file.get('input'));
  const product = readPlacedResource(file.get('output'));
  const drops = file.get('output').find('drops')?.asArray() ?? [];
  const outputs = product ? [product] : drops.map((stack) => readOutput(stack, context));
  if (outputs.length === 0) return omitRecipe();
  const flowingWater = markKept(createInput(WATER, BUCKET_MILLIBUCKETS));
  return {
    process: defineProcess('ae2:entropy', 'ae2:entropy_manipulator'),
    inputs: [source ? createInput(source.resourceId, source.amount) : flowingWater],
    outputs,
    requirements: [file.get('mode').lookUp(ENTROPY_MODES)],
  };
};

const readCellUpgrade: FormatReader = (file, context) => ({
  process: CRAFTING,
  inputs: readInputs(file.pick('input_cell', 'input_component'), context),
  outputs: file.pick('result_cell', 'result_component').map((stack) => readOutput(stack, context)),
});

const readCellDisassembly: FormatReader = (file, context) => ({
  process: DISASSEMBLY,
  inputs: [readInput(file.get('cell'), context)],
  outputs: file
    .get('cell_disassembly_items')
    .asArray()
    .map((stack) => readOutput(stack, context)),
  requirements: [createLabel('Sneak and use the empty cell', 'Agáchate y usa la celda vacía')],
});

const readCraftingUnitUpgrade: FormatReader = (file, context) => ({
  process: { ...TRANSFORMATION, id: 'ae2:crafting_unit_transform' },
  inputs: [createInput('ae2:crafting_unit'), readInput(file.get('upgrade_item'), context)],
  outputs: [readOutput(file.get('upgraded_block'), context)],
  requirements: [
    createLabel('Use the part on the placed unit', 'Usa la pieza en la unidad colocada'),
  ],
});

export const formats: PackFormats = {
  readers: {
    'ae2:charger': defineSingleInputFormat(defineProcess('ae2:charger', 'ae2:charger')),
    'ae2:crafting_unit_transform': readCraftingUnitUpgrade,
    'ae2:entropy': readEntropy,
    'ae2:inscriber': readInscriber,
    'ae2:matter_cannon': omitRecipe,
    'ae2:quartz_cutting': defineShapelessFormat(CRAFTING),
    'ae2:storage_cell_disassembly': readCellDisassembly,
    'ae2:storage_cell_upgrade': readCellUpgrade,
    'ae2:transform': readTransformation,
    'ae2:facade': defineDynamicFormat(
      CRAFTING,
      ['ae2:facade'],
      'Set four cable anchors around a solid block. The facades take the look of that block.',
      'Coloca cuatro anclajes de cable alrededor de un bloque sólido. Las fachadas toman su aspecto.',
    ),
    'ae2:add_item_upgrade': defineDynamicFormat(
      CRAFTING,
      UPGRADABLE_ITEMS,
      'Craft it with upgrade cards to install them, as long as it has free slots.',
      'Combínalo con tarjetas de mejora para instalarlas, mientras tenga ranuras libres.',
    ),
    'ae2:remove_item_upgrade': defineDynamicFormat(
      CRAFTING,
      UPGRADABLE_ITEMS,
      'Craft it by itself to take out an installed upgrade card.',
      'Ponlo, solo, en la cuadrícula para sacar una tarjeta de mejora instalada.',
    ),
  },
  ignoredFields: { 'ae2:transform': 'circumstance.type' },
  listBuiltInRecipes: () => BUILT_IN_RECIPES,
  toolItemIds: ['ae2:certus_quartz_cutting_knife', 'ae2:nether_quartz_cutting_knife'],
};
