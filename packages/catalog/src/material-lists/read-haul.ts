import { ZERO_QUANTITY } from '@village-planner/domain/quantities';
import type { Language } from '../items/index.ts';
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

/** Reads "3 stacks + 12 cobble, 2 sb sand, gr" while it is being typed. */
export function readHaul(
  text: string,
  language: Language,
  matchContext: MatchContext,
): HaulEntry[] {
  const context = createReadContext(matchContext);

  function createEntry(row: ParsedRow, start: number, end: number): HaulEntry {
    // "2 sb" has no name yet. Read as an entry, it would be two of something called "sb".
    const cell = row.itemId === null ? readAmountCell(row.text) : undefined;
    const { name, quantity } = cell?.isBare ? { name: '', quantity: cell.amount.quantity } : row;
    const nameStart = name === '' ? end : start + Math.max(row.text.lastIndexOf(name), 0);
    // Neither "stone 10/64" nor "2 double chests" is one plain amount.
    const isAmbiguous =
      row.isAmbiguous || row.inventory !== ZERO_QUANTITY || row.companionId !== undefined;
    const { itemId, note } = row;
    const suggestedIds = itemId === null ? listSuggestedIds({ ...row, name }) : [];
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
    return [...new Set([...(rememberedId === null ? [] : [rememberedId]), ...itemIds])].slice(
      0,
      MAX_SUGGESTION_COUNT,
    );
  }

  return [...text.matchAll(/.+/g)].flatMap(({ 0: line, index }) =>
    readEntries(line, context).map(({ row, start, end }) =>
      createEntry(row, index + start, index + end),
    ),
  );
}
