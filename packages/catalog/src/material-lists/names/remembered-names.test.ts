import { isValidOp } from '@village-planner/domain/validation';
import { expect, test } from 'vitest';
import { createRememberOps } from '../index.ts';
import { readText } from '../test-support/import-text.ts';

async function readAfterAnswer(text, correction, preferredItemIds = new Set()) {
  const { rows } = (await readText(text)).list;
  const ops = createRememberOps(rows, [{ ...rows[0], ...correction }]).filter((op) =>
    isValidOp(op),
  );
  const choices = new Map(ops.map(({ args }) => [args.subject, args.choice]));
  return (await readText(text, { choices, preferredItemIds })).list.rows[0];
}

test.each([
  ['9 slabs', { itemId: 'minecraft:birch_slab' }],
  ['9 ξύλα', { itemId: 'custom:Leña 100%' }],
  ['3 villagers', { isSkipped: true }],
])('an answer settles %j the next time', async (text, correction) => {
  expect(await readAfterAnswer(text, correction)).toMatchObject({
    ...correction,
    isRemembered: true,
  });
});

test('an answer replaces a matched item where the replacement is in use', async () => {
  const itemId = 'minecraft:spruce_log';
  expect(await readAfterAnswer('9 oak logs', { itemId }, new Set([itemId]))).toMatchObject({
    itemId,
  });
});

test('an answer leaves a matched item alone elsewhere', async () => {
  const row = await readAfterAnswer('9 oak logs', { itemId: 'minecraft:spruce_log' });
  expect(row.itemId).toBe('minecraft:oak_log');
});
