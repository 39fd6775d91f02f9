import type { IconColors } from '../../icons/rendering/palette.ts';
import { containsWords } from './words.ts';

/** Maps words of an item's path to a colour. The first match applies. */
type ColorsByWords = Readonly<Record<string, string>>;

export const DYE_COLORS = {
  light_blue: '#56b4e6',
  light_gray: '#a3a39d',
  dark_red: '#8a1f22',
  white: '#eef0f0',
  orange: '#ee8322',
  magenta: '#c74ebd',
  yellow: '#f3cf35',
  lime: '#80c71f',
  pink: '#f092b0',
  gray: '#5a6064',
  cyan: '#1c9c9f',
  aqua: '#4fe0dc',
  purple: '#8a38bb',
  blue: '#3d52bd',
  brown: '#835432',
  green: '#55801f',
  red: '#c2352c',
  black: '#2d2d34',
};

/** A family whose members differ in a colour that the mod applies in code or to very few pixels. */
export interface TintRule {
  readonly itemIdPattern: RegExp;
  /** A primary tint replaces the accent too. */
  readonly role: 'primary' | 'accent';
  readonly colors: ColorsByWords;
}

/** Replaces the measured colours that the item's name determines. */
export function applyTint(
  itemId: string,
  [primary, secondary, accent]: IconColors,
  rules: readonly TintRule[] = [],
): IconColors {
  for (const { role, colors } of rules.filter((rule) => rule.itemIdPattern.test(itemId))) {
    const tint = Object.entries(colors).find(([words]) => containsWords(itemId, words))?.[1];
    if (tint !== undefined) return [role === 'primary' ? tint : primary, secondary, tint];
  }
  return [primary, secondary, accent];
}
