import {
  beginText,
  endText,
  PDFName,
  type PDFPage,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  showText,
} from 'pdf-lib';

import type { PhotoMark } from '@/shared/database/schema/photos';
import palette from '@/shared/ui/theme/palette.json';

import {
  type Block,
  type Bounds,
  type Box,
  type ImageFrame,
  SIDE_MARGIN,
  type TextRun,
} from '../domain/blocks';
import { type FontName, STYLES, type TextStyle } from '../domain/textStyles';
import { drawPhoto, embedPhoto } from './drawPhoto';
import { parseHexColor } from './parseHexColor';
import type { ReportFont } from './ReportFont';

export type ReportFonts = Record<FontName, ReportFont>;

export interface PhotoImage {
  bytes: Uint8Array;
  marks: PhotoMark[];
}

/** Draws blocks on one page. `top` is a PDF coordinate, whose origin is the bottom of the page. */
export class PageWriter {
  constructor(
    private readonly page: PDFPage,
    private readonly fonts: ReportFonts,
    private readonly readPhoto: (photoId: string) => Promise<PhotoImage | null>,
  ) {
    for (const [fontName, font] of Object.entries(fonts)) {
      page.node.setFontDictionary(PDFName.of(fontName), font.reference);
    }
  }

  async drawBlock(block: Block, top: number): Promise<void> {
    block.boxes?.forEach(box => this.drawBox(box, top));
    for (const frame of block.images ?? []) {
      await this.drawImageFrame(frame, top);
    }
    this.drawTexts(block.texts, top);
  }

  private drawBox(box: Box, top: number): void {
    this.page.drawRectangle({
      ...convertBounds(box, top),
      color: parseHexColor(palette.light[box.color]),
    });
  }

  private drawTexts(texts: TextRun[], top: number): void {
    const operators = [beginText()];
    let currentStyle: TextStyle | null = null;
    for (const { x, y, text, style } of texts) {
      if (style !== currentStyle) {
        operators.push(
          setFontAndSize(style.fontName, style.fontSize),
          setFillingColor(parseHexColor(palette.light[style.color])),
        );
        currentStyle = style;
      }
      operators.push(
        setTextMatrix(1, 0, 0, 1, SIDE_MARGIN + x, top - y - style.fontSize),
        showText(this.fonts[style.fontName].encodeText(text)),
      );
    }
    this.page.pushOperators(...operators, endText());
  }

  private async drawImageFrame(frame: ImageFrame, top: number): Promise<void> {
    this.drawBox({ ...frame, color: 'muted' }, top);
    const source = await this.readPhoto(frame.photoId);
    const photo = source && (await embedPhoto(this.page.doc, source.bytes, source.marks));
    if (photo) {
      drawPhoto(this.page, photo, convertBounds(frame, top));
    } else {
      const text = 'Photo not included in this copy';
      this.drawTexts([{ x: frame.x + 8, y: frame.y + 8, text, style: STYLES.muted }], top);
    }
  }
}

function convertBounds({ x, y, width, height }: Bounds, top: number): Bounds {
  return { x: SIDE_MARGIN + x, y: top - y - height, width, height };
}
