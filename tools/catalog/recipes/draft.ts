import type { Fraction, LocalizedName } from '@village-planner/catalog/recipe-file';
import type { PackArchive } from '../sources/index.ts';
import type { Condition } from './condition.ts';
import type { NameLookup } from './names/name-lookup.ts';
import type { JsonNode } from './parsing/json-node.ts';

/* Drafts are what format readers return: recipes whose tags and names are not yet resolved. */

export type Registry = 'item' | 'fluid' | 'chemical';

export type Selector =
  | { kind: 'resource'; id: string }
  | { kind: 'tag'; registry: Registry; id: string }
  | { kind: 'union' | 'intersection'; parts: Selector[] }
  | { kind: 'difference'; base: Selector; subtracted: Selector };

export interface InputDraft {
  selector: Selector;
  amount: number;
  isKept?: boolean;
  variant?: LocalizedName;
}

export interface OutputDraft {
  resourceId: string;
  amount: number;
  chance?: Fraction;
  variant?: LocalizedName;
}

export interface ProcessDraft {
  id: string;
  stationItemIds: string[];
  /** Our own label, or a key of the pack's language file. Default: the first station's name. */
  name?: LocalizedName | string;
  /** Default: the first station. */
  iconItemId?: string;
  usesFuel?: boolean;
  /** True when crafting remainders apply: containers come back and tools are kept. */
  hasRemainders?: boolean;
}

export interface RecipeDraft {
  /** Replaces the id that follows from the file's path. */
  id?: string;
  /** Required when one file gives several recipes. */
  idSuffix?: string;
  process: ProcessDraft;
  /** Rows of cells, which are added to `inputs`. */
  grid?: (InputDraft | null)[][];
  inputs: InputDraft[];
  outputs: OutputDraft[];
  /** Step inputs are multiplied by `loopCount` and added to `inputs`. */
  sequence?: { loopCount: number; steps: { process: ProcessDraft; input?: InputDraft }[] };
  requirements?: LocalizedName[];
  durationTicks?: number;
}

export interface DynamicDraft {
  idSuffix?: string;
  process: ProcessDraft;
  /** The items on whose pages the note appears. */
  subject: Selector;
  note: LocalizedName;
}

export type Draft = RecipeDraft | DynamicDraft;

export interface ReaderContext {
  archive: PackArchive;
  /** The same pack at later game versions, oldest first. */
  newerArchives: readonly PackArchive[];
  names: NameLookup;
  /** The items of the pack that is being read, at its game version. */
  packItemIds: ReadonlySet<string>;
  /** Every recipe file of the pack. */
  recipeFiles: readonly JsonNode[];
  listMembers(selector: Selector): string[];
  findVariantId(itemId: string, data: string): string | undefined;
  describeItemData(data: string): LocalizedName | undefined;
  /** Reads a recipe that is nested in another. */
  readRecipe(file: JsonNode): Draft[];
}

/** Returns an empty array for a recipe that has no product. */
export type FormatReader = (file: JsonNode, context: ReaderContext) => Draft | Draft[];

export type ConditionReader = (
  node: JsonNode,
  conditions: {
    requireMod: (modId: string) => Condition;
    requireTag: (registry: Registry, tagId: JsonNode) => Condition;
  },
) => Condition;

/** What a pack's `recipes.ts` exports as `formats`. */
export interface PackFormats {
  /** By the `type` of a recipe file. */
  readers: Readonly<Record<string, FormatReader>>;
  /**
   * Fields that change nothing that a player must gather, by recipe type or under `*`, separated
   * by white space. They apply to the pack's files and to other packs' files of its types.
   */
  ignoredFields?: Readonly<Record<string, string>>;
  /** Files that the game itself fails to load. */
  invalidRecipeIds?: readonly string[];
  /** By the `type` of a load condition that the pack defines. */
  conditionReaders?: Readonly<Record<string, ConditionReader>>;
  /** Equivalents, by tag id, of item tags that recipes name and no archive defines. */
  tagSubstitutes?: Readonly<Record<string, Selector>>;
  /** Recipes that the pack defines in code. Each needs an `id` or an `idSuffix`. */
  listBuiltInRecipes?: (context: ReaderContext) => Draft[];
  /** By recipe id, the released ids that it replaces, which worlds may have stored. */
  formerRecipeIds?: Readonly<Record<string, readonly string[]>>;
  /** Keeps the released key of an ingredient that upstream has rewritten, for the same reason. */
  releasedIngredientKeys?: readonly (readonly [
    recipeIdPrefix: string,
    text: string,
    releasedText: string,
  ])[];
  /** What an item leaves behind in a crafting grid. A mod's filled buckets need no entry. */
  containerByItemId?: Readonly<Record<string, string>>;
  /** Items that stay in a crafting grid. */
  toolItemIds?: readonly string[];
  /** Names of substances that the language files lack. */
  substanceNames?: Readonly<Record<string, LocalizedName>>;
}
