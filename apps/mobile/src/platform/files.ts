import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './file-types.ts';

/** `File.slice` would read the whole file. */
async function readRange(file: File, start: number, end: number): Promise<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return (await handle.readBytes(Math.min(end, file.size) - start)).slice().buffer;
  } finally {
    handle.close();
  }
}

/** Null when the player cancels. Offers every file, since providers disagree on media types. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    // Decodes as a browser does: invalid UTF-8 becomes U+FFFD instead of an error.
    text: async () => new TextDecoder().decode(await file.bytes()),
    slice: (start, end) => ({ arrayBuffer: () => readRange(file, start, end) }),
  };
}

/** Opens the share sheet, from which the player sends or saves the file. */
export async function exportFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  if (typeof text === 'string') await file.write(text);
  else await text((part) => file.write(part, { append: true }));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
