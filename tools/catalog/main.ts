import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readSources, type CatalogSources } from './sources/index.ts';
import { findChangedPaths, writeFiles, type StageOutput } from './stage-output.ts';

const USAGE = 'Usage: npm run catalog:build -- SOURCE_DIRECTORY [--check] [--only STAGE]';
const DATA_DIRECTORY = join(import.meta.dirname, '../../packages/catalog/data');

/** The stages whose output other stages load, in dependency order. */
const FIRST_STAGE_NAMES = ['items', 'recipes', 'planner', 'item-sources'];

interface StageModule {
  buildStage(sources: CatalogSources): StageOutput | Promise<StageOutput>;
}

function listStageNames(): string[] {
  const names = new Set([...FIRST_STAGE_NAMES, ...readdirSync(import.meta.dirname).sort()]);
  return [...names].filter((name) => existsSync(join(import.meta.dirname, name, 'stage.ts')));
}

async function runStage(stageName: string, sourceDirectory: string, isCheck: boolean) {
  if (!listStageNames().includes(stageName)) {
    throw new Error(`Unknown stage "${stageName}". Stages: ${listStageNames().join(', ')}.`);
  }
  const stage = (await import(`./${stageName}/stage.ts`)) as StageModule;
  const { files, reportLines } = await stage.buildStage(readSources(sourceDirectory));
  console.log([`# ${stageName}`, ...reportLines, ''].join('\n'));

  const outputDirectory = join(DATA_DIRECTORY, stageName);
  if (!isCheck) writeFiles(outputDirectory, files);
  const stalePaths = findChangedPaths(outputDirectory, files);
  if (stalePaths.length > 0) {
    throw new Error(
      `packages/catalog/data/${stageName} differs from a fresh build: ${stalePaths.join(', ')}.`,
    );
  }
}

/** Each stage has its own process, so that it imports the files that earlier stages wrote. */
function runAllStages(): void {
  for (const stageName of listStageNames()) {
    const stageArguments = [...process.argv.slice(1), '--only', stageName];
    const { status } = spawnSync(process.execPath, stageArguments, { stdio: 'inherit' });
    if (status !== 0) throw new Error(`The ${stageName} stage failed.`);
  }
}

async function buildCatalog(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    options: { check: { type: 'boolean', default: false }, only: { type: 'string' } },
    allowPositionals: true,
  });
  const [sourceDirectory] = positionals;
  if (sourceDirectory === undefined || positionals.length > 1) throw new Error(USAGE);
  if (options.only === undefined) runAllStages();
  else await runStage(options.only, sourceDirectory, options.check);
}

try {
  await buildCatalog();
} catch (error) {
  for (let cause = error; cause instanceof Error; cause = cause.cause) console.error(cause.message);
  process.exitCode = 1;
}
