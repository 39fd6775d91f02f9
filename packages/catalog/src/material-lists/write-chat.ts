import { ANNOTATION_MARKER, CODE_FENCE, escapeChatText } from './chat-text.ts';
import { formatItemRow, type ItemRowOptions } from './write-list.ts';

/** `amount` is what is still needed. `label` replaces the item's name. */
export type ChatRow =
  | {
      readonly itemId: string;
      readonly amount: number;
      readonly label?: string;
      readonly note?: string;
    }
  | { readonly task: string; readonly note?: string }
  | { readonly heading: string };

export interface ChatView {
  readonly title: string;
  /** Names the view and its filters. */
  readonly details?: string;
  readonly rows: readonly ChatRow[];
}

/** Discord's limit, counted in UTF-16 code units, which is the stricter reading. */
const MAX_PART_LENGTH = 2_000;
/** A title, details, a heading, a row and its note fit one part, whatever their graphemes hold. */
const MAX_LINE_LENGTH = 380;
const LONGEST_PART_LABEL = '9999/9999';

function formatLine(text: string): string {
  return escapeChatText(text)
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

/** The lines that stay in one part: a row with its note, after its heading if it is the first. */
function formatEntries(rows: readonly ChatRow[], options: ItemRowOptions): string[] {
  const entries: string[] = [];
  let headingLines: string[] = [];
  for (const row of rows) {
    if ('heading' in row) {
      headingLines = [ANNOTATION_MARKER + row.heading];
    } else if ('task' in row || row.amount > 0) {
      const line =
        'task' in row
          ? `${ANNOTATION_MARKER}[ ] ${row.task}`
          : formatItemRow(row.itemId, row.amount, options, row.label);
      const noteLines = row.note ? [`  ${ANNOTATION_MARKER}${row.note}`] : [];
      entries.push([...headingLines, line, ...noteLines].map(formatLine).join('\n'));
      headingLines = [];
    }
  }
  return entries;
}

function formatPart({ title, details }: ChatView, partLabel: string, entries: string[]): string {
  const caption = [formatLine(details ?? ''), partLabel].filter(Boolean).join(' · ');
  const captionLines = caption === '' ? [] : [ANNOTATION_MARKER + caption];
  return [CODE_FENCE, formatLine(`# ${title}`), ...captionLines, ...entries, CODE_FENCE].join('\n');
}

/** The view as chat messages. Each is a code block, in which no markup applies. */
export function writeChatParts(view: ChatView, options: ItemRowOptions): string[] {
  const capacity = MAX_PART_LENGTH - formatPart(view, LONGEST_PART_LABEL, []).length;
  const parts: string[][] = [];
  let freeLength = 0;
  for (const entry of formatEntries(view.rows, options)) {
    if (entry.length + 1 > freeLength) {
      parts.push([]);
      freeLength = capacity;
    }
    parts.at(-1)?.push(entry);
    freeLength -= entry.length + 1;
  }
  return parts.map((entries, index) =>
    formatPart(view, parts.length > 1 ? `${index + 1}/${parts.length}` : '', entries),
  );
}
