import { beforeAll, expect, it } from 'vitest';
import { getFormatters } from '../../i18n/formatters.ts';
import { initializeI18n } from '../../i18n/instance.ts';
import { createFeedRows, formatGroupTime } from './feed-rows.ts';

const getTime = (day, hour) => new Date(2027, 0, day, hour).getTime();
const createGroup = (createdAt, order = 0) => ({
  event: { createdAt, order },
  startedAt: createdAt,
});
const isNews = ({ order }) => order > 10;

beforeAll(() => initializeI18n('en'));

it('starts a new day at local midnight', () => {
  const groups = [getTime(2, 9), getTime(2, 0), getTime(2, 0) - 1].map((time) => createGroup(time));
  expect(createFeedRows({ groups, hasMore: false })).toMatchObject([
    { startsDay: true, endsCard: false },
    { startsDay: false, endsCard: true },
    { startsDay: true, endsCard: true },
  ]);
});

it('ends the new part below a late offline edit', () => {
  const groups = [12, 5, 13, 4].map((order, index) => createGroup(getTime(2, 9 - index), order));
  const rows = createFeedRows({ groups, hasMore: true }, { isNews, startedAt: getTime(2, 7) });
  expect(rows.map(({ isNew }) => isNew)).toEqual([true, false, true, false]);
  expect(rows.findIndex(({ followsNews }) => followsNews)).toBe(3);
});

it('marks no end while older news is not loaded', () => {
  const groups = [createGroup(getTime(2, 9), 12), createGroup(getTime(2, 8), 5)];
  const rows = createFeedRows({ groups, hasMore: true }, { isNews, startedAt: getTime(1, 7) });
  expect(rows.some(({ followsNews }) => followsNews)).toBe(false);
});

it.each([
  ['just now', getTime(9, 8), getTime(9, 9)],
  ['Yesterday – just now', getTime(8, 20), getTime(9, 9)],
  ['January 5 – Yesterday', getTime(5, 20), getTime(8, 9)],
])('dates a merged row as "%s"', (expected, startedAt, createdAt) => {
  const group = { event: { createdAt }, startedAt };
  expect(formatGroupTime(group, getTime(9, 9), getFormatters('en'), { hasDayHeading: true })).toBe(
    expected,
  );
});
