import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { registerAppLinkRoutes } from './app-links.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

const app = fastify();
registerAppLinkRoutes(app, {
  appleTeamId: 'TEAM123456',
  appIdentifier: 'com.example.planner',
  androidFingerprints: [FINGERPRINT],
});

test('iOS is told to open invite links, and no other path, in the app', async () => {
  const response = await app.inject('/.well-known/apple-app-site-association');

  expect(response.headers['content-type']).toMatch(/^application\/json/);
  expect(response.json().applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.example.planner'], components: [{ '/': '/join/*' }] },
  ]);
});

test('Android is told the package and its signing certificate', async () => {
  const response = await app.inject('/.well-known/assetlinks.json');

  expect(response.json()).toMatchObject([
    { target: { package_name: 'com.example.planner', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
