import type { PickedFile } from '../../platform/file-types.ts';
import { BackupRefusedError, FORMAT_NAME, parseJson } from './backup-format.ts';
import { createBlockReader } from './text-readers.ts';

/** The start of an unedited version 1 file, which is one line of JSON without spaces. */
export const VERSION_1_PREFIX = `{"format":"${FORMAT_NAME}","version":1,`;

/** No JSON string can contain it, because its quotes are not escaped. */
const EVENTS_START = '"activityEvents":[';
/** Matches consecutive events. A version 1 event has no nested object. */
const EVENT_PATTERN = /,?\{(?:[^"{}]|"(?:[^"\\]|\\.)*")*\}/gy;
const MAX_EVENT_LENGTH = 64 * 1024;

interface ExtractedEvents {
  /** The file's text, with each world's `activityEvents` replaced by its index in `eventLists`. */
  stateText: string;
  eventLists: unknown[][];
}

/** Parses the events block by block, because the file's text can exceed the longest string. */
export async function extractVersion1Events(file: PickedFile): Promise<ExtractedEvents> {
  const readBlock = createBlockReader(file);
  let unreadText = '';

  async function appendBlock(): Promise<boolean> {
    const block = await readBlock();
    unreadText += block ?? '';
    return block !== null;
  }

  function takeText(length: number): string {
    const text = unreadText.slice(0, length);
    unreadText = unreadText.slice(length);
    return text;
  }

  /** Reads up to and including the array's closing bracket. */
  async function readEvents(): Promise<unknown[]> {
    const events: unknown[] = [];
    do {
      const eventTexts = unreadText.match(EVENT_PATTERN) ?? [];
      const text = takeText(eventTexts.join('').length).replace(/^,/, '');
      for (const event of parseJson(`[${text}]`, 'damaged') as unknown[]) events.push(event);
      if (unreadText.startsWith(']')) {
        takeText(1);
        return events;
      }
    } while (unreadText.length <= MAX_EVENT_LENGTH && (await appendBlock()));
    throw new BackupRefusedError('damaged');
  }

  const eventLists: unknown[][] = [];
  let stateText = '';
  while (await appendBlock()) {
    while (unreadText.includes(EVENTS_START)) {
      stateText += takeText(unreadText.indexOf(EVENTS_START));
      stateText += `"activityEvents":${eventLists.length}`;
      takeText(EVENTS_START.length);
      eventLists.push(await readEvents());
    }
    // The block may end inside `EVENTS_START`.
    stateText += takeText(Math.max(unreadText.length - EVENTS_START.length, 0));
  }
  return { stateText: stateText + unreadText, eventLists };
}
