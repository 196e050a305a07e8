import type { FontName, TextStyle } from './textStyles';

const ELLIPSIS = '…';
const LINE_BREAK = /\r\n|\r|\n/;
const NAME_PART = /[^-_./]*[-_./]|[^-_./]+/g;

/** Returns the width of `text` at a font size of 1. */
export type MeasureText = (text: string, fontName: FontName) => number;

export class Typesetter {
  constructor(private readonly measureUnitWidth: MeasureText) {}

  measureText(text: string, style: TextStyle): number {
    return this.measureUnitWidth(text, style.fontName) * style.fontSize;
  }

  /** Breaks `text` at line breaks, at spaces, and inside any word that is wider than `width`. */
  wrapText(text: string, style: TextStyle, width: number): string[] {
    // NFC: glyphs are drawn without shaping, so a combining accent would be misplaced.
    const paragraphs = text.normalize('NFC').split(LINE_BREAK);
    return paragraphs.flatMap(paragraph => this.wrapParagraph(paragraph, style, width));
  }

  /** Wraps `text` into at most `maxLineCount` lines, ending with an ellipsis if it is longer. */
  truncateText(text: string, style: TextStyle, width: number, maxLineCount = 1): string[] {
    const lines = this.wrapText(text, style, width - this.measureText(ELLIPSIS, style));
    if (lines.length <= maxLineCount) return lines;
    return [...lines.slice(0, maxLineCount - 1), lines[maxLineCount - 1] + ELLIPSIS];
  }

  private wrapParagraph(paragraph: string, style: TextStyle, width: number): string[] {
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.split(/\s+/)) {
      let separator = line ? ' ' : '';
      for (const segment of this.splitWord(word, style, width)) {
        const extendedLine = line + separator + segment;
        if (this.measureText(extendedLine, style) <= width) {
          line = extendedLine;
        } else {
          lines.push(line);
          line = segment;
        }
        separator = '';
      }
    }
    return [...lines, line];
  }

  /** Returns the segments between which a line may break: the word, its parts, or else its characters. */
  private splitWord(word: string, style: TextStyle, width: number): string[] {
    if (this.measureText(word, style) <= width) return [word];
    const parts = word.match(NAME_PART) ?? [];
    return parts.flatMap(part => (this.measureText(part, style) <= width ? [part] : [...part]));
  }
}
