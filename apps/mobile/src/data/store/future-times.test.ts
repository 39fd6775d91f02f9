import { expect, test } from 'vitest';
import { createTestStore } from './test-support/test-store.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createStoreWithClock() {
  const testStore = await createTestStore();
  const startTime = Date.now();
  const getDayTime = (day) => startTime + day * DAY_MS;
  return {
    ...testStore,
    dispatchOnDay(day, kind, args) {
      testStore.store.getTime = () => getDayTime(day);
      return testStore.dispatch(kind, args);
    },
    async fetchEntryDays() {
      const events = await testStore.store.tables.activityEvents.fetchRows(
        { type: 'collected' },
        'order by "order"',
      );
      return events.map(({ createdAt }) => (createdAt - startTime) / DAY_MS);
    },
  };
}

test.each([
  ['an entry made three days ahead does not date the later ones', [0, 3, 0, 1], [0, 0, 0, 1]],
  ['a clock that falls behind does not redate earlier entries', [1, 2, 3, 4, 1], [1, 2, 3, 4, 4]],
  ['a clock that is reset does not redate earlier entries', [1, 2, -9_000], [1, 2, 2]],
])('%s', async (_title, clockDays, expectedDays) => {
  const { dispatchOnDay, fetchEntryDays } = await createStoreWithClock();
  for (const day of clockDays) await dispatchOnDay(day, 'line.collect', { amount: 1 });
  expect(await fetchEntryDays()).toEqual(expectedDays);
});

test('a total entered three days ahead does not override a later entry', async () => {
  const { dispatchOnDay, fetchLine } = await createStoreWithClock();
  await dispatchOnDay(3, 'line.setHave', { have: 10, mode: 'total' });
  await dispatchOnDay(0, 'line.collect', { amount: 5 });
  expect((await fetchLine()).have).toBe(15);
});

test('a note written three days ahead loses to a later one, and returns with its undo', async () => {
  const { dispatchOnDay, fetchLine } = await createStoreWithClock();
  await dispatchOnDay(3, 'line.update', { note: 'Top chest' });
  const [op] = await dispatchOnDay(0, 'line.update', { note: 'Barrel' });
  const { note } = await fetchLine();
  await dispatchOnDay(0, 'undo', { opId: op.id });
  expect([note, (await fetchLine()).note]).toEqual(['Barrel', 'Top chest']);
});
