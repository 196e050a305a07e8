export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

/** A CSV file, a worksheet or a JSON list. Index 0 of `rows` is the spreadsheet's row 1. */
export interface Table {
  name: string;
  rows: string[][];
  /** Set for a JSON list, whose field names are not one of its numbered rows. */
  header?: string[];
}

/** Rows above a header hold titles and metadata, so only this many are searched for it. */
export const MAX_HEADER_ROW_COUNT = 100;

export function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Lower-case letters and digits only, so that "Object-Type" equals "objectType". */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9\u00c0-\uffff]/g, '');
}

/** Removes NUL and unpaired surrogates, which JSON and XLSX can escape and the server refuses. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}
