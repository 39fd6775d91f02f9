import { beforeAll, expect, it } from 'vitest';
import { i18n, initializeI18n } from '../../i18n/instance.ts';
import { describeActivity } from './describe-activity.ts';

beforeAll(() => initializeI18n('en'));

it.each([
  ['+64 Rail', { event: { type: 'collected' }, entryCount: 1, totalDelta: 64 }],
  ['+1,280 Rail (20 entries)', { event: { type: 'collected' }, entryCount: 20, totalDelta: 1280 }],
  ['Rail: 0 held', { event: { type: 'setTotal', mode: 'total', amount: 0 } }],
  ['Rail marked done', { event: { type: 'setTotal', mode: 'done', amount: 72 } }],
  ['Rail: 82 missing', { event: { type: 'setMissing', amount: 82 } }],
  ['Rail complete', { event: { type: 'completed' } }],
  ['Light up the mine', { event: { type: 'taskDone', taskTitle: 'Light up the mine' } }],
])('describes "%s"', (expected, group) => {
  expect(describeActivity(group, 'Rail', i18n.getFixedT('en', 'activity'))).toBe(expected);
});
