import { v4 as uuidv4 } from 'uuid';

/** A seeded generator (Mulberry32), so that a seed reproduces its whole run. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns a number in [0, 1). */
  getNumber = (): number => {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };

  getBytes = (length: number): Uint8Array =>
    Uint8Array.from({ length }, () => this.getInteger(0, 255));

  createId = (): string => uuidv4({ random: this.getBytes(16) });

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getNumber() * (max - min + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getNumber() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty.');
    return item;
  }

  pickOptionalItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? this.pickItem(items) : undefined;
  }

  /** Returns about half of the fields. */
  pickFields<Fields extends object>(fields: Fields): Partial<Fields> {
    const entries = Object.entries(fields).filter(() => this.getBoolean());
    return Object.fromEntries(entries) as Partial<Fields>;
  }

  pickWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.pickItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)));
  }
}
