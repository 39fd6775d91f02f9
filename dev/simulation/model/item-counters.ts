/** Stands for Storage where a list id is expected. It sorts after every UUID. */
export const STORAGE = 'storage';

export interface Counter {
  target: number;
  have: number;
  discardedHave: number;
  removed: boolean;
}

/** One item's lines and Storage at one moment of a replay. */
export class ItemCounters {
  private readonly counters = new Map<string, Counter>();

  getCounter(listId: string): Counter {
    const initialCounter = { target: 0, have: 0, discardedHave: 0, removed: listId !== STORAGE };
    const counter = this.counters.get(listId) ?? initialCounter;
    this.counters.set(listId, counter);
    return counter;
  }

  countItems(): number {
    return [...this.counters.values()].reduce((sum, { have }) => sum + have, 0);
  }

  /** Withdraws spare items one by one, and returns their count. */
  withdrawSpare(maxAmount: number, skippedListIds: readonly string[]): number {
    let amount = 0;
    for (const listId of [...this.counters.keys()].sort()) {
      const counter = this.getCounter(listId);
      if (counter.removed || skippedListIds.includes(listId)) continue;
      for (; amount < maxAmount && counter.have > counter.target; amount++) counter.have -= 1;
    }
    return amount;
  }
}
