import { BASE_PACK_ID, resolveItemId, type ItemCatalog } from '@village-planner/catalog/items';
import { isItemId, memoize } from '@village-planner/catalog/recipe-file';
import type { Archive, CatalogSources } from '../sources/index.ts';
import { ALWAYS, combineAll, combineAny, NEVER, type Condition } from './condition.ts';
import { getNamespace } from './draft-builders.ts';
import type { Registry, Selector } from './draft.ts';
import { JsonNode } from './parsing/json-node.ts';
import { readSelector } from './parsing/stacks.ts';

export interface Member {
  resourceId: string;
  /** The packs that define the resource and add it to the tag. */
  condition: Condition;
  /** The load order of the last archive that the membership depends on. */
  archiveIndex: number;
}

interface TagEntry {
  selector: Selector;
  condition: Condition;
  archiveIndex: number;
}

/** The resources and merged tags of one game version. */
export interface ResourceRegistry {
  /** Holds when the mod or namespace is enabled; NEVER if the catalog lacks it. */
  getModCondition(modId: string): Condition;
  /** In the order of preference. Resources that the catalog lacks are dropped. */
  resolveSelector(selector: Selector): Member[];
  /** True when `selector` names only resources of mods that the catalog lacks. */
  needsOtherMod(selector: Selector): boolean;
}

const TAG_PATH = /^data\/([^/]+)\/tags\/(items?|fluids?|mekanism\/\w+)\/(.+)\.json$/;

/** Tags list a fluid's flowing state beside its source, but only the source can be stored. */
const FLOWING_FLUID = /^fluid\/.*(:flowing_|_flowing$)/;

function getTagRegistry(directory: string): Registry {
  if (directory.startsWith('item')) return 'item';
  return directory.startsWith('fluid') ? 'fluid' : 'chemical';
}

/** Entries by `REGISTRY/TAG_ID`, in the order of `archives`. */
function readTags(archives: readonly { archive: Archive; condition: Condition }[]) {
  const entriesByTag = new Map<string, TagEntry[]>();
  archives.forEach(({ archive, condition }, archiveIndex) => {
    for (const path of archive.listPaths('data/')) {
      const [, namespace, directory, tagPath] = TAG_PATH.exec(path) ?? [];
      if (directory === undefined) continue;
      const registry = getTagRegistry(directory);
      const key = `${registry}/${namespace}:${tagPath}`;
      const file = new JsonNode(archive.readJson(path), path);
      const earlierEntries = entriesByTag.get(key) ?? [];
      if (file.isTrue('replace') && earlierEntries.length > 0) {
        throw new Error(`${path} in ${archive.label}: replacing a tag is not supported.`);
      }
      const entries = file
        .get('values')
        .asArray()
        .map((value) => ({
          selector: readSelector(value, registry),
          condition,
          archiveIndex,
        }));
      entriesByTag.set(key, [...earlierEntries, ...entries]);
    }
  });
  return entriesByTag;
}

function mergeDuplicates(members: readonly Member[]): Member[] {
  const memberById = new Map<string, Member>();
  for (const member of members) {
    const first = memberById.get(member.resourceId) ?? member;
    const condition = combineAny([first.condition, member.condition]);
    memberById.set(member.resourceId, { ...first, condition });
  }
  return [...memberById.values()];
}

function intersectMembers(left: readonly Member[], right: readonly Member[]): Member[] {
  return left.flatMap((member) =>
    right
      .filter((other) => other.resourceId === member.resourceId)
      .map((other) => ({ ...member, condition: combineAll([member.condition, other.condition]) })),
  );
}

export function createResourceRegistry(
  sources: CatalogSources,
  items: ItemCatalog,
  gameVersion: string,
  tagSubstitutes: Readonly<Record<string, Selector>> = {},
): ResourceRegistry {
  const packs = sources.packArchives.filter((archive) => archive.gameVersion === gameVersion);
  const itemIds = new Set(items.listItems({ gameVersion }).map((item) => item.id));

  function getModCondition(modId: string): Condition {
    const pack = packs.find((archive) => archive.namespaces.includes(modId));
    if (!pack) return NEVER;
    return pack.packId === BASE_PACK_ID ? ALWAYS : [{ [pack.packId]: true }];
  }

  const alwaysLoaded = [
    ...packs.filter((archive) => archive.packId === BASE_PACK_ID),
    ...sources.loaderTagArchives.filter((archive) => archive.gameVersion === gameVersion),
  ];
  const mods = packs.filter((archive) => archive.packId !== BASE_PACK_ID);
  const entriesByTag = readTags([
    ...alwaysLoaded.map((archive) => ({ archive, condition: ALWAYS })),
    ...mods.map((archive) => ({ archive, condition: getModCondition(archive.packId) })),
  ]);

  function resolveResource(sourceId: string): Member[] {
    const resourceId = resolveItemId(sourceId);
    const condition = getModCondition(getNamespace(resourceId));
    const exists = isItemId(resourceId)
      ? itemIds.has(resourceId)
      : condition.length > 0 && !FLOWING_FLUID.test(resourceId);
    return exists ? [{ resourceId, condition, archiveIndex: 0 }] : [];
  }

  const resolveTag = memoize((key: string): Member[] => {
    const substitute = tagSubstitutes[key.replace(/^item\//, '')];
    if (substitute && !entriesByTag.has(key)) return resolveSelector(substitute);
    const members = (entriesByTag.get(key) ?? []).flatMap((entry) =>
      resolveSelector(entry.selector).map((member) => ({
        resourceId: member.resourceId,
        condition: combineAll([entry.condition, member.condition]),
        archiveIndex: Math.max(entry.archiveIndex, member.archiveIndex),
      })),
    );
    return mergeDuplicates(members.sort((left, right) => left.archiveIndex - right.archiveIndex));
  });

  function resolveSelector(selector: Selector): Member[] {
    switch (selector.kind) {
      case 'resource':
        return resolveResource(selector.id);
      case 'tag':
        return resolveTag(`${selector.registry}/${selector.id}`);
      case 'union':
        return mergeDuplicates(selector.parts.flatMap(resolveSelector));
      case 'intersection':
        return selector.parts.map(resolveSelector).reduce(intersectMembers);
      case 'difference': {
        const excludedIds = resolveSelector(selector.subtracted).map((member) => member.resourceId);
        return resolveSelector(selector.base).filter(
          (member) => !excludedIds.includes(member.resourceId),
        );
      }
    }
  }

  function needsOtherMod(selector: Selector): boolean {
    if (selector.kind === 'resource') return getModCondition(getNamespace(selector.id)) === NEVER;
    if (selector.kind !== 'tag') return false;
    const entries = entriesByTag.get(`${selector.registry}/${selector.id}`) ?? [];
    return entries.length > 0 && entries.every((entry) => needsOtherMod(entry.selector));
  }

  return { getModCondition, resolveSelector, needsOtherMod };
}
