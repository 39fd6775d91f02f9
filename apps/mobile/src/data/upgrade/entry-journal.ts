import type { EntryTarget } from '../commands/entry-ops.ts';

/** A Collected entry that version 1.0.0 showed before its commit. */
export interface JournalEntry extends Omit<EntryTarget, 'kind'> {
  kind: 'line' | 'material' | 'tool' | 'fuel' | 'step' | 'stock';
  opId: string;
  time: number;
  amount: number;
}

/** One text that outlives the app. Both methods are synchronous, and may throw. */
export interface JournalStorage {
  readText(): string | null;
  writeText(text: string): void;
}

const FORMAT_VERSION = 1;

/** The entries that version 1.0.0 left uncommitted. Nothing adds to it. */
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

  private writeEntries(entries: readonly JournalEntry[]): void {
    try {
      this.storage.writeText(JSON.stringify({ version: FORMAT_VERSION, entries }));
    } catch (error) {
      console.error('Writing the entry journal failed.', error);
    }
  }
}
