import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from './file-types.ts';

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
  };
}

/** Opens the share sheet, from which the player sends or saves the file. */
export async function exportFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
