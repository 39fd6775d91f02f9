import type { IconColors } from '../../icons/rendering/palette.ts';
import type { ShapeRules } from './shape-rules/types.ts';
import type { TintRule } from './tints.ts';

/** What `packs/<pack>/icons.ts` exports as `iconRules`. */
export interface IconRules {
  /** Tried before the shared rules. */
  readonly shapes?: ShapeRules;
  readonly tints?: readonly TintRule[];
  /** For items whose textures are absent, are tinted in code or measure unlike their appearance. */
  readonly colors?: readonly (readonly [itemIdPattern: RegExp, colors: IconColors])[];
}
