import type { ItemSource } from '@village-planner/catalog/source-file';
import type { DataPack } from './data-pack.ts';
import type { Dimension, SourceRules } from './rules.ts';

/** The inputs for compiling one pack at one game version. */
export interface PackContext {
  readonly data: DataPack;
  readonly rules: SourceRules;
  readonly baseRules: SourceRules;
  /** The base game's dimensions, then the pack's. */
  readonly dimensions: readonly Dimension[];
  /** The items of every pack in the game version. */
  readonly itemIds: ReadonlySet<string>;
  readonly ownItemIds: ReadonlySet<string>;
  readonly hasRecipe: (itemId: string) => boolean;
  readonly hasMob: (mobId: string) => boolean;
}

/** A source whose place may still be undecided. */
export type SourceDraft = Partial<ItemSource> & Pick<ItemSource, 'kind'>;

export interface Candidate {
  readonly itemId: string;
  readonly source: SourceDraft;
  /** Orders the sources of one kind. It is an estimate and is never shown. */
  readonly chance: number;
}
