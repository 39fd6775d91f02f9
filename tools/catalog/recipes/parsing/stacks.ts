import { createFraction, type Fraction } from '@village-planner/catalog/recipe-file';
import { createSelector, createUnion, toResourceId } from '../draft-builders.ts';
import type { InputDraft, OutputDraft, ReaderContext, Registry, Selector } from '../draft.ts';
import { ITEM_DATA_KEYS, readItemData } from '../variant-rules.ts';
import type { JsonNode } from './json-node.ts';

const CHANCE_DENOMINATOR = 1_000_000;

export const MUD_SOURCES = createSelector(
  'minecraft:dirt',
  'minecraft:coarse_dirt',
  'minecraft:rooted_dirt',
);

/** The block tags that recipes use as ingredients, as items. */
const BLOCK_TAGS = { 'minecraft:convertable_to_mud': MUD_SOURCES };

/** Reads an ingredient of any game version or mod loader. */
export function readSelector(node: JsonNode, registry: Registry = 'item'): Selector {
  const readPart = (part: JsonNode) => readSelector(part, registry);
  if (Array.isArray(node.value)) return createUnion(node.asArray().map(readPart));
  if (typeof node.value === 'string') {
    return node.value.startsWith('#')
      ? { kind: 'tag', registry, id: node.asId() }
      : { kind: 'resource', id: toResourceId(registry, node.asId()) };
  }

  const type = node.find('type', 'neoforge:ingredient_type')?.asString();
  switch (type) {
    case 'forge:difference':
    case 'neoforge:difference':
      return {
        kind: 'difference',
        base: readPart(node.get('base')),
        subtracted: readPart(node.get('subtracted')),
      };
    case 'neoforge:intersection':
      return { kind: 'intersection', parts: node.get('children').asArray().map(readPart) };
    case 'neoforge:compound':
    case 'neoforge:or':
      return readPart(node.get('children', 'ingredients', 'values'));
    case 'neoforge:block_tag':
    case 'create:block_tag_ingredient':
      return node.get('tag').lookUp(BLOCK_TAGS);
    case 'forge:nbt':
    case 'neoforge:components':
    case 'neoforge:single':
    case 'neoforge:tag':
    case undefined: {
      const tag = node.find('tag', 'fluid_tag');
      return tag ? { kind: 'tag', registry, id: tag.asId() } : readPart(getIdNode(node));
    }
    default:
      throw new Error(`Unknown ingredient type "${type}".`);
  }
}

function getIdNode(stack: JsonNode): JsonNode {
  if (typeof stack.value === 'string') return stack;
  const chemicalKeys = ['chemical', 'gas', 'infuse_type', 'pigment', 'slurry'];
  return stack.get('item', 'id', 'items', 'fluid', 'fluids', ...chemicalKeys);
}

function readAmount(stack: JsonNode): number {
  return stack.find('count', 'amount')?.asNumber() ?? 1;
}

/** Converts a decimal probability to the exact fraction that its author wrote. */
export function readChance(node: JsonNode): Fraction {
  const probability = Math.min(node.asNumber(), 1);
  return createFraction(Math.round(probability * CHANCE_DENOMINATOR), CHANCE_DENOMINATOR);
}

/** Item data selects a variant, gives a label, or else remains an unused field. */
export function readVariant(stack: JsonNode, baseId: string, context: ReaderContext) {
  const data = readItemData(stack);
  if (data === '') return { resourceId: baseId };
  const variantId = context.findVariantId(baseId, data);
  const variant = variantId === undefined ? context.describeItemData(data) : undefined;
  if (variantId ?? variant) stack.markUsed(...ITEM_DATA_KEYS, 'matchbook', 'predicates');
  return { resourceId: variantId ?? baseId, variant };
}

export function readInput(
  stack: JsonNode,
  context: ReaderContext,
  registry: Registry = 'item',
): InputDraft {
  const ingredient = stack.find('ingredient') ?? stack;
  const selector = readSelector(ingredient, registry);
  const amount = readAmount(stack);
  if (selector.kind !== 'resource') return { selector, amount };
  const { resourceId, variant } = readVariant(ingredient, selector.id, context);
  return { selector: createSelector(resourceId), amount, variant };
}

export function readInputs(stacks: readonly JsonNode[], context: ReaderContext): InputDraft[] {
  return stacks.map((stack) => readInput(stack, context));
}

/** Reads the `ingredients` array of a recipe file. */
export function readIngredientList(file: JsonNode, context: ReaderContext): InputDraft[] {
  return readInputs(file.get('ingredients').asArray(), context);
}

export function readOutput(
  stack: JsonNode,
  context: ReaderContext,
  registry: Registry = 'item',
): OutputDraft {
  const chance = stack.find('chance');
  return {
    ...readVariant(stack, toResourceId(registry, getIdNode(stack).asId()), context),
    amount: readAmount(stack),
    chance: chance && readChance(chance),
  };
}

/** Reads `stack` with the `chance` of the `entry` that holds it. */
export function readChanceOutput(
  entry: JsonNode,
  stack: JsonNode,
  context: ReaderContext,
): OutputDraft {
  const chance = entry.find('chance');
  return { ...readOutput(stack, context), chance: chance && readChance(chance) };
}

/** Reads the item outputs of a recipe file, which holds either one stack or an array. */
export function readResults(file: JsonNode, context: ReaderContext): OutputDraft[] {
  const result = file.get('result', 'results', 'output');
  const stacks = Array.isArray(result.value) ? result.asArray() : [result];
  return stacks.map((stack) => readOutput(stack, context));
}
