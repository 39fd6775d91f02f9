import { createPrivateKey, type KeyObject } from 'node:crypto';
import { isIP } from 'node:net';
import { type } from 'arktype';
import { DEFAULT_POOL_SIZE } from './postgres/postgres-storage.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const SECRET_REQUIREMENT = `at least ${MIN_SECRET_LENGTH} random characters (openssl rand -base64 32)`;

const REQUIREMENTS: Record<keyof Settings, string> = {
  DATABASE_URL: 'a postgres:// URL',
  PUBLIC_URL: 'the https:// origin of this server, with no path',
  SESSION_SECRET: SECRET_REQUIREMENT,
  ENCRYPTION_SECRET: `${SECRET_REQUIREMENT}, different from SESSION_SECRET`,
  APPLE_TEAM_ID: '10 capital letters or digits',
  APPLE_KEY_ID: '10 capital letters or digits',
  APPLE_PRIVATE_KEY: 'the content of the .p8 file, a P-256 key in PEM format',
  APPLE_BUNDLE_ID: 'a reverse-DNS identifier',
  APPLE_SERVICES_ID: 'a reverse-DNS identifier',
  SUPPORT_EMAIL: 'an email address',
  ANDROID_CERT_FINGERPRINTS:
    'comma-separated SHA-256 fingerprints, each 32 hex pairs joined by colons',
  HOST: 'an address to listen on',
  PORT: 'an integer from 0 to 65535',
  TRUSTED_PROXIES: 'comma-separated IP addresses or CIDR ranges',
  WEB_ORIGINS: 'comma-separated https:// origins',
  DATABASE_POOL_SIZE: 'an integer from 1 to 1000',
  LOG_LEVEL: 'one of debug, info, warn, error and silent',
};

function isStrongSecret(secret: string): boolean {
  const isRepetition = /^(.+?)\1+$/.test(secret);
  const hasVariety = new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS;
  return secret.length >= MIN_SECRET_LENGTH && hasVariety && !isRepetition;
}

function parseHttpsOrigin(text: string): string {
  const url = new URL(text);
  if (url.href !== `https://${url.host}/`) throw new Error('text is not an https origin.');
  return url.origin;
}

function parsePrivateKey(text: string): KeyObject {
  // Many hosts accept only one-line values, in which a line break is written \n.
  const key = createPrivateKey(text.replaceAll('\\n', '\n'));
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('key is not P-256.');
  return key;
}

function parseAddressRange(text: string): string {
  if (isIP(text.replace(/\/\d{1,3}$/, '')) === 0) throw new Error('text is not an address range.');
  return text;
}

function parseFingerprint(text: string): string {
  if (!/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(text)) throw new Error('text is not a fingerprint.');
  return text.toUpperCase();
}

function createListSchema(parseItem: (text: string) => string) {
  return type.string.pipe.try((text) => (text.match(/[^,\s]+/g) ?? []).map(parseItem));
}

const secretSchema = type.string.narrow(isStrongSecret);
const appleIdSchema = type(/^[A-Z0-9]{10}$/);
const clientIdSchema = type(/^[\w-]+(\.[\w-]+)+$/);

const settingsSchema = type({
  DATABASE_URL: /^postgres(ql)?:\/\//,
  PUBLIC_URL: type.string.pipe.try(parseHttpsOrigin),
  SESSION_SECRET: secretSchema,
  ENCRYPTION_SECRET: secretSchema,
  APPLE_TEAM_ID: appleIdSchema,
  APPLE_KEY_ID: appleIdSchema,
  APPLE_PRIVATE_KEY: type.string.pipe.try(parsePrivateKey),
  APPLE_BUNDLE_ID: clientIdSchema,
  APPLE_SERVICES_ID: clientIdSchema,
  'SUPPORT_EMAIL?': 'string.email',
  ANDROID_CERT_FINGERPRINTS: createListSchema(parseFingerprint).default(''),
  HOST: 'string = "127.0.0.1"',
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  TRUSTED_PROXIES: createListSchema(parseAddressRange).default('127.0.0.1,::1'),
  WEB_ORIGINS: createListSchema(parseHttpsOrigin).default(''),
  DATABASE_POOL_SIZE: type('string.integer.parse')
    .to('1 <= number <= 1000')
    .default(String(DEFAULT_POOL_SIZE)),
  LOG_LEVEL: '"debug" | "info" | "warn" | "error" | "silent" = "info"',
});

export type Settings = typeof settingsSchema.infer;

function createSettingsError(names: (keyof Settings)[]): Error {
  return new Error(names.map((name) => `Set ${name} to ${REQUIREMENTS[name]}.`).join('\n'));
}

/** Throws an error that names every missing or weak setting, and quotes no value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const names = Object.keys(REQUIREMENTS) as (keyof Settings)[];
  const entries = names.map((name) => [name, environment[name]?.trim()]);
  const settings = settingsSchema(Object.fromEntries(entries.filter(([, value]) => value)));
  if (settings instanceof type.errors) {
    const invalidNames = new Set(settings.issues.map((issue) => issue.path[0]));
    throw createSettingsError(names.filter((name) => invalidNames.has(name)));
  }
  if (settings.ENCRYPTION_SECRET === settings.SESSION_SECRET) {
    throw createSettingsError(['ENCRYPTION_SECRET']);
  }
  return settings;
}
