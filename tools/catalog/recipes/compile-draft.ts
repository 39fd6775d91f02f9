import { createHash } from 'node:crypto';
import { resolveItemId } from '@village-planner/catalog/items';
import type { LocalizedName, RecipeGrid } from '@village-planner/catalog/recipe-file';
import { combineAll, combineAny, type Condition } from './condition.ts';
import { toResourceId } from './draft-builders.ts';
import type {
  DynamicDraft,
  InputDraft,
  OutputDraft,
  ProcessDraft,
  RecipeDraft,
  Selector,
} from './draft.ts';
import type { Member, ResourceRegistry } from './resource-registry.ts';

const MAX_KEY_LENGTH = 120;
const KEY_HASH_LENGTH = 8;

export interface CompiledIngredient {
  key: string;
  members: Member[];
}

interface CompiledInput {
  ingredient: CompiledIngredient;
  amount: number;
  isKept: boolean;
  variant?: LocalizedName;
}

interface RecipeIdentity {
  id: string;
  condition: Condition;
}

export interface CompiledRecipe extends RecipeIdentity {
  formerIds?: readonly string[];
  process: ProcessDraft;
  inputs: CompiledInput[];
  outputs: OutputDraft[];
  grid?: RecipeGrid;
  sequence?: {
    loopCount: number;
    steps: { process: ProcessDraft; input?: { index: number; amount: number } }[];
  };
  requirements?: LocalizedName[];
  durationTicks?: number;
}

export interface CompiledDynamicRecipe extends RecipeIdentity {
  process: ProcessDraft;
  subject: CompiledIngredient;
  note: LocalizedName;
}

function formatSelector(selector: Selector): string {
  switch (selector.kind) {
    case 'resource':
      return resolveItemId(selector.id);
    case 'tag':
      return `#${toResourceId(selector.registry, selector.id)}`;
    case 'union':
      return selector.parts.map(formatSelector).join('|');
    case 'intersection':
      return selector.parts.map(formatSelector).join('&');
    case 'difference':
      return `${formatSelector(selector.base)}!${formatSelector(selector.subtracted)}`;
  }
}

/** Worlds store choices by this key, so it must not depend on the order of the build. */
function createIngredientKey(selector: Selector): string {
  const key = formatSelector(selector);
  if (key.length <= MAX_KEY_LENGTH) return key;
  const hash = createHash('sha256').update(key).digest('hex').slice(0, KEY_HASH_LENGTH);
  return `${key.slice(0, MAX_KEY_LENGTH - KEY_HASH_LENGTH - 1)}~${hash}`;
}

function compileIngredient(selector: Selector, resources: ResourceRegistry): CompiledIngredient {
  const members = resources.resolveSelector(selector);
  if (members.length === 0) throw new Error(`${formatSelector(selector)} resolves to nothing.`);
  return { key: createIngredientKey(selector), members };
}

/** Holds in the worlds where each of `ingredients` has a member. */
function requireIngredients(ingredients: readonly CompiledIngredient[]): Condition {
  return combineAll(
    ingredients.map(({ members }) => combineAny(members.map((member) => member.condition))),
  );
}

function assertAmounts(field: string, stacks: readonly { amount: number }[]): void {
  const amounts = stacks.map((stack) => stack.amount);
  if (amounts.length === 0 || amounts.some((amount) => !Number.isInteger(amount) || amount < 1)) {
    throw new Error(`${field} must have positive integer amounts; found [${amounts.join(', ')}].`);
  }
}

export function compileRecipe(
  draft: RecipeDraft,
  { id, condition }: RecipeIdentity,
  resources: ResourceRegistry,
  toolItemIds: ReadonlySet<string>,
): CompiledRecipe {
  const { process, requirements, durationTicks } = draft;
  const inputs: CompiledInput[] = [];

  /** Merges `input` into an equal one, and returns its index in `inputs`. */
  function addInput({ selector, amount, variant, isKept: isMarkedKept }: InputDraft): number {
    const ingredient = compileIngredient(selector, resources);
    const isTool = ingredient.members.every((member) => toolItemIds.has(member.resourceId));
    const isKept = isMarkedKept ?? (isTool && process.hasRemainders === true);
    const existing = inputs.find(
      (other) =>
        other.ingredient.key === ingredient.key &&
        other.isKept === isKept &&
        other.variant?.nameEn === variant?.nameEn,
    );
    if (!existing) return inputs.push({ ingredient, amount, isKept, variant }) - 1;
    existing.amount += amount;
    return inputs.indexOf(existing);
  }

  function compileSequence({ loopCount, steps }: NonNullable<RecipeDraft['sequence']>) {
    return {
      loopCount,
      steps: steps.map(({ process: stepProcess, input }) => ({
        process: stepProcess,
        input: input && {
          index: addInput({ ...input, amount: input.amount * (input.isKept ? 1 : loopCount) }),
          amount: input.amount,
        },
      })),
    };
  }

  const grid = draft.grid && {
    width: Math.max(...draft.grid.map((row) => row.length)),
    cells: draft.grid.flat().map((cell) => cell && addInput(cell)),
  };
  // Formats list costs that do not apply, such as an unused powder color, with an amount of zero.
  draft.inputs.filter((input) => input.amount !== 0).forEach(addInput);
  const sequence = draft.sequence && compileSequence(draft.sequence);
  const outputs = draft.outputs.map((output) => ({
    ...output,
    resourceId: resolveItemId(output.resourceId),
  }));
  assertAmounts('inputs', inputs);
  assertAmounts('outputs', outputs);

  const resourceCondition = requireIngredients([
    ...inputs.map((input) => input.ingredient),
    ...outputs.map((output) =>
      compileIngredient({ kind: 'resource', id: output.resourceId }, resources),
    ),
  ]);
  return {
    id,
    condition: combineAll([condition, resourceCondition]),
    process,
    inputs,
    outputs,
    grid,
    sequence,
    requirements,
    durationTicks,
  };
}

export function compileDynamicRecipe(
  { process, subject, note }: DynamicDraft,
  identity: RecipeIdentity,
  resources: ResourceRegistry,
): CompiledDynamicRecipe {
  return { ...identity, process, note, subject: compileIngredient(subject, resources) };
}
