import { createThrowawayDatabase } from '../../dev/server/index.ts';
import { exportWebApp, serveWebApp } from '../../dev/web-export.ts';

/** Serves the web export from the real server, on a throwaway PostgreSQL database. */
export default async function startWebApp() {
  const database = await createThrowawayDatabase();
  try {
    await exportWebApp();
    const server = await serveWebApp(database.url);
    process.env.E2E_BASE_URL = server.url;
    process.env.E2E_DATABASE_URL = database.url;
    return async () => {
      await server.close();
      await database.drop();
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
