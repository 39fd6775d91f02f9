import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { APPLE_CALLBACK_PATH } from '../auth/apple-client.ts';
import type { ServiceContext } from '../service/context.ts';
import { acceptAppleCallback, appleCallbackSchema } from '../service/sign-in.ts';

/** Without a valid `state`, neither the app's return URL nor its language is known. */
const FAILURE_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Village Planner</title>
<main style="font: 17px/1.4 system-ui; max-width: 28rem; margin: 3rem auto; padding: 0 1rem">
  <h1>Village Planner</h1>
  <p>This sign-in could not be finished. Go back to the app and try again.</p>
  <p lang="es">No se pudo completar el inicio de sesión. Vuelve a la app e inténtalo de nuevo.</p>
</main>
</html>`;

/** A plugin of its own, so that no other route accepts a cross-site form. */
export async function registerAppleCallbackRoute(
  app: FastifyInstance,
  { context }: { context: ServiceContext },
): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler((error, request, reply) => {
    request.log.warn({ err: error }, 'Apple callback was rejected.');
    reply.code(400).type('text/html; charset=utf-8').send(FAILURE_PAGE);
  });
  app.post(APPLE_CALLBACK_PATH, async (request, reply) => {
    const callback = appleCallbackSchema.assert(request.body);
    const { redirectUrl, error } = await acceptAppleCallback(context, callback);
    if (error) request.log.warn({ err: error }, 'Browser sign-in failed.');
    return reply.redirect(redirectUrl, 303);
  });
}
