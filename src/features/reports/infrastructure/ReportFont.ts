import fontkit, { type Font } from '@pdf-lib/fontkit';
import { type PDFDocument, PDFHexString, type PDFRef } from 'pdf-lib';

interface GlyphInfo {
  hexId: string;
  /** At a font size of 1. */
  width: number;
}

/**
 * An embedded font that maps characters straight to glyphs. pdf-lib's own text methods run OpenType
 * shaping on every string, which is too slow for thousands of cells on Hermes.
 */
export class ReportFont {
  private readonly glyphs = new Map<string, GlyphInfo>();

  private constructor(
    readonly reference: PDFRef,
    private readonly font: Font,
  ) {}

  static async embed(pdf: PDFDocument, bytes: Uint8Array): Promise<ReportFont> {
    const font = fontkit.create(bytes);
    // Some characters share a glyph, which remembers the first that was looked up. pdf-lib gets
    // this instance, so that copied or searched text has the characters that the report uses.
    pdf.registerFontkit({ create: () => font });
    // Without subsetting, a glyph's ID in the font file is also its code in the PDF.
    const { ref } = await pdf.embedFont(bytes, { subset: false });
    return new ReportFont(ref, font);
  }

  measureText(text: string): number {
    let width = 0;
    for (const character of text) width += this.getGlyph(character).width;
    return width;
  }

  encodeText(text: string): PDFHexString {
    return PDFHexString.of(Array.from(text, character => this.getGlyph(character).hexId).join(''));
  }

  private getGlyph(character: string): GlyphInfo {
    let info = this.glyphs.get(character);
    if (!info) {
      const codePoint = character.codePointAt(0) ?? 0;
      const printableCodePoint = this.font.hasGlyphForCodePoint(codePoint)
        ? codePoint
        : '?'.charCodeAt(0);
      const glyph = this.font.glyphForCodePoint(printableCodePoint);
      info = {
        hexId: glyph.id.toString(16).padStart(4, '0'),
        width: glyph.advanceWidth / this.font.unitsPerEm,
      };
      this.glyphs.set(character, info);
    }
    return info;
  }
}
