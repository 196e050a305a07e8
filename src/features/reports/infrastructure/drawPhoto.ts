import { degrees, LineCapStyle, type PDFDocument, type PDFImage, type PDFPage } from 'pdf-lib';

import { getMarkPolyline, getStrokeWidth } from '@/features/photos';
import type { PhotoMark } from '@/shared/database/schema/photos';
import { MARK_COLORS } from '@/shared/ui/theme/markColors';

import type { Bounds } from '../domain/blocks';
import { readJpegRotation, type Rotation } from '../domain/jpegRotation';
import { parseHexColor } from './parseHexColor';

const PNG_FIRST_BYTE = 0x89;

export interface EmbeddedPhoto {
  image: PDFImage;
  rotation: Rotation;
  marks: PhotoMark[];
}

/** Returns null unless `bytes` is a well-formed JPEG or PNG, so that one photo cannot fail a report. */
export async function embedPhoto(
  pdf: PDFDocument,
  bytes: Uint8Array,
  marks: PhotoMark[],
): Promise<EmbeddedPhoto | null> {
  try {
    return bytes[0] === PNG_FIRST_BYTE
      ? { marks, rotation: 0, image: await pdf.embedPng(bytes) }
      : { marks, rotation: readJpegRotation(bytes), image: await pdf.embedJpg(bytes) };
  } catch {
    return null;
  }
}

/** Draws the photo upright and centered in `frame`, which is in PDF coordinates. */
export function drawPhoto(
  page: PDFPage,
  { image, rotation, marks }: EmbeddedPhoto,
  frame: Bounds,
): void {
  const isSideways = rotation % 180 !== 0;
  const imageSize = isSideways
    ? image.scaleToFit(frame.height, frame.width)
    : image.scaleToFit(frame.width, frame.height);
  const size = isSideways ? { width: imageSize.height, height: imageSize.width } : imageSize;
  const left = frame.x + (frame.width - size.width) / 2;
  const bottom = frame.y + (frame.height - size.height) / 2;
  const top = bottom + size.height;

  // pdf-lib rotates counterclockwise around the image's bottom left corner.
  page.drawImage(image, {
    ...imageSize,
    x: rotation === 180 || rotation === 270 ? left + size.width : left,
    y: rotation === 90 || rotation === 180 ? top : bottom,
    rotate: degrees(-rotation),
  });
  for (const mark of marks) {
    const vertices = getMarkPolyline(mark, size).map(
      ({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`,
    );
    page.drawSvgPath(`M${vertices.join('L')}`, {
      x: left,
      y: top,
      borderColor: parseHexColor(MARK_COLORS[mark.color]),
      borderWidth: getStrokeWidth(size),
      borderLineCap: LineCapStyle.Round,
    });
  }
}
