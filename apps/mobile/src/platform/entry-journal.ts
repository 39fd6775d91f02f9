import { File, Paths } from 'expo-file-system';
import { EntryJournal } from '../data/store/entry-journal.ts';

const file = new File(Paths.document, 'entry-journal.json');

export const entryJournal = new EntryJournal({
  readText: () => (file.exists ? file.textSync() : null),
  writeText(text) {
    if (!file.exists) file.create();
    file.writeSync(text);
  },
});
