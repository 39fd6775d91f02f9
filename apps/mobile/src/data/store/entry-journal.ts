import type { PlanLogTarget } from '@village-planner/catalog/planner';
import type { OpOrigin } from './dispatch.ts';

/** The row that an entry is made on: a line of a list, or a row of its plan. */
export interface EntryTarget {
  worldId: string;
  listId: string;
  kind: 'line' | PlanLogTarget['kind'];
  itemId: string;
}

/** A Collected entry that a row shows before the database has it. */
export interface JournalEntry extends EntryTarget, OpOrigin {
  amount: number;
}

/** One text that outlives the app. Both methods are synchronous, and may throw. */
export interface JournalStorage {
  readText(): string | null;
  writeText(text: string): void;
}

const FORMAT_VERSION = 1;

/** Keeps each entry from its tap until its commit, so that a reload between them loses nothing. */
export class EntryJournal {
  private readonly storage: JournalStorage;
  private entries: readonly JournalEntry[] | undefined;

  constructor(storage: JournalStorage) {
    this.storage = storage;
  }

  /** Oldest first. */
  listEntries(): readonly JournalEntry[] {
    return (this.entries ??= this.readEntries());
  }

  /** Returns false when the storage refuses the entry. */
  addEntry(entry: JournalEntry): boolean {
    const entries = [...this.listEntries(), entry];
    const isWritten = this.writeEntries(entries);
    if (isWritten) this.entries = entries;
    return isWritten;
  }

  removeEntry(entry: JournalEntry): void {
    this.entries = this.listEntries().filter(({ opId }) => opId !== entry.opId);
    this.writeEntries(this.entries);
  }

  private readEntries(): JournalEntry[] {
    try {
      const text = this.storage.readText();
      return text ? (JSON.parse(text) as { entries: JournalEntry[] }).entries : [];
    } catch (error) {
      console.error('Reading the entry journal failed.', error);
      return [];
    }
  }

  private writeEntries(entries: readonly JournalEntry[]): boolean {
    try {
      this.storage.writeText(JSON.stringify({ version: FORMAT_VERSION, entries }));
      return true;
    } catch (error) {
      console.error('Writing the entry journal failed.', error);
      return false;
    }
  }
}
