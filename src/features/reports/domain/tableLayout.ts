import { type Block, CONTENT_WIDTH, createBand, RULE_THICKNESS, stackLines } from './blocks';
import type { Column, Picture, Row, Table } from './reportDocument';
import { STYLES, type TextStyle } from './textStyles';
import type { Typesetter } from './Typesetter';

const CELL_PADDING = 5;
const ROW_PADDING = 3.5;
const HEADER_HEIGHT = 17;
/** A taller row continues in another block, so that every block fits on a page. */
const MAX_LINES_PER_BLOCK = 20;
const PICTURES_PER_BLOCK = 4;
const PICTURE_GAP = 8;

/** The horizontal extent of a column's text. */
interface Span {
  x: number;
  width: number;
}

export function layOutTable(typesetter: Typesetter, table: Table): Block[] {
  if (table.rows.length === 0) {
    const texts = stackLines(table.emptyText ? [table.emptyText] : [], STYLES.muted);
    return [{ height: texts.length * STYLES.muted.lineHeight, texts }];
  }
  const spans = calculateSpans(table.columns);
  const tableHeader: Block = {
    height: HEADER_HEIGHT,
    texts: spans.map(({ x, title }) => ({
      x,
      y: 4,
      text: title.toUpperCase(),
      style: STYLES.caption,
    })),
    boxes: [createBand(0, HEADER_HEIGHT, 'muted')],
    isKeptWithNext: true,
  };
  const noteSpan = calculateNoteSpan(spans);
  const rowBlocks = table.rows.flatMap(row => {
    const pictureBlocks = layOutPictures(row.pictures ?? [], noteSpan);
    const textBlocks = layOutText(typesetter, row, spans, noteSpan);
    return [...textBlocks, ...pictureBlocks].map((block, index, blocks) => ({
      ...block,
      tableHeader,
      isKeptWithNext: pictureBlocks.length > 0 && index === textBlocks.length - 1,
      boxes:
        index === blocks.length - 1
          ? [createBand(block.height - RULE_THICKNESS, RULE_THICKNESS, 'border')]
          : [],
    }));
  });
  return [tableHeader, ...rowBlocks];
}

function calculateSpans(columns: Column[]): (Span & { title: string })[] {
  const scale = CONTENT_WIDTH / columns.reduce((sum, column) => sum + column.width, 0);
  let left = 0;
  return columns.map(({ title, width }) => {
    const span = { title, x: left + CELL_PADDING, width: width * scale - 2 * CELL_PADDING };
    left += width * scale;
    return span;
  });
}

/** Notes and pictures are indented to the second column if the first is a narrow identifier. */
function calculateNoteSpan([first, second]: Span[]): Span {
  const x = first && second && first.width < CONTENT_WIDTH / 8 ? second.x : CELL_PADDING;
  return { x, width: CONTENT_WIDTH - x - CELL_PADDING };
}

function layOutText(typesetter: Typesetter, row: Row, spans: Span[], noteSpan: Span): Block[] {
  const blocks: Block[] = [];

  /** Returns the index of the line below the paragraph. */
  function addParagraph(
    text: string,
    style: TextStyle,
    span: Span,
    firstLineIndex: number,
  ): number {
    let lineIndex = firstLineIndex;
    for (const line of typesetter.wrapText(text, style, span.width)) {
      const block = (blocks[Math.floor(lineIndex / MAX_LINES_PER_BLOCK)] ??= {
        height: 0,
        texts: [],
      });
      const y = ROW_PADDING + (lineIndex % MAX_LINES_PER_BLOCK) * style.lineHeight;
      block.texts.push({ x: span.x, y, text: line, style });
      block.height = Math.max(block.height, y + style.lineHeight + ROW_PADDING);
      lineIndex++;
    }
    return lineIndex;
  }

  const cellLineCounts = spans.map((span, index) => {
    const cell = row.cells[index];
    if (!cell)
      throw new Error(`The row has ${row.cells.length} cells for ${spans.length} columns.`);
    const lineCount = addParagraph(cell.text, cell.style, span, 0);
    return cell.detail ? addParagraph(cell.detail, STYLES.muted, span, lineCount) : lineCount;
  });
  let lineCount = Math.max(...cellLineCounts);
  for (const note of row.notes ?? []) {
    lineCount = addParagraph(note, STYLES.muted, noteSpan, lineCount);
  }
  return blocks;
}

function layOutPictures(pictures: Picture[], span: Span): Block[] {
  const width = (span.width + PICTURE_GAP) / PICTURES_PER_BLOCK - PICTURE_GAP;
  const height = (width * 3) / 4;
  const blocks: Block[] = [];
  for (let startIndex = 0; startIndex < pictures.length; startIndex += PICTURES_PER_BLOCK) {
    const images = pictures
      .slice(startIndex, startIndex + PICTURES_PER_BLOCK)
      .map((picture, index) => ({
        ...picture,
        x: span.x + index * (width + PICTURE_GAP),
        y: 1,
        width,
        height,
      }));
    const texts = images.map(({ x, caption }) => ({
      x,
      y: height + 3,
      text: caption,
      style: STYLES.muted,
    }));
    blocks.push({ height: height + STYLES.muted.lineHeight + 8, texts, images });
  }
  return blocks;
}
