import { render } from '@testing-library/react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { createScanner } from '../scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  VisionCamera: {},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const scanner = createScanner();

function setCameraState({ position = 'back', status = 'not-determined', promptResult = 'denied' }) {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    createDeviceFactory: async () => ({ cameraDevices: [{ position }] }),
    requestCameraPermission: async () =>
      Object.assign(VisionCamera, { cameraPermissionStatus: promptResult }),
  });
}

it.each([
  { state: { promptResult: 'authorized' }, expected: 'granted' },
  { state: { promptResult: 'denied' }, expected: 'denied' },
  { state: { status: 'restricted', promptResult: 'authorized' }, expected: 'denied' },
  { state: { status: 'authorized', position: 'front' }, expected: 'unavailable' },
])('reports $expected for $state', async ({ state, expected }) => {
  setCameraState(state);

  expect(await createScanner().requestAccess()).toBe(expected);
});

it('does not prompt again after a first denial, which Android reports as undetermined', async () => {
  setCameraState({ promptResult: 'not-determined' });
  const requestPermission = jest.spyOn(VisionCamera, 'requestCameraPermission');
  const { requestAccess } = createScanner();

  await requestAccess();
  await requestAccess();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('reports only codes that have text', () => {
  const onCode = jest.fn();
  render(<scanner.View isTorchOn={false} onCode={onCode} onError={jest.fn()} />);

  jest
    .mocked(useBarcodeScannerOutput)
    .mock.lastCall?.[0].onBarcodeScanned([
      { rawValue: undefined },
      { rawValue: 'MT-1001' },
    ] as never);

  expect(onCode.mock.calls).toEqual([['MT-1001']]);
});

it('sets no torch mode on a camera without a torch', () => {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch: false } as never);

  render(<scanner.View isTorchOn onCode={jest.fn()} onError={jest.fn()} />);

  expect(jest.mocked(Camera).mock.lastCall?.[0]).toMatchObject({
    isActive: true,
    torchMode: undefined,
  });
});
