import type { AmountError } from '@village-planner/domain/validation';
import type { CatalogScope, ItemCatalog } from '../items/index.ts';
import type { ItemSearch } from '../search/index.ts';

/** An amount as written. It becomes a number once the item, and so its stack size, is known. */
export interface Quantity {
  readonly stacks: number;
  readonly items: number;
}

/** `ambiguous`: more than one number could be the amount, as in "Stone,1,200". */
export type QuantityError = AmountError | 'ambiguous';

/** One way to split a row into a name and an amount. */
export interface Reading {
  readonly name: string;
  readonly quantity: Quantity | QuantityError;
}

export interface ParsedRow {
  /** The row as written. */
  readonly text: string;
  /** Most likely first. "3 shulker shells" has two: only the catalog can tell which is meant. */
  readonly readings: readonly Reading[];
  readonly placed?: number;
  readonly inventory?: number;
  /** Above a table's header, so a caption unless it names an item. */
  readonly isPreamble?: boolean;
}

export interface ParsedList {
  readonly title: string | undefined;
  readonly rows: readonly ParsedRow[];
  /** Litematica's raw export lists the ingredients of a build's blocks, not the blocks. */
  readonly isIngredientList?: boolean;
}

export type ListRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'schematic'
  | 'workbook'
  | 'notText'
  | 'invalidJson'
  | 'unknownJson'
  | 'noRows';

export interface ImportRow extends Reading {
  /** The position in the list, which identifies the row. */
  readonly index: number;
  readonly text: string;
  /** Null when no item, or more than one, has the name. */
  readonly itemId: string | null;
  readonly placed: number;
  readonly inventory: number;
  readonly isSkipped: boolean;
}

export interface ImportedList {
  readonly title: string | undefined;
  readonly rows: readonly ImportRow[];
  readonly isIngredientList: boolean;
  /** The names seem to be in neither English nor Spanish. */
  readonly isOtherLanguage: boolean;
}

export interface MatchContext {
  readonly catalog: ItemCatalog;
  readonly itemSearch: ItemSearch;
  /** Decides between items that share a name. Items outside it still match. */
  readonly scope: CatalogScope;
}

export interface ListLine {
  readonly itemId: string;
  readonly target: number;
  readonly have: number;
}
