import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, TextFile } from './file-types.ts';

// Safari starts a download only after the player has confirmed it.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}

export async function exportFile({ name, mimeType, text }: TextFile): Promise<void> {
  // A browser can keep a blob on disk.
  const parts: Blob[] = [];
  const appendText = (part: string) => Promise.resolve(void parts.push(new Blob([part])));
  await (typeof text === 'string' ? appendText(text) : text(appendText));
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}
