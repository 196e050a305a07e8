import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { Api } from '@/shared/api/Api';
import type { Database } from '@/shared/database/Database';
import { documents, type Document } from '@/shared/database/schema/documents';
import type { FileStore, FileTransfer } from '@/shared/platform/files';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { DocumentCache } from '../application/DocumentCache';
import { listCopiedDocuments } from '../infrastructure/documentRepository';
import { searchPages } from '../infrastructure/pageTextRepository';

const PAGES = [
  { number: 1, text: 'Mounting\nClip the controller to a DIN rail.' },
  { number: 2, text: 'Supply voltage\t24 VAC\nUse RS-485 cable.' },
];

let database: Database;
let cache: DocumentCache;
let storedPaths: Set<string>;
let download: jest.Mock<Promise<{ status: number }>, [FileTransfer]>;

function createDocument(fields: Partial<Document> = {}): Promise<Document> {
  return insertRow(database, 'documents', {
    title: 'FC-200 manual',
    byteCount: 1000,
    pageCount: 2,
    indexState: 'indexed',
    createdAt: '2026-01-01T10:00:00Z',
    ...fields,
  });
}

/** Marks the document and waits for its download, behind which openFile queues. */
async function saveOffline(document: Document): Promise<void> {
  await cache.markDocument(document.id);
  await cache.openFile(document);
}

function search(searchText: string, projectId = PROJECT_ID) {
  return searchPages(database.reader, projectId, searchText);
}

beforeEach(async () => {
  database = await openTestDatabase();
  storedPaths = new Set();
  download = jest.fn(async ({ path, onProgress }) => {
    onProgress?.(0.5);
    storedPaths.add(path);
    return { status: 200 };
  });
  const fileStore: Partial<FileStore> = {
    download,
    getByteCount: async path => (storedPaths.has(path) ? 1000 : 0),
    getUri: async path => `file://${path}`,
    remove: async path => void storedPaths.delete(path),
  };
  const api = new Api({
    serverUrl: 'http://127.0.0.1',
    tokenSource: { getAccessToken: async () => 'token', refreshAccessToken: async () => 'token' },
    fetch: async () => Response.json(PAGES),
  });
  cache = new DocumentCache({
    accountId: USER_ID,
    api,
    database,
    services: { fileStore: fileStore as FileStore, crashReporter: { reportError: jest.fn() } },
  });
});

describe('downloads', () => {
  it('reports the progress of a marked document', async () => {
    const document = await createDocument();
    const statuses: unknown[] = [];
    cache.downloads.subscribe(downloads => statuses.push(downloads[document.id]));

    await saveOffline(document);

    expect(statuses).toContainEqual({ state: 'running', fraction: 0.5 });
  });

  it('opens a saved document without downloading it again', async () => {
    const document = await createDocument();
    await saveOffline(document);

    await cache.openFile(document);

    expect(download).toHaveBeenCalledTimes(1);
  });

  it('completes a failed download on the next refresh', async () => {
    const document = await createDocument();
    download
      .mockRejectedValueOnce(new Error('Network request failed'))
      .mockResolvedValueOnce({ status: 503 });
    await saveOffline(document).catch(() => undefined);

    await cache.refresh();

    expect(await search('voltage')).toHaveLength(1);
  });

  it('discards a response of another size, such as a captive portal’s page', async () => {
    const document = await createDocument({ byteCount: 2000 });

    await expect(cache.openFile(document)).rejects.toThrow('Can’t reach the server');
    expect(storedPaths.size).toBe(0);
  });

  it('says so when the device is full', async () => {
    const document = await createDocument();
    download.mockRejectedValue(new Error('ENOSPC'));
    await saveOffline(document).catch(() => undefined);

    await cache.refresh();

    expect(cache.downloads.getValue()[document.id]).toMatchObject({
      errorMessage: expect.stringContaining('out of storage'),
    });
  });

  it('adds the text of a marked document once it is indexed', async () => {
    const document = await createDocument({ indexState: 'pending' });
    await saveOffline(document);
    await createDocument({ id: document.id, indexState: 'indexed' });

    await cache.refresh();

    expect(await search('voltage')).toHaveLength(1);
  });
});

describe('removal', () => {
  it('deletes the file and the text of a removed copy', async () => {
    const document = await createDocument();
    await saveOffline(document);

    await cache.removeCopy(document.id);

    expect([storedPaths.size, await search('voltage')]).toEqual([0, []]);
  });

  it('deletes the copy of a document that left the project', async () => {
    const document = await createDocument();
    await saveOffline(document);
    await database.runTransaction(async transaction =>
      transaction.delete(documents).where(eq(documents.id, document.id)),
    );

    await cache.refresh();

    expect(storedPaths.size).toBe(0);
  });

  it('keeps marked copies and five unmarked ones', async () => {
    await saveOffline(await createDocument());
    for (let index = 0; index < 7; index++) {
      await cache.openFile(await createDocument());
    }

    await cache.refresh();

    const copies = (await listCopiedDocuments(database.reader)).map(({ copy }) => copy?.isMarked);
    expect(copies.sort()).toEqual([false, false, false, false, false, true]);
  });
});

describe('search', () => {
  beforeEach(async () => saveOffline(await createDocument()));

  it('returns the page with the match marked in its snippet', async () => {
    const [match] = await search('voltage');

    expect(match).toMatchObject({
      page: 2,
      snippet: [{ text: 'Supply ' }, { text: 'voltage', isMatch: true }, { isMatch: false }],
    });
  });

  it.each(['cables', 'supply vol', 'rs-485'])('finds "%s"', async searchText => {
    expect(await search(searchText)).toMatchObject([{ page: 2 }]);
  });

  it('omits the documents of other projects', async () => {
    expect(await search('voltage', 'other-project')).toEqual([]);
  });

  it('treats FTS5 syntax as text', async () => {
    const token = fc.constantFrom(
      '"',
      '*',
      '(',
      ')',
      ':',
      '^',
      '-',
      ' ',
      'OR',
      'NOT',
      'NEAR',
      "'",
      '\0',
      'é',
    );

    await fc.assert(
      fc.asyncProperty(fc.array(token), async tokens =>
        expect(await search(`absent ${tokens.join('')}`)).toEqual([]),
      ),
      { seed: 9 },
    );
  });
});
