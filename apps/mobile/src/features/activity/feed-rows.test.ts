import { expect, it } from 'vitest';
import { createFeedRows } from './feed-rows.ts';

it('starts a new day at local midnight', () => {
  const dates = [new Date(2027, 0, 2, 9), new Date(2027, 0, 2, 0), new Date(2027, 0, 1, 23, 59)];
  const rows = createFeedRows(dates.map((date) => ({ event: { createdAt: date.getTime() } })));
  expect(rows).toMatchObject([
    { indexInDay: 0, dayRowCount: 2 },
    { indexInDay: 1, dayRowCount: 2 },
    { indexInDay: 0, dayRowCount: 1 },
  ]);
});
