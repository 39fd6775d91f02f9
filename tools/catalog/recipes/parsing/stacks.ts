import { createFraction, type Fraction } from '@village-planner/catalog/recipe-file';
import { createSelector, createUnion, toResourceId } from '../draft-builders.ts';
import type { InputDraft, OutputDraft, ReaderContext, Registry, Selector } from '../draft.ts';
import { readVariant } from '../names/variants.ts';
import type { JsonNode } from './json-node.ts';

const CHANCE_DENOMINATOR = 1_000_000;

export const MUD_SOURCES = createSelector(
  'minecraft:dirt',
  'minecraft:coarse_dirt',
  'minecraft:rooted_dirt',
);

/** The sources have no block tags. */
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

  const type = node.find('type')?.asString();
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
      return readPart(node.get('children', 'ingredients'));
    case 'neoforge:block_tag':
    case 'create:block_tag_ingredient':
      return node.get('tag').lookUp(BLOCK_TAGS);
    case 'forge:nbt':
    case 'neoforge:components':
    case 'fluid_stack':
    case 'fluid_tag':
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
  return stack.get('item', 'id', 'items', 'fluid', ...chemicalKeys);
}

function readAmount(stack: JsonNode): number {
  return stack.find('count', 'amount')?.asNumber() ?? 1;
}

/** Converts a decimal probability to the exact fraction that its author wrote. */
export function readChance(node: JsonNode): Fraction {
  const probability = Math.min(node.asNumber(), 1);
  return createFraction(Math.round(probability * CHANCE_DENOMINATOR), CHANCE_DENOMINATOR);
}

export function readInput(
  stack: JsonNode,
  context: ReaderContext,
  registry: Registry = 'item',
): InputDraft {
  const ingredient = stack.find('ingredient') ?? stack;
  return {
    selector: readSelector(ingredient, registry),
    amount: readAmount(stack),
    variant: readVariant(ingredient, context.names),
  };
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
    resourceId: toResourceId(registry, getIdNode(stack).asId()),
    amount: readAmount(stack),
    chance: chance && readChance(chance),
    variant: readVariant(stack, context.names),
  };
}

/** Reads the item outputs of a recipe file, which holds either one stack or an array. */
export function readResults(file: JsonNode, context: ReaderContext): OutputDraft[] {
  const result = file.get('result', 'results', 'output');
  const stacks = Array.isArray(result.value) ? result.asArray() : [result];
  return stacks.map((stack) => readOutput(stack, context));
}
