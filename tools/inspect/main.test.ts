import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

function runInspect(...args) {
  return spawnSync(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], {
    encoding: 'utf8',
  });
}

function createFile(fileName, content) {
  const directory = mkdtempSync(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

test('items prints the packs asked for, and the base game', () => {
  const items = JSON.parse(runInspect('items', '--packs', 'create', '--game', '1.20.1').stdout);
  expect([...new Set(items.map(({ packId }) => packId))]).toEqual(['minecraft', 'create']);
});

test('sources prints the usual way first', () => {
  expect(JSON.parse(runInspect('sources', 'raw_copper').stdout)[0]).toMatchObject({
    from: 'minecraft:copper_ore',
    dimension: 'minecraft:overworld',
    bestY: 48,
  });
});

test('search prints ids, best first', () => {
  expect(JSON.parse(runInspect('search', 'tuberia').stdout)[0]).toBe('create:fluid_pipe');
});

test('read prints matched and unmatched rows', () => {
  expect(
    JSON.parse(runInspect('read', createFile('list.txt', '64 stone\n2 cobblestne')).stdout),
  ).toEqual({
    rows: [{ id: 'minecraft:stone', target: 64, have: 0 }],
    unmatched: ['2 cobblestne'],
  });
});

test('read refuses a schematic on standard error', () => {
  expect(runInspect('read', createFile('barn.litematic', ''))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('is a schematic'),
  });
});

test.each([
  [['fly'], 'Usage:'],
  [['items', '--game', '1.7'], 'Unknown --game "1.7"'],
  [['items', '--packs', 'chipped'], 'Unknown pack "chipped"'],
])('%j fails with a message', (args, expectedMessage) => {
  expect(runInspect(...args)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
