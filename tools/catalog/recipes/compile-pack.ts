import type { PackArchive } from '../sources/index.ts';
import {
  compileDynamicRecipe,
  compileRecipe,
  type CompiledDynamicRecipe,
  type CompiledRecipe,
} from './compile-draft.ts';
import { ALWAYS, combineAll, negateCondition, type Condition } from './condition.ts';
import { createSelector } from './draft-builders.ts';
import type { Draft, ReaderContext } from './draft.ts';
import type { FormatRegistry } from './format-registry.ts';
import { listCommonWorldRecipes } from './in-world.ts';
import type { NameLookup } from './names/name-lookup.ts';
import { JsonNode } from './parsing/json-node.ts';
import { readLoadCondition } from './parsing/load-conditions.ts';
import type { ResourceRegistry } from './resource-registry.ts';

const RECIPE_PATH = /^data\/([^/]+)\/recipes?\/(.+)\.json$/;

export interface PackEnvironment {
  formats: FormatRegistry;
  resources: ResourceRegistry;
  names: NameLookup;
  packItemIds: ReadonlySet<string>;
  /** Packs that load later. A recipe file of theirs replaces the one with the same path. */
  laterArchives: readonly PackArchive[];
}

export interface CompiledPack {
  recipes: CompiledRecipe[];
  dynamicRecipes: CompiledDynamicRecipe[];
  fileCount: number;
  builtInCount: number;
  omittedCounts: { otherMod: number; noProduct: number };
  /** One message for each recipe that could not be compiled. */
  errors: string[];
}

export function compilePack(archive: PackArchive, environment: PackEnvironment): CompiledPack {
  const { formats, resources, names, packItemIds, laterArchives } = environment;
  const files = archive
    .listPaths('data/')
    .filter((path) => RECIPE_PATH.test(path))
    .map((path) => ({ path, file: new JsonNode(archive.readJson(path)) }));

  const context: ReaderContext = {
    archive,
    names,
    packItemIds,
    recipeFiles: files.map(({ file }) => file),
    listMembers: (selector) =>
      resources.resolveSelector(selector).map((member) => member.resourceId),
    readRecipe: (file) => [formats.getReader(file.get('type').asId())(file, context)].flat(),
  };
  const builtInDrafts = [
    ...listCommonWorldRecipes(context),
    ...(formats.getPackFormats(archive.packId).listBuiltInRecipes?.(context) ?? []),
  ];
  const pack: CompiledPack = {
    recipes: [],
    dynamicRecipes: [],
    fileCount: files.length,
    builtInCount: builtInDrafts.length,
    omittedCounts: { otherMod: 0, noProduct: 0 },
    errors: [],
  };

  function addDraft(draft: Draft, baseId: string, condition: Condition): void {
    const id = draft.idSuffix === undefined ? baseId : `${baseId}/${draft.idSuffix}`;
    if ('note' in draft) {
      pack.dynamicRecipes.push(compileDynamicRecipe(draft, { id, condition }, resources));
    } else {
      pack.recipes.push(compileRecipe(draft, { id, condition }, resources, formats.toolItemIds));
    }
  }

  function needsOtherMod(draft: Draft): boolean {
    if ('note' in draft) return false;
    return [
      ...draft.inputs.map((input) => input.selector),
      ...draft.outputs.map((output) => createSelector(output.resourceId)),
    ].some((selector) => resources.needsOtherMod(selector));
  }

  function addFile(path: string, file: JsonNode): void {
    const condition = combineAll([
      readLoadCondition(file, resources),
      ...laterArchives
        .filter((later) => later.hasFile(path))
        .map((later) => negateCondition(resources.getModCondition(later.packId))),
    ]);
    const drafts = condition.length > 0 ? context.readRecipe(file) : [];
    if (condition.length === 0 || drafts.some(needsOtherMod)) {
      pack.omittedCounts.otherMod += 1;
    } else if (drafts.length === 0) {
      pack.omittedCounts.noProduct += 1;
    } else {
      for (const draft of drafts) addDraft(draft, path.replace(RECIPE_PATH, '$1:$2'), condition);
    }
  }

  function collectError(source: string, compile: () => void): void {
    try {
      compile();
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      pack.errors.push(`${archive.label}, ${source}: ${error.message}`);
    }
  }

  for (const { path, file } of files) collectError(path, () => addFile(path, file));
  for (const draft of builtInDrafts) {
    const baseId = `${archive.packId}:built_in`;
    collectError(`built-in ${draft.idSuffix}`, () => addDraft(draft, baseId, ALWAYS));
  }
  return pack;
}
