import { getRemaining } from '@village-planner/domain';
import Papa from 'papaparse';
import {
  BASE_PACK_ID,
  getItemIdInVersion,
  isCustomItemId,
  type ItemCatalog,
  type Language,
} from '../items/index.ts';
import type { ItemSearch } from '../search/index.ts';
import { escapeChatText, isOwnText } from './chat-text.ts';
import { IMPORT_LIMITS } from './rows/limits.ts';
import type { ListLine } from './rows/types.ts';

export interface ListExport {
  readonly name: string;
  /** Only what each line still needs is written. */
  readonly lines: readonly ListLine[];
  readonly gameVersion: string;
  readonly language: Language;
  readonly catalog: ItemCatalog;
}

interface TextOptions {
  readonly itemSearch: ItemSearch;
  /** Such as "3 stacks + 12", or null to add nothing. */
  readonly formatStacks: (amount: number, stackSize: number) => string | null;
}

export type ItemRowOptions = TextOptions & Pick<ListExport, 'catalog' | 'language'>;

const CSV_HEADINGS = { en: ['Item', 'Amount', 'ID'], es: ['Objeto', 'Cantidad', 'ID'] };
// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function listMissingItems(lines: readonly ListLine[]) {
  return lines
    .map((line) => ({ id: line.itemId, count: getRemaining(line) }))
    .filter(({ count }) => count > 0);
}

/** The item's name, with its id wherever the name alone could be read back as another item. */
export function formatItemLabel(
  itemId: string,
  { catalog, language }: Pick<ListExport, 'catalog' | 'language'>,
  itemSearch: ItemSearch,
): string {
  const item = catalog.findItem(itemId);
  if (!item) return itemId;
  const name = catalog.getName(itemId, language);
  const isAmbiguous = itemSearch
    .findEqualNames(name)
    .some(({ item: namesake, isExact, isAlias }) => {
      // The reader prefers the base game's item in every version that has it.
      const isOutranked =
        item.packId === BASE_PACK_ID &&
        namesake.packId !== BASE_PACK_ID &&
        namesake.gameVersions.every((gameVersion) => item.gameVersions.includes(gameVersion));
      return isExact && !isAlias && namesake !== item && !isOutranked;
    });
  return isAmbiguous ? `${name} [${item.id}]` : name;
}

export function formatItemRow(
  itemId: string,
  amount: number,
  options: ItemRowOptions,
  label = formatItemLabel(itemId, options, options.itemSearch),
): string {
  const stacks = options.formatStacks(amount, options.catalog.getStackSize(itemId));
  return `- ${label}: ${amount}${stacks === null ? '' : ` (${stacks})`}`;
}

export function writeListText(list: ListExport, options: TextOptions): string {
  const rows = listMissingItems(list.lines).map(({ id, count }) =>
    formatItemRow(id, count, { ...list, ...options }),
  );
  return escapeChatText([`# ${list.name}`, ...rows].join('\n'));
}

export function writeListCsv({ lines, language, catalog }: ListExport): string {
  const data = listMissingItems(lines).map(({ id, count }) => [
    catalog.getName(id, language),
    count,
    id,
  ]);
  const csv = Papa.unparse({ fields: CSV_HEADINGS[language], data }, { escapeFormulae: true });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** A variant's id, such as "minecraft:potion/swiftness", is ours, as is a custom item's. */
function isGameId(itemId: string): boolean {
  return !isCustomItemId(itemId) && !itemId.includes('/');
}

/** Items without an id that the game accepts go under a key of their own. */
export function writeLitematicaJson({ name, lines, gameVersion }: ListExport): string {
  const missingItems = listMissingItems(lines);
  const items = missingItems
    .filter(({ id }) => isGameId(id))
    .map(({ id, count }) => ({ id: getItemIdInVersion(id, gameVersion), count }));
  const customItems = missingItems.filter(({ id }) => !isGameId(id));
  return `${JSON.stringify({ name, items, ...(customItems.length > 0 && { customItems }) }, null, 2)}\n`;
}

/** Whether `text` starts as one of our text or CSV exports starts, and so holds what is missing. */
export function isOwnExport(text: string): boolean {
  const start = text.trimStart().slice(0, IMPORT_LIMITS.rowLength);
  return (
    isOwnText(text) ||
    Object.values(CSV_HEADINGS).some((headings) => start.startsWith(headings.join(',')))
  );
}

/** A name that every file system accepts, and that no URL parser splits. */
export function createFileName(listName: string, extension: string): string {
  const baseName = listName.replace(/[\s\\/:*?"<>|#%.[\]]+/g, ' ').trim();
  return `${baseName || 'list'}.${extension}`;
}
