import type { ShapeName } from '../../../icons/shapes/index.ts';

/** Each pattern is tested against whole words of an item's path. The first match wins. */
export type ShapeRules = Readonly<Partial<Record<ShapeName, RegExp>>>;
