import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type } from 'arktype';

const PACKS_DIRECTORY = join(import.meta.dirname, 'packs');

const definitionSchema = type({
  '+': 'reject',
  name: 'string > 0',
  'nameEs?': 'string > 0',
  /** Further id namespaces whose items belong to the pack. */
  'addOnNamespaces?': 'string[]',
  author: 'string > 0',
  /** Omitted for a pack that is under terms of its own. */
  'license?': 'string > 0',
  url: 'string > 0',
  position: 'number',
  /** By game version, all the releases that its archive serves, oldest first. Default: its own. */
  'releases?': { '[string]': 'string[]' },
});

export function getPackFilePath(packId: string, fileName: string): string {
  return join(PACKS_DIRECTORY, packId, fileName);
}

function readDefinition(id: string) {
  const content: unknown = JSON.parse(readFileSync(getPackFilePath(id, 'pack.json'), 'utf8'));
  return { id, ...definitionSchema.assert(content) };
}

/** By `position`: the display order, and the order in which packs add members to a tag. */
export const PACK_DEFINITIONS = readdirSync(PACKS_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => readDefinition(entry.name))
  .sort((left, right) => left.position - right.position)
  .map(
    ({ id, name, nameEs = name, addOnNamespaces = [], author, license, url, releases = {} }) => ({
      id,
      nameEn: name,
      nameEs,
      namespaces: [id, ...addOnNamespaces],
      credit: { author, license, url },
      releases,
    }),
  );

/** Imports `fileName` from each pack directory that has it. The map is by pack id, in pack order. */
export async function importPackModules<Module>(fileName: string): Promise<Map<string, Module>> {
  const modules = new Map<string, Module>();
  for (const { id } of PACK_DEFINITIONS) {
    const filePath = getPackFilePath(id, fileName);
    if (existsSync(filePath))
      modules.set(id, (await import(pathToFileURL(filePath).href)) as Module);
  }
  return modules;
}
