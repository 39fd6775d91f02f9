import { createInput, createOutput, createSelector } from '../../../recipes/draft-builders.ts';
import type { RecipeDraft, Selector } from '../../../recipes/draft.ts';
import { CRAFTING } from './processes.ts';

export const DYE_COLORS = [
  'white',
  'orange',
  'magenta',
  'light_blue',
  'yellow',
  'lime',
  'pink',
  'gray',
  'light_gray',
  'cyan',
  'purple',
  'blue',
  'brown',
  'green',
  'red',
  'black',
] as const;

/** Excludes the product, since converting an item into itself makes nothing. */
export function excludeItem(base: Selector, itemId: string): Selector {
  return { kind: 'difference', base, subtracted: createSelector(itemId) };
}

/** Expands a recipe that recolors any of `targets` into one recipe for each dye. */
export function listDyeingRecipes(
  targets: Selector,
  getItemId: (color: string) => string,
): RecipeDraft[] {
  return DYE_COLORS.map((color) => ({
    idSuffix: color,
    process: CRAFTING,
    inputs: [
      { selector: excludeItem(targets, getItemId(color)), amount: 1 },
      createInput(`minecraft:${color}_dye`),
    ],
    outputs: [createOutput(getItemId(color))],
  }));
}
