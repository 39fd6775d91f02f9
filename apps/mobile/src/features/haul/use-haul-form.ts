import { readHaul, type HaulEntry } from '@village-planner/catalog/material-lists';
import { useState } from 'react';
import { useLanguage } from '../../i18n/index.ts';
import { groupEntries, type HaulItem } from './haul-items.ts';
import { createSplit, type ShareTexts, type Split } from './haul-split.ts';
import {
  appendEntry,
  formatHaulLabel,
  removeEntries,
  replaceEntries,
  replaceName,
} from './haul-text.ts';
import type { HaulContext } from './use-haul-context.ts';

/** About 200 entries. The text is read again on every keystroke. */
export const MAX_HAUL_LENGTH = 4_000;

export interface HaulRow extends HaulItem {
  /** Undefined while the item or its amount is unknown. */
  split: Split | undefined;
}

function addPreferredIds(context: HaulContext, itemIds: readonly string[]): HaulContext {
  return {
    ...context,
    preferredItemIds: new Set([...(context.preferredItemIds ?? []), ...itemIds]),
  };
}

/** The text of a haul, its rows and their edits. It takes text while `context` still loads. */
export function useHaulForm(context: HaulContext | undefined) {
  const language = useLanguage();
  const [text, setText] = useState('');
  // A picked item is preferred, which is how a new custom item's name becomes readable.
  const [pickedIds, setPickedIds] = useState<readonly string[]>([]);
  const [shareTexts, setShareTexts] = useState<ReadonlyMap<string | null, ShareTexts>>(new Map());

  function createRow(item: HaulItem): HaulRow {
    const { itemId, amount } = item;
    if (!context || itemId === null || typeof amount === 'string') {
      return { ...item, split: undefined };
    }
    const lines = context.openLines.filter((line) => line.itemId === itemId);
    const stackSize = context.catalog.getStackSize(itemId);
    return { ...item, split: createSplit(amount, lines, stackSize, shareTexts.get(itemId)) };
  }

  function formatLabel(itemId: string): string {
    return context ? formatHaulLabel(itemId, language, addPreferredIds(context, [itemId])) : itemId;
  }

  const isTooLong = text.length > MAX_HAUL_LENGTH;
  const entries =
    context && !isTooLong ? readHaul(text, language, addPreferredIds(context, pickedIds)) : [];

  return {
    text,
    isTooLong,
    rows: groupEntries(entries).map(createRow),
    setText,

    /** Names `entry`, or without one adds an entry that has no amount yet. */
    pickItem: (itemId: string, entry?: HaulEntry): void => {
      const label = formatLabel(itemId);
      setPickedIds([...pickedIds, itemId]);
      setText(entry ? replaceName(text, entry, label) : appendEntry(text, label));
    },

    addAmount: ({ itemId, entries, amount }: HaulItem, addedAmount: number): void => {
      if (itemId === null) return;
      const total = (typeof amount === 'number' ? amount : 0) + addedAmount;
      setText(replaceEntries(text, entries, `${total} ${formatLabel(itemId)}`));
    },

    removeItem: ({ itemId, entries }: HaulItem): void => {
      setText(removeEntries(text, entries));
      setShareTexts(new Map(shareTexts).set(itemId, new Map()));
    },

    setShareText: ({ itemId }: HaulItem, listId: string | null, shareText: string): void => {
      const itemTexts = new Map(shareTexts.get(itemId)).set(listId, shareText);
      setShareTexts(new Map(shareTexts).set(itemId, itemTexts));
    },
  };
}

export type HaulForm = ReturnType<typeof useHaulForm>;
