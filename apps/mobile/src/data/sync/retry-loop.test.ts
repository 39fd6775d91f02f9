import { expect, test, vi } from 'vitest';
import { Scheduler } from '../../../../../dev/simulation/scheduler.ts';
import { RetryLoop } from './retry-loop.ts';
import { SyncApiError } from './sync-api.ts';

function createFailingLoop(errorDetails, randomNumber = 0) {
  const scheduler = new Scheduler();
  const startTime = scheduler.getTime();
  const attemptTimes = [];
  const reportFailure = vi.fn();
  const { startTimer } = scheduler;
  const environment = { startTimer, getRandomNumber: () => randomNumber, reportFailure };
  const loop = new RetryLoop(environment, 'syncWorld', async () => {
    attemptTimes.push(scheduler.getTime() - startTime);
    throw new SyncApiError({ message: 'Injected.', ...errorDetails });
  });
  loop.requestRun();
  return { scheduler, loop, attemptTimes, reportFailure };
}

test('the delay doubles up to a limit', async () => {
  const { scheduler, attemptTimes } = createFailingLoop({ code: 'NETWORK' });
  await scheduler.advanceTime(50_000);
  expect(attemptTimes).toEqual([0, 500, 1_500, 3_500, 7_500, 15_500, 30_500, 45_500]);
});

test('the delay has jitter', async () => {
  const { scheduler, attemptTimes } = createFailingLoop({ code: 'NETWORK' }, 0.5);
  await scheduler.advanceTime(1_000);
  expect(attemptTimes).toEqual([0, 750]);
});

test('a new request waits for the delay that the server asked for', async () => {
  const details = { code: 'RATE_LIMITED', retryAfterSeconds: 60 };
  const { scheduler, loop, attemptTimes } = createFailingLoop(details);
  await scheduler.advanceTime(1_000);
  loop.requestRun();
  await scheduler.advanceTime(60_000);
  expect(attemptTimes).toEqual([0, 60_500]);
});

test.each([
  ['INTERNAL', 1],
  ['NETWORK', 0],
])('a run of %s failures is reported %i times', async (code, expectedCount) => {
  const { scheduler, reportFailure } = createFailingLoop({ code });
  await scheduler.advanceTime(50_000);
  expect(reportFailure).toHaveBeenCalledTimes(expectedCount);
});

test('a stopped loop does not retry', async () => {
  const { scheduler, loop, attemptTimes } = createFailingLoop({ code: 'NETWORK' });
  await scheduler.advanceTime(0);
  loop.stop();
  await scheduler.advanceTime(50_000);
  expect(attemptTimes).toEqual([0]);
});
