/** Starts the real server and Celery worker with dev/server/dev_settings.py. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  findFreePort,
  runCommand,
  startProcess,
  type Environment,
  type ManagedProcess,
} from './processes';

const STARTUP_TIMEOUT_MS = 120_000;

export const DEVELOPMENT_ENVIRONMENT: Environment = {
  DJANGO_SETTINGS_MODULE: 'dev_settings',
  PYTHONPATH: [path.resolve('server'), path.resolve('dev/server')].join(path.delimiter),
};

export function runManagementCommand(command: string, environment: Environment): Promise<string> {
  return runCommand(`uv run --project server python server/manage.py ${command}`, environment);
}

export async function startServer(
  port: number,
  environment: Environment,
  extraArguments: string[] = [],
): Promise<ManagedProcess> {
  const uvicornArguments = [
    'config.asgi:application',
    '--port',
    String(port),
    '--log-level',
    'warning',
    // A Node client that blocks on SQLite past the default 5 s would reuse a closed connection.
    '--timeout-keep-alive',
    '120',
    ...extraArguments,
  ];
  const server = startProcess(
    'uv',
    ['run', '--project', 'server', 'uvicorn', ...uvicornArguments],
    environment,
  );
  let hasExited = false;
  void server.exit.then(() => (hasExited = true));

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited && Date.now() < deadline) {
    if ((await fetch(`http://127.0.0.1:${port}/api/health`).catch(() => null))?.ok) {
      return server;
    }
    await sleep(200);
  }
  throw new Error(`The server did not start on port ${port}.`);
}

export function startWorker(environment: Environment, stateDirectory: string): ManagedProcess {
  const beatArguments = ['--beat', '--schedule', path.join(stateDirectory, 'celerybeat')];
  const celeryArguments = [
    '--quiet',
    '--app',
    'config',
    'worker',
    '--concurrency',
    '2',
    '--loglevel',
    'warning',
    ...beatArguments,
  ];
  return startProcess('uv', ['run', '--project', 'server', 'celery', ...celeryArguments], {
    C_FORCE_ROOT: '1',
    ...environment,
  });
}

export interface TestBackend {
  serverUrl: string;
  environment: Environment;
  /** Stops the server and the worker, runs action, and starts them again. */
  runWhileStopped(action: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** Starts a backend with its own port, database, Redis keys and files. stop() deletes them. */
export async function startTestBackend(extraEnvironment: Environment = {}): Promise<TestBackend> {
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'ringout-'));
  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    TEST_INSTANCE_NAME: `ringout_test_${process.pid}_${port}`,
    MEDIA_ROOT: path.join(stateDirectory, 'media'),
    EMAIL_URL: `filemail:///${path.join(stateDirectory, 'mail')}`,
    PUBLIC_URL: serverUrl,
    ...extraEnvironment,
  };
  await runManagementCommand('prepare_database', environment);
  const startProcesses = async (): Promise<ManagedProcess[]> => [
    startWorker(environment, stateDirectory),
    await startServer(port, environment),
  ];
  let processes = await startProcesses();
  const stopProcesses = (): Promise<unknown> =>
    Promise.all(processes.map(child => child.stop('SIGKILL')));

  return {
    serverUrl,
    environment,
    async runWhileStopped(action) {
      await stopProcesses();
      await action();
      processes = await startProcesses();
    },
    async stop() {
      await stopProcesses();
      await runManagementCommand('drop_test_instance', environment);
      await rm(stateDirectory, { recursive: true, force: true });
    },
  };
}
