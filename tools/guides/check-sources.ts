/** Checks the guides' scene ids, numbers and wording against Create's own language files. */
import { CREATE_VERSION, GUIDES } from '@village-planner/catalog/guides';
import { readSources } from '../catalog/sources/index.ts';
import {
  findClosePhrases,
  findSceneProblems,
  findUnsourcedNumbers,
  listSceneIds,
} from './source-problems.ts';
import type { LanguageFile } from './source-problems.ts';

function checkSources(sourceDirectory: string | undefined): void {
  if (!sourceDirectory)
    throw new Error('Usage: node tools/guides/check-sources.ts SOURCE_DIRECTORY');
  const archive = readSources(sourceDirectory).packArchives.find(
    ({ packId, modVersion }) => packId === 'create' && modVersion === CREATE_VERSION,
  );
  if (!archive) throw new Error(`${sourceDirectory} has no archive of Create ${CREATE_VERSION}.`);

  const readLanguageFile = (locale: string) =>
    archive.readJson(`assets/create/lang/${locale}.json`) as LanguageFile;
  const english = readLanguageFile('en_us');
  const problems = [
    ...findSceneProblems(GUIDES, english),
    ...findUnsourcedNumbers(GUIDES, english),
    ...findClosePhrases(GUIDES, 'en', english),
    ...findClosePhrases(GUIDES, 'es', readLanguageFile('es_es')),
    ...findClosePhrases(GUIDES, 'es', readLanguageFile('es_mx')),
  ];
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`${GUIDES.length} guides cover all ${listSceneIds(english).length} scenes.`);
}

try {
  checkSources(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
