import type { Quantity } from '@village-planner/domain/quantities';
import type { AmountError } from '@village-planner/domain/validation';
import type { CatalogScope, ItemCatalog } from '../../items/index.ts';
import type { ItemSearch } from '../../search/index.ts';

/**
 * `ambiguous`: the row has a number or a word that may change its amount.
 * `undecided`: the amount depends on a `FileQuestion` that has no answer yet.
 */
export type QuantityError = AmountError | 'ambiguous' | 'undecided';

export interface ItemMatch {
  /** Null when no item, or more than one, has the name. */
  readonly itemId: string | null;
  /** With a null `itemId`: the items that the name may mean, most likely first. */
  readonly candidateIds: readonly string[];
  /** How many items one placed block takes: 2 for a double slab, 0 for air. Omitted: 1. */
  readonly itemsPerBlock?: number;
  /** A second item that the placed block takes, such as the pot of a potted plant. */
  readonly companionId?: string | undefined;
}

export interface ParsedRow extends ItemMatch {
  /** The row as written. */
  readonly text: string;
  readonly name: string;
  readonly quantity: Quantity | QuantityError;
  /** The player must confirm `quantity`. */
  readonly isAmbiguous: boolean;
  readonly placed: Quantity;
  readonly inventory: Quantity;
  readonly note: string;
}

export interface ImportRow extends ParsedRow {
  /** The position in the list, which identifies the row. */
  readonly index: number;
  readonly isSkipped: boolean;
  /** The item, or the skip, is the world's earlier answer for the name. */
  readonly isRemembered: boolean;
}

export interface ColumnLabel {
  readonly index: number;
  /** Empty in a table without a header. */
  readonly heading: string;
  /** The column's cell in the question's `exampleRow`. */
  readonly exampleCell: string;
}

/** An ambiguity that holds for a whole file, so the player settles it once. */
export type FileQuestion = { readonly id: string; readonly exampleRow: string } & (
  | {
      /** Which columns add up to the amount, or to the progress. */
      readonly kind: 'amountColumns' | 'progressColumns';
      readonly options: readonly string[];
      /** In the order of `options`. */
      readonly columnSets: readonly (readonly ColumnLabel[])[];
    }
  | {
      readonly kind: 'meaning' | 'unit';
      readonly options: readonly (
        'held' | 'missing' | 'ignored' | 'items' | 'stack' | 'sb' | 'dc'
      )[];
      readonly column: ColumnLabel;
    }
  | { readonly kind: 'separator'; readonly options: readonly ('decimals' | 'thousands')[] }
);

/** The chosen option, by question id. */
export type FileAnswers = Readonly<Record<string, string>>;

export type ListRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'schematic'
  | 'workbook'
  | 'notText'
  | 'invalidJson'
  | 'unknownJson'
  | 'noRows';

export interface ParsedList {
  readonly title: string | undefined;
  readonly rows: readonly ParsedRow[];
  /** Answered ones included. */
  readonly questions: readonly FileQuestion[];
  /** Litematica's raw export lists the ingredients of a build's blocks, not the blocks. */
  readonly isIngredientList: boolean;
}

export interface ImportedList extends ParsedList {
  readonly rows: readonly ImportRow[];
  /** The names seem to be in a language that the reader lacks. */
  readonly isOtherLanguage: boolean;
  /** The game language that the list is in, unless that is English or Spanish. */
  readonly foreignNames: ForeignNames | undefined;
}

/** The base game's item ids in one language, by `normalizeName` of their names. */
export type ForeignNames = ReadonlyMap<string, readonly string[]>;

export interface MatchContext {
  readonly catalog: ItemCatalog;
  readonly itemSearch: ItemSearch;
  /** Decides between items that share a name. Items outside it still match. */
  readonly scope: CatalogScope;
  /** Items already in use. They win among namesakes and lead suggestions; custom ones match by name. */
  readonly preferredItemIds?: ReadonlySet<string> | undefined;
  /** A world's choices by subject, which hold its earlier answers. */
  readonly choices?: ReadonlyMap<string, string> | undefined;
  readonly foreignNames?: ForeignNames | undefined;
}

export interface ListLine {
  readonly itemId: string;
  readonly target: number;
  readonly have: number;
  readonly note?: string;
}
