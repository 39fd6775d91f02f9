import aliases from '../../data/search/aliases.json' with { type: 'json' };
import keywords from '../../data/search/keywords.json' with { type: 'json' };
import packNames from '../../data/search/pack-names.json' with { type: 'json' };
import substances from '../../data/search/substances.json' with { type: 'json' };
import { findAliasId, getItemPath, type CatalogItem } from '../items/index.ts';

type TextsById = ReadonlyMap<string, readonly string[]>;

/** What players call things, compiled from each pack's search words. */
interface SearchWordTable {
  /** By pack id: what stands for the pack in a query, beside its name and namespaces. */
  readonly packNames: TextsById;
  /** By resource id: other names of that one resource, such as "Hardened Clay". */
  readonly aliases: TextsById;
  /** By resource id: what it is or does, such as "Battery". These identify no resource. */
  readonly keywords: TextsById;
  /** The fluids and chemicals that recipes use, in the form in which search lists them. */
  readonly substances: readonly CatalogItem[];
}

export const SEARCH_WORDS: SearchWordTable = {
  packNames: new Map(Object.entries(packNames)),
  aliases: new Map(Object.entries(aliases)),
  keywords: new Map(Object.entries(keywords)),
  substances,
};

/** An item or a substance. */
export type NamedResource = Pick<CatalogItem, 'id' | 'nameEn' | 'nameEs' | 'gameNames'>;

/** The distinct names that the game has for `resource`, with its ids' paths as words. */
export function listGameNames({ id, nameEn, nameEs, gameNames }: NamedResource): Set<string> {
  const names = new Set<string>().add(nameEn).add(nameEs);
  if (gameNames) {
    Object.values(gameNames).forEach((texts) => texts.forEach((text) => names.add(text)));
  }
  const idWords = getItemPath(id).replaceAll('_', ' ');
  // Most ids only repeat the English name.
  if (idWords !== nameEn.toLowerCase()) names.add(idWords);
  const formerId = findAliasId(id);
  if (formerId !== undefined) names.add(getItemPath(formerId).replaceAll('_', ' '));
  return names;
}

/** A substance's names, pack and game versions, without loading any recipes. */
export function findSubstanceEntry(resourceId: string): CatalogItem | undefined {
  return SEARCH_WORDS.substances.find(({ id }) => id === resourceId);
}
