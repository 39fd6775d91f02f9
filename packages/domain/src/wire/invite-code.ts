/** Crockford's base32 alphabet, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const INVITE_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** White space, dashes, and the invisible characters that chat apps add to copied text. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u2060\u2212_-]/g;

/** Encodes `INVITE_CODE_LENGTH` random bytes. 256 is a multiple of 32, so there is no bias. */
export function encodeInviteCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Returns the canonical form of a typed or pasted code, or null if `input` cannot be a code. */
export function parseInviteCode(input: string): string | null {
  const code = input.replace(SEPARATORS, '').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}
