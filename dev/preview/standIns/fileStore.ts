import type { FileStore } from '@/shared/platform/files';
import { sendMultipartRequest } from '@/shared/platform/sendMultipartRequest';

/** Files are entries of one browser cache, keyed by path. */
const cachePromise = caches.open('files');

async function readBlob(path: string): Promise<Blob> {
  const response = await (await cachePromise).match(`/${path}`);
  if (!response) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await cachePromise).put(`/${path}`, new Response(blob));
}

async function listPathsUnder(path: string): Promise<string[]> {
  const requests = await (await cachePromise).keys();
  const paths = requests.map(request => decodeURIComponent(new URL(request.url).pathname.slice(1)));
  return paths.filter(candidate => candidate === path || candidate.startsWith(path && `${path}/`));
}

export const fileStore: FileStore = {
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  exists: async path => (await listPathsUnder(path)).length > 0,
  copyFromUri: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  readBytes: async path => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
  async remove(path) {
    for (const filePath of await listPathsUnder(path)) {
      await (await cachePromise).delete(`/${filePath}`);
    }
  },
  async getByteCount(path) {
    const blobs = await Promise.all((await listPathsUnder(path)).map(readBlob));
    return blobs.reduce((byteCount, blob) => byteCount + blob.size, 0);
  },
  async download({ url, headers, path, onProgress }) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await writeBlob(path, await response.blob());
      onProgress?.(1);
    }
    return { status: response.status };
  },
  async upload(upload) {
    const body = new FormData();
    body.append(
      'file',
      new File([await readBlob(upload.path)], upload.fileName, { type: upload.mimeType }),
    );
    return sendMultipartRequest(upload, body);
  },
};
