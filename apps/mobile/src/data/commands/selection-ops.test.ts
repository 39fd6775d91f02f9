import { expect, test } from 'vitest';
import { dispatchOps } from '../store/dispatch.ts';
import { observeMaterialLines, observeTaskLines } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { createTestStore } from '../store/test-support/test-store.ts';
import { createTransferOps, loadDoneOps } from './selection-ops.ts';

const IRON = 'minecraft:iron_ingot';

test('lines marked done together use each spare item once', async () => {
  const { store, listId, dispatch } = await createTestStore();
  await dispatch('line.add', { itemId: 'minecraft:bucket', amount: 1 });
  await dispatch('line.add', { itemId: 'minecraft:shears', amount: 1 });
  await dispatch('storage.collect', { itemId: IRON, amount: 3 });
  const materials = await fetchQueryValue(observeMaterialLines(store, listId));

  const ops = await loadDoneOps(store, { materials, tasks: [] });

  expect(ops.flatMap(({ args }) => args.craft?.changes ?? [])).toEqual([
    { itemId: IRON, delta: -3 },
  ]);
});

test('a moved task leaves its list and keeps its note', async () => {
  const { store, worldId, listId, dispatch } = await createTestStore();
  const [taskId, newListId] = [store.createId(), store.createId()];
  await dispatch('list.create', { listId: newListId, kind: 'tasks', name: 'Weekend' });
  await dispatch('task.create', { taskId, title: 'Dig' });
  await dispatch('task.update', { taskId, note: 'By the gate' });
  const fetchTasks = (id) => fetchQueryValue(observeTaskLines(store, id));
  const selected = { materials: [], tasks: await fetchTasks(listId) };

  await dispatchOps(store, worldId, createTransferOps(selected, newListId, [], store.createId));

  expect(await fetchTasks(listId)).toEqual([]);
  expect(await fetchTasks(newListId)).toMatchObject([{ title: 'Dig', note: 'By the gate' }]);
});
