import {
  createInput,
  createLabel,
  createOutput,
  createSelector,
  getPath,
  markKept,
} from '../../../recipes/draft-builders.ts';
import type { FormatReader, InputDraft, ReaderContext } from '../../../recipes/draft.ts';
import type { JsonNode } from '../../../recipes/parsing/json-node.ts';
import { readInput, readInputs, readResults } from '../../../recipes/parsing/stacks.ts';
import { EXPERIENCE } from './enchanter.ts';
import { POTION_WORKSHOP } from './processes.ts';

const DEFAULT_POTION_YIELD = 3;

/** Every run also uses up one mermaid's gem. A knowledge gem only gives up its experience. */
function readWorkshopInputs(file: JsonNode, context: ReaderContext): InputDraft[] {
  const isKnowledgeGem = ({ selector }: InputDraft) =>
    selector.kind === 'resource' && selector.id === 'spectrum:knowledge_gem';
  const inputs = readInputs(file.pick('ingredient1', 'ingredient2', 'ingredient3'), context);
  return [
    ...inputs.map((input) => (isKnowledgeGem(input) ? markKept(input) : input)),
    createInput('spectrum:mermaids_gem'),
    createInput(EXPERIENCE, file.find('required_experience')?.asNumber() ?? 0),
  ];
}

export const readWorkshopCrafting: FormatReader = (file, context) => {
  const base = readInput(file.get('base_ingredient'), context);
  return {
    process: POTION_WORKSHOP,
    inputs: [
      file.isTrue('use_up_base_ingredient') ? base : markKept(base),
      ...readWorkshopInputs(file, context),
    ],
    outputs: readResults(file, context),
  };
};

export function getPigmentPotionId(effectId: string): string {
  return `spectrum:potion/${getPath(effectId)}`;
}

/** False for an effect that can be brewed only into a pendant or a weapon. */
export function isBottled(file: JsonNode): boolean {
  return file.find('applicable_to_potions')?.value !== false;
}

export const POTION_FILLABLES = [
  'spectrum:lesser_potion_pendant',
  'spectrum:greater_potion_pendant',
  'spectrum:nightfalls_blade',
];

export const readWorkshopBrewing: FormatReader = (file, context) => {
  const effectId = file.get('effect').asId();
  if (!isBottled(file)) {
    const { nameEn, nameEs } = context.names.getName(`effect.${effectId}`);
    return {
      process: POTION_WORKSHOP,
      subject: createSelector(...POTION_FILLABLES),
      note: createLabel(
        `${nameEn} can be brewed into this item, but not into a bottle.`,
        `${nameEs} se puede infundir en este objeto, pero no embotellar.`,
      ),
    };
  }
  const potionCount = file.find('base_yield')?.asNumber() ?? DEFAULT_POTION_YIELD;
  return {
    process: POTION_WORKSHOP,
    inputs: [
      createInput('minecraft:glass_bottle', potionCount),
      ...readWorkshopInputs(file, context),
    ],
    outputs: [createOutput(getPigmentPotionId(effectId), potionCount)],
  };
};
