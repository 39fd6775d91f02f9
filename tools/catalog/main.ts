import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readSources, type CatalogSources } from './sources/index.ts';
import { findChangedPaths, writeFiles, type StageOutput } from './stage-output.ts';

const USAGE = 'Usage: npm run catalog:build -- SOURCE_DIRECTORY [--check] [--only STAGE]';
const DATA_DIRECTORY = join(import.meta.dirname, '../../packages/catalog/data');
const ITEMS_STAGE = 'items';

interface StageModule {
  buildStage(sources: CatalogSources): StageOutput | Promise<StageOutput>;
}

/** Items come first, because the other stages load the item files. */
function listStageNames(): string[] {
  return readdirSync(import.meta.dirname)
    .filter((name) => existsSync(join(import.meta.dirname, name, 'stage.ts')))
    .sort()
    .sort((left, right) => Number(right === ITEMS_STAGE) - Number(left === ITEMS_STAGE));
}

async function buildCatalog(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    options: { check: { type: 'boolean' }, only: { type: 'string' } },
    allowPositionals: true,
  });
  const [sourceDirectory] = positionals;
  if (sourceDirectory === undefined || positionals.length > 1) throw new Error(USAGE);
  const stageNames = listStageNames();
  if (options.only !== undefined && !stageNames.includes(options.only)) {
    throw new Error(`Unknown stage "${options.only}". Stages: ${stageNames.join(', ')}.`);
  }

  const sources = readSources(sourceDirectory);
  const stalePaths: string[] = [];
  for (const stageName of options.only === undefined ? stageNames : [options.only]) {
    const stage = (await import(`./${stageName}/stage.ts`)) as StageModule;
    const { files, reportLines } = await stage.buildStage(sources);
    console.log([`# ${stageName}`, ...reportLines, ''].join('\n'));
    const outputDirectory = join(DATA_DIRECTORY, stageName);
    if (options.check) {
      const changedPaths = findChangedPaths(outputDirectory, files);
      stalePaths.push(...changedPaths.map((path) => `${stageName}/${path}`));
    } else {
      writeFiles(outputDirectory, files);
    }
  }
  if (stalePaths.length > 0) {
    throw new Error(`packages/catalog/data differs from a fresh build: ${stalePaths.join(', ')}.`);
  }
}

try {
  await buildCatalog();
} catch (error) {
  for (let cause = error; cause instanceof Error; cause = cause.cause) console.error(cause.message);
  process.exitCode = 1;
}
