import { File, Paths } from 'expo-file-system';

const file = new File(Paths.document, 'entry-journal.json');

export const journalStorage = {
  readText: () => (file.exists ? file.textSync() : null),
  writeText(text: string) {
    if (!file.exists) file.create();
    file.writeSync(text);
  },
};
