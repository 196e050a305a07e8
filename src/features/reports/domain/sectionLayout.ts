/** Turns the parts of a ReportDocument into blocks. */
import {
  type Block,
  type Box,
  CONTENT_WIDTH,
  createBand,
  PAGE_HEIGHT,
  RULE_THICKNESS,
  stackLines,
  type TextRun,
} from './blocks';
import type { Fact, Figure, ReportDocument, Section } from './reportDocument';
import { layOutTable } from './tableLayout';
import { STYLES, type TextStyle } from './textStyles';
import type { Typesetter } from './Typesetter';

const GAP = 12;
const MAX_FACT_LINE_COUNT = 16;
const FIGURE_HEIGHT = 74;
const SIGNATURE_FIELDS = ['Name', 'Company', 'Signature', 'Date'];
const CONTENTS_COLUMNS = [
  { title: 'Section', width: 250 },
  { title: 'Summary', width: 430 },
  { title: 'Page', width: 40 },
];

export function layOutCover(
  typesetter: Typesetter,
  document: ReportDocument,
  sectionPageNumbers: number[],
): Block[] {
  const rows = document.sections.map((section, index) => ({
    cells: [
      { text: section.title, style: STYLES.strong },
      { text: section.summary, style: STYLES.muted },
      { text: String(sectionPageNumbers[index]), style: STYLES.body },
    ],
  }));
  return [
    layOutParagraph(typesetter, document.title, STYLES.title, 2),
    layOutParagraph(typesetter, document.subtitle, STYLES.subtitle, GAP),
    layOutNotice(typesetter, document.notice),
    layOutFacts(typesetter, document.facts),
    layOutFigures(document.figures),
    layOutParagraph(typesetter, 'Contents', STYLES.heading, 6),
    ...layOutTable(typesetter, { columns: CONTENTS_COLUMNS, rows }),
  ];
}

export function layOutSection(typesetter: Typesetter, section: Section): Block[] {
  const { facts, tables = [], signatures } = section;
  const tableGap: Block = { height: GAP, texts: [], isKeptWithNext: true };
  return [
    layOutParagraph(typesetter, section.title, STYLES.heading, 1),
    layOutParagraph(typesetter, section.summary, STYLES.muted, 7),
    ...(facts ? [layOutFacts(typesetter, facts)] : []),
    ...tables.flatMap(table => [tableGap, ...layOutTable(typesetter, table)]).slice(1),
    ...(signatures
      ? [
          layOutParagraph(typesetter, signatures.statement, STYLES.fact, 4),
          ...signatures.signerRoles.map(layOutSignature),
        ]
      : []),
  ];
}

export function layOutContinuationTitle(typesetter: Typesetter, title: string): Block {
  const lines = typesetter.truncateText(`${title} (continued)`, STYLES.strong, CONTENT_WIDTH);
  return { height: 16, texts: stackLines(lines, STYLES.strong) };
}

/** Returns the running header and footer, measured from the top of the page. */
export function layOutPageFrame(
  typesetter: Typesetter,
  document: ReportDocument,
  pageLabel: string,
): Block {
  const footerY = PAGE_HEIGHT - 32;
  const style = STYLES.muted;
  const alignRight = (text: string, y: number) => ({
    x: CONTENT_WIDTH - typesetter.measureText(text, style),
    y,
    text,
    style,
  });
  const header = typesetter.truncateText(
    `${document.title} · ${document.subtitle}`,
    style,
    CONTENT_WIDTH - 80,
  );
  return {
    height: PAGE_HEIGHT,
    texts: [
      { x: 0, y: 25, text: 'Ringout', style: STYLES.brand },
      ...header.map(line => alignRight(line, 26)),
      { x: 0, y: footerY, text: document.footer, style: STYLES.warning },
      alignRight(pageLabel, footerY),
    ],
    boxes: [createBand(41, 1, 'primary'), createBand(footerY - 6, RULE_THICKNESS, 'border')],
  };
}

function layOutParagraph(
  typesetter: Typesetter,
  text: string,
  style: TextStyle,
  spaceBelow: number,
): Block {
  const lines = typesetter.wrapText(text, style, CONTENT_WIDTH);
  return {
    height: lines.length * style.lineHeight + spaceBelow,
    texts: stackLines(lines, style),
    isKeptWithNext: true,
  };
}

function layOutNotice(typesetter: Typesetter, notice: string): Block {
  const lines = typesetter.wrapText(notice, STYLES.warning, CONTENT_WIDTH - 2 * GAP);
  const boxHeight = lines.length * STYLES.warning.lineHeight + 16;
  return {
    height: boxHeight + GAP,
    texts: stackLines(lines, STYLES.warning, GAP, 8),
    boxes: [createBand(0, boxHeight, 'warning-muted')],
  };
}

function layOutFacts(typesetter: Typesetter, facts: Fact[]): Block {
  const columnWidth = CONTENT_WIDTH / facts.length;
  const texts = facts.flatMap(({ label, value }, index) => {
    const x = index * columnWidth;
    const lines = typesetter.truncateText(value, STYLES.fact, columnWidth - 4, MAX_FACT_LINE_COUNT);
    return [
      { x, y: 0, text: label.toUpperCase(), style: STYLES.caption },
      ...stackLines(lines, STYLES.fact, x, 10),
    ];
  });
  const height = Math.max(...texts.map(text => text.y)) + STYLES.fact.lineHeight + 7;
  return { height, texts, isKeptWithNext: true };
}

function layOutFigures(figures: Figure[]): Block {
  const width = (CONTENT_WIDTH + GAP) / figures.length - GAP;
  const texts: TextRun[] = [];
  const boxes: Box[] = [];
  figures.forEach((figure, index) => {
    const left = index * (width + GAP);
    const x = left + GAP;
    boxes.push({ x: left, y: 8, width, height: FIGURE_HEIGHT, color: 'muted' });
    texts.push(
      { x, y: 17, text: figure.label.toUpperCase(), style: STYLES.caption },
      { x, y: 27, text: figure.value, style: STYLES.figure },
      { x, y: 54, text: figure.detail, style: STYLES.body },
    );
    if (figure.percent !== null) {
      const track: Box = { x, y: 70, width: width - 2 * GAP, height: 3, color: 'border' };
      boxes.push(track, {
        ...track,
        width: (track.width * figure.percent) / 100,
        color: 'primary',
      });
    }
  });
  return { height: FIGURE_HEIGHT + 28, texts, boxes };
}

function layOutSignature(role: string): Block {
  const roleWidth = 90;
  const fieldWidth = (CONTENT_WIDTH - roleWidth) / SIGNATURE_FIELDS.length;
  const labels = SIGNATURE_FIELDS.map((label, index) => ({
    x: roleWidth + index * fieldWidth + GAP,
    y: 37,
    text: label.toUpperCase(),
    style: STYLES.caption,
  }));
  return {
    height: 50,
    texts: [{ x: 0, y: 24, text: role, style: STYLES.strong }, ...labels],
    boxes: labels.map(({ x }) => ({
      x,
      y: 34,
      width: fieldWidth - GAP,
      height: RULE_THICKNESS,
      color: 'muted-foreground',
    })),
    isKeptWithNext: true,
  };
}
