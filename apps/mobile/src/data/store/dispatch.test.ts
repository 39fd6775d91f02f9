import { addLineToTotals, EMPTY_TOTALS, getLineId } from '@village-planner/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { openStore } from '../open-store.ts';
import { dispatchOps } from './dispatch.ts';
import { observeListSummaries } from './queries/lists.ts';
import { fetchQueryValue } from './queries/live-query.ts';
import { createTestStore, QUARTZ } from './test-support/test-store.ts';

test('a dispatched op survives a restart', async () => {
  const { connection, dispatch, fetchLine } = await createTestStore();
  await dispatch('line.collect', { amount: 64 });
  expect(await fetchLine(await openStore(connection))).toMatchObject({ have: 64, target: 72 });
});

test('twenty concurrent dispatches of +1 add exactly 20', async () => {
  const { dispatch, fetchLine } = await createTestStore();
  await Promise.all(Array.from({ length: 20 }, () => dispatch('line.collect', { amount: 1 })));
  expect((await fetchLine()).have).toBe(20);
});

test('a failed write leaves no trace in later writes', async () => {
  const { connection, dispatch, fetchLine } = await createTestStore();
  await connection.executeScript(
    `create trigger fail before insert on activityEvents begin select raise(rollback, 'disk full'); end`,
  );
  await expect(dispatch('line.collect', { amount: 64 })).rejects.toThrow('disk full');
  await connection.executeScript('drop trigger fail');
  await dispatch('line.collect', { amount: 1 });
  expect((await fetchLine(await openStore(connection))).have).toBe(1);
});

test('one refused op cancels its whole dispatch', async () => {
  const { store, worldId, listId, fetchLine } = await createTestStore();
  const ops = [1, 1_000_000].map((amount) => ({
    kind: 'line.add',
    args: { listId, itemId: QUARTZ, amount },
  }));
  await expect(dispatchOps(store, worldId, ops)).rejects.toMatchObject({ reason: 'AMOUNT_LIMIT' });
  expect((await fetchLine()).target).toBe(72);
});

test('an op that the server would refuse as invalid is refused on the device', async () => {
  const { dispatch } = await createTestStore();
  await expect(dispatch('line.collect', { amount: -5 })).rejects.toMatchObject({
    reason: 'INVALID',
  });
});

test('an op builder reads the result of the dispatch queued before it', async () => {
  const { store, worldId, listId, dispatch, fetchLine } = await createTestStore();
  void dispatch('line.collect', { amount: 3 });
  await dispatchOps(store, worldId, async () => {
    const { have } = await store.tables.materialLines.fetchRow(getLineId(listId, QUARTZ));
    return [{ kind: 'line.collect', args: { listId, itemId: QUARTZ, amount: have } }];
  });
  expect((await fetchLine()).have).toBe(6);
});

test('the ops of one dispatch share a change', async () => {
  const { store, worldId } = await createTestStore();
  const input = { kind: 'storage.collect', args: { itemId: QUARTZ, amount: 1 } };
  const [first, second] = await dispatchOps(store, worldId, [input, input], { changeKind: 'haul' });
  expect(second.change).toEqual({ id: first.change.id, kind: 'haul' });
});

test('a removal records the amount that the device held', async () => {
  const { dispatch } = await createTestStore();
  await dispatch('line.collect', { amount: 20 });
  expect(await dispatch('line.remove')).toMatchObject([{ args: { seenHave: 20 } }]);
});

test('undo replays stored history after a restart', async () => {
  const { connection, worldId, dispatch, fetchLine } = await createTestStore();
  const [op] = await dispatch('line.setHave', { have: 72, mode: 'done' });
  await dispatch('line.collect', { amount: 5 });
  const restartedStore = await openStore(connection);
  await dispatchOps(restartedStore, worldId, [{ kind: 'undo', args: { opId: op.id } }]);
  expect((await fetchLine(restartedStore)).have).toBe(5);
});

test('ops keep their order when the clock goes back', async () => {
  const { store, dispatch, fetchLine } = await createTestStore();
  await dispatch('line.setHave', { have: 10, mode: 'total' });
  store.getTime = () => 1;
  await dispatch('line.collect', { amount: 5 });
  expect((await fetchLine()).have).toBe(15);
});

test("a player's text is stored verbatim", async () => {
  const { connection, dispatch, fetchLine } = await createTestStore();
  const note = `'); drop table lists; -- "ñ" \\ 🧱`;
  await dispatch('line.update', { note });
  expect((await fetchLine(await openStore(connection))).note).toBe(note);
});

test('stored list totals equal the sum of the lines', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('line.add', 'line.collect', 'line.setHave', 'line.remove', 'task.create'),
    amount: fc.integer({ min: 1, max: 99 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { store, worldId, dispatch } = await createTestStore();
      for (const { kind, amount } of steps) {
        await dispatch(kind, {
          amount,
          have: amount,
          mode: 'total',
          taskId: store.createId(),
          title: 'Dig',
        });
      }
      const lines = [
        ...(await store.tables.materialLines.fetchRows()),
        ...(await store.tables.taskLines.fetchRows()),
      ];
      const [{ totals }] = await fetchQueryValue(observeListSummaries(store, worldId));
      expect(totals).toMatchObject(
        lines.reduce((sum, line) => addLineToTotals(sum, line, 1), EMPTY_TOTALS),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
