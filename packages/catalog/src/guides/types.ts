import type { Language } from '../items/types.ts';
import type { PartKind } from './parts/part-models.ts';
import type { SceneCommand } from './scene/types.ts';

export type LocalizedText = Readonly<Record<Language, string>>;

export interface GuideStep extends LocalizedText {
  /** What changes from the previous step's picture. */
  readonly picture: readonly SceneCommand[];
}

export interface Guide {
  readonly id: string;
  readonly title: LocalizedText;
  /** The part drawn beside the title in the guide list. */
  readonly thumbnail: PartKind;
  /** The items that the guide explains, the main one first. Their pages link to it. */
  readonly itemIds: readonly [string, ...string[]];
  /** Ids of the Ponder scenes whose mechanic the guide covers. */
  readonly scenes: readonly string[];
  readonly steps: readonly GuideStep[];
}

export interface GuideTopic {
  readonly id: string;
  readonly title: LocalizedText;
  readonly guides: readonly Guide[];
}
