import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { findChangedPaths, writeFiles } from './stage-output.ts';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'stage-output-'));
  writeFiles(directory, { 'kept.json': '1', 'edited.json': '2', 'stale.json': '3' });
  return () => rmSync(directory, { recursive: true });
});

test('findChangedPaths reports edited, new and stale files', () => {
  const files = { 'kept.json': '1', 'edited.json': '2\n', 'nested/new.json': '4' };
  expect(findChangedPaths(directory, files)).toEqual([
    'edited.json',
    'nested/new.json',
    'stale.json',
  ]);
});

test('writeFiles deletes the files that a stage no longer produces', () => {
  writeFiles(directory, { 'kept.json': '1' });
  expect(readdirSync(directory)).toEqual(['kept.json']);
});
