import { createMemoryBackend } from '../server/memory-backend.ts';
import { Random } from './random.ts';
import { Scheduler } from './scheduler.ts';
import type { ServerVersion } from './server-faults.ts';

/** How often each named event happened. */
export type EventCounts = Record<string, number>;

/** What the devices of one run have in common. */
export class Sandbox {
  readonly random: Random;
  readonly scheduler = new Scheduler();
  readonly backend: ReturnType<typeof createMemoryBackend>;
  readonly eventCounts: EventCounts = {};
  /** The probability of each kind of network fault. With 0 there is no storage fault either. */
  faultRate = 0;
  serverVersion: ServerVersion = 'same';

  constructor(seed: number) {
    this.random = new Random(seed);
    this.backend = createMemoryBackend({
      getTime: this.scheduler.getTime,
      getRandomBytes: this.random.getBytes,
    });
  }

  countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  /** Decides whether a fault happens now, and counts it if so. */
  drawFault(name: string, relativeRate = 1): boolean {
    const isFaulty = this.random.getBoolean(this.faultRate * relativeRate);
    if (isFaulty) this.countEvent(name);
    return isFaulty;
  }
}
