import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Endpoint } from '@/shared/platform/udp';

import type { FakeDeviceOptions, ReceivedWrite } from '../fake/FakeDevice';
import { getUnitCode } from '../fake/FakeObject';

export interface SimulatorOptions extends Omit<FakeDeviceOptions, 'address' | 'readMultiple'> {
  /** Puts the controller on network 2001 at MAC 12, behind a router that is device 4000. */
  isRouted?: boolean;
  isBbmd?: boolean;
  replyDelayMs?: number;
}

interface StagedChanges {
  /** With `priority` it fills or frees that slot. Without, it sets the present value. */
  value?: number | null;
  priority?: number;
  isFaulted?: boolean;
  isOutOfService?: boolean;
}

export interface Simulator {
  endpoint: Endpoint;
  /** `object` is such as "AI:1". */
  stage(object: string, changes: StagedChanges): Promise<void>;
  getPresentValue(object: string): Promise<number>;
  getActivity(): Promise<{ requestCount: number; writes: ReceivedWrite[] }>;
  stop(): Promise<void>;
}

/** Runs a script of this directory in the server's environment, which has BACpypes3. */
export function spawnPythonScript(fileName: string, scriptArguments: string[] = []) {
  const serverDirectory = path.join(__dirname, '../../../server');
  const command = ['run', '--project', serverDirectory, 'python', path.join(__dirname, fileName)];
  const child = spawn('uv', [...command, ...scriptArguments], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  async function readReply<Reply>(): Promise<Reply> {
    const line = await lines.next();
    if (line.done) {
      throw new Error(`${fileName} exited without a reply.`);
    }
    return JSON.parse(line.value);
  }
  return { child, readReply };
}

export async function startSimulator(options: SimulatorOptions): Promise<Simulator> {
  const { child, readReply } = spawnPythonScript('simulator.py');
  const exit = once(child, 'exit');
  function sendRequest<Reply>(request: object): Promise<Reply> {
    child.stdin.write(`${JSON.stringify(request)}\n`);
    return readReply();
  }

  const objects = options.objects.map(object => ({
    ...object,
    unitCode: getUnitCode(object.units),
  }));
  const { port } = await sendRequest<{ port: number }>({ ...options, objects });
  return {
    endpoint: { host: '127.0.0.1', port },
    stage: (object, changes) => sendRequest({ object, ...changes }),
    getPresentValue: async object =>
      (await sendRequest<{ presentValue: number }>({ object })).presentValue,
    getActivity: () => sendRequest({}),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
