import type { CounterEntry, FieldEdit } from '../rows/history-schemas.ts';
import { addEffect, getCounter, type Counters } from './counters.ts';
import { getEntryResults, hasSameResults } from './entry-results.ts';

export interface Position {
  at: number;
  seq: number;
}

export const END_POSITION: Position = { at: Infinity, seq: 0 };

export function comparePositions(left: Position, right: Position): number {
  return left.at - right.at || left.seq - right.seq;
}

type HistoryRow = CounterEntry | FieldEdit;

/** The row's index among those of its op. */
export function getEntryIndex({ id, opId }: HistoryRow): number {
  return Number(id.slice(opId.length + 1));
}

export function compareHistoryRows(left: HistoryRow, right: HistoryRow): number {
  return comparePositions(left, right) || getEntryIndex(left) - getEntryIndex(right);
}

/**
 * The end of one item's history, with a cursor. Moving the cursor back subtracts entries' effects,
 * and moving it forward computes them again. A device's ops are in order, so a batch of late ops
 * rewinds the history once and replays it once.
 */
export class ItemHistory {
  /** The entries before the cursor, oldest first. */
  private readonly earlierEntries: CounterEntry[];
  /** The entries after the cursor, newest first. */
  private readonly laterEntries: CounterEntry[] = [];
  private readonly counters: Counters;
  private readonly countStep: () => void;

  /** `counters` is the state after all `entries`, which must include every entry since the first. */
  constructor(counters: Counters, entries: readonly CounterEntry[], countStep: () => void) {
    this.counters = counters;
    this.countStep = countStep;
    this.earlierEntries = [...entries].sort(compareHistoryRows);
  }

  /** Returns the counters after every entry up to `position`. They are valid until the next call. */
  seekTo(position: Position): Counters {
    this.rewindWhile((entry) => comparePositions(entry, position) > 0);
    let entry = this.laterEntries.at(-1);
    while (entry && comparePositions(entry, position) <= 0) {
      this.laterEntries.pop();
      this.applyEntry(entry);
      entry = this.laterEntries.at(-1);
    }
    return this.counters;
  }

  /** Returns `entry` with its results. */
  insertEntry(entry: CounterEntry): CounterEntry {
    this.seekTo(entry);
    return this.applyEntry(entry);
  }

  /** Puts `newEntry` in the place of the entry `entryId`. Null deletes that entry. */
  replaceEntry(entryId: string, position: Position, newEntry: CounterEntry | null): void {
    this.seekTo(position);
    this.rewindWhile(() => this.laterEntries.at(-1)?.id !== entryId);
    if (this.laterEntries.pop()?.id !== entryId) {
      throw new Error(`The loaded history has no entry with entryId ${entryId}.`);
    }
    if (newEntry) this.laterEntries.push(newEntry);
  }

  /** Replays to the end, and returns every entry with its present results, oldest first. */
  listEntries(): readonly CounterEntry[] {
    this.seekTo(END_POSITION);
    return this.earlierEntries;
  }

  private applyEntry(entry: CounterEntry): CounterEntry {
    const results = getEntryResults(this.counters, entry);
    const appliedEntry = hasSameResults(entry, results) ? entry : { ...entry, ...results };
    this.addEffects(appliedEntry, 1);
    this.earlierEntries.push(appliedEntry);
    this.countStep();
    return appliedEntry;
  }

  private rewindWhile(shouldRewind: (entry: CounterEntry) => boolean): void {
    let entry = this.earlierEntries.at(-1);
    while (entry && shouldRewind(entry)) {
      this.earlierEntries.pop();
      this.addEffects(entry, -1);
      this.laterEntries.push(entry);
      entry = this.earlierEntries.at(-1);
    }
  }

  private addEffects({ effects }: CounterEntry, sign: 1 | -1): void {
    for (const effect of effects) {
      const counter = getCounter(this.counters, effect.listId);
      this.counters.set(effect.listId, addEffect(counter, effect, sign));
    }
  }
}
