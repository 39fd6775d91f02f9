import type { Language } from '@village-planner/catalog/items';
import {
  formatItemLabel,
  readHaul,
  type HaulEntry,
  type MatchContext,
} from '@village-planner/catalog/material-lists';

// A haul's only state is its text, so picking by touch edits that text.

const SEPARATOR = ', ';

/** Text that `readHaul` reads back as `itemId`. */
export function formatHaulLabel(itemId: string, language: Language, context: MatchContext): string {
  const { catalog, itemSearch } = context;
  const name = catalog.getName(itemId, language);
  function isReadBack(text: string, amount: HaulEntry['amount']): boolean {
    const entries = readHaul(text, language, context);
    return entries.length === 1 && entries[0]?.itemId === itemId && entries[0].amount === amount;
  }
  // A name may contain a separator ("Nuts, bolts") or what reads as an amount ("C418 - cat").
  const labels = [
    name,
    name.replace(/[,;]/g, ''),
    formatItemLabel(itemId, { catalog, language }, itemSearch),
  ];
  return (
    labels.find((label) => isReadBack(label, 'empty') && isReadBack(`2 ${label}`, 2)) ?? itemId
  );
}

/** Adds an entry without an amount. The trailing space is for typing one. */
export function appendEntry(text: string, label: string): string {
  const earlierText = text.replace(/[\s,]+$/, '');
  return `${earlierText}${earlierText === '' ? '' : SEPARATOR}${label} `;
}

/** At the end of the text, it also prepares for typing the amount or the next entry. */
export function replaceName(text: string, entry: HaulEntry, label: string): string {
  const before = text.slice(0, entry.nameStart) + (entry.name === '' ? ' ' : '');
  const after = text.slice(entry.nameEnd);
  if (after.trim() !== '') return before + label + after;
  return before + label + (entry.amount === 'empty' ? ' ' : SEPARATOR);
}

/** `entries` must be in the order of the text. */
export function removeEntries(text: string, entries: readonly HaulEntry[]): string {
  return entries.reduceRight(
    (result, { start, end }) => result.slice(0, start) + result.slice(end).replace(/^[\s,;]+/, ''),
    text,
  );
}

/** Puts `entryText` where the first of `entries` is, and removes the others. */
export function replaceEntries(
  text: string,
  [first, ...others]: readonly [HaulEntry, ...HaulEntry[]],
  entryText: string,
): string {
  const after = removeEntries(text, others).slice(first.end);
  return text.slice(0, first.start) + entryText + (after.trim() === '' ? SEPARATOR : after);
}
