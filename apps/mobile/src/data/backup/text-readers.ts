import type { PickedFile } from '../../platform/file-types.ts';

const BLOCK_SIZE = 256 * 1024;

type TextReader = () => Promise<string | null>;

/** Returns a function that resolves with the file's next block of text, or with null at its end. */
export function createBlockReader(file: PickedFile): TextReader {
  const decoder = new TextDecoder();
  let offset = 0;
  return async () => {
    if (offset >= file.size) return null;
    const bytes = await file.slice(offset, offset + BLOCK_SIZE).arrayBuffer();
    offset += BLOCK_SIZE;
    return decoder.decode(bytes, { stream: offset < file.size });
  };
}

/** Like `createBlockReader`, for lines. A line is cut short once it exceeds `maxLength`. */
export function createLineReader(file: PickedFile, maxLength: number): TextReader {
  const readBlock = createBlockReader(file);
  let text = '';
  return async () => {
    while (!text.includes('\n') && text.length <= maxLength) {
      const block = await readBlock();
      if (block === null) break;
      text += block;
    }
    if (text === '') return null;
    const [line = ''] = text.split('\n', 1);
    text = text.slice(line.length + 1);
    return line.trim();
  };
}
