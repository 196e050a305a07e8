export type Rotation = 0 | 90 | 180 | 270;

const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const DIRECTORY_ENTRY_BYTE_COUNT = 12;
const ROTATIONS_BY_ORIENTATION: Record<number, Rotation> = { 3: 180, 6: 90, 8: 270 };

/** Returns the clockwise rotation that the EXIF orientation asks for. PDF viewers ignore that tag. */
export function readJpegRotation(jpegBytes: Uint8Array): Rotation {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset, jpegBytes.byteLength);
  // Each segment is a 2-byte marker, then a 2-byte length that includes itself.
  for (
    let offset = 2;
    view.getUint16(offset) !== START_OF_SCAN_MARKER;
    offset += 2 + view.getUint16(offset + 2)
  ) {
    if (view.getUint16(offset) === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return ROTATIONS_BY_ORIENTATION[readOrientation(view, offset + 10)] ?? 0;
    }
  }
  return 0;
}

function readOrientation(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_BYTE_COUNT;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}
