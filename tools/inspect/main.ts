import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  BASE_PACK_ID,
  findPack,
  GAME_RELEASES,
  PACKS,
  type CatalogScope,
} from '@village-planner/catalog/items';
import type { Verb } from './verb.ts';

const SCOPE_OPTIONS = { game: { type: 'string' }, packs: { type: 'string' } } as const;

function listVerbNames(): string[] {
  return readdirSync(join(import.meta.dirname, 'verbs')).flatMap(
    (fileName) => /^([a-z-]+)\.ts$/.exec(fileName)?.[1] ?? [],
  );
}

async function loadVerb(name: string): Promise<Verb> {
  const verbModule = (await import(`./verbs/${name}.ts`)) as { verb: Verb };
  return verbModule.verb;
}

async function formatUsage(): Promise<string> {
  const verbs = await Promise.all(listVerbNames().map(loadVerb));
  return [
    'Usage: npm run -s inspect -- VERB [--game VERSION] [--packs a,b]',
    ...verbs.map((verb) => `  ${verb.usage}`),
  ].join('\n');
}

function parseScope(gameVersion: string | undefined, packList: string | undefined): CatalogScope {
  if (gameVersion !== undefined && !GAME_RELEASES.includes(gameVersion)) {
    throw new Error(`Unknown --game "${gameVersion}". Versions: ${GAME_RELEASES.join(', ')}.`);
  }
  if (packList === undefined) return { gameVersion };
  const packIds = packList.split(/[\s,]+/).filter((packId) => packId !== '');
  const unknownPackId = packIds.find((packId) => !findPack(packId));
  if (unknownPackId !== undefined) {
    const knownIds = PACKS.map((pack) => pack.id).join(', ');
    throw new Error(`Unknown pack "${unknownPackId}" in --packs. Packs: ${knownIds}.`);
  }
  return { gameVersion, enabledPacks: [...new Set([BASE_PACK_ID, ...packIds])] };
}

async function runCommand([verbName = '', ...args]: string[]): Promise<string> {
  if (verbName === '--help') return formatUsage();
  if (!listVerbNames().includes(verbName)) throw new Error(await formatUsage());
  const verb = await loadVerb(verbName);
  const { values: options, positionals } = parseArgs({
    args,
    options: { ...verb.options, ...SCOPE_OPTIONS },
    allowPositionals: true,
  });
  const scope = parseScope(options.game, options.packs);
  return JSON.stringify(await verb.run({ positionals, options, scope }), null, 2);
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
