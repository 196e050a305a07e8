export interface PickedImage {
  /** A temporary file, which the system may delete at any time. */
  uri: string;
  /** False if the device could not decode the file, or the server does not accept its format. */
  isReadable: boolean;
}

export type PhotoPickResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'canceled' | 'cameraDenied' | 'cameraUnavailable' };

/** Returns images that display upright, with a long edge of at most `maxEdge` pixels. */
export interface PhotoPicker {
  takePhoto(options: { maxEdge: number }): Promise<PhotoPickResult>;
  choosePhotos(options: { maxEdge: number; maxCount: number }): Promise<PhotoPickResult>;
  /** Opens the system page where the user can allow the camera. */
  openSettings(): Promise<void>;
}
