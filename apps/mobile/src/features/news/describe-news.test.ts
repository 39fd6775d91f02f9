import { beforeAll, expect, it } from 'vitest';
import { i18n, initializeI18n } from '../../i18n/instance.ts';
import { describeCounts } from '../activity/describe-activity.ts';
import { describeNews } from './describe-news.ts';

const NO_NEWS = { counts: {}, broughtItems: [], listIds: [], requests: [], isTruncated: false };
const BROUGHT_ITEMS = ['Sand', 'Tuff', 'Clay'].map((itemId) => ({ itemId, amount: 9 }));

beforeAll(() => initializeI18n('en'));

it.each([
  [
    ['Builder brought 3 kinds of item', '9 Sand, 9 Tuff and 1 more'],
    { broughtItems: BROUGHT_ITEMS },
  ],
  [
    ['Builder changed Barn', '1 target changed, 2 lines removed'],
    { listIds: ['barn'], counts: { lineRemoved: 2, targetChanged: 1 } },
  ],
  [
    ['Builder asked you for 64 Glass', 'Brought 9 Sand, 9 Tuff and 1 more'],
    {
      broughtItems: BROUGHT_ITEMS,
      counts: { jobAsked: 1 },
      requests: [{ itemId: 'Glass', amount: 64 }],
    },
  ],
  [
    ['Builder made over 1,000 changes', 'Latest: Sand, Tuff'],
    { broughtItems: BROUGHT_ITEMS, isTruncated: true },
  ],
  [['Builder joined'], { counts: { memberJoined: 1 } }],
])('describes %j', (expected, news) => {
  const { title, details } = describeNews(
    { ...NO_NEWS, ...news },
    {
      t: i18n.getFixedT('en', 'group'),
      name: 'Builder',
      listName: 'Barn',
      formatItem: (itemId, amount) => (amount > 0 ? `${amount} ${itemId}` : itemId),
      formatCounts: (counts) => describeCounts(counts, i18n.getFixedT('en', 'activity')),
    },
  );
  expect([title, ...details].filter(Boolean)).toEqual(expected);
});
