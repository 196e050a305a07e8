import { Api } from '@/shared/api/Api';
import type { FileStore } from '@/shared/platform/files';

import { PROJECT_ID } from '../../../../dev/testing/records';
import { uploadDocument } from '../application/documentActions';

const api = new Api({
  serverUrl: 'http://127.0.0.1',
  tokenSource: { getAccessToken: async () => 'token', refreshAccessToken: async () => 'token' },
});
const fileStore = {
  copyFromUri: jest.fn(),
  getByteCount: jest.fn(),
  remove: jest.fn(),
  upload: jest.fn(),
};

function uploadPickedFile(byteCount: number | null = 1000): Promise<void> {
  const file = { uri: 'content://picked', name: 'FC-200_guide.PDF', byteCount };
  return uploadDocument(api, fileStore as Partial<FileStore> as FileStore, {
    projectId: PROJECT_ID,
    file,
    onProgress: jest.fn(),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  fileStore.getByteCount.mockResolvedValue(1000);
  fileStore.upload.mockResolvedValue({ status: 201, body: '{}' });
});

it('titles the document after its file', async () => {
  await uploadPickedFile();

  expect(fileStore.upload.mock.calls[0][0].fields).toEqual({
    projectId: PROJECT_ID,
    title: 'FC-200 guide',
  });
});

it('refuses an oversized file whose size the picker did not report', async () => {
  fileStore.getByteCount.mockResolvedValue(101 * 1024 * 1024);

  await expect(uploadPickedFile(null)).rejects.toThrow('larger than 100 MB');
});

it('passes on the reason that the server gives', async () => {
  fileStore.upload.mockResolvedValue({ status: 400, body: '{"detail": "This file isn’t a PDF."}' });

  await expect(uploadPickedFile()).rejects.toThrow('This file isn’t a PDF.');
});

it('deletes its temporary copy after a failure', async () => {
  fileStore.upload.mockRejectedValue(new Error('Network request failed'));

  await uploadPickedFile().catch(() => undefined);

  expect(fileStore.remove).toHaveBeenCalledWith(fileStore.copyFromUri.mock.calls[0][1]);
});
