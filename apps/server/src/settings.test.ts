import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { DEV_SESSION_SECRET } from '../../../dev/server/dev-backend.ts';
import { createServerEnvironment, SERVER_ENTRY_PATH } from '../../../dev/server/server-process.ts';
import { readSettings } from './settings.ts';

const { NODE_ENV, PORT, ...REQUIRED_SETTINGS } = createServerEnvironment(
  'postgres://database.invalid/app',
);

test('by default the server listens on loopback and trusts only a local proxy', () => {
  expect(readSettings(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: ['127.0.0.1', '::1'],
    WEB_ORIGINS: [],
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('%s has no default', (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`Set ${name} to`);
});

test.each([
  ['SESSION_SECRET', DEV_SESSION_SECRET],
  ['SESSION_SECRET', 'a'.repeat(64)],
  ['SESSION_SECRET', 'change-me-123'.repeat(3)],
  ['PUBLIC_URL', 'http://village-planner.invalid'],
  ['PUBLIC_URL', 'https://village-planner.invalid/app'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['WEB_ORIGINS', '*'],
  ['SUPPORT_EMAIL', 'Help <help@planner.example>'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to .*$`),
  );
});

test('the two secrets must differ', () => {
  const environment = { ...REQUIRED_SETTINGS, ENCRYPTION_SECRET: REQUIRED_SETTINGS.SESSION_SECRET };

  expect(() => readSettings(environment)).toThrow('different from SESSION_SECRET');
});

test('a trailing slash in PUBLIC_URL is dropped', () => {
  const settings = readSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://App.invalid/' });

  expect(settings.PUBLIC_URL).toBe('https://app.invalid');
});

test('the private key may be written on one line', () => {
  const APPLE_PRIVATE_KEY = REQUIRED_SETTINGS.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

  const key = readSettings({ ...REQUIRED_SETTINGS, APPLE_PRIVATE_KEY }).APPLE_PRIVATE_KEY;

  expect(key.equals(readSettings(REQUIRED_SETTINGS).APPLE_PRIVATE_KEY)).toBe(true);
});

test('the server exits with the name of a weak setting, and without its value', () => {
  const env = { ...REQUIRED_SETTINGS, SESSION_SECRET: 'weak' };

  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
    env,
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('Set SESSION_SECRET to at least 32 random characters');
  expect(stderr).not.toContain('weak');
});
