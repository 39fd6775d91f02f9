import type { ProcessDraft, ReaderContext, RecipeDraft } from '../draft.ts';
import type { JsonNode } from './json-node.ts';
import { readIngredientList, readInput, readInputs, readResults } from './stacks.ts';

/* The base game's file layouts, which most mod formats extend. */

export type LayoutReader = (file: JsonNode, context: ReaderContext) => RecipeDraft;

/** `pattern` and `key`. */
export function defineShapedFormat(process: ProcessDraft): LayoutReader {
  return (file, context) => {
    const readCell = (symbol: string) =>
      symbol === ' ' ? null : readInput(file.get('key').get(symbol), context);
    const rows = file.get('pattern').asArray();
    const grid = rows.map((row) => row.asString().split('').map(readCell));
    return { process, grid, inputs: [], outputs: readResults(file, context) };
  };
}

/** An `ingredients` array. */
export function defineShapelessFormat(process: ProcessDraft): LayoutReader {
  return (file, context) => ({
    process,
    inputs: readIngredientList(file, context),
    outputs: readResults(file, context),
  });
}

/** One `ingredient` or `input`. */
export function defineSingleInputFormat(process: ProcessDraft): LayoutReader {
  return (file, context) => ({
    process,
    inputs: [readInput(file.get('ingredient', 'input'), context)],
    outputs: readResults(file, context),
  });
}

/** One input under each of `slotKeys` that is present. */
export function defineSlotFormat(process: ProcessDraft, ...slotKeys: string[]): LayoutReader {
  return (file, context) => ({
    process,
    inputs: readInputs(file.pick(...slotKeys), context),
    outputs: readResults(file, context),
  });
}

/** The inputs that `readExtension` returns are appended; its other fields replace the layout's. */
export function extendFormat(
  readLayout: LayoutReader,
  readExtension: (file: JsonNode, context: ReaderContext) => Partial<RecipeDraft>,
): LayoutReader {
  return (file, context) => {
    const recipe = readLayout(file, context);
    const { inputs = [], ...fields } = readExtension(file, context);
    return { ...recipe, ...fields, inputs: [...recipe.inputs, ...inputs] };
  };
}
