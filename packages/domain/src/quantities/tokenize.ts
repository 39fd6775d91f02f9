export interface Token {
  readonly kind: 'number' | 'word' | 'symbol';
  /** Lowercase and without accents. A number keeps its separators. */
  readonly text: string;
  /** Offsets in the source text. */
  readonly start: number;
  readonly end: number;
}

// The first character decides the alternative, so matching never backtracks far.
const TOKEN_PATTERN =
  /([\d０-９]+(?:[.,'’][\d０-９]+){0,4}(?:[eE]\+\d+)?)|(\p{L}[\p{L}\p{M}]*)|[^\s\p{Cf}\p{M}]/gu;
const ASCII_PATTERN = /^[ -~]*$/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  return ASCII_PATTERN.test(text)
    ? lowercaseText
    : lowercaseText.normalize('NFKD').replace(ACCENT_PATTERN, '');
}

/** Splits "3st+12" into `3`, `st`, `+` and `12`. Whitespace yields no token. */
export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    kind: match[1] ? 'number' : match[2] ? 'word' : 'symbol',
    text: foldText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Empty outside `tokens`. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Whether the token at `index` follows the previous one with no whitespace. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index]?.start === tokens[index - 1]?.end;
}
