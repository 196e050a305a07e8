const CELL_SEPARATOR = '\t';
const OMISSION = '…';
/** Follows a table header that labels the cells of every later row. */
const HEADER_RULE = '———';

export interface QuotedCell {
  text: string;
  /** The column's header, if the server identified it. */
  label?: string;
}

export type QuotationLine =
  { type: 'text'; text: string } | { type: 'row'; cells: QuotedCell[] } | { type: 'omission' };

/** The server quotes one sentence or table row a line, with tabs between cells. */
export function parseQuotation(text: string): QuotationLine[] {
  const lines = text.split('\n');
  const ruleIndex = lines.indexOf(HEADER_RULE);
  const header = lines[ruleIndex - 1];
  if (!header?.includes(CELL_SEPARATOR)) {
    return lines.map(line => parseLine(line, []));
  }
  const labels = header.split(CELL_SEPARATOR);
  const linesBefore = lines.slice(0, ruleIndex - 1);
  const linesAfter = lines.slice(ruleIndex + 1);
  // The header is not a line of its own, so the omissions on either side of it would be adjacent.
  const hasDoubleOmission = linesBefore.at(-1) === OMISSION && linesAfter[0] === OMISSION;
  return [
    ...linesBefore.map(line => parseLine(line, [])),
    ...linesAfter.slice(hasDoubleOmission ? 1 : 0).map(line => parseLine(line, labels)),
  ];
}

function parseLine(line: string, labels: string[]): QuotationLine {
  if (line === OMISSION) {
    return { type: 'omission' };
  }
  if (!line.includes(CELL_SEPARATOR)) {
    return { type: 'text', text: line };
  }
  const cells = line
    .split(CELL_SEPARATOR)
    .map((cell, index) => ({ text: splitListItems(cell), label: labels[index] }));
  return { type: 'row', cells };
}

/** Indexing joins the lines of a cell with spaces. */
function splitListItems(cell: string): string {
  return cell.replaceAll(' • ', '\n• ');
}
