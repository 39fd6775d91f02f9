import { hkdfSync, type KeyObject } from 'node:crypto';
import { type } from 'arktype';
import {
  compactDecrypt,
  CompactEncrypt,
  createRemoteJWKSet,
  customFetch,
  errors,
  jwtVerify,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { ApiError } from '../service/api-error.ts';
import type { AppleGrant } from '../service/store.ts';

export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 30;
/** As seconds this is the year 5138, and as milliseconds 1973. */
const MAX_TIME_IN_SECONDS = 1e11;

interface AppleClientOptions {
  /** The issuer of identity tokens, and the origin of the key, token and revocation endpoints. */
  origin: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The client id of the native flow. */
  bundleId: string;
  /** The client id of the browser flow. */
  servicesId: string;
  encryptionSecret: string;
  /** The origin of this server, as browsers reach it. */
  getPublicOrigin(): string;
}

interface AppleIdentity {
  subject: string;
  clientId: string;
  nonce: string;
}

interface AppleEvent {
  type: string;
  subject: string;
  time: number;
}

const identityClaimsSchema = type({
  sub: 'string > 0',
  aud: 'string',
  exp: 'number',
  'nonce?': 'string',
});
// Apple documents an object with a time in seconds, and is known to send JSON with milliseconds.
const eventSchema = type({ type: 'string', sub: 'string > 0', event_time: 'number.integer' });
const eventClaimSchema = eventSchema.or(type('string.json.parse').to(eventSchema));
const tokenResponseSchema = type('string.json.parse').to({
  refresh_token: 'string',
  id_token: 'string',
});
const errorResponseSchema = type('string.json.parse').to({ error: /^[a-z_]{1,40}$/ });

function createUnavailableError(problem: string, cause?: unknown): ApiError {
  return new ApiError('UNAVAILABLE', `A request to Apple failed: ${problem}.`, { cause });
}

/** Apple's REST API for Sign in with Apple. Refresh tokens leave this class only encrypted. */
export class AppleClient {
  private readonly options: AppleClientOptions;
  private readonly remoteKeySet: JWTVerifyGetKey;
  private readonly encryptionKey: Uint8Array;

  constructor(options: AppleClientOptions) {
    this.options = options;
    this.remoteKeySet = createRemoteJWKSet(new URL('/auth/keys', options.origin), {
      timeoutDuration: REQUEST_TIMEOUT_MS,
      [customFetch]: options.fetch,
    });
    this.encryptionKey = new Uint8Array(
      hkdfSync('sha256', options.encryptionSecret, '', 'apple refresh token', 32),
    );
  }

  createAuthorizationUrl({ state, nonce }: { state: string; nonce: string }): string {
    const query = new URLSearchParams({
      client_id: this.options.servicesId,
      redirect_uri: this.getRedirectUri(),
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'name',
      state,
      nonce,
    });
    // Apple requires a space to be percent-encoded.
    return `${this.options.origin}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
  }

  /** The caller checks the nonce. */
  async verifyIdentityToken(identityToken: string): Promise<AppleIdentity> {
    const claims = await this.verifyToken(identityToken);
    if (!identityClaimsSchema.allows(claims)) {
      throw new ApiError('SIGN_IN_FAILED', 'The identity token is invalid or expired.');
    }
    return { subject: claims.sub, clientId: claims.aud, nonce: claims.nonce ?? '' };
  }

  /** Reads the `payload` of a server-to-server notification. */
  async verifyNotification(payload: string): Promise<AppleEvent> {
    const event = eventClaimSchema((await this.verifyToken(payload))?.events);
    if (event instanceof type.errors) {
      throw new ApiError('INVALID_REQUEST', 'body.payload is not a notification from Apple.');
    }
    const { event_time: time } = event;
    return {
      type: event.type,
      subject: event.sub,
      time: time < MAX_TIME_IN_SECONDS ? time * 1000 : time,
    };
  }

  async exchangeCode({ subject, clientId }: AppleIdentity, code: string): Promise<AppleGrant> {
    const responseText = await this.postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
      ...(clientId === this.options.servicesId && { redirect_uri: this.getRedirectUri() }),
    });
    if (responseText === undefined) {
      throw new ApiError('SIGN_IN_FAILED', 'The authorization code is invalid or expired.');
    }
    const tokens = tokenResponseSchema(responseText);
    if (tokens instanceof type.errors) throw createUnavailableError('unreadable token response');
    if ((await this.verifyIdentityToken(tokens.id_token)).subject !== subject) {
      throw new ApiError('SIGN_IN_FAILED', 'The authorization code belongs to another subject.');
    }
    const encryptedRefreshToken = await new CompactEncrypt(Buffer.from(tokens.refresh_token))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.encryptionKey);
    return { clientId, encryptedRefreshToken };
  }

  async revokeGrant({ clientId, encryptedRefreshToken }: AppleGrant): Promise<void> {
    let plaintext: Uint8Array;
    try {
      ({ plaintext } = await compactDecrypt(encryptedRefreshToken, this.encryptionKey));
    } catch (error) {
      // After a change of `encryptionSecret` the token is lost, which must not block a deletion.
      if (error instanceof errors.JWEDecryptionFailed) return;
      throw error;
    }
    await this.postForm('/auth/revoke', clientId, {
      token: Buffer.from(plaintext).toString(),
      token_type_hint: 'refresh_token',
    });
  }

  /** Returns undefined unless the signature, issuer, audience and any expiry are valid. */
  private async verifyToken(token: string): Promise<JWTPayload | undefined> {
    try {
      const { payload } = await jwtVerify(token, this.getSigningKey, {
        algorithms: ['RS256'],
        issuer: this.options.origin,
        audience: [this.options.bundleId, this.options.servicesId],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  private getRedirectUri(): string {
    return this.options.getPublicOrigin() + APPLE_CALLBACK_PATH;
  }

  /** Distinguishes a token with an unknown key from a key set that cannot be fetched. */
  private readonly getSigningKey: JWTVerifyGetKey = async (header, token) => {
    if (header.kid === undefined) throw new errors.JWKSNoMatchingKey();
    try {
      return await this.remoteKeySet(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      throw createUnavailableError('no key set', error);
    }
  };

  private createClientSecret(clientId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId })
      .setIssuer(this.options.teamId)
      .setAudience(this.options.origin)
      .setSubject(clientId)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.options.privateKey);
  }

  /** Returns the response body, or undefined if Apple answers `invalid_grant`. */
  private async postForm(path: string, clientId: string, fields: Record<string, string>) {
    const clientSecret = await this.createClientSecret(clientId);
    let response: Response;
    let text: string;
    try {
      response = await this.options.fetch(this.options.origin + path, {
        method: 'POST',
        body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      text = await response.text();
    } catch (error) {
      throw createUnavailableError(`no response from ${path}`, error);
    }
    if (response.ok) return text;
    const body = errorResponseSchema(text);
    const problem = body instanceof type.errors ? `status ${response.status}` : body.error;
    if (problem === 'invalid_grant') return undefined;
    throw createUnavailableError(`${problem} from ${path}`);
  }
}
