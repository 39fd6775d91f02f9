import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from './throwaway-database.ts';

test('a failed connection names the address and the setting, and not the password', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const address = `127.0.0.1:${server.address().port}`;

  await expect(
    createThrowawayDatabase(`postgres://user:password@${address}/postgres`),
  ).rejects.toMatchObject({
    message: `Cannot connect to PostgreSQL at ${address}. Start PostgreSQL 15 or later there, or set DATABASE_URL to a server whose user may create databases.`,
  });
});
