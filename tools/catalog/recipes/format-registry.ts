import { importPackModules } from '../pack-registry.ts';
import type { FormatReader, PackFormats } from './draft.ts';

export interface FormatRegistry {
  /** Searches every pack, since a mod may ship recipes in another mod's format. */
  getReader(type: string): FormatReader;
  getPackFormats(packId: string): PackFormats;
  toolItemIds: ReadonlySet<string>;
  substanceNames: NonNullable<PackFormats['substanceNames']>;
}

export async function loadFormatRegistry(): Promise<FormatRegistry> {
  const modules = await importPackModules<{ formats: PackFormats }>('recipes.ts');
  const packs = [...modules.values()].map((module) => module.formats);
  const readerByType = new Map(packs.flatMap((pack) => Object.entries(pack.readers)));

  return {
    getReader(type) {
      const reader = readerByType.get(type);
      if (!reader)
        throw new Error(`Unknown recipe type "${type}". Add a reader to the pack's recipes.ts.`);
      return reader;
    },
    getPackFormats: (packId) => modules.get(packId)?.formats ?? { readers: {} },
    toolItemIds: new Set(packs.flatMap((pack) => pack.toolItemIds ?? [])),
    substanceNames: Object.fromEntries(
      packs.flatMap((pack) => Object.entries(pack.substanceNames ?? {})),
    ),
  };
}
