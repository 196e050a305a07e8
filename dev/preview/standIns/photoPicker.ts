import type { PhotoPicker, PhotoPickResult, PickedImage } from '@/shared/platform/photoPicker';

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: isMultiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function resizeImage(file: File, maxEdge: number): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return { uri: URL.createObjectURL(file), isReadable: false };
  }
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { uri: URL.createObjectURL(blob), isReadable: true };
}

async function pickImages(maxEdge: number, isMultiple: boolean): Promise<PhotoPickResult> {
  const files = await chooseFiles(isMultiple);
  const images = await Promise.all(files.map(file => resizeImage(file, maxEdge)));
  return images.length > 0 ? { status: 'picked', images } : { status: 'canceled' };
}

/** The browser's file chooser plays camera and library. Set localStorage.camera to "denied" to deny the camera. */
export const photoPicker: PhotoPicker = {
  takePhoto: async ({ maxEdge }) =>
    localStorage.getItem('camera') === 'denied'
      ? { status: 'cameraDenied' }
      : pickImages(maxEdge, false),
  choosePhotos: ({ maxEdge, maxCount }) => pickImages(maxEdge, maxCount > 1),
  openSettings: async () => localStorage.removeItem('camera'),
};
