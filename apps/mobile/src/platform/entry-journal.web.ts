import { EntryJournal } from '../data/store/entry-journal.ts';

const KEY = 'village-planner-entry-journal';

export const entryJournal = new EntryJournal({
  readText: () => localStorage.getItem(KEY),
  writeText: (text) => localStorage.setItem(KEY, text),
});
