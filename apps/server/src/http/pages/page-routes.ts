import { uuidSchema } from '@village-planner/domain/validation';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../../service/api-error.ts';
import { PAGE_NAMES, type Language } from './page-texts.ts';
import { renderPage } from './render-page.ts';

const pageQuerySchema = type({
  'lang?': '"en" | "es"',
  'world?': uuidSchema,
  'member?': uuidSchema,
  '+': 'delete',
});

function getBrowserLanguage(request: FastifyRequest): Language {
  return /^es\b/i.test(request.headers['accept-language'] ?? '') ? 'es' : 'en';
}

/** The pages that the stores require. They need no JavaScript, no sign-in and no web app. */
export function registerPageRoutes(app: FastifyInstance, supportEmail: string | undefined): void {
  for (const name of PAGE_NAMES) {
    app.get(`/${name}`, (request, reply) => {
      const query = pageQuerySchema(request.query);
      if (query instanceof type.errors) {
        throw new ApiError('INVALID_REQUEST', 'lang must be en or es, and world and member UUIDs.');
      }
      const { lang: language = getBrowserLanguage(request), ...reportedIds } = query;
      return reply
        .type('text/html; charset=utf-8')
        .header('Cache-Control', 'no-cache')
        .send(renderPage({ name, language, supportEmail, reportedIds }));
    });
  }
}
