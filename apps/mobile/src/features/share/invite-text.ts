import { parseText } from '@village-planner/domain/validation';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@village-planner/domain/wire';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const CODE_IN_LINK = /join\/([\w-]+)/;
/** A quoted world name, a link or a link's fragment, any of which can resemble a code. */
const NAME_OR_LINK = /“[^”]*”?|«[^»]*»?|(?:https?|villageplanner):\S*|#world=\S*/g;
const GROUPED_CODE = /\b[0-9a-z]{4}[-\u2010-\u2015][0-9a-z]{4}\b/gi;
const UNGROUPED_CODE = /\b[0-9A-Z]{8}\b/g;
const FRAGMENT_IN_LINK = /#(world=\S*)/;

/** What a link claims about its invitation. Anyone can edit it, and the server never sees it. */
export interface InvitationDetails {
  worldName: string;
  senderName: string | null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function getJoinPath(code: string): string {
  return `join/${code}`;
}

/** The names travel in the fragment, which no browser sends to a server. */
export function formatInviteFragment({ worldName, senderName }: InvitationDetails): string {
  return new URLSearchParams({
    world: worldName,
    ...(senderName && { from: senderName }),
  }).toString();
}

function parseName(value: string | null): string | null {
  const result = parseText('name', value ?? '');
  return result.ok ? result.value : null;
}

/** Returns null unless `fragment` has a valid world name. */
export function parseInviteFragment(fragment: string): InvitationDetails | null {
  const parameters = new URLSearchParams(fragment);
  const worldName = parseName(parameters.get('world'));
  return worldName === null ? null : { worldName, senderName: parseName(parameters.get('from')) };
}

export function extractInvitationDetails(input: string): InvitationDetails | null {
  return parseInviteFragment(FRAGMENT_IN_LINK.exec(input)?.[1] ?? '');
}

/** Reads a typed code, or any part of an invitation that holds one. Returns null if there is none. */
export function extractInviteCode(input: string): string | null {
  const text = input.replace(NAME_OR_LINK, ' ');
  const candidates = [
    CODE_IN_LINK.exec(input)?.[1],
    input,
    // The code comes after the world's name.
    text.match(GROUPED_CODE)?.at(-1),
    text.match(UNGROUPED_CODE)?.at(-1),
  ];
  return candidates.map((candidate) => parseInviteCode(candidate ?? '')).find(Boolean) ?? null;
}
