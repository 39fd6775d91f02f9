import { createUndoOps, getLineId, LOCAL_MEMBER_ID } from '@village-planner/domain';
import { describe, expect, test } from 'vitest';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { fetchQueryValue } from '../../data/store/queries/live-query.ts';
import { createTestStore, QUARTZ } from '../../data/store/test-support/test-store.ts';
import { attachLocalWorld } from '../../data/sync/replica/lifecycle.ts';
import { dispatchChange, observeLastChange, undoChange, undoLastChange } from './undo-history.ts';

const OAK = 'minecraft:oak_planks';
const BIRCH = 'minecraft:birch_planks';
const CLAIM = { taskId: null, memberId: LOCAL_MEMBER_ID, amount: null };

async function createFixture() {
  const fixture = await createTestStore();
  const { store, worldId, listId, dispatch } = fixture;
  const taskId = store.createId();
  await dispatch('task.create', { taskId, title: 'Dig' });
  const createOp = (kind, args = {}) => ({
    kind,
    args: { listId, taskId, itemId: QUARTZ, ...args },
  });
  const saveOps = (ops) =>
    dispatchChange(store, worldId, () => ({ ops, description: ops.at(-1).kind }));
  const fetchJobItemIds = async () =>
    (await fetchQueryValue(observeJobs(store, worldId))).map(({ itemId }) => itemId);

  /** What the player can see of the world. */
  async function fetchContent() {
    const { worlds, lists, materialLines, taskLines } = store.tables;
    const lines = await materialLines.fetchRows({ listId, removed: false });
    const tasks = await taskLines.fetchRows({ listId, removed: false });
    return {
      worldName: (await worlds.fetchRow(worldId)).name,
      listNames: (await lists.fetchRows({ worldId, deleted: false })).map(({ name }) => name),
      lines: lines.map(({ itemId, have, target, note }) => ({ itemId, have, target, note })),
      tasks: tasks.map(({ title, done }) => ({ title, done })),
      jobItemIds: await fetchJobItemIds(),
    };
  }

  return {
    ...fixture,
    createOp,
    saveOps,
    fetchContent,
    fetchJobItemIds,
    saveOp: (kind, args = {}) => saveOps([createOp(kind, args)]),
    undoLast: () => undoLastChange(store, worldId),
    fetchLastChange: () => fetchQueryValue(observeLastChange(store, worldId)),
  };
}

test.each([
  ['a tick', 'task.update', { done: true }],
  ['a request', 'line.add', { itemId: OAK, amount: 5 }],
  ['a note', 'line.update', { note: 'Top chest' }],
  ['a claim', 'job.assign', CLAIM],
  ['a new list name', 'list.update', { name: 'Barn' }],
  ['a new world name', 'world.update', { name: 'Creative' }],
  ['a deleted list', 'list.delete', {}],
])('undo takes back %s and leaves the amount logged before it', async (_name, kind, args) => {
  const { saveOp, undoLast, fetchContent } = await createFixture();
  await saveOp('line.collect', { amount: 16 });
  const expectedContent = await fetchContent();
  await saveOp(kind, args);
  expect(await fetchContent()).not.toEqual(expectedContent);
  await undoLast();
  expect(await fetchContent()).toEqual(expectedContent);
});

test('undoing an update brings back a removed line with its progress, note and claim', async () => {
  const { dispatch, createOp, saveOps, undoLast, fetchContent } = await createFixture();
  await dispatch('line.collect', { amount: 20 });
  await dispatch('line.update', { note: 'Top chest' });
  await dispatch('job.assign', CLAIM);
  const expectedContent = await fetchContent();
  await saveOps([createOp('line.put', { itemId: OAK, target: 5 }), createOp('line.remove')]);
  await undoLast();
  expect(await fetchContent()).toEqual(expectedContent);
});

test('an undone deletion does not add to the target of a line that was requested again', async () => {
  const { store, dispatch, saveOp, fetchLine } = await createFixture();
  await dispatch('line.collect', { amount: 20 });
  await dispatch('line.update', { note: 'Top chest' });
  const deletion = await saveOp('line.remove');
  await saveOp('line.add', { amount: 72 });
  await undoChange(store, deletion);
  expect(await fetchLine()).toMatchObject({ have: 20, target: 72, note: 'Top chest' });
});

test.each([
  [0, OAK],
  [1, BIRCH],
  [2, OAK],
])(
  'after a swap there and back and %i undos, %s has the note and claim',
  async (undoCount, itemId) => {
    const { store, listId, dispatch, saveOp, undoLast, fetchJobItemIds } = await createFixture();
    await dispatch('line.add', { itemId: OAK, amount: 30 });
    await dispatch('line.update', { itemId: OAK, note: 'Roof' });
    await dispatch('job.assign', { ...CLAIM, itemId: OAK });
    await saveOp('line.replace', { itemId: OAK, newItemId: BIRCH });
    await saveOp('line.replace', { itemId: BIRCH, newItemId: OAK });
    for (let index = 0; index < undoCount; index++) await undoLast();
    const line = await store.tables.materialLines.fetchRow(getLineId(listId, itemId));
    expect(line).toMatchObject({ target: 30, note: 'Roof', removed: false });
    expect(await fetchJobItemIds()).toEqual([itemId]);
  },
);

test('two undos that follow queued entries take back the last two', async () => {
  const { saveOp, undoLast, fetchLine } = await createFixture();
  const saves = [1, 16, 64].map((amount) => saveOp('line.collect', { amount }));
  await Promise.all([...saves, undoLast(), undoLast()]);
  expect((await fetchLine()).have).toBe(1);
});

test('a change that undoes and repeats an entry replaces it in the history', async () => {
  const { createOp, saveOp, saveOps, undoLast, fetchLine, fetchLastChange } = await createFixture();
  const entry = await saveOp('line.collect', { amount: 16 });
  await saveOps([...createUndoOps(entry.ops), createOp('line.collect', { amount: 16 })]);
  await undoLast();
  expect((await fetchLine()).have).toBe(0);
  expect(await fetchLastChange()).toBeNull();
});

test('undoing a request reports a conflict once its line holds an amount', async () => {
  const { dispatch, saveOp, undoLast } = await createFixture();
  await saveOp('line.add', { itemId: OAK, amount: 5 });
  await dispatch('line.collect', { itemId: OAK, amount: 1 });
  expect(await undoLast()).toMatchObject({ hasConflict: true });
});

test('each world has its own history', async () => {
  const { store, saveOp } = await createFixture();
  await saveOp('line.collect', { amount: 16 });
  expect(await undoLastChange(store, store.createId())).toBeNull();
});

describe('after a first share', () => {
  async function createSharedFixture() {
    const fixture = await createFixture();
    const earlierChange = await fixture.saveOp('line.collect', { amount: 64 });
    await attachLocalWorld(fixture.store, fixture.worldId, 'account');
    return { ...fixture, earlierChange };
  }

  test('an earlier change is not offered', async () => {
    const { fetchLastChange } = await createSharedFixture();
    expect(await fetchLastChange()).toBeNull();
  });

  test('undoing an earlier change is not refused', async () => {
    const { store, earlierChange } = await createSharedFixture();
    expect(await undoChange(store, earlierChange)).toBeNull();
  });

  test('a later change can be undone', async () => {
    const { saveOp, undoLast, fetchLine } = await createSharedFixture();
    await saveOp('line.collect', { amount: 1 });
    await undoLast();
    expect((await fetchLine()).have).toBe(64);
  });

  test('another account is not offered a later change', async () => {
    const { store, worldId, saveOp, fetchLastChange } = await createSharedFixture();
    await saveOp('line.collect', { amount: 1 });
    const replica = await store.tables.replicas.fetchRow(worldId);
    await store.write((transaction) =>
      transaction.putRow('replicas', { ...replica, accountId: 'other' }),
    );
    expect(await fetchLastChange()).toBeNull();
  });
});
