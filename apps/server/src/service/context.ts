import type { AppleClient } from '../auth/apple-client.ts';
import type { TokenCodec } from '../auth/token-codec.ts';
import type { ServiceLimits } from './limits.ts';
import type { Store } from './store.ts';

export interface WorldNotification {
  worldId: string;
  cursor: string;
  /** The accounts to notify. */
  userIds: string[];
}

/** At least one session of the account has ended. */
interface SignOutNotification {
  signedOutUserId: string;
}

export type Notification = WorldNotification | SignOutNotification;

/** Everything outside the service that the service uses. */
export interface ServiceContext {
  store: Store;
  apple: AppleClient;
  tokens: TokenCodec;
  limits: ServiceLimits;
  /** Called after a commit. It must not throw, and may lose the notification. */
  publishNotification(notification: Notification): void;
  /** Whether the web app is served from `origin`. */
  isWebOrigin(origin: string): boolean;
  getTime(): number;
  getRandomBytes(length: number): Uint8Array;
}

export function createRandomToken(context: ServiceContext, byteCount = 32): string {
  return Buffer.from(context.getRandomBytes(byteCount)).toString('base64url');
}
