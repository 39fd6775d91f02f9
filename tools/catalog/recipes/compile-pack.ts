import type { PackArchive } from '../sources/index.ts';
import {
  compileDynamicRecipe,
  compileRecipe,
  type CompiledDynamicRecipe,
  type CompiledRecipe,
} from './compile-draft.ts';
import { ALWAYS, combineAll, negateCondition, type Condition } from './condition.ts';
import { createSelector, joinNames } from './draft-builders.ts';
import type { Draft, ReaderContext } from './draft.ts';
import type { FormatRegistry } from './format-registry.ts';
import { listCommonWorldRecipes } from './in-world.ts';
import type { NameLookup } from './names/name-lookup.ts';
import type { JsonNode } from './parsing/json-node.ts';
import { readLoadCondition } from './parsing/load-conditions.ts';
import { readRecipeFiles, type RecipeFile } from './recipe-files.ts';
import { applyReleasedIds } from './released-ids.ts';
import type { ResourceRegistry } from './resource-registry.ts';

export interface PackEnvironment {
  formats: FormatRegistry;
  resources: ResourceRegistry;
  names: NameLookup;
  packItemIds: ReadonlySet<string>;
  /** Packs that load later. A recipe file of theirs replaces the one with the same path. */
  laterArchives: readonly PackArchive[];
  newerArchives: readonly PackArchive[];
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

function createReaderContext(
  archive: PackArchive,
  files: readonly RecipeFile[],
  { formats, resources, names, packItemIds, newerArchives }: PackEnvironment,
): ReaderContext {
  const context: ReaderContext = {
    archive,
    newerArchives,
    names,
    packItemIds,
    recipeFiles: files.map(({ file }) => file),
    listMembers: (selector) =>
      resources.resolveSelector(selector).map((member) => member.resourceId),
    findVariantId: (itemId, data) =>
      formats.variantRules
        .flatMap((rules) => rules.listVariantIds?.(itemId, data, archive.packId) ?? [])
        .find((variantId) => resources.resolveSelector(createSelector(variantId)).length > 0),
    describeItemData(data) {
      const labels = formats.variantRules
        .flatMap((rules) => rules.dataLabels ?? [])
        .flatMap(([pattern, describe]) => {
          const captures = pattern.exec(data)?.slice(1);
          return (captures && describe(captures, names)) ?? [];
        });
      return labels.length > 0 ? joinNames(labels, ', ') : undefined;
    },
    readRecipe: (file) => [formats.getReader(file.get('type').asId())(file, context)].flat(),
  };
  return context;
}

export function compilePack(archive: PackArchive, environment: PackEnvironment): CompiledPack {
  const { formats, resources, laterArchives } = environment;
  const packFormats = formats.getPackFormats(archive.packId);
  const { invalidRecipeIds = [], listBuiltInRecipes } = packFormats;
  const files = readRecipeFiles(archive).filter(({ id }) => !invalidRecipeIds.includes(id));
  const context = createReaderContext(archive, files, environment);
  const builtInDrafts = [
    ...listCommonWorldRecipes(context),
    ...(listBuiltInRecipes?.(context) ?? []),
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
      const identity = { id: draft.id ?? id, condition };
      const recipe = compileRecipe(draft, identity, resources, formats.toolItemIds);
      pack.recipes.push(applyReleasedIds(recipe, packFormats));
    }
  }

  function needsOtherMod(draft: Draft): boolean {
    if ('note' in draft) return false;
    return [
      ...draft.inputs.map((input) => input.selector),
      ...draft.outputs.map((output) => createSelector(output.resourceId)),
    ].some((selector) => resources.needsOtherMod(selector));
  }

  function assertFieldsUsed(file: JsonNode): void {
    const unusedFields = file.listUnusedFields();
    if (unusedFields.length === 0) return;
    const type = file.get('type').asId();
    const ignoredFields = formats.listIgnoredFields(archive.packId, type);
    const unknownFields = unusedFields.filter((field) => !ignoredFields.includes(field));
    if (unknownFields.length > 0) {
      throw new Error(
        `The reader of ${type} did not use ${unknownFields.join(', ')}. Read it, or add it to ignoredFields.`,
      );
    }
  }

  function addFile({ id, path, file }: RecipeFile): void {
    const condition = combineAll([
      readLoadCondition(file, resources, formats.conditionReaders),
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
      for (const draft of drafts) addDraft(draft, id, condition);
      // A dynamic recipe states no amounts, so no field can make it wrong.
      if (drafts.some((draft) => 'outputs' in draft)) assertFieldsUsed(file);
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

  for (const file of files) collectError(file.path, () => addFile(file));
  for (const draft of builtInDrafts) {
    const baseId = `${archive.packId}:built_in`;
    collectError(`built-in ${draft.idSuffix}`, () => addDraft(draft, baseId, ALWAYS));
  }
  return pack;
}
