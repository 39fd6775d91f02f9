import { exportWebApp, serveWebApp } from '../../dev/web-export.ts';

export default async function startWebApp() {
  await exportWebApp();
  const server = await serveWebApp();
  process.env.E2E_BASE_URL = server.url;
  return server.close;
}
