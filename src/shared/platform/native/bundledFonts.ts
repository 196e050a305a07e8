import { toByteArray } from 'base64-js';
import type { PlatformOSType } from 'react-native';
import FileSystem from 'react-native-fs';

import type { BundledFonts } from '../bundledFonts';

/** Reads the files that React Native loads its fonts from. */
export function createBundledFonts(platform: PlatformOSType): BundledFonts {
  return {
    async readBytes(fontName) {
      const base64 =
        platform === 'android'
          ? await FileSystem.readFileAssets(`fonts/${fontName}.ttf`, 'base64')
          : await FileSystem.readFile(`${FileSystem.MainBundlePath}/${fontName}.ttf`, 'base64');
      return toByteArray(base64);
    },
  };
}
