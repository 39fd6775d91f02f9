import { findPackOfItem, resolveItemId } from '../items/index.ts';
import type { ItemSource, SourceBook, SourceFile } from './types.ts';

function indexFile(file: SourceFile, gameVersion: string) {
  const versionBit = 2 ** file.gameVersions.indexOf(gameVersion);
  const rows = file.items.filter(([, versionMask]) => (versionMask & versionBit) !== 0);
  return { file, indexesByItemId: new Map(rows.map(([itemId, , indexes]) => [itemId, indexes])) };
}

/** Every file must have `gameVersion`. */
export function createSourceBook(gameVersion: string, files: readonly SourceFile[]): SourceBook {
  const packs = files.map((file) => indexFile(file, gameVersion));
  const nameById = new Map(files.flatMap((file) => file.names));

  function getSources(anyItemId: string): ItemSource[] {
    const itemId = resolveItemId(anyItemId);
    const ownPackId = findPackOfItem(itemId)?.id;
    const sources = [
      ...packs.filter(({ file }) => file.packId === ownPackId),
      ...packs.filter(({ file }) => file.packId !== ownPackId),
    ].flatMap(({ file, indexesByItemId }) =>
      (indexesByItemId.get(itemId) ?? []).flatMap((index) => file.sources[index] ?? []),
    );
    // A mod can add a source for an item that the base game withholds.
    const obtainableSources = sources.filter((source) => source.kind !== 'unobtainable');
    return obtainableSources.length > 0 ? obtainableSources : sources;
  }

  return {
    getSources,
    getPlace: (itemId) => getSources(itemId)[0]?.place ?? 'other',
    getName: (id, language) => nameById.get(id)?.[language] ?? id,
  };
}
