const ZERO_WIDTH_SPACE = '\u200b';

export const CODE_FENCE = '```';
/** Starts a line that is not a material. Its invisible character tells it from a typed bullet. */
export const ANNOTATION_MARKER = `»${ZERO_WIDTH_SPACE} `;

/** The first character of a mention or a code fence, a link's colon, or the dot of an invite. */
const TRIGGER_PATTERN = /[@`<]|:(?=\/\/)|\.(?=[a-z]+\/)/gi;
const OWN_TEXT_PATTERN = /^(```\r?\n)?# .+\r?\n(»\u200b |- .+: \d)/;
/** The title and the line after it end within this many characters. */
const MAX_START_LENGTH = 1_000;

/** Inserts an invisible character wherever a chat would find a mention, a link or a code fence. */
export function escapeChatText(text: string): string {
  return text.replace(TRIGGER_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}

/** Whether `text` starts as `writeListText` or `writeChatParts` start. */
export function isOwnText(text: string): boolean {
  return OWN_TEXT_PATTERN.test(text.trimStart().slice(0, MAX_START_LENGTH));
}

/** Reduces chat parts to their first title and their materials. Other text only loses escapes. */
export function removeChatFormatting(text: string): string {
  if (!text.includes(ANNOTATION_MARKER)) return text.replaceAll(ZERO_WIDTH_SPACE, '');
  const lines = text.split(/\r?\n/);
  const titleIndex = lines.findIndex((line) => line.startsWith('# '));
  return lines
    .filter((line, index) => index === titleIndex || line !== lines[titleIndex])
    .filter((line) => !line.trimStart().startsWith(ANNOTATION_MARKER) && !/^`+$/.test(line))
    .join('\n')
    .replaceAll(ZERO_WIDTH_SPACE, '');
}
