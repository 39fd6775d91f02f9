import { ItemCounters, type Counter } from './item-counters.ts';

export interface Stamp {
  opId: string;
  actorId: string;
  at: number;
}

export interface LineKey {
  listId: string;
  itemId: string;
}

export type Fields = Record<string, unknown>;

export interface StepRule {
  /** A request or a restore can make the step's line live. */
  role?: 'request' | 'restore';
  /** The list whose line the step removes, replaces or moves away. */
  endedListId?: string;
  /** Present if the step credits its actor. */
  credit?: { craftedAmount: number; isCorrection: boolean };
  apply: (counter: Counter, item: ItemCounters) => void;
}

type Step = Stamp & LineKey & StepRule;

export interface StepResult {
  step: Step;
  before: Counter;
  after: Counter;
  /** The items that the step brought into the world. */
  rise: number;
}

/** The sort is stable, so items with equal times stay in the server's order. */
function sortByTime<Item extends Stamp>(items: Item[]): Item[] {
  return items.toSorted((left, right) => left.at - right.at);
}

/** Stores no values: it keeps every write and step, and replays them whenever one is needed. */
export class Journal {
  /** Initial fields, by a key such as `line <listId> <itemId>`. */
  private readonly entities = new Map<string, Fields>();
  private writes: (Stamp & { key: string; fields: Fields })[] = [];
  private steps: Step[] = [];

  hasEntity(key: string): boolean {
    return this.entities.has(key);
  }

  /** Does nothing if the entity exists. */
  createEntity(key: string, initialFields: Fields): void {
    if (!this.hasEntity(key)) this.entities.set(key, initialFields);
  }

  listKeys(prefix: string): string[] {
    return [...this.entities.keys()].filter((key) => key.startsWith(prefix));
  }

  writeFields({ opId, actorId, at }: Stamp, key: string, fields: Fields): void {
    const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
    this.writes.push({ opId, actorId, at, key, fields: Object.fromEntries(entries) });
  }

  listWrites(key: string, field?: string) {
    const writes = this.writes.filter((write) => write.key === key);
    return sortByTime(writes.filter(({ fields }) => field === undefined || field in fields));
  }

  getFields(key: string): Fields {
    const initialFields = this.entities.get(key) ?? {};
    return this.listWrites(key).reduce((all, { fields }) => ({ ...all, ...fields }), initialFields);
  }

  addStep({ opId, actorId, at }: Stamp, { listId, itemId }: LineKey, rule: StepRule): void {
    this.steps.push({ opId, actorId, at, listId, itemId, ...rule });
  }

  listItemIds(): string[] {
    return [...new Set(this.steps.map((step) => step.itemId))];
  }

  replayItem(itemId: string, endTime = Infinity): { item: ItemCounters; results: StepResult[] } {
    const item = new ItemCounters();
    const steps = this.steps.filter((step) => step.itemId === itemId && step.at <= endTime);
    const results = sortByTime(steps).map((step) => {
      const counter = item.getCounter(step.listId);
      const [before, previousCount] = [{ ...counter }, item.countItems()];
      step.apply(counter, item);
      const recountedAmount = before.removed ? before.discardedHave - counter.discardedHave : 0;
      const rise = Math.max(item.countItems() - previousCount - recountedAmount, 0);
      return { step, before, after: { ...counter }, rise };
    });
    return { item, results };
  }

  getCounter({ listId, itemId }: LineKey, time = Infinity): Counter {
    return this.replayItem(itemId, time).item.getCounter(listId);
  }

  deleteOp(opId: string): void {
    this.writes = this.writes.filter((write) => write.opId !== opId);
    this.steps = this.steps.filter((step) => step.opId !== opId);
  }

  /** Makes every write and step precede all later ones. */
  resetTimes(): void {
    this.writes = sortByTime(this.writes).map((write) => ({ ...write, at: 0 }));
    this.steps = sortByTime(this.steps).map((step) => ({ ...step, at: 0 }));
  }
}
