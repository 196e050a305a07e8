import FileSystem, { type DownloadFileOptions, type DownloadResult } from 'react-native-fs';

import { sendMultipartRequest } from '../../sendMultipartRequest';
import { fileStore } from '../fileStore';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('../../sendMultipartRequest');

const TRANSFER = { url: 'https://ringout.example.com/a', headers: {}, path: 'pdfs/a.pdf' };
const ABSOLUTE_PATH = '/documents/files/pdfs/a.pdf';
const TEMPORARY_PATH = `${ABSOLUTE_PATH}.partial`;

function mockDownload(run: (options: DownloadFileOptions) => Promise<DownloadResult>): void {
  jest
    .mocked(FileSystem.downloadFile)
    .mockImplementation(options => ({ jobId: 1, promise: run(options) }));
}

beforeEach(() => jest.resetAllMocks());

it('writes into a directory that is excluded from backups', async () => {
  await fileStore.writeBytes(TRANSFER.path, new Uint8Array([1]));

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/documents/files/pdfs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it.each([
  ['file:///tmp/Level%201.pdf', '/tmp/Level 1.pdf'],
  ['content://documents/primary%3Aa.pdf', 'content://documents/primary%3Aa.pdf'],
])('copies %s from %s', async (uri, expectedSource) => {
  await fileStore.copyFromUri(uri, TRANSFER.path);

  expect(FileSystem.copyFile).toHaveBeenCalledWith(expectedSource, TEMPORARY_PATH);
});

it('removes a missing file without calling unlink, which would reject', async () => {
  await fileStore.remove(TRANSFER.path);

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

it('sums the sizes in a directory', async () => {
  jest.mocked(FileSystem.exists).mockResolvedValue(true);
  jest.mocked(FileSystem.stat).mockResolvedValue({ isDirectory: () => true } as never);
  jest
    .mocked(FileSystem.readDir)
    .mockResolvedValue([3, 4].map(size => ({ size, isDirectory: () => false })) as never);

  expect(await fileStore.getByteCount('pdfs')).toBe(7);
});

it('keeps a complete download', async () => {
  mockDownload(async () => ({ jobId: 1, statusCode: 200, bytesWritten: 9 }));

  await fileStore.download(TRANSFER);

  expect(FileSystem.moveFile).toHaveBeenCalledWith(TEMPORARY_PATH, ABSOLUTE_PATH);
});

it('returns an error status without keeping a file', async () => {
  mockDownload(async () => ({ jobId: 1, statusCode: 404, bytesWritten: 0 }));

  expect(await fileStore.download(TRANSFER)).toEqual({ status: 404 });
  expect(FileSystem.moveFile).not.toHaveBeenCalled();
});

it('rejects a download when the network fails', async () => {
  mockDownload(() => Promise.reject(new Error('timeout')));

  await expect(fileStore.download(TRANSFER)).rejects.toThrow('timeout');
});

it('rejects a download that iOS leaves waiting to be resumed', async () => {
  mockDownload(({ resumable }) => new Promise(() => resumable?.()));

  await expect(fileStore.download(TRANSFER)).rejects.toThrow('interrupted');
});

it('uploads a file by its URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const upload = { ...TRANSFER, fileName: 'a.pdf', mimeType: 'application/pdf', fields: {} };

  await fileStore.upload(upload);

  expect(append).toHaveBeenCalledWith('file', {
    uri: `file://${ABSOLUTE_PATH}`,
    name: 'a.pdf',
    type: 'application/pdf',
  });
  expect(sendMultipartRequest).toHaveBeenCalledWith(upload, expect.any(FormData));
});
