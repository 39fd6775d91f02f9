import { expect, test } from 'vitest';
import { describeContract } from '../test-support/test-backends.ts';
import { shareWorld } from '../test-support/test-device.ts';

describeContract('an op of an unknown kind', (backend) => {
  test('gets no result, and neither do the ops after it', async () => {
    const owner = await shareWorld(backend);

    const { results } = await owner.syncOnce([
      owner.createOp('line.collect', { amount: 1 }),
      owner.createOp('line.enchant'),
      owner.createOp('line.collect', { amount: 16 }),
    ]);

    expect(results).toHaveLength(1);
    expect(owner.getLine().have).toBe(1);
  });

  test.each(['line.enchant', 'constructor'])(
    'fails a request that starts with %s',
    async (kind) => {
      const owner = await shareWorld(backend);

      await expect(owner.sendOp(kind)).rejects.toMatchObject({ code: 'SERVER_TOO_OLD' });
    },
  );

  test('leaves no record that would refuse it after an upgrade', async () => {
    const owner = await shareWorld(backend);
    const op = owner.createOp('line.collect', { amount: 16 });
    await owner.syncOnce([owner.createOp('line.update', { note: '' }), { ...op, kind: 'unknown' }]);

    await owner.syncOnce([op]);

    expect(owner.getLine().have).toBe(16);
  });
});
