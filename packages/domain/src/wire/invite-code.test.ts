import { expect, test } from 'vitest';
import { encodeInviteCode, parseInviteCode } from './invite-code.ts';

test.each([
  'AB01CD1Z',
  'ab01cd1z',
  ' AB01 CD1Z\n',
  'AB01-CD1Z',
  'AB01–CD1Z',
  'ABOICDlZ',
  '\u200eAB01\u00a0CD1Z',
])('parseInviteCode reads %j as AB01CD1Z', (input) => {
  expect(parseInviteCode(input)).toBe('AB01CD1Z');
});

test.each(['', 'AB01CD1', 'AB01CD1Z9', 'AB01CD1U', 'AB01CD1\u0000'])(
  'parseInviteCode rejects %j',
  (input) => {
    expect(parseInviteCode(input)).toBeNull();
  },
);

test('every byte value encodes to a canonical code', () => {
  const codes = Array.from({ length: 256 }, (_, byte) =>
    encodeInviteCode(new Uint8Array(8).fill(byte)),
  );

  expect(codes.map(parseInviteCode)).toEqual(codes);
  expect(new Set(codes).size).toBe(32);
});
