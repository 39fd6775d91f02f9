import { type } from 'arktype';
import { nameSchema, timestampSchema, uuidSchema } from '../validation/fields.ts';

/** A token, code or URL: printable ASCII with no spaces. */
export const tokenSchema = type.string.matching(/^[!-~]{1,4096}$/);

export const accountSchema = type({
  /** The same for every sign-in with one Apple ID, until the account is deleted. */
  userId: uuidSchema,
  /** Empty until Apple or the player supplies a name. */
  displayName: nameSchema.or('""'),
});
export type Account = typeof accountSchema.infer;

export const sessionSchema = type({
  account: accountSchema,
  accessToken: tokenSchema,
  accessTokenLifetimeSeconds: 'number',
  /** Replaces the previous refresh token, which stays valid until this one is used. */
  refreshToken: tokenSchema,
});
export type Session = typeof sessionSchema.infer;

export const appleCredentialSchema = type({
  identityToken: tokenSchema,
  authorizationCode: tokenSchema,
  /** As Apple gave it. The server shortens it, and uses it only for an account with no name. */
  'fullName?': 'string <= 1000',
});
export type AppleCredential = typeof appleCredentialSchema.infer;

export const browserSignInSchema = type({
  authorizationUrl: 'string',
  /** Stays in the app. The one-time code in the return URL is valid only together with it. */
  verifier: tokenSchema,
});
export type BrowserSignIn = typeof browserSignInSchema.infer;

export const inviteSchema = type({
  code: 'string',
  worldId: uuidSchema,
  createdBy: uuidSchema,
  expiresAt: timestampSchema,
  revoked: 'boolean',
});
export type Invite = typeof inviteSchema.infer;
