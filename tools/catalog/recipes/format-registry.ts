import type { FormatReader, PackFormats } from './draft.ts';

export interface FormatRegistry {
  /** Searches every pack, since a mod may ship recipes in another mod's format. */
  getReader(type: string): FormatReader;
  getPackFormats(packId: string): PackFormats;
  toolItemIds: ReadonlySet<string>;
  substanceNames: NonNullable<PackFormats['substanceNames']>;
}

/** Imports `formats/PACK_ID.ts` for each of `packIds`. */
export async function loadFormatRegistry(packIds: readonly string[]): Promise<FormatRegistry> {
  const formatsByPackId = new Map<string, PackFormats>();
  for (const packId of packIds) {
    const { formats } = (await import(`./formats/${packId}.ts`)) as { formats: PackFormats };
    formatsByPackId.set(packId, formats);
  }
  const packs = [...formatsByPackId.values()];
  const readerByType = new Map(packs.flatMap((pack) => Object.entries(pack.readers)));

  return {
    getReader(type) {
      const reader = readerByType.get(type);
      if (!reader) throw new Error(`Unknown recipe type "${type}". Add a reader under formats/.`);
      return reader;
    },
    getPackFormats: (packId) => formatsByPackId.get(packId) ?? { readers: {} },
    toolItemIds: new Set(packs.flatMap((pack) => pack.toolItemIds ?? [])),
    substanceNames: Object.fromEntries(
      packs.flatMap((pack) => Object.entries(pack.substanceNames ?? {})),
    ),
  };
}
