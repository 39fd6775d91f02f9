/** Text that is copied with a list and says nothing about it. Every repetition is bounded. */
const IRRELEVANT_PATTERNS = [
  // The header of a Discord message: "Ana — Today at 8:14 PM".
  /^.{1,40} — (?:(?:today|yesterday|hoy|ayer) [a-z ]{2,6}|[\d/.-]{6,10},? )?\d\d?:\d\d(?:\s[AP]M)?$/gim,
  // A Discord server's own emoji.
  /<a?:\w{1,32}:\d{1,20}>/g,
  // The alternative text of a wiki's icon, which runs into the name after it.
  /^(?:Block|Item)Sprite .{1,160} linking to .{1,40}?[a-z)](?=[A-Z])/gm,
  // Create's checklist repeats each amount in stacks: "x70 | 1▤ +6".
  /\| \d{1,6}▤ \+\d\d?/g,
];

/** A video's chapters start at 0:00. Without that line, "2:10 stone" may be an amount. */
const FIRST_CHAPTER_PATTERN = /^0?0:00 /m;
const CHAPTER_PATTERN = /^\d\d?(?::\d\d){1,2} .*/gm;

export function removeIrrelevantText(text: string): string {
  const content = IRRELEVANT_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), text);
  return FIRST_CHAPTER_PATTERN.test(content) ? content.replace(CHAPTER_PATTERN, '') : content;
}
