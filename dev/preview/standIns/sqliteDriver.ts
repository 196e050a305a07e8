import type { SqliteDriver } from '@/shared/platform/sqlite';

const worker = new Worker('/sqliteWorker.js', { type: 'module' });

function callWorker(request: object): Promise<unknown[][]> {
  const channel = new MessageChannel();
  worker.postMessage(request, [channel.port2]);
  return new Promise((resolve, reject) => {
    channel.port1.onmessage = ({ data }) => {
      channel.port1.close();
      return data.error ? reject(new Error(data.error)) : resolve(data.rows);
    };
  });
}

/** Real SQLite in a worker, stored in the browser's origin-private file system. One tab at a time. */
export const sqliteDriver: SqliteDriver = {
  open: async fileName => ({
    execute: (statement, parameters) => callWorker({ fileName, statement, parameters }),
    close: async () => void (await callWorker({ fileName, isClosing: true })),
  }),
};
