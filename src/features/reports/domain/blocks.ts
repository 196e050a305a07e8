/** Positioned shapes, in points. `y` grows downward from the top of a block. */
import type { ColorName, TextStyle } from './textStyles';

// US Letter, landscape.
export const PAGE_WIDTH = 792;
export const PAGE_HEIGHT = 612;
export const SIDE_MARGIN = 36;
export const TOP_MARGIN = 54;
const BOTTOM_MARGIN = 46;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN;
export const RULE_THICKNESS = 0.6;

export interface TextRun {
  x: number;
  y: number;
  text: string;
  style: TextStyle;
}

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Box extends Bounds {
  color: ColorName;
}

export interface ImageFrame extends Bounds {
  photoId: string;
}

/** A full-width strip that is never split between pages. */
export interface Block {
  height: number;
  texts: TextRun[];
  boxes?: Box[];
  images?: ImageFrame[];
  isKeptWithNext?: boolean;
  /** Repeated above this block when it starts a page. */
  tableHeader?: Block;
}

export function stackLines(lines: string[], style: TextStyle, x = 0, y = 0): TextRun[] {
  return lines.map((text, index) => ({ x, y: y + index * style.lineHeight, text, style }));
}

export function createBand(y: number, height: number, color: ColorName): Box {
  return { x: 0, y, width: CONTENT_WIDTH, height, color };
}
