import { ZERO_QUANTITY } from '@village-planner/domain/quantities';
import { getDisplayName, type Language } from '../items/index.ts';
import { applyRememberedName } from './names/remembered-names.ts';
import { suggestItems } from './names/suggest-items.ts';
import { countTarget } from './rows/quantities.ts';
import type { MatchContext, ParsedRow, QuantityError } from './rows/types.ts';
import { readAmountCell } from './typed/amount-cell.ts';
import { createReadContext } from './typed/create-row.ts';
import { readEntries } from './typed/read-entries.ts';

export interface HaulEntry extends Pick<
  ParsedRow,
  'name' | 'quantity' | 'isAmbiguous' | 'itemId' | 'note'
> {
  /** Offsets of the entry in the text. */
  readonly start: number;
  readonly end: number;
  /** Offsets of the name, which a suggestion replaces. Both are `end` while there is no name. */
  readonly nameStart: number;
  readonly nameEnd: number;
  /** Without an item, stacks count as 64. `countTarget` counts for another stack size. */
  readonly amount: number | QuantityError;
  /** Empty when `itemId` is set. The context's preferred items come first. */
  readonly suggestedIds: readonly string[];
}

const MAX_SUGGESTION_COUNT = 20;
/** At the end of the text, "40 s" is more likely the start of "40 sand" than 40 stacks. */
const UNIT_LIKE_PREFIX_PATTERN = /\d (st?)$/i;
const NUMBER_PATTERN = /\d+/g;

/** Reads "3 stacks + 12 cobble, 2 sb sand, gr" while it is being typed. */
export function readHaul(
  text: string,
  language: Language,
  matchContext: MatchContext,
): HaulEntry[] {
  const context = { ...createReadContext(matchContext), isLiveInput: true };

  /** Corrects the reading of an entry that has only its name or only its amount so far. */
  function readPartialRow(row: ParsedRow, isAtEnd: boolean): ParsedRow {
    // The 418 of "Music Disc (C418 - cat)" is no amount.
    const item = context.catalog.findItem(context.matchName(row.text).itemId ?? '');
    if (item && [item.id, getDisplayName(item, language)].includes(row.text)) {
      return {
        ...row,
        itemId: item.id,
        name: row.text,
        quantity: 'empty',
        isAmbiguous: false,
        note: '',
      };
    }
    if (row.itemId !== null) return row;

    // "2 sb" has no name yet. Read as an entry, it would be two of something called "sb".
    const name = (isAtEnd && UNIT_LIKE_PREFIX_PATTERN.exec(row.text)?.[1]) || '';
    const cell = readAmountCell(row.text.slice(0, row.text.length - name.length).trimEnd());
    return cell?.isBare ? { ...row, name, quantity: cell.amount.quantity } : row;
  }

  function createEntry(parsedRow: ParsedRow, start: number, end: number): HaulEntry {
    const row = readPartialRow(parsedRow, end === text.length);
    const { name, quantity, itemId, note } = row;
    const nameStart = name === '' ? end : start + Math.max(row.text.lastIndexOf(name), 0);
    // Neither "stone 10/64" nor "2 double chests" is one plain amount.
    const isAmbiguous =
      row.isAmbiguous ||
      row.inventory !== ZERO_QUANTITY ||
      row.companionId !== undefined ||
      (row.itemsPerBlock ?? 1) > 1;
    const suggestedIds = itemId === null ? listSuggestedIds(row) : [];
    const amount = countTarget(
      { quantity, isAmbiguous },
      context.catalog.getStackSize(itemId ?? ''),
    );
    const nameEnd = Math.min(nameStart + name.length, end);
    return {
      start,
      end,
      nameStart,
      nameEnd,
      name,
      quantity,
      isAmbiguous,
      amount,
      itemId,
      suggestedIds,
      note,
    };
  }

  /** An earlier answer is only a suggestion here: today's "logs" need not be yesterday's. */
  function listSuggestedIds(row: ParsedRow): string[] {
    const importRow = { ...row, index: 0, isSkipped: false, isRemembered: false };
    const rememberedId = applyRememberedName(importRow, context).itemId;
    const itemIds =
      row.name === '' ? (context.preferredItemIds ?? []) : suggestItems(row, language, context);
    // A suggestion replaces the whole name, and so would delete an amount inside it.
    const numbers = row.name.match(NUMBER_PATTERN) ?? [];
    const keepsNumbers = (itemId: string) =>
      numbers.every((number) => context.catalog.getName(itemId, language).includes(number));
    return [...new Set([...(rememberedId === null ? [] : [rememberedId]), ...itemIds])]
      .filter(keepsNumbers)
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  return [...text.matchAll(/.+/g)].flatMap(({ 0: line, index }) =>
    readEntries(line, context).map(({ row, start, end }) =>
      createEntry(row, index + start, index + end),
    ),
  );
}
