import { resolveItemId } from '@village-planner/catalog/items';
import { type } from 'arktype';
import { readLanguageFiles } from '../items/language-files.ts';
import type { PackArchive } from '../sources/index.ts';
import type { ResourceText } from './search-rules.ts';

const aliasFileSchema = type({
  aliases: type({ stacks: 'string | string[]', text: 'string | string[]' }).array(),
});
const tagSchema = type({ values: 'string[]' });

/** `item:mekanism:canteen{...}`, `#item:mekanism:personal_storage` or `NAME_chemical:ID`. */
const STACK_PATTERN = /^(#?)(?:\w+_)?(item|fluid|chemical):(\w+):([\w/]+)/;

function listResourceIds(archive: PackArchive, stack: string): string[] {
  const [, tagSign, kind, namespace, path] = STACK_PATTERN.exec(stack) ?? [];
  if (kind === undefined) throw new Error(`Cannot read the stack ${stack} in ${archive.label}.`);
  if (kind !== 'item') return [`${kind}/${namespace}:${path}`];
  const itemIds = tagSign
    ? tagSchema.assert(archive.readJson(`data/${namespace}/tags/item/${path}.json`)).values
    : [`${namespace}:${path}`];
  return itemIds.map(resolveItemId);
}

/** The search words that a mod gives the recipe viewer EMI. Some are keys of the base game's texts. */
export function readEmiAliases(archive: PackArchive, baseArchive: PackArchive): ResourceText[] {
  const aliases = archive
    .listPaths('assets/emi/aliases/')
    .flatMap((path) => aliasFileSchema.assert(archive.readJson(path)).aliases);
  if (aliases.length === 0) return [];

  const textLookups = [archive, baseArchive].map((source) => readLanguageFiles(source));
  return aliases.flatMap(({ stacks, text: keys }) => {
    const texts = [keys]
      .flat()
      .flatMap((key) => textLookups.map((findTexts) => findTexts([key])))
      .flatMap(({ en_us, es_es }) => [en_us, es_es].filter((text) => text !== undefined));
    return [stacks]
      .flat()
      .flatMap((stack) => listResourceIds(archive, stack))
      .flatMap((resourceId) => texts.map((text) => ({ resourceId, text })));
  });
}
