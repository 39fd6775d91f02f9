import { setImmediate } from 'node:timers/promises';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const YEAR_MS = 365 * DAY_MS;

const START_TIME = Date.UTC(2027, 0, 1, 9);
const SETTLE_TIMEOUT_MS = 30 * MINUTE_MS;

interface Timer {
  time: number;
  callback: () => void;
}

/** Virtual time. It advances only when every promise that can settle has settled. */
export class Scheduler {
  private time = START_TIME;
  /** Sorted by time, and then by creation. */
  private timers: Timer[] = [];
  private activeTaskCount = 0;

  getTime = (): number => this.time;

  startTimer = (callback: () => void, delayMs: number): (() => void) => {
    const timer = { time: this.time + delayMs, callback };
    this.timers.splice(this.timers.findLastIndex(({ time }) => time <= timer.time) + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((otherTimer) => otherTimer !== timer);
    };
  };

  waitFor(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.startTimer(resolve, delayMs));
  }

  /** Stops virtual time until `task` settles. For a task that waits on a real timer. */
  trackTask<Result>(task: Promise<Result>): Promise<Result> {
    this.activeTaskCount += 1;
    return task.finally(() => (this.activeTaskCount -= 1));
  }

  async advanceTime(durationMs: number): Promise<void> {
    const endTime = this.time + durationMs;
    await this.runTimers(endTime, () => false);
    this.time = endTime;
  }

  /** Advances time until `promise` settles, and returns its result. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.runTimers(this.time + SETTLE_TIMEOUT_MS, () => isSettled);
    if (!isSettled) throw new Error(`promise is pending after ${SETTLE_TIMEOUT_MS} ms.`);
    return promise;
  }

  private async runTimers(endTime: number, isDone: () => boolean): Promise<void> {
    await this.flushPromises();
    while (!isDone() && this.timers[0] && this.timers[0].time <= endTime) {
      const [timer] = this.timers;
      this.timers.shift();
      this.time = timer.time;
      timer.callback();
      await this.flushPromises();
    }
  }

  private async flushPromises(): Promise<void> {
    do await setImmediate();
    while (this.activeTaskCount > 0);
  }
}
