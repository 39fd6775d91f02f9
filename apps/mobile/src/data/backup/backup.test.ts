import { getPlanChoiceId, LIMITS } from '@village-planner/domain';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { openStore } from '../open-store.ts';
import { dispatchOps } from '../store/dispatch.ts';
import { toggleFavorite } from '../store/queries/favorites.ts';
import { createNodeSqlConnection } from '../store/test-support/node-sql-connection.ts';
import { createTestStore, readAllRows } from '../store/test-support/test-store.ts';
import { createSharedWorld } from '../sync/test-support/shared-world.ts';
import { readBackup } from './read-backup.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

// Players keep files like these, so they must never be edited to make a test pass.
const VERSION_1_TEXT = readFileSync(
  `${import.meta.dirname}/test-support/backup-version-1.json`,
  'utf8',
);
const VERSION_2_TEXT = readFileSync(
  `${import.meta.dirname}/test-support/backup-version-2.json`,
  'utf8',
);
const UNKNOWN_ID = '00000000-0000-4000-8000-0000000000ff';

const readBackupText = (text) => readBackup(new File([text], 'backup.json'));

async function createBackupText(store) {
  let text = '';
  await writeBackup(store, async (part) => void (text += part));
  return text;
}

/** Returns the tables of the store that `text` was restored to. */
async function restoreText(text, store?) {
  const targetStore = store ?? (await openStore(createNodeSqlConnection()));
  const { value: backup } = await readBackupText(text);
  await restoreBackup(
    targetStore,
    backup,
    backup.worlds.map(({ name }) => name),
  );
  return targetStore.tables;
}

function editVersion1(editWorlds) {
  const content = JSON.parse(VERSION_1_TEXT);
  editWorlds(content.worlds);
  return JSON.stringify(content);
}

describe('a version 1 file', () => {
  test('restores every kind of row', async () => {
    const tables = await restoreText(VERSION_1_TEXT);
    const [{ id: worldId }] = await tables.worlds.fetchRows({ name: 'Survival' });
    const expectedRows = {
      lists: [{ name: 'Town hall', kind: 'project', lineCount: 3 }],
      materialLines: expect.arrayContaining([
        expect.objectContaining({ itemId: 'minecraft:quartz', target: 72, have: 74 }),
        expect.objectContaining({ itemId: 'custom:Blue lamp', note: 'Top chest' }),
      ]),
      taskLines: [{ title: 'Light up the mine', done: true }],
      storageItems: [{ itemId: 'minecraft:oak_log', have: 5 }],
      jobs: [{ itemId: 'custom:Blue lamp', memberId: 'local', released: false }],
      planChoices: [{ choice: 'minecraft:spruce_planks' }],
      activityEvents: { length: 4 },
    };
    for (const [table, rows] of Object.entries(expectedRows)) {
      expect(await tables[table].fetchRows({ worldId })).toMatchObject(rows);
    }
    expect(await tables.favorites.fetchRows()).toMatchObject([{ id: 'create:cogwheel' }]);
  });

  test('restores a shared world as a local one that remembers the other members', async () => {
    const tables = await restoreText(VERSION_1_TEXT);
    expect(await tables.worlds.fetchRows({ name: 'Cherry Village' })).toMatchObject([
      { shared: false, ownerId: null },
    ]);
    expect(await tables.members.fetchRows()).toMatchObject([{ displayName: 'Builder B' }]);
  });

  test('with a long history is restored whole, and never read at once', async () => {
    const taskTitle = '🧱 "activityEvents":[{}]},{\\';
    const text = editVersion1((worlds) => {
      for (const { snapshot } of worlds) {
        const event = { ...snapshot.activityEvents[0], taskTitle };
        snapshot.activityEvents = Array.from({ length: 1_250 }, () => ({
          ...event,
          id: randomUUID(),
        }));
      }
    });
    const readText = vi.spyOn(File.prototype, 'text').mockClear();
    const tables = await restoreText(text);
    expect(await tables.activityEvents.fetchCount({ taskTitle })).toBe(2_500);
    expect(readText).not.toHaveBeenCalled();
  });

  test('with more plan choices than a world can now gain is restored whole', async () => {
    const choiceCount = LIMITS.choicesPerWorld + 1;
    const text = editVersion1(([{ snapshot }]) => {
      const [choice] = snapshot.planChoices;
      snapshot.planChoices = Array.from({ length: choiceCount }, (_, index) => {
        const subject = `test:item_${index}`;
        return { ...choice, subject, id: getPlanChoiceId(choice.worldId, subject) };
      });
    });
    const tables = await restoreText(text);
    expect(await tables.worlds.fetchRows({ name: 'Survival' })).toMatchObject([{ choiceCount }]);
  });
});

describe('a version 2 file', () => {
  test('restores a local world, a shared one and one in its first share', async () => {
    const worlds = await (await restoreText(VERSION_2_TEXT)).worlds.fetchRows({ shared: false });
    expect(worlds.map(({ name }) => name).sort()).toEqual(['Aldea ñandú', 'Survival', 'Uploading']);
  });

  test.each([
    ['members', [{ displayName: 'Owner' }]],
    ['lists', [{ name: 'Town hall', note: 'By the river', coordinates: '120 64 -35' }]],
    ['materialLines', [{ target: 72, have: 36 }]],
    ['taskLines', [{ title: 'Light the mine', done: true }]],
    ['storageItems', [{ itemId: 'minecraft:oak_log', have: 5 }]],
    ['jobs', [{ memberId: 'local', amount: 32, released: false }]],
    ['planChoices', [{ choice: 'minecraft:spruce_planks' }]],
    ['activityEvents', { length: 10 }],
  ])('restores its %s', async (table, expectedRows) => {
    const tables = await restoreText(VERSION_2_TEXT);
    const [{ id: worldId }] = await tables.worlds.fetchRows({ name: 'Survival' });
    expect(await tables[table].fetchRows({ worldId })).toMatchObject(expectedRows);
  });
});

describe('a saved file', () => {
  test.each([
    ['as it is', (text) => text],
    [
      'with Windows line breaks and a byte order mark',
      (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
    ],
    ['after an editor has indented it', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ])('carries progress to another device %s', async (_description, editText) => {
    const { store, dispatch } = await createTestStore();
    await dispatch('line.collect', { amount: 36 });
    const tables = await restoreText(editText(await createBackupText(store)));
    expect(await tables.materialLines.fetchRows()).toMatchObject([{ target: 72, have: 36 }]);
  });

  test("of a shared world restores the player's entries as their own", async () => {
    const { friend, waitForSync } = await createSharedWorld();
    await friend.dispatchOp('line.collect', { amount: 16 });
    await waitForSync();
    const tables = await restoreText(await createBackupText(friend.store));
    expect(await tables.activityEvents.fetchRows({ type: 'collected' })).toMatchObject([
      { memberId: 'local' },
    ]);
  });

  test('with a long history is restored whole, and never read at once', async () => {
    const { store, worldId } = await createTestStore();
    const op = {
      kind: 'storage.collect',
      args: { itemId: `custom:${'🧱'.repeat(80)}`, amount: 1 },
    };
    await dispatchOps(store, worldId, Array(2_500).fill(op));
    const readText = vi.spyOn(File.prototype, 'text').mockClear();
    const tables = await restoreText(await createBackupText(store));
    expect(await tables.activityEvents.fetchCount({ itemId: op.args.itemId })).toBe(2_500);
    expect(readText).not.toHaveBeenCalled();
  });

  test('that lacks its last line is refused', async () => {
    const text = await createBackupText((await createTestStore()).store);
    expect(await readBackupText(text.slice(0, -3))).toEqual({ ok: false, reason: 'damaged' });
  });
});

test('restoring an older file leaves newer progress alone', async () => {
  const { store, dispatch } = await createTestStore();
  const text = await createBackupText(store);
  await dispatch('line.collect', { amount: 36 });
  const lines = await (await restoreText(text, store)).materialLines.fetchRows();
  expect(lines.map(({ have }) => have).sort()).toEqual([0, 36]);
});

test('restoring leaves existing favorites as they are', async () => {
  const { store } = await createTestStore();
  await toggleFavorite(store, 'create:cogwheel');
  const favorites = await store.tables.favorites.fetchRows();
  expect(await (await restoreText(VERSION_1_TEXT, store)).favorites.fetchRows()).toEqual(favorites);
});

test('a restore that fails halfway leaves nothing', async () => {
  const { store, connection } = await createTestStore();
  const rowsBefore = await readAllRows(store);
  await connection.executeScript(
    `create trigger fail before insert on members begin select raise(rollback, 'disk full'); end`,
  );
  await expect(restoreText(VERSION_1_TEXT, store)).rejects.toThrow('disk full');
  expect(await readAllRows(store)).toEqual(rowsBefore);
});

test.each([
  ['a material list', '64 stone', 'notBackup'],
  ['an empty file', '', 'notBackup'],
  ['other JSON', '{"items": []}', 'notBackup'],
  ['a newer version', VERSION_1_TEXT.replace('"version": 1', '"version": 3'), 'newerVersion'],
  ['a truncated file', VERSION_1_TEXT.slice(0, 500), 'damaged'],
  [
    'a file that ends inside its events',
    editVersion1(() => undefined).split('"isStock"')[0],
    'damaged',
  ],
  ['a negative amount', VERSION_1_TEXT.replace('"have": 74', '"have": -1'), 'damaged'],
  [
    'a line under the wrong id',
    VERSION_1_TEXT.replace('custom:Blue lamp', 'custom:Red'),
    'damaged',
  ],
  ['a missing table', editVersion1(([world]) => delete world.snapshot.stocks), 'damaged'],
  [
    "an account as a local world's selfMemberId",
    editVersion1(([world]) => (world.selfMemberId = UNKNOWN_ID)),
    'damaged',
  ],
  [
    "a non-member as a shared world's selfMemberId",
    editVersion1(([, world]) => (world.selfMemberId = UNKNOWN_ID)),
    'damaged',
  ],
  [
    "a list's id as selfMemberId",
    editVersion1(([world]) => (world.selfMemberId = world.snapshot.lists[0].id)),
    'damaged',
  ],
])('refuses %s', async (_description, text, reason) => {
  expect(await readBackupText(text)).toEqual({ ok: false, reason });
});

test('refuses a huge file of another kind without reading all of it', async () => {
  const slice = (start, end) => new Blob([new Uint8Array(end - start).fill(10)]);
  expect(await readBackup({ name: 'video.mp4', size: 2 ** 31, slice })).toEqual({
    ok: false,
    reason: 'tooLarge',
  });
});
