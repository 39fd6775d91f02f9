import { expect, test } from 'vitest';
import { openStore } from './open-store.ts';
import { createTestStore } from './store/test-support/test-store.ts';

test("a newer app's database is refused and kept", async () => {
  const { connection } = await createTestStore();
  await connection.executeScript('pragma user_version = 99');
  await expect(openStore(connection)).rejects.toThrow('No migration from database version 99');
  expect(await connection.selectRows('select target from materialLines', [])).toEqual([
    { target: 72 },
  ]);
});
