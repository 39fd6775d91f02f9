import { ACCOUNT_LIMITS } from '@village-planner/domain/wire';
import { expect, test } from 'vitest';
import { setUpHttpBackend } from '../../../../dev/server/test-support/test-backends.ts';
import {
  openReadyListener,
  signInNewPlayer,
  waitUntil,
} from '../../../../dev/server/test-support/test-device.ts';

const backend = setUpHttpBackend();

test("a socket past the account's limit closes the oldest", async () => {
  const { accessToken } = await signInNewPlayer(backend);
  const listeners = [];

  for (let count = 0; count <= ACCOUNT_LIMITS.sockets; count++) {
    listeners.push(await openReadyListener(backend.api, accessToken));
  }

  await waitUntil(() => expect(listeners[0].onClose).toHaveBeenCalledWith('NETWORK'));
  expect(listeners[1].onClose).not.toHaveBeenCalled();
});
