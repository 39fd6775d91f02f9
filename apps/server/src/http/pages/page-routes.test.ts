import { randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { describe, expect, test } from 'vitest';
import { sendErrorResponse } from '../error-handler.ts';
import { registerPageRoutes } from './page-routes.ts';

function createPageServer(supportEmail) {
  const server = fastify().setErrorHandler(sendErrorResponse);
  registerPageRoutes(server, supportEmail);
  return server;
}

const app = createPageServer('help@planner.example');

describe.each([
  ['/privacy', 'Privacy policy', 'Política de privacidad'],
  ['/terms', 'Terms of use', 'Condiciones de uso'],
  ['/delete-account', 'Delete your account', 'Eliminar tu cuenta'],
  ['/support', 'Help and reports', 'Ayuda y denuncias'],
])('%s', (path, englishTitle, spanishTitle) => {
  const headers = { 'accept-language': 'es-MX,es;q=0.9' };

  test("follows the browser's language", async () => {
    expect((await app.inject({ url: path, headers })).body).toContain(`<h1>${spanishTitle}</h1>`);
  });

  test('prefers the language that the link names', async () => {
    const { body } = await app.inject({ url: `${path}?lang=en`, headers });

    expect(body).toContain(`<h1>${englishTitle}</h1>`);
  });

  test('links to the support address', async () => {
    expect((await app.inject(path)).body).toContain('href="mailto:help@planner.example"');
  });
});

test("a report's message names the world and the member", async () => {
  const [world, member] = [randomUUID(), randomUUID()];

  const { body } = await app.inject({ url: '/support', query: { world, member } });

  expect(body).toContain(`body=world%20${world}%0D%0Amember%20${member}"`);
});

test('a reference that is not an id is refused', async () => {
  const response = await app.inject({ url: '/support', query: { world: '<b>' } });

  expect(response.statusCode).toBe(400);
});

test('an unknown parameter does not reach the page', async () => {
  const { body } = await app.inject({ url: '/support', query: { source: 'newsletter' } });

  expect(body).toContain('Help and reports');
  expect(body).not.toContain('newsletter');
});

test('without a support address, the page says whom to ask', async () => {
  const { body } = await createPageServer(undefined).inject('/support');

  expect(body).toContain('Ask whoever runs this server');
});
