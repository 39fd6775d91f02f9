import { errors, jwtVerify, SignJWT } from 'jose';

const ISSUER = 'village-planner';
const ALGORITHM = 'HS256';
const MAX_CACHED_TOKEN_COUNT = 10_000;

type TokenKind = 'access' | 'refresh';

export interface TokenClaims {
  userId: string;
  sessionId: string;
  generation: number;
  expiresAt: number;
}

export interface TokenCodec {
  signToken(kind: TokenKind, claims: TokenClaims): Promise<string>;
  /** Returns undefined for a token that is forged, expired or of another kind. */
  verifyToken(kind: TokenKind, token: string, now: number): Promise<TokenClaims | undefined>;
}

interface JwtClaims {
  sub: string;
  sid: string;
  gen: number;
  exp: number;
}

async function verifyJwt(key: CryptoKey, kind: TokenKind, token: string, now: number) {
  try {
    const { payload } = await jwtVerify<JwtClaims>(token, key, {
      algorithms: [ALGORITHM],
      issuer: ISSUER,
      audience: `${ISSUER}:${kind}`,
      requiredClaims: ['sub', 'sid', 'gen', 'exp'],
      currentDate: new Date(now),
    });
    const { sub, sid, gen, exp } = payload;
    return { userId: sub, sessionId: sid, generation: gen, expiresAt: exp * 1000 };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function createJwtCodec(secret: string): Promise<TokenCodec> {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A device sends one access token many times, and checking it costs a tenth of an exchange.
  const claimsByAccessToken = new Map<string, TokenClaims>();
  return {
    signToken: (kind, { userId, sessionId, generation, expiresAt }) =>
      new SignJWT({ sid: sessionId, gen: generation })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuer(ISSUER)
        .setAudience(`${ISSUER}:${kind}`)
        .setSubject(userId)
        .setExpirationTime(Math.floor(expiresAt / 1000))
        .sign(key),

    async verifyToken(kind, token, now) {
      if (kind === 'refresh') return verifyJwt(key, kind, token, now);
      const claims = claimsByAccessToken.get(token) ?? (await verifyJwt(key, kind, token, now));
      if (!claims || now >= claims.expiresAt) return undefined;
      if (claimsByAccessToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByAccessToken.clear();
      claimsByAccessToken.set(token, claims);
      return claims;
    },
  };
}
