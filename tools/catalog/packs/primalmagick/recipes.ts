import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import {
  createInput,
  createLabel,
  createOutput,
  createSelector,
  defineProcess,
  getPath,
  prefixName,
} from '../../recipes/draft-builders.ts';
import type { InputDraft, PackFormats, ProcessDraft } from '../../recipes/draft.ts';
import { createBuiltInRecipe, defineWorldProcess } from '../../recipes/in-world.ts';
import type { NameLookup } from '../../recipes/names/name-lookup.ts';
import type { JsonNode } from '../../recipes/parsing/json-node.ts';
import {
  defineShapedFormat,
  defineShapelessFormat,
  defineSingleInputFormat,
  defineSlotFormat,
  extendFormat,
  type LayoutReader,
} from '../../recipes/parsing/layouts.ts';
import { readInputs, readSelector } from '../../recipes/parsing/stacks.ts';
import { CRAFTING } from '../minecraft/recipes/processes.ts';
import { DYNAMIC_READERS } from './recipes/dynamic.ts';

const CENTIMANA_PER_MANA = 100;

const MANA_NAME_BY_SOURCE: Record<string, LocalizedName> = {
  earth: createLabel('Earth mana', 'Maná de tierra'),
  sea: createLabel('Sea mana', 'Maná de mar'),
  sky: createLabel('Sky mana', 'Maná de cielo'),
  sun: createLabel('Sun mana', 'Maná de sol'),
  moon: createLabel('Moon mana', 'Maná de luna'),
  blood: createLabel('Blood mana', 'Maná de sangre'),
  infernal: createLabel('Infernal mana', 'Maná infernal'),
  void: createLabel('Void mana', 'Maná de vacío'),
  hallowed: createLabel('Hallowed mana', 'Maná sagrado'),
};

function getManaId(source: string): string {
  return `energy/primalmagick:${source}`;
}

function defineStation(path: string, station: string): ProcessDraft {
  return defineProcess(`primalmagick:${path}`, `primalmagick:${station}`);
}

const ARCANE_CRAFTING = {
  ...defineStation('arcane_crafting', 'arcane_workbench'),
  hasRemainders: true,
};
const DISSOLUTION = defineStation('dissolution', 'dissolution_chamber');

/** 1.20.1 states whole mana by source name; 1.21.1 states hundredths under `sources`. */
function readMana(mana: JsonNode): InputDraft[] {
  return Object.keys(MANA_NAME_BY_SOURCE).map((source) => {
    const centimana = mana.find('sources')?.find(`primalmagick:${source}`)?.asNumber() ?? 0;
    return createInput(
      getManaId(source),
      mana.find(source)?.asNumber() ?? centimana / CENTIMANA_PER_MANA,
    );
  });
}

/** 1.20.1 has text such as `SUNLAMP&&FIRST_STEPS@2`; 1.21.1 has a tree of requirements. */
function readResearchKeys(requirement: JsonNode): string[] {
  if (typeof requirement.value === 'string') {
    const keys = requirement.value.toLowerCase().split('&&');
    return keys.map((key) => key.replace(/^t_|@\d+$/g, ''));
  }
  const children = requirement.find('subRequirements');
  if (children) return children.asArray().flatMap(readResearchKeys);
  return [getPath(requirement.get('rootKey').get('rootKey').asId())];
}

function describeResearch(key: string, names: NameLookup): LocalizedName {
  const discoveredMana = MANA_NAME_BY_SOURCE[key.replace(/^discover_/, '')];
  return discoveredMana
    ? prefixName('Discovery', 'Descubrimiento', discoveredMana)
    : prefixName('Research', 'Investigación', names.getName(`research.primalmagick.${key}.title`));
}

function addManaAndResearch(readLayout: LayoutReader): LayoutReader {
  return extendFormat(readLayout, (file, { names }) => ({
    inputs: file.pick('mana').flatMap(readMana),
    requirements: file
      .pick('research', 'requirement')
      .flatMap(readResearchKeys)
      .map((key) => describeResearch(key, names)),
  }));
}

/** Props stand around the altar. The ritual uses each once, so one that is listed twice is two blocks. */
const readRitual = extendFormat(
  defineShapelessFormat(defineStation('ritual', 'ritual_altar')),
  (file) => ({
    inputs: file
      .get('props')
      .asArray()
      .map((prop) => ({
        selector: readSelector(prop.find('block') ?? prop),
        amount: 1,
        isKept: true,
      })),
  }),
);

/** The result is a member of a tag: this pack's own if it has one, otherwise the first. */
function defineTagResultFormat(process: ProcessDraft): LayoutReader {
  return (file, context) => {
    const tag = `#${file.get('outputTag', 'resultTag').asId()}`;
    const members = context.listMembers(createSelector(tag));
    const itemId = members.find((member) => context.packItemIds.has(member)) ?? members[0];
    if (itemId === undefined) throw new Error(`${tag} resolves to nothing.`);
    return {
      process,
      inputs: readInputs(file.find('ingredients')?.asArray() ?? [file.get('ingredient')], context),
      outputs: [createOutput(itemId, file.get('outputAmount', 'resultAmount').asNumber())],
    };
  };
}

const WAND_TRANSFORMATIONS = Object.entries({
  'minecraft:crafting_table': 'primalmagick:arcane_workbench',
  'minecraft:bookshelf': 'primalmagick:grimoire',
  'minecraft:furnace': 'primalmagick:essence_furnace',
}).map(([blockId, itemId]) =>
  createBuiltInRecipe(
    defineWorldProcess(
      'primalmagick:wand_transformation',
      'primalmagick:mundane_wand',
      'Wand transformation',
      'Transformación con varita',
    ),
    [createInput(blockId)],
    itemId,
    createLabel(
      'Channel any wand into the placed block',
      'Canaliza una varita en el bloque colocado',
    ),
  ),
);

export const formats: PackFormats = {
  readers: {
    'primalmagick:arcane_crafting_shaped': addManaAndResearch(defineShapedFormat(ARCANE_CRAFTING)),
    'primalmagick:arcane_crafting_shapeless': addManaAndResearch(
      defineShapelessFormat(ARCANE_CRAFTING),
    ),
    'primalmagick:shaped_arcane': addManaAndResearch(defineShapedFormat(ARCANE_CRAFTING)),
    'primalmagick:shapeless_arcane': addManaAndResearch(defineShapelessFormat(ARCANE_CRAFTING)),
    'primalmagick:shapeless_tag': defineTagResultFormat(CRAFTING),
    'primalmagick:concocting': addManaAndResearch(
      defineShapelessFormat(defineStation('concocting', 'concocter')),
    ),
    'primalmagick:crafting_shapeless_tag': defineTagResultFormat(CRAFTING),
    'primalmagick:dissolution': addManaAndResearch(defineSingleInputFormat(DISSOLUTION)),
    'primalmagick:dissolution_tag': addManaAndResearch(defineTagResultFormat(DISSOLUTION)),
    'primalmagick:ritual': addManaAndResearch(readRitual),
    'primalmagick:runecarving': addManaAndResearch(
      defineSlotFormat(
        defineStation('runecarving', 'runecarving_table'),
        'ingredient1',
        'ingredient2',
        'base',
        'etching',
      ),
    ),
    ...DYNAMIC_READERS,
  },
  ignoredFields: {
    // The expertise that crafting earns, and the type tags and stage of a research requirement.
    '*': `baseExpertiseOverride bonusExpertiseOverride disciplineOverride expertiseGroup researchTier
      requirement.requirement_type requirement.rootKey.key_type requirement.rootKey.stage
      requirement.subRequirements.requirement_type requirement.subRequirements.rootKey.key_type`,
    'primalmagick:ritual': 'instability result.nbt',
  },
  listBuiltInRecipes: () => WAND_TRANSFORMATIONS,
  toolItemIds: ['primalmagick:earthshatter_hammer'],
  substanceNames: Object.fromEntries(
    Object.entries(MANA_NAME_BY_SOURCE).map(([source, name]) => [getManaId(source), name]),
  ),
};
