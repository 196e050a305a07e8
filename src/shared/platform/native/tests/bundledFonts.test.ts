import FileSystem from 'react-native-fs';

import { createBundledFonts } from '../bundledFonts';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/Ringout.app',
  readFile: jest.fn(async () => 'AAE='),
  readFileAssets: jest.fn(async () => 'AAE='),
}));

it('reads a font from the Android assets', async () => {
  await createBundledFonts('android').readBytes('Inter-Regular');

  expect(FileSystem.readFileAssets).toHaveBeenCalledWith('fonts/Inter-Regular.ttf', 'base64');
});

it('reads a font from the iOS main bundle', async () => {
  await createBundledFonts('ios').readBytes('Inter-Regular');

  expect(FileSystem.readFile).toHaveBeenCalledWith('/Ringout.app/Inter-Regular.ttf', 'base64');
});

it('decodes the file to bytes', async () => {
  expect(await createBundledFonts('ios').readBytes('Inter-Regular')).toEqual(
    new Uint8Array([0, 1]),
  );
});
