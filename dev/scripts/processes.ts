import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';

export type Environment = Record<string, string>;

/** Runs a shell command and returns its output. A failure's message includes its standard error. */
export async function runCommand(command: string, environment: Environment = {}): Promise<string> {
  const { stdout } = await promisify(exec)(command, {
    env: { ...process.env, ...environment },
    maxBuffer: 2 ** 28,
  });
  return stdout;
}

export interface ManagedProcess {
  /** Resolves with the exit code. */
  exit: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a command in its own process group, which is killed at the latest when this process exits. */
export function startProcess(
  command: string,
  commandArguments: string[],
  environment: Environment = {},
): ManagedProcess {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 2, 2],
    detached: true,
  });
  const exit = once(child, 'exit').then(([code]) => code as number | null);

  function signalGroup(signal: NodeJS.Signals): void {
    if (child.pid && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, signal);
    }
  }
  const killGroup = (): void => signalGroup('SIGKILL');
  process.on('exit', killGroup);

  return {
    exit,
    async stop(signal = 'SIGTERM') {
      signalGroup(signal);
      const timer = setTimeout(killGroup, 5000);
      await exit;
      clearTimeout(timer);
      process.off('exit', killGroup);
    },
  };
}

/** Runs a script's main function. Exits with its code, or with 1 and the error's message. */
export function runScript(main: () => Promise<number>): void {
  // Exiting, rather than dying of the signal, runs the exit handlers that kill child processes.
  process
    .on('SIGINT', () => process.exit(130))
    .on('SIGTERM', () => process.exit(143))
    .on('SIGHUP', () => process.exit(129));
  main().then(process.exit, (error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}

/** Binds port on loopback, releases it and returns its number. Port 0 picks any free one. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function requireFreePort(port: number, variableName: string): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is in use. Stop what uses it, or set ${variableName}.`);
  });
}
