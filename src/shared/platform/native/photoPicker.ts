import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickResult } from '../photoPicker';

function createOptions(maxEdge: number): OptionsCommon {
  // A quality under 1 also makes both platforms convert HEIC to JPEG.
  return { mediaType: 'photo', maxWidth: maxEdge, maxHeight: maxEdge, quality: 0.8 };
}

function toPickResult(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) {
    return { status: 'canceled' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  if (response.errorCode) {
    throw new Error(`The image picker failed with ${response.errorCode}: ${response.errorMessage}`);
  }
  // A file that cannot be decoded has a width of 0 on iOS and -1 on Android. iOS never converts a GIF.
  const images = (response.assets ?? []).map(({ uri = '', width = 0, type }) => ({
    uri,
    isReadable: width > 0 && type !== 'image/gif',
  }));
  return { status: 'picked', images };
}

export const photoPicker: PhotoPicker = {
  async takePhoto({ maxEdge }) {
    // The picker never asks: without permission it fails on Android and shows a black view on iOS.
    const permission = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'cameraUnavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'cameraDenied' };
    }
    return toPickResult(await launchCamera(createOptions(maxEdge)));
  },
  // The system's photo picker runs outside the app, so it needs no permission.
  choosePhotos: async ({ maxEdge, maxCount }) =>
    toPickResult(await launchImageLibrary({ ...createOptions(maxEdge), selectionLimit: maxCount })),
  openSettings: () => Linking.openSettings(),
};
