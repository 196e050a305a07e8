import { readFile } from 'node:fs/promises';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';

/** A project with one member on real SQLite, the real fonts, and files in a Map. */
export async function createReportContext() {
  const database = await openTestDatabase();
  await insertRow(database, 'projects', {
    id: PROJECT_ID,
    name: 'Tower A',
    siteName: 'Harbor Point',
    createdAt: '2026-03-01T12:00:00Z',
  });
  await insertRow(database, 'projectMembers', {
    userId: USER_ID,
    role: 'technician',
    displayName: 'José Ortiz',
    email: 'jose@example.com',
  });
  const files = new Map<string, Uint8Array>();
  const fileStore = {
    exists: async path => files.has(path),
    getUri: async path => `file:///${path}`,
    readBytes: async path => files.get(path),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    remove: async path => void files.delete(path),
    download: jest.fn(async ({ path }) => {
      files.set(path, new Uint8Array(1));
      return { status: 200 };
    }),
  };
  const bundledFonts = {
    readBytes: async fontName => Uint8Array.from(await readFile(`assets/fonts/${fontName}.ttf`)),
  };
  return {
    database,
    files,
    fileStore,
    services: { fileStore, bundledFonts },
    authorName: 'José Ortiz',
  };
}
