import { fromByteArray, toByteArray } from 'base64-js';
import FileSystem from 'react-native-fs';

import type { FileStore, FileTransfer } from '../files';
import { sendMultipartRequest } from '../sendMultipartRequest';

const ROOT_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/files`;

function resolvePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

async function removeIfExists(absolutePath: string): Promise<void> {
  if (await FileSystem.exists(absolutePath)) {
    await FileSystem.unlink(absolutePath);
  }
}

/** Lets write fill a temporary file, and moves it to path only if write returns true. */
async function writeAtomically(
  path: string,
  write: (temporaryPath: string) => Promise<boolean>,
): Promise<void> {
  const absolutePath = resolvePath(path);
  const temporaryPath = `${absolutePath}.partial`;
  await FileSystem.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  await removeIfExists(temporaryPath);
  try {
    if (await write(temporaryPath)) {
      await removeIfExists(absolutePath);
      await FileSystem.moveFile(temporaryPath, absolutePath);
    }
  } finally {
    await removeIfExists(temporaryPath);
  }
}

async function measureByteCount(absolutePath: string): Promise<number> {
  const entry = await FileSystem.stat(absolutePath);
  if (!entry.isDirectory()) {
    return Number(entry.size);
  }
  let byteCount = 0;
  for (const child of await FileSystem.readDir(absolutePath)) {
    byteCount += child.isDirectory() ? await measureByteCount(child.path) : Number(child.size);
  }
  return byteCount;
}

/** Resolves with the HTTP status. */
function downloadToPath(
  { url, headers, onProgress }: FileTransfer,
  absolutePath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    FileSystem.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      headers,
      progressInterval: 200,
      // iOS sends progress events only if begin is also set.
      begin: () => onProgress?.(0),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.(contentLength > 0 ? bytesWritten / contentLength : 0),
      // When iOS could resume an interrupted download, the library calls this and never settles.
      resumable: () => reject(new Error(`The download from ${url} was interrupted.`)),
    }).promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export const fileStore: FileStore = {
  getUri: async path => `file://${resolvePath(path)}`,
  exists: path => FileSystem.exists(resolvePath(path)),
  copyFromUri: (sourceUri, path) =>
    writeAtomically(path, async temporaryPath => {
      // react-native-fs takes a decoded path for files, and the URI itself for content://.
      const source = sourceUri.startsWith('file://')
        ? decodeURIComponent(sourceUri.slice('file://'.length))
        : sourceUri;
      await FileSystem.copyFile(source, temporaryPath);
      return true;
    }),
  readBytes: async path => toByteArray(await FileSystem.readFile(resolvePath(path), 'base64')),
  writeBytes: (path, bytes) =>
    writeAtomically(path, async temporaryPath => {
      await FileSystem.writeFile(temporaryPath, fromByteArray(bytes), 'base64');
      return true;
    }),
  remove: path => removeIfExists(resolvePath(path)),
  getByteCount: async path =>
    (await FileSystem.exists(resolvePath(path))) ? measureByteCount(resolvePath(path)) : 0,
  async download(transfer) {
    let status = 0;
    await writeAtomically(transfer.path, async temporaryPath => {
      status = await downloadToPath(transfer, temporaryPath);
      return status === 200;
    });
    return { status };
  },
  upload(upload) {
    const body = new FormData();
    body.append('file', {
      uri: `file://${resolvePath(upload.path)}`,
      name: upload.fileName,
      type: upload.mimeType,
    });
    return sendMultipartRequest(upload, body);
  },
};
