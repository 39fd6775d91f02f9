import { expect, test } from 'vitest';
import { createLineLogOp } from './log-entry.ts';

test.each([
  [{ mode: 'missing', amount: 82 }, 200],
  [{ mode: 'missing', amount: 999 }, 0],
  [{ mode: 'total', amount: 300 }, 300],
  [{ mode: 'done' }, 282],
])('%j on 10/282 becomes an absolute have of %i', (entry, have) => {
  const op = createLineLogOp({ listId: 'list', itemId: 'item', have: 10, target: 282 }, entry);
  expect(op).toMatchObject({ kind: 'line.setHave', args: { ...entry, have } });
});
