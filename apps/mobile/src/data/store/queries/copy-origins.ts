import { defineWorldSetting } from './world-settings.ts';

/** Says which shared world a local world was made from, and for whom. */
export interface CopyOrigin {
  sharedWorldId: string;
  accountId: string;
  createdAt: number;
  /**
   * `unshared`: its only member stopped sharing it, so it is the world itself and not a copy.
   * `fallback`: saved when another account took over the replica. It is hidden, and becomes a `copy`
   * only if its account cannot sync the shared world again.
   */
  kind: 'copy' | 'unshared' | 'fallback';
  isAccountDeleted: boolean;
}

export const copyOrigins = defineWorldSetting<CopyOrigin | null>('copyOrigin', null);

/** `accountId` is null when nobody is signed in. */
export function isCopyVisible(origin: CopyOrigin, accountId: string | null): boolean {
  if (origin.kind === 'fallback') return false;
  if (accountId !== null) return accountId === origin.accountId;
  return origin.kind === 'unshared' || origin.isAccountDeleted;
}
