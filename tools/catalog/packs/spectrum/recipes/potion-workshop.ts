import { createInput, createOutput, markKept } from '../../../recipes/draft-builders.ts';
import type { FormatReader, InputDraft, ReaderContext } from '../../../recipes/draft.ts';
import { findName } from '../../../recipes/names/variants.ts';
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

export const readWorkshopBrewing: FormatReader = (file, context) => {
  const potionCount = file.find('base_yield')?.asNumber() ?? DEFAULT_POTION_YIELD;
  const variant = findName(`effect.${file.get('effect').asId()}`, context.names);
  return {
    process: POTION_WORKSHOP,
    inputs: [
      createInput('minecraft:glass_bottle', potionCount),
      ...readWorkshopInputs(file, context),
    ],
    outputs: [{ ...createOutput('minecraft:potion', potionCount), variant }],
  };
};
