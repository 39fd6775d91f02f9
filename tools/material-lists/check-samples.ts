// Checks the reader against a directory of samples. Each NAME.rows.json holds the right rows of the
// export NAME.*, and cases.json holds small inputs with their right lines.
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { BASE_PACK_ID, resolveItemId } from '@village-planner/catalog/items';
import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { countProgress, reviewImport } from '@village-planner/catalog/material-lists';
import { type } from 'arktype';
import { readListFile, readListText } from './read-list-file.ts';

const expectedRowsSchema = type({
  id: 'string | null',
  total: 'number',
  missing: 'number | null',
  available: 'number | null',
}).array();
const casesSchema = type({
  name: 'string',
  text: 'string',
  game: 'string',
  packs: 'string',
  rows: { '[string]': ['number', 'number'] },
  toCheck: 'number',
}).array();

const PROGRESS_OPTIONS = { countsPlaced: true, countsInventory: true };
const catalog = loadItemCatalog();

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function reportResult(
  name: string,
  actual: readonly unknown[],
  expected: readonly unknown[],
): void {
  const differences = Array.from(
    { length: Math.max(actual.length, expected.length) },
    (_, index) => index,
  )
    .filter((index) => !isDeepStrictEqual(actual[index], expected[index]))
    .map(
      (index) =>
        `${index + 1}: expected ${JSON.stringify(expected[index])}, got ${JSON.stringify(actual[index])}`,
    );
  console.log(
    [`${name}: ${differences.length === 0 ? 'ok' : 'FAILED'}`, ...differences].join('\n  '),
  );
  if (differences.length > 0) process.exitCode = 1;
}

/** A row whose expected `id` is null is checked for its amounts alone. */
async function checkSample(samplePath: string, rowsPath: string): Promise<void> {
  const { base: name } = parse(samplePath);
  const expectedRows = expectedRowsSchema.assert(readJson(rowsPath));
  const list = await readListFile(samplePath, {});
  if (typeof list === 'string')
    return reportResult(name, [list], [expectedRows.length === 0 ? 'noRows' : 'a list']);

  const isAreaAnalysis = expectedRows.every(({ missing }) => missing === 0);
  const expected = expectedRows.map(({ id, total, missing, available }) => ({
    itemId: id && resolveItemId(id),
    target: total,
    placed: isAreaAnalysis ? 0 : total - (missing ?? total),
    inventory: available ?? 0,
  }));
  const actual = reviewImport(list.rows, catalog, PROGRESS_OPTIONS).rows.map(({ row, target }) => ({
    itemId: expectedRows[row.index]?.id === null ? null : row.itemId,
    target,
    ...countProgress(row, catalog),
  }));
  const matchedCount = list.rows.filter(({ itemId }) => itemId !== null).length;
  reportResult(`${name} (${matchedCount} of ${list.rows.length} names matched)`, actual, expected);
}

async function checkCase({
  name,
  text,
  game,
  packs,
  rows,
  toCheck,
}: (typeof casesSchema.infer)[number]): Promise<void> {
  const list = await readListText(text, {
    gameVersion: game,
    enabledPacks: [BASE_PACK_ID, ...packs.split(',')],
  });
  if (typeof list === 'string') return reportResult(name, [list], [rows]);
  const review = reviewImport(list.rows, catalog, PROGRESS_OPTIONS);
  const actualRows = Object.fromEntries(
    review.lines.map(({ itemId, target, have }) => [itemId, [target, have]]),
  );
  const unresolvedCount = review.rows.filter(({ status }) => status !== 'ready').length;
  reportResult(name, [actualRows, unresolvedCount], [rows, toCheck]);
}

const [directory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: node tools/material-lists/check-samples.ts DIRECTORY');
  process.exit(1);
}
const fileNames = readdirSync(directory);
const getRowsFileName = (fileName: string) => `${parse(fileName).name}.rows.json`;
const sampleNames = fileNames.filter((fileName) => fileNames.includes(getRowsFileName(fileName)));
const cases = fileNames.includes('cases.json')
  ? casesSchema.assert(readJson(join(directory, 'cases.json')))
  : [];
if (sampleNames.length + cases.length === 0) {
  console.error(`${directory} has no cases.json, and no sample with a NAME.rows.json beside it.`);
  process.exit(1);
}
for (const sampleName of sampleNames) {
  await checkSample(join(directory, sampleName), join(directory, getRowsFileName(sampleName)));
}
for (const sampleCase of cases) await checkCase(sampleCase);
