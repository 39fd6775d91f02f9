import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { toggleFavorite } from '../store/queries/device.ts';
import { openStore } from '../store/store.ts';
import { createNodeSqlConnection } from '../store/test-support/node-sql-connection.ts';
import { createTestStore } from '../store/test-support/test-store.ts';
import { createBackupFile, readBackupFile } from './backup-file.ts';
import { collectBackup, restoreBackup } from './backup-store.ts';

// Players keep files like this one, so it must never be edited to make a test pass.
const VERSION_1_TEXT = readFileSync(
  `${import.meta.dirname}/test-support/backup-version-1.json`,
  'utf8',
);

function readBackupText(text) {
  return readBackupFile(new File([text], 'backup.json'));
}

/** Restores `text` and returns everything that `store` then holds. */
async function restoreText(text, store?) {
  const targetStore = store ?? (await openStore(createNodeSqlConnection()));
  await restoreBackup(targetStore, (await readBackupText(text)).value);
  return collectBackup(targetStore);
}

describe('a version 1 file', () => {
  test('opens whole', async () => {
    const { format, version, ...content } = JSON.parse(VERSION_1_TEXT);
    expect(await readBackupText(VERSION_1_TEXT)).toEqual({ ok: true, value: content });
  });

  test('restores every kind of row', async () => {
    const { worlds, favorites } = await restoreText(VERSION_1_TEXT);
    expect(favorites).toMatchObject([{ itemId: 'create:cogwheel' }]);
    expect(worlds[0].snapshot).toMatchObject({
      world: { name: 'Survival', gameVersion: '1.21.1' },
      lists: [{ name: 'Town hall', kind: 'project', lineCount: 3 }],
      materialLines: expect.arrayContaining([
        expect.objectContaining({ itemId: 'minecraft:quartz', target: 72, have: 74 }),
        expect.objectContaining({
          itemId: 'custom:Blue lamp',
          claimedBy: 'local',
          note: 'Top chest',
        }),
      ]),
      taskLines: [{ title: 'Light up the mine', done: true }],
      stocks: [{ itemId: 'minecraft:oak_log', have: 5 }],
      planChoices: [{ choice: 'minecraft:spruce_planks' }],
    });
    expect(worlds[0].snapshot.activityEvents).toHaveLength(4);
  });

  test('restores a shared world as a local one that remembers the other members', async () => {
    const { worlds } = await restoreText(VERSION_1_TEXT);
    expect(worlds[1].snapshot).toMatchObject({
      world: { name: 'Cherry Village', shared: false, ownerId: null },
      members: [{ displayName: 'Builder B' }],
    });
  });
});

test('a saved file carries progress to another device', async () => {
  const { store, dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 36 });
  const { worlds } = await restoreText(createBackupFile(await collectBackup(store)).text);
  expect(worlds).toMatchObject([{ snapshot: { materialLines: [{ target: 72, have: 36 }] } }]);
});

test('restoring an older file leaves newer progress alone', async () => {
  const { store, dispatch } = await createTestStore();
  const { text } = createBackupFile(await collectBackup(store));
  await dispatch('line.collect', { amount: 36 });
  const { worlds } = await restoreText(text, store);
  expect(worlds.map(({ snapshot }) => snapshot.materialLines[0].have).sort()).toEqual([0, 36]);
});

test('restoring leaves existing favorites as they are', async () => {
  const { store } = await createTestStore();
  await toggleFavorite(store, 'create:cogwheel');
  await toggleFavorite(store, 'minecraft:stone');
  const { favorites } = await collectBackup(store);
  expect((await restoreText(VERSION_1_TEXT, store)).favorites).toEqual(favorites);
});

test.each([
  ['a material list', '64 stone', 'notBackup'],
  ['other JSON', '{"items": []}', 'notBackup'],
  ['a newer version', VERSION_1_TEXT.replace('"version": 1', '"version": 2'), 'newerVersion'],
  ['a truncated file', VERSION_1_TEXT.slice(0, 500), 'damaged'],
  ['a negative amount', VERSION_1_TEXT.replace('"have": 74', '"have": -1'), 'damaged'],
  [
    'a line under the wrong id',
    VERSION_1_TEXT.replace('custom:Blue lamp', 'custom:Red'),
    'damaged',
  ],
])('refuses %s', async (_description, text, reason) => {
  expect(await readBackupText(text)).toEqual({ ok: false, reason });
});

test('refuses a huge file without reading it', async () => {
  expect(await readBackupFile({ name: 'video.mp4', size: 2 ** 31 })).toEqual({
    ok: false,
    reason: 'tooLarge',
  });
});
