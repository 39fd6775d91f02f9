import { createFraction } from '@village-planner/catalog/recipe-file';
import {
  createLabel,
  createOutput,
  defineProcess,
  getPath,
  prefixName,
  TICKS_PER_SECOND,
} from '../../../recipes/draft-builders.ts';
import type { FormatReader, OutputDraft, ReaderContext } from '../../../recipes/draft.ts';
import { JsonNode } from '../../../recipes/parsing/json-node.ts';
import { readChance, readInput } from '../../../recipes/parsing/stacks.ts';
import { isBeforeVersion } from '../../../recipes/recipe-files.ts';
import { INK_NAME_BY_COLOR } from './ink.ts';

/** What breaking a grown cluster drops. A uniform range becomes its minimum plus chance outputs. */
function readHarvest(clusterId: string, { archive }: ReaderContext): OutputDraft[] {
  const directory = isBeforeVersion(archive.gameVersion, '1.21') ? 'loot_tables' : 'loot_table';
  const path = `data/spectrum/${directory}/blocks/${getPath(clusterId)}.json`;
  const drop = new JsonNode(archive.readJson(path), path)
    .get('pools')
    .asArray()
    .flatMap((pool) => pool.get('entries').asArray())
    .flatMap((entry) => entry.get('children').asArray())
    .find((child) => !child.find('conditions'));
  const count = drop?.get('functions').asArray()[0]?.get('count');
  if (!drop || !count) throw new Error(`${path} has no unconditional drop with a count.`);

  const itemId = drop.get('name').asId();
  const minimum = count.get('min').asNumber();
  const extraCount = count.get('max').asNumber() - minimum;
  return [
    createOutput(itemId, minimum),
    ...Array.from({ length: extraCount }, (_, index) => ({
      ...createOutput(itemId),
      chance: createFraction(extraCount - index, extraCount + 1),
    })),
  ];
}

/** One recipe for each catalyst, with the amount that a full growth uses up on average. */
export const readCrystallarieum: FormatReader = (file, context) => {
  const stageIds = file
    .get('growth_stage_states')
    .asArray()
    .map((state) => (state.find('Name') ?? state).asId().replace(/\[.*/, ''));
  const growthSeconds = (stageIds.length - 1) * file.get('seconds_per_growth_stage').asNumber();
  return file
    .get('catalysts', 'additives')
    .asArray()
    .map((catalyst) => {
      const durationSeconds = Math.ceil(
        growthSeconds / catalyst.get('growth_acceleration_mod').asNumber(),
      );
      const { numerator, denominator } = readChance(catalyst.get('consume_chance_per_second'));
      const amount = Math.ceil((durationSeconds * numerator) / denominator);
      const input = readInput(catalyst, context);
      if (!('id' in input.selector)) throw new Error('A catalyst must be one item or tag.');
      return {
        idSuffix: getPath(input.selector.id),
        process: defineProcess('spectrum:crystallarieum', 'spectrum:crystallarieum'),
        inputs: [
          readInput(file.get('ingredient'), context),
          { ...input, amount: Math.max(amount, 1), isKept: amount === 0 },
        ],
        outputs: readHarvest(stageIds.at(-1) ?? '', context),
        requirements: [
          file.get('ink_color').lookUp(INK_NAME_BY_COLOR),
          ...file
            .pick('fluid')
            .map((fluid) =>
              prefixName(
                'Filled with',
                'Lleno de',
                context.names.getName(`block.${fluid.get('fluid').asId()}`),
              ),
            ),
          createLabel(
            'The catalyst amount is an average',
            'La cantidad de catalizador es una media',
          ),
        ],
        durationTicks: durationSeconds * TICKS_PER_SECOND,
      };
    });
};
