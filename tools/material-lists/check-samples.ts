// Checks the reader against real exports: each NAME.rows.json holds the right rows of NAME.*.
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { resolveItemId } from '@village-planner/catalog/items';
import { type } from 'arktype';
import { readListFile } from './read-list-file.ts';

const expectedRowsSchema = type({
  id: 'string | null',
  total: 'number',
  missing: 'number | null',
  available: 'number | null',
}).array();

/** The rows that the reader must give, or the reason for which it must refuse the file. */
function readExpectation(rowsPath: string) {
  const rows = expectedRowsSchema.assert(JSON.parse(readFileSync(rowsPath, 'utf8')));
  if (rows.length === 0) return 'noRows';
  if (rows.every(({ id }) => id === null)) return 'otherLanguage';
  const isAreaAnalysis = rows.every(({ missing }) => missing === 0);
  return rows.map(({ id, total, missing, available }) => ({
    itemId: id && resolveItemId(id),
    quantity: { stacks: 0, items: total },
    placed: isAreaAnalysis ? 0 : total - (missing ?? total),
    inventory: available ?? 0,
  }));
}

function findDifferences(samplePath: string, rowsPath: string): string[] {
  const list = readListFile(samplePath, {});
  const actual =
    typeof list === 'string'
      ? [list]
      : list.rows.map(({ itemId, quantity, placed, inventory }) => ({
          itemId,
          quantity,
          placed,
          inventory,
        }));
  const expected = [readExpectation(rowsPath)].flat();
  return Array.from({ length: Math.max(actual.length, expected.length) }, (_, index) => index)
    .filter((index) => !isDeepStrictEqual(actual[index], expected[index]))
    .map(
      (index) =>
        `row ${index + 1}: expected ${JSON.stringify(expected[index])}, got ${JSON.stringify(actual[index])}`,
    );
}

const [directory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: node tools/material-lists/check-samples.ts DIRECTORY');
  process.exit(1);
}
const fileNames = readdirSync(directory);
const getRowsFileName = (fileName: string) => `${parse(fileName).name}.rows.json`;
const sampleNames = fileNames.filter((fileName) => fileNames.includes(getRowsFileName(fileName)));
if (sampleNames.length === 0) {
  console.error(`${directory} has no sample with a NAME.rows.json beside it.`);
  process.exit(1);
}
for (const sampleName of sampleNames) {
  const differences = findDifferences(
    join(directory, sampleName),
    join(directory, getRowsFileName(sampleName)),
  );
  console.log(
    [`${sampleName}: ${differences.length === 0 ? 'ok' : 'FAILED'}`, ...differences].join('\n  '),
  );
  if (differences.length > 0) process.exitCode = 1;
}
