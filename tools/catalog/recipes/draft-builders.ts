import type { LocalizedName } from '@village-planner/catalog/recipe-file';
import type {
  DynamicDraft,
  InputDraft,
  OutputDraft,
  ProcessDraft,
  Registry,
  Selector,
} from './draft.ts';

export const BUCKET_MILLIBUCKETS = 1000;
export const TICKS_PER_SECOND = 20;
export const WATER = 'fluid/minecraft:water';

export function createLabel(nameEn: string, nameEs: string): LocalizedName {
  return { nameEn, nameEs };
}

/** Joins each language's names with `separator`. */
export function joinNames(names: readonly LocalizedName[], separator: string): LocalizedName {
  return {
    nameEn: names.map((name) => name.nameEn).join(separator),
    nameEs: names.map((name) => name.nameEs).join(separator),
    ...(names.some((name) => name.isModelTranslated) && { isModelTranslated: true }),
  };
}

/** For example "Research: Hexium". */
export function prefixName(prefixEn: string, prefixEs: string, name: LocalizedName): LocalizedName {
  return joinNames([createLabel(prefixEn, prefixEs), name], ': ');
}

/** For example "Enchanted Book (Mending)". */
export function qualifyName(name: LocalizedName, qualifier: LocalizedName): LocalizedName {
  return joinNames([name, createLabel(' (', ' ('), qualifier, createLabel(')', ')')], '');
}

export function toResourceId(registry: Registry, id: string): string {
  return registry === 'item' ? id : `${registry}/${id}`;
}

export function getNamespace(resourceId: string): string {
  return /([^/]+):/.exec(resourceId)?.[1] ?? '';
}

/** The part of `id` after its namespace. */
export function getPath(id: string): string {
  return id.slice(id.indexOf(':') + 1);
}

export function createUnion(parts: Selector[]): Selector {
  return parts.length === 1 && parts[0] ? parts[0] : { kind: 'union', parts };
}

/** Each of `references` is a resource id, or `#` and the id of an item tag. */
export function createSelector(...references: string[]): Selector {
  return createUnion(
    references.map((reference) =>
      reference.startsWith('#')
        ? { kind: 'tag', registry: 'item', id: reference.slice(1) }
        : { kind: 'resource', id: reference },
    ),
  );
}

export function createInput(reference: string, amount = 1): InputDraft {
  return { selector: createSelector(reference), amount };
}

export function createOutput(resourceId: string, amount = 1): OutputDraft {
  return { resourceId, amount };
}

export function markKept(input: InputDraft): InputDraft {
  return { ...input, isKept: true };
}

export function defineProcess(id: string, ...stationItemIds: string[]): ProcessDraft {
  return { id, stationItemIds };
}

/** The reader of a format whose file holds no data, because the recipe depends on item data. */
export function defineDynamicFormat(
  process: ProcessDraft,
  subjects: string[],
  noteEn: string,
  noteEs: string,
): () => DynamicDraft {
  return () => ({
    process,
    subject: createSelector(...subjects),
    note: createLabel(noteEn, noteEs),
  });
}

/** The reader of a format that has no product. */
export function omitRecipe(): [] {
  return [];
}

/** Several dynamic formats of one process. Each value is [subjects, English note, Spanish note]. */
export function defineDynamicFormats(
  process: ProcessDraft,
  notesByType: Record<string, [string[], string, string]>,
): Record<string, () => DynamicDraft> {
  return Object.fromEntries(
    Object.entries(notesByType).map(([type, note]) => [
      type,
      defineDynamicFormat(process, ...note),
    ]),
  );
}
