import {
  createInput,
  createLabel,
  createOutput,
  getPath,
} from '../../../recipes/draft-builders.ts';
import type { InputDraft, ReaderContext, RecipeDraft } from '../../../recipes/draft.ts';
import type { JsonNode } from '../../../recipes/parsing/json-node.ts';
import { readInput } from '../../../recipes/parsing/stacks.ts';
import { readRecipeFiles } from '../../../recipes/recipe-files.ts';
import { ITEM_DATA_KEYS, readItemData } from '../../../recipes/variant-rules.ts';
import { POTION_PATTERN } from '../variants/potions.ts';
import { BREWING, CRAFTING } from './processes.ts';

const BREWING_DIRECTORY = 'data/minecraft/recipe/brewing/';
const BOTTLES_PER_RUN = 3;
const ARROWS_PER_RUN = 8;
const RUNS_PER_BLAZE_POWDER = 20;

/** A substance, so that a plan sums the runs of all its potions before it rounds up to a powder. */
export const BREWING_FUEL = 'energy/minecraft:brewing_fuel';

export const BREWING_FUEL_RECIPE: RecipeDraft = {
  idSuffix: 'brewing_fuel',
  process: BREWING,
  inputs: [createInput('minecraft:blaze_powder')],
  outputs: [createOutput(BREWING_FUEL, RUNS_PER_BLAZE_POWDER)],
};

/** One reagent converts all three bottles in the stand. */
export function createBrewingRecipe(
  inputId: string,
  reagent: InputDraft,
  outputId: string,
): RecipeDraft {
  return {
    process: BREWING,
    inputs: [createInput(inputId, BOTTLES_PER_RUN), reagent, createInput(BREWING_FUEL)],
    outputs: [createOutput(outputId, BOTTLES_PER_RUN)],
    requirements: [
      createLabel(
        'Fuel: one blaze powder for 20 batches',
        'Combustible: un polvo de blaze por cada 20 tandas',
      ),
    ],
    durationTicks: 400,
  };
}

function readPotionId(stack: JsonNode): string {
  stack.markUsed(...ITEM_DATA_KEYS);
  return `${stack.get('item', 'id').asId()}/${POTION_PATTERN.exec(readItemData(stack))?.[1]}`;
}

export function readBrewing(file: JsonNode, context: ReaderContext): RecipeDraft {
  return createBrewingRecipe(
    readPotionId(file.get('input')),
    readInput(file.get('reagent'), context),
    readPotionId(file.get('output')),
  );
}

/** Brewing is in code before 26.3. Those versions get 26.3's files for the potions that they have. */
export function listCodedBrewingRecipes(context: ReaderContext): RecipeDraft[] {
  const { archive, newerArchives, packItemIds } = context;
  const source = [archive, ...newerArchives].find(
    (other) => other.listPaths(BREWING_DIRECTORY).length > 0,
  );
  if (!source || source === archive) return [];

  const files = readRecipeFiles(source, BREWING_DIRECTORY);
  const hasPotions = (file: JsonNode) =>
    file.pick('input', 'output').every((stack) => packItemIds.has(readPotionId(stack)));
  const getReagentId = (file: JsonNode) => file.get('reagent').get('item').asId();
  const availableFiles = files.filter(({ file }) => hasPotions(file));
  // A reagent makes a mundane potion only once it has a use, as cobwebs have from 1.21.
  const reagentIds = new Set(
    availableFiles
      .filter(({ file }) => !readPotionId(file.get('output')).endsWith('/mundane'))
      .map(({ file }) => getReagentId(file)),
  );
  return availableFiles
    .filter(({ file }) => reagentIds.has(getReagentId(file)))
    .map(({ id, file }) => ({ ...readBrewing(file, context), id }));
}

export function listTippedArrowRecipes({ packItemIds }: ReaderContext): RecipeDraft[] {
  return [...packItemIds]
    .filter((itemId) => itemId.startsWith('minecraft:tipped_arrow/'))
    .map((itemId) => {
      const arrow = createInput('minecraft:arrow');
      const potion = createInput(itemId.replace('tipped_arrow', 'lingering_potion'));
      return {
        idSuffix: getPath(itemId),
        process: CRAFTING,
        grid: [
          [arrow, arrow, arrow],
          [arrow, potion, arrow],
          [arrow, arrow, arrow],
        ],
        inputs: [],
        outputs: [createOutput(itemId, ARROWS_PER_RUN)],
      };
    });
}
