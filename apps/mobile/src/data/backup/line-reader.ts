import type { PickedFile } from '../../platform/file-types.ts';

const BLOCK_SIZE = 256 * 1024;

/**
 * Returns a function that resolves with the file's next line, or with null at its end. A line is cut
 * short once it exceeds `maxLength`.
 */
export function createLineReader(
  file: PickedFile,
  maxLength: number,
): () => Promise<string | null> {
  const decoder = new TextDecoder();
  let offset = 0;
  let text = '';
  return async () => {
    while (!text.includes('\n') && text.length <= maxLength && offset < file.size) {
      const bytes = await file.slice(offset, offset + BLOCK_SIZE).arrayBuffer();
      offset += BLOCK_SIZE;
      text += decoder.decode(bytes, { stream: offset < file.size });
    }
    if (text === '') return null;
    const [line = ''] = text.split('\n', 1);
    text = text.slice(line.length + 1);
    return line.trim();
  };
}
