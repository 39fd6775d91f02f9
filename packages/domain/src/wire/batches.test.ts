import { expect, test } from 'vitest';
import { createTestWorldWithLine } from '../test-support/test-world.ts';
import { splitSnapshot, takeOpBatch } from './batches.ts';
import { WIRE_LIMITS } from './limits.ts';

/** Takes 3 bytes for each UTF-16 code unit, the most that UTF-8 needs. */
const LONG_TEXT = '石'.repeat(1_900);

function getJsonByteCount(value) {
  return Buffer.byteLength(JSON.stringify(value));
}

test('takeOpBatch returns the first 500 small ops', () => {
  const outbox = Array.from({ length: 501 }, (_, at) => ({ at, args: {} }));

  expect(takeOpBatch(outbox)).toEqual(outbox.slice(0, 500));
});

test('takeOpBatch keeps large ops within the request size', () => {
  const batch = takeOpBatch(Array(500).fill({ args: { note: LONG_TEXT } }));

  expect(batch.length).toBeGreaterThan(300);
  expect(getJsonByteCount(batch)).toBeLessThan(WIRE_LIMITS.requestBytes);
});

test('splitSnapshot keeps large rows within the request size, oldest event first', async () => {
  const world = await createTestWorldWithLine(72);
  const events = Array.from({ length: 1_000 }, (_, order) => ({
    createdAt: 1,
    order,
    taskTitle: LONG_TEXT,
  }));

  const chunks = splitSnapshot({ ...world.getSnapshot(), activityEvents: events.toReversed() });

  expect(chunks.flatMap((chunk) => chunk.activityEvents)).toEqual(events);
  expect(Math.max(...chunks.map(getJsonByteCount))).toBeLessThan(WIRE_LIMITS.requestBytes);
});
