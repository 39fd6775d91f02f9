import { INVITE_CODE_LENGTH, parseInviteCode } from '@village-planner/domain/wire';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const CODE_IN_LINK = /\/join\/([\w-]+)/;

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function getJoinPath(code: string): string {
  return `join/${code}`;
}

/** Reads a typed code, a pasted link or a whole pasted invitation. Returns null if there is none. */
export function extractInviteCode(input: string): string | null {
  return parseInviteCode(CODE_IN_LINK.exec(input)?.[1] ?? input);
}
