import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { AppleCredential } from '@village-planner/domain/wire';
import { AppleClient } from '@village-planner/server/auth/apple-client.ts';
import { fastify } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { renderFormPostPage, renderNamePage } from './apple-stand-in-pages.ts';

export const STAND_IN_CLIENT = {
  teamId: 'DEVTEAM000',
  keyId: 'DEVKEY0000',
  bundleId: 'test.villageplanner.app',
  servicesId: 'test.villageplanner.web',
};

const SIGNING_KEY_ID = 'stand-in';
const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

type Form = Record<string, string | undefined>;

interface Authorization {
  subject: string;
  clientId: string;
  redirectUri?: string;
}

interface AccountEvent {
  type: string;
  time: number;
  /** As in Apple's documentation, or as developers report receiving it. */
  format: 'documented' | 'observed';
}

export function getStandInSubject(name: string): string {
  return `stand-in.${name.trim().toLowerCase()}`;
}

async function hasValidClientSecret({ client_id, client_secret = '' }: Form, origin: string) {
  try {
    const { protectedHeader } = await jwtVerify(client_secret, teamKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: STAND_IN_CLIENT.teamId,
      audience: origin,
      subject: client_id,
      requiredClaims: ['iat', 'exp'],
    });
    return protectedHeader.kid === STAND_IN_CLIENT.keyId;
  } catch {
    return false;
  }
}

/**
 * Stands in for appleid.apple.com: its key set, sign-in page, code exchange, revocation and
 * notifications. The server's real `AppleClient` talks to it, and verifies its tokens.
 */
export class AppleStandIn {
  readonly revokedRefreshTokens: string[] = [];
  /** False simulates an outage. */
  isAvailable = true;
  private origin = 'https://apple-stand-in.invalid';
  private readonly app = fastify({ forceCloseConnections: true });
  private readonly authorizationsByCode = new Map<string, Authorization>();
  /** Apple sends the name only on the first authorization, and again after a revocation. */
  private readonly authorizedSubjects = new Set<string>();

  constructor() {
    this.app.register(formBody);
    this.registerBrowserRoutes();
    this.registerRestRoutes();
  }

  /** Makes the sign-in page reachable by a browser. Call it before `createClient`. */
  async listen(host: string, publicHostname: string): Promise<void> {
    const { port } = new URL(await this.app.listen({ host, port: 0 }));
    this.origin = `http://${publicHostname}:${port}`;
  }

  close(): Promise<void> {
    return this.app.close();
  }

  createClient(getPublicOrigin: () => string): AppleClient {
    return new AppleClient({
      ...STAND_IN_CLIENT,
      origin: this.origin,
      fetch: (url, init) => this.injectRequest(new Request(url, init)),
      privateKey: teamKeys.privateKey,
      encryptionSecret: 'development',
      getPublicOrigin,
    });
  }

  signIdentityToken(claims: JWTPayload): Promise<string> {
    return this.signToken({ exp: Math.floor(Date.now() / 1000) + 600, ...claims });
  }

  /** Returns the `payload` that Apple posts to the server when the account of `name` changes. */
  createNotification(name: string, { type, time, format }: AccountEvent): Promise<string> {
    const event = { type, sub: getStandInSubject(name) };
    const events =
      format === 'documented'
        ? { ...event, event_time: Math.floor(time / 1000) }
        : JSON.stringify({ ...event, event_time: time });
    return this.signToken({ aud: STAND_IN_CLIENT.bundleId, jti: randomUUID(), events });
  }

  /** Returns the credential that Apple issues to `name`. The default client is the native flow's. */
  async createCredential(
    name: string,
    nonce: string | undefined,
    client: Omit<Authorization, 'subject'> = { clientId: STAND_IN_CLIENT.bundleId },
  ): Promise<AppleCredential> {
    const subject = getStandInSubject(name);
    const isFirstAuthorization = !this.authorizedSubjects.has(subject);
    this.authorizedSubjects.add(subject);
    const authorizationCode = randomUUID();
    this.authorizationsByCode.set(authorizationCode, { subject, ...client });
    return {
      identityToken: await this.signIdentityToken({ sub: subject, aud: client.clientId, nonce }),
      authorizationCode,
      ...(isFirstAuthorization && { fullName: name }),
    };
  }

  private signToken(claims: JWTPayload): Promise<string> {
    return new SignJWT({ iss: this.origin, iat: Math.floor(Date.now() / 1000), ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey);
  }

  private async injectRequest(request: Request): Promise<Response> {
    if (!this.isAvailable) return new Response('Service Unavailable', { status: 503 });
    const response = await this.app.inject({
      method: request.method === 'POST' ? 'POST' : 'GET',
      url: new URL(request.url).pathname,
      headers: Object.fromEntries(request.headers),
      payload: await request.text(),
    });
    return new Response(response.body, { status: response.statusCode });
  }

  private async createCallbackFields(form: Form): Promise<Record<string, string>> {
    const { name = '', state = '', client_id: clientId = '', redirect_uri: redirectUri } = form;
    if (form.cancel) return { state, error: 'user_cancelled_authorize' };
    const credential = await this.createCredential(name, form.nonce, { clientId, redirectUri });
    const user = JSON.stringify({ name: { firstName: credential.fullName, lastName: '' } });
    return {
      state,
      code: credential.authorizationCode,
      id_token: credential.identityToken,
      ...(credential.fullName !== undefined && { user }),
    };
  }

  private registerBrowserRoutes(): void {
    this.app.get<{ Querystring: Record<string, string> }>('/auth/authorize', (request, reply) =>
      reply.type('text/html').send(renderNamePage(request.query)),
    );
    this.app.post<{ Body: Form }>('/auth/authorize', async ({ body }, reply) => {
      const fields = await this.createCallbackFields(body);
      return reply.type('text/html').send(renderFormPostPage(body.redirect_uri ?? '', fields));
    });
  }

  private registerRestRoutes(): void {
    const publicKey = signingKeys.publicKey.export({ format: 'jwk' });
    this.app.get('/auth/keys', () => ({
      keys: [{ ...publicKey, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }],
    }));

    this.app.post<{ Body: Form }>('/auth/token', async ({ body }, reply) => {
      if (!(await hasValidClientSecret(body, this.origin))) {
        return reply.code(400).send({ error: 'invalid_client' });
      }
      const { code = '' } = body;
      const authorization = this.authorizationsByCode.get(code);
      this.authorizationsByCode.delete(code);
      if (
        !authorization ||
        body.grant_type !== 'authorization_code' ||
        body.client_id !== authorization.clientId ||
        body.redirect_uri !== authorization.redirectUri
      ) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      const { subject, clientId } = authorization;
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: `refresh.${subject}`,
        id_token: await this.signIdentityToken({ sub: subject, aud: clientId }),
      };
    });

    this.app.post<{ Body: Form }>('/auth/revoke', async ({ body }, reply) => {
      if (!(await hasValidClientSecret(body, this.origin))) {
        return reply.code(400).send({ error: 'invalid_client' });
      }
      const { token = '' } = body;
      this.revokedRefreshTokens.push(token);
      this.authorizedSubjects.delete(token.replace(/^refresh\./, ''));
      return reply.send();
    });
  }
}
