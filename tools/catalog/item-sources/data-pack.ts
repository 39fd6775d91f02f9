import { getItemPath } from '@village-planner/catalog/items';
import { memoize } from '@village-planner/catalog/recipe-file';
import { getNamespace } from '../recipes/draft-builders.ts';
import { JsonNode } from '../recipes/parsing/json-node.ts';
import type { Archive } from '../sources/index.ts';

/** The directories that older game versions use for a registry. */
const FORMER_DIRECTORIES: Readonly<Record<string, string>> = {
  loot_table: 'loot_tables',
  'worldgen/feature': 'worldgen/configured_feature',
  'neoforge/biome_modifier': 'forge/biome_modifier',
  'tags/block': 'tags/blocks',
  'tags/item': 'tags/items',
};

/** One pack's registries, on top of those that it depends on. */
export interface DataPack {
  /** The entries that the pack itself defines. */
  listOwnEntries(registry: string): [id: string, entry: JsonNode][];
  findEntry(registry: string, id: string): JsonNode | undefined;
  listTagMembers(registry: string, tagId: string): ReadonlySet<string>;
  /** `holders` is an id, a `#tag` or a list of them. */
  resolveIds(registry: string, holders: JsonNode | undefined): string[];
}

/** The elements of an array, or a single value as a list. */
export function listNodes(node: JsonNode | undefined): JsonNode[] {
  if (!node) return [];
  return Array.isArray(node.value) ? node.asArray() : [node];
}

/** The fields of an object. Any other value has none. */
export function listFields(node: JsonNode | undefined): [key: string, value: JsonNode][] {
  if (typeof node?.value !== 'object' || node.value === null) return [];
  return Object.keys(node.value).map((key) => [key, node.get(key)]);
}

/** The type of a loot entry, condition, function or feature, without its namespace. */
export function getTypeName(node: JsonNode): string {
  return getItemPath(node.find('function', 'type', 'condition')?.asId() ?? '');
}

function listDirectories(registry: string): string[] {
  const formerDirectory = FORMER_DIRECTORIES[registry];
  return formerDirectory === undefined ? [registry] : [registry, formerDirectory];
}

export function createDataPack(archive: Archive, dependencies: readonly Archive[]): DataPack {
  function readFiles(registry: string, id: string): JsonNode[] {
    const paths = listDirectories(registry).map(
      (directory) => `data/${getNamespace(id)}/${directory}/${getItemPath(id)}.json`,
    );
    return [...dependencies, archive].flatMap((source) =>
      paths
        .filter((path) => source.hasFile(path))
        .map((path) => new JsonNode(source.readJson(path), `${source.label}/${path}`)),
    );
  }

  function listOwnEntries(registry: string): [string, JsonNode][] {
    const pathPattern = new RegExp(
      `^data/([^/]+)/(?:${listDirectories(registry).join('|')})/(.+)\\.json$`,
    );
    return archive
      .listPaths('data/')
      .filter((path) => pathPattern.test(path))
      .map((path) => [
        path.replace(pathPattern, '$1:$2'),
        new JsonNode(archive.readJson(path), `${archive.label}/${path}`),
      ]);
  }

  const getTagLookup = memoize((registry: string) =>
    memoize((tagId: string): ReadonlySet<string> => {
      const files = readFiles(`tags/${registry}`, tagId);
      return new Set(files.flatMap((file) => resolveIds(registry, file.get('values'))));
    }),
  );

  function resolveIds(registry: string, holders: JsonNode | undefined): string[] {
    // NeoForge writes a union of holder sets as an object.
    const isUnion = holders?.find('type')?.value === 'neoforge:or';
    return listNodes(isUnion ? holders.get('values') : holders)
      .map((holder) => holder.find('id') ?? holder)
      .flatMap((holder) =>
        holder.asString().startsWith('#')
          ? [...getTagLookup(registry)(holder.asId())]
          : [holder.asId()],
      );
  }

  return {
    listOwnEntries,
    findEntry: (registry, id) => readFiles(registry, id).at(-1),
    listTagMembers: (registry, tagId) => getTagLookup(registry)(tagId),
    resolveIds,
  };
}
