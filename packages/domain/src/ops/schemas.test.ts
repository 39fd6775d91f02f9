import { v4 as uuidv4 } from 'uuid';
import { expect, test } from 'vitest';
import { isValidOp } from './schemas.ts';

const createOp = (kind, args) => ({
  id: uuidv4(),
  at: 1,
  kind,
  args: { listId: uuidv4(), itemId: 'minecraft:stone', amount: 1, ...args },
});

test.each(['minecraft:stone', 'unknown_mod:some/path', 'custom:Tubería roja'])(
  'the item id %s is valid',
  (itemId) => {
    expect(isValidOp(createOp('line.add', { itemId }))).toBe(true);
  },
);

test.each([
  { amount: 0 },
  { amount: 1.5 },
  { amount: 1e21 },
  { itemId: 'stone' },
  { itemId: 'custom:' },
  { itemId: 'custom:a\0b' },
  { itemId: 'custom:a\ud800b' },
  { listId: 'not a uuid' },
])('line.add with %j is invalid', (args) => {
  expect(isValidOp(createOp('line.add', args))).toBe(false);
});

test.each(['line.teleport', 'constructor'])('the kind %s is invalid', (kind) => {
  expect(isValidOp(createOp(kind, {}))).toBe(false);
});
