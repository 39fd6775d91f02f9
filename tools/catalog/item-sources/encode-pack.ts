import type { ItemSource, LocalizedText, SourceFile } from '@village-planner/catalog/source-file';
import { createIndexTable } from '../index-table.ts';

/** The bits of a version mask. */
const MAX_VERSION_COUNT = 31;

export interface PackVersion {
  readonly gameVersion: string;
  readonly sourcesByItemId: ReadonlyMap<string, readonly ItemSource[]>;
  readonly nameById: ReadonlyMap<string, LocalizedText>;
}

/** Stores each source, and each item's list of them, once for all `versions` that share it. */
export function encodePack(packId: string, versions: readonly PackVersion[]): SourceFile {
  if (versions.length > MAX_VERSION_COUNT) {
    throw new Error(
      `${packId} has ${versions.length} game versions; the limit is ${MAX_VERSION_COUNT}.`,
    );
  }
  const sourceTable = createIndexTable<ItemSource>();
  const rowByKey = new Map<string, SourceFile['items'][number]>();
  versions.forEach(({ sourcesByItemId }, versionIndex) => {
    for (const [itemId, sources] of sourcesByItemId) {
      const indexes = sources.map((source) => sourceTable.getIndex(source));
      const key = [itemId, ...indexes].join();
      const [, versionMask = 0] = rowByKey.get(key) ?? [];
      rowByKey.set(key, [itemId, versionMask + 2 ** versionIndex, indexes]);
    }
  });
  return {
    packId,
    gameVersions: versions.map(({ gameVersion }) => gameVersion),
    names: [...new Map(versions.flatMap(({ nameById }) => [...nameById]))],
    sources: sourceTable.values,
    items: [...rowByKey.values()].sort(([left], [right]) => left.localeCompare(right, 'en')),
  };
}
