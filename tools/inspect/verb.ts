import type { ParseArgsOptionsConfig } from 'node:util';
import {
  getCatalogVersion,
  listGameVersions,
  type CatalogItem,
  type CatalogScope,
} from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';

interface VerbArguments {
  readonly positionals: readonly string[];
  readonly options: Readonly<Record<string, string | boolean | (string | boolean)[] | undefined>>;
  /** From `--game` and `--packs`. As in a world, `enabledPacks` always has the base game. */
  readonly scope: CatalogScope;
}

/** What `tools/inspect/verbs/<name>.ts` exports as `verb`. */
export interface Verb {
  readonly usage: string;
  /** Options beside `--game` and `--packs`. */
  readonly options?: ParseArgsOptionsConfig;
  /** Returns the JSON value to print, or a promise of it. An error's message goes to stderr. */
  run(verbArguments: VerbArguments): unknown;
}

/** An `itemId` without a namespace is the base game's. */
export function requireItem(itemId: string): CatalogItem {
  const item = loadItemCatalog().findItem(itemId.includes(':') ? itemId : `minecraft:${itemId}`);
  if (!item) throw new Error(`Unknown item "${itemId}". Find its id with: inspect search TEXT`);
  return item;
}

/** `scope.gameVersion`, or else the newest version that has the scope's packs and all `itemIds`. */
export function chooseGameVersion(scope: CatalogScope, itemIds: readonly string[]): string {
  const items = itemIds.map(requireItem);
  const excludedItem = items.find((item) => scope.enabledPacks?.includes(item.packId) === false);
  if (excludedItem) throw new Error(`${excludedItem.id} needs ${excludedItem.packId} in --packs.`);

  const candidates =
    scope.gameVersion === undefined
      ? listGameVersions(scope.enabledPacks ?? [])
      : [scope.gameVersion];
  const gameVersion = candidates.findLast((candidate) =>
    items.every((item) => item.gameVersions.includes(getCatalogVersion(candidate))),
  );
  if (gameVersion === undefined) {
    throw new Error(`No game version among ${candidates.join(', ')} has ${itemIds.join(' and ')}.`);
  }
  return gameVersion;
}
