import { BASE_PACK_ID } from '@village-planner/catalog/items';
import { importPackModules } from '../pack-registry.ts';
import type { FormatReader, PackFormats } from './draft.ts';
import type { VariantRules } from './variant-rules.ts';

export type FormatRegistry = Awaited<ReturnType<typeof loadFormatRegistry>>;

function mergeRecords<Value>(records: readonly (Readonly<Record<string, Value>> | undefined)[]) {
  return Object.fromEntries(records.flatMap((record) => Object.entries(record ?? {})));
}

/** The rules of all packs, since a mod may ship recipes in another mod's format. */
export async function loadFormatRegistry() {
  const modules = await importPackModules<{ formats: PackFormats }>('recipes.ts');
  const variantModules = await importPackModules<{ variantRules: VariantRules }>('variants.ts');
  const packs = [...modules.values()].map((module) => module.formats);
  const readerByType = mergeRecords(packs.map((pack) => pack.readers));
  const getPackFormats = (packId: string): PackFormats =>
    modules.get(packId)?.formats ?? { readers: {} };

  return {
    getPackFormats,
    getReader(type: string): FormatReader {
      const reader = readerByType[type];
      if (!reader)
        throw new Error(`Unknown recipe type "${type}". Add a reader to the pack's recipes.ts.`);
      return reader;
    },
    /** For a file of `packId` that has the recipe type `type`. */
    listIgnoredFields: (packId: string, type: string): string[] =>
      [
        getPackFormats(BASE_PACK_ID),
        getPackFormats(packId),
        ...packs.filter((pack) => type in pack.readers),
      ]
        .flatMap(({ ignoredFields = {} }) => [ignoredFields['*'], ignoredFields[type]])
        .flatMap((fields) => fields?.split(/\s+/) ?? []),
    variantRules: [...variantModules.values()].map((module) => module.variantRules),
    conditionReaders: mergeRecords(packs.map((pack) => pack.conditionReaders)),
    tagSubstitutes: mergeRecords(packs.map((pack) => pack.tagSubstitutes)),
    substanceNames: mergeRecords(packs.map((pack) => pack.substanceNames)),
    toolItemIds: new Set(packs.flatMap((pack) => pack.toolItemIds ?? [])),
  };
}
