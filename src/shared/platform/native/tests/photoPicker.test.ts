import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const OPTIONS = { maxEdge: 2048, maxCount: 3 };

it.each(['denied', 'blocked'] as const)('reports a %s camera permission', async permission => {
  jest.mocked(request).mockResolvedValueOnce(permission);

  expect(await photoPicker.takePhoto(OPTIONS)).toEqual({ status: 'cameraDenied' });
});

it.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await photoPicker.takePhoto(OPTIONS)).toEqual({ status });
});

it('limits the long edge and the selection', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await photoPicker.choosePhotos(OPTIONS);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, selectionLimit: 3 }),
  );
});

it.each([
  [{ width: 2048, type: 'image/jpg' }, true],
  [{ width: -1, type: 'image/jpeg' }, false],
  [{ width: 320, type: 'image/gif' }, false],
])('reports the asset %j with isReadable %s', async (asset, isReadable) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///a', ...asset }] });

  expect(await photoPicker.choosePhotos(OPTIONS)).toMatchObject({ images: [{ isReadable }] });
});

it('rejects with the library’s message, which names a full disk', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'ENOSPC' });

  await expect(photoPicker.choosePhotos(OPTIONS)).rejects.toThrow('ENOSPC');
});
