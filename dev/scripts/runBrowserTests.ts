/** Usage: runBrowserTests.ts [PATTERN] | --acceptance [NUMBER] | --screenshots [PATTERN] */
import { buildPreview } from '../preview/buildPreview';
import { servePreview } from '../preview/servePreview';
import { startTestBackend } from './backend';
import { findFreePort, runScript, startProcess } from './processes';

function getPlaywrightArguments([first, second]: string[]): string[] {
  if (first === '--acceptance') {
    return ['--project', 'tests', '--grep', `acceptance ${second ?? '\\d+'}:`];
  }
  const [project, pattern] =
    first === '--screenshots' ? ['screenshots-*', second] : ['tests', first];
  return ['--project', project, ...(pattern ? ['--grep', pattern] : [])];
}

runScript(async () => {
  const previewPort = await findFreePort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const [backend] = await Promise.all([
    startTestBackend({ PREVIEW_URL: previewUrl }),
    buildPreview(),
  ]);
  servePreview({ port: previewPort, serverUrl: backend.serverUrl });
  try {
    const playwrightArguments = [
      'playwright',
      'test',
      '--config',
      'e2e',
      ...getPlaywrightArguments(process.argv.slice(2)),
    ];
    const environment = {
      PREVIEW_URL: previewUrl,
      SERVER_URL: backend.serverUrl,
      EMAIL_URL: backend.environment.EMAIL_URL ?? '',
    };
    return (await startProcess('npx', playwrightArguments, environment).exit) ?? 1;
  } finally {
    await backend.stop();
  }
});
