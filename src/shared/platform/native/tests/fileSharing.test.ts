import { pick } from '@react-native-documents/picker';
import NativeShare from 'react-native-share';

import { filePicker } from '../filePicker';
import { share } from '../share';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'application/pdf', allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  copyFile: jest.fn(),
}));

it('returns the picked files', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: 'a.csv', size: 3 }] as never);

  expect(await filePicker.pickFiles({ kind: 'any' })).toEqual([
    { uri: 'content://1', name: 'a.csv', byteCount: 3 },
  ]);
});

it('returns no files when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ kind: 'pdf' })).toEqual([]);
});

it('passes on other picker errors', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(filePicker.pickFiles({ kind: 'pdf' })).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

it('shares a copy in the cache directory under a safe name', async () => {
  await share.shareFile({
    uri: 'file:///files/1',
    fileName: '../Tower A.csv',
    mimeType: 'text/csv',
  });

  expect(NativeShare.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/.._Tower%20A.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
