const CELL_SEPARATOR = '\t';
const OMISSION = '…';

export type QuotationLine =
  { type: 'text'; text: string } | { type: 'row'; cells: string[] } | { type: 'omission' };

/** The server quotes one sentence or table row a line, with tabs between cells. */
export function parseQuotation(text: string): QuotationLine[] {
  return text.split('\n').map(line => {
    if (line === OMISSION) {
      return { type: 'omission' };
    }
    return line.includes(CELL_SEPARATOR)
      ? { type: 'row', cells: line.split(CELL_SEPARATOR) }
      : { type: 'text', text: line };
  });
}
