import type { ShapeName } from '../../icons/shapes/index.ts';
import {
  BLOCK_RULES,
  ITEM_RULES,
  SHAPES_BY_TAG_CATEGORY,
  SHAPES_BY_TEMPLATE,
} from './shape-rules/index.ts';
import type { ShapeRules } from './shape-rules/types.ts';
import { containsWords } from './words.ts';

interface ShapeSource {
  readonly itemId: string;
  readonly packRules: ShapeRules | undefined;
  /** True when an inventory shows the item as a three-dimensional block. */
  readonly isBlock: boolean;
  readonly template: string;
  readonly tagCategories: readonly string[];
}

function findShapeByName(itemId: string, rules: ShapeRules = {}): ShapeName | undefined {
  const match = Object.entries(rules).find(([, pattern]) => containsWords(itemId, pattern.source));
  return match?.[0] as ShapeName | undefined;
}

/** Tries the pack's own rules, the shared name rules, tags and the model's template, in that order. */
export function chooseShape({
  itemId,
  packRules,
  isBlock,
  template,
  tagCategories,
}: ShapeSource): ShapeName {
  return (
    findShapeByName(itemId, packRules) ??
    findShapeByName(itemId, isBlock ? BLOCK_RULES : ITEM_RULES) ??
    tagCategories.map((category) => SHAPES_BY_TAG_CATEGORY[category]).find(Boolean) ??
    SHAPES_BY_TEMPLATE[template] ??
    (isBlock ? 'generic_block' : 'generic_item')
  );
}
