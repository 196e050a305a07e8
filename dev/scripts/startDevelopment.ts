/** npm run dev: the server, the Celery worker, Metro and the browser preview, until Ctrl-C. */
import { mkdir } from 'node:fs/promises';

import { buildPreview } from '../preview/buildPreview';
import { servePreview } from '../preview/servePreview';
import { DEVELOPMENT_ENVIRONMENT, runManagementCommand, startServer, startWorker } from './backend';
import { requireFreePort, runScript, startProcess } from './processes';

const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

runScript(async () => {
  await requireFreePort(SERVER_PORT, 'SERVER_PORT');
  await requireFreePort(METRO_PORT, 'METRO_PORT');
  await requireFreePort(PREVIEW_PORT, 'PREVIEW_PORT');
  const serverUrl = `http://localhost:${SERVER_PORT}`;
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    PUBLIC_URL: serverUrl,
    PREVIEW_URL: previewUrl,
  };

  console.log('Preparing the database and demo data…');
  await runManagementCommand('prepare_database', environment);
  const logins = await runManagementCommand('load_demo_data', environment);

  console.log('Building the preview (a few minutes the first time)…');
  await mkdir('build', { recursive: true });
  const [server] = await Promise.all([
    startServer(SERVER_PORT, environment, ['--reload', '--reload-dir', 'server']),
    buildPreview(),
  ]);
  const worker = startWorker(environment, 'build');
  const metro = startProcess(
    'npx',
    [
      'react-native',
      'start',
      '--port',
      String(METRO_PORT),
      '--host',
      '127.0.0.1',
      '--no-interactive',
    ],
    {
      RINGOUT_SERVER_URL: process.env.RINGOUT_SERVER_URL ?? serverUrl,
    },
  );
  servePreview({ port: PREVIEW_PORT, serverUrl, prepare: buildPreview });

  console.log(`
Ringout is running. Ctrl-C stops it.

  App preview     ${previewUrl}   (a reload rebuilds it)
  Office portal   ${serverUrl}
  Django admin    ${serverUrl}/admin/
  Metro           http://localhost:${METRO_PORT}

Test logins:
${logins}`);
  return (await Promise.race([server.exit, worker.exit, metro.exit])) ?? 1;
});
