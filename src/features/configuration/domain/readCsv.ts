import Papa from 'papaparse';

import { UserFacingError } from '@/shared/domain/UserFacingError';

import { countKnownHeaders } from './columns';
import { requireRowCountWithinLimit } from './limits';
import type { ReportProgress } from './progress';
import { MAX_HEADER_ROW_COUNT, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;
/** Excel reads this first line as a setting and does not show it as a row. */
const DELIMITER_DECLARATION = /^"?sep=.?"?\r?\n/i;

export async function readCsv(
  name: string,
  fileText: string,
  reportProgress: ReportProgress,
): Promise<Table> {
  // Papa Parse accepts one line end for a whole file. The CR of a CRLF is trimmed with its cell.
  const text = fileText.replace(/\r(?!\n)/g, '\n').replace(DELIMITER_DECLARATION, '');
  requireRowCountWithinLimit(countLines(text));
  const rows: string[][] = [];

  await new Promise<void>((resolve, reject) => {
    const config = {
      delimiter: chooseDelimiter(text),
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      complete: () => resolve(),
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        appendChunk(result).then(() => parser.resume(), reject);
      },
    };
    Papa.parse<string[]>(text, config);
  });
  return { name, rows };

  async function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An error past `data` is in a partial row, which the next chunk parses again.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    if (errorIndex !== undefined) {
      throw new UserFacingError(
        `Row ${rows.length + errorIndex + 1} of ${name} has a quotation mark (") that is not closed at the end of its cell. Correct it, then import again.`,
      );
    }
    data.forEach(cells => rows.push(cells));
    await reportProgress(meta.cursor / text.length);
  }
}

/** Cheap enough to refuse an oversized file before parsing it. */
function countLines(text: string): number {
  let lineCount = 0;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    lineCount++;
  }
  return lineCount;
}

/**
 * Prefers the delimiter that yields known headers, then the one that splits the most rows.
 * Papa Parse's own guess needs equal row lengths, which title and metadata rows break.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, CHUNK_LENGTH / 4);
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: MAX_HEADER_ROW_COUNT });
    const splitRows = data.filter(cells => cells.length > 1);
    return {
      delimiter,
      headerCount: Math.max(1, ...splitRows.map(countKnownHeaders)),
      splitRowCount: splitRows.length,
      cellCount: splitRows.flat().length,
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.headerCount - best.headerCount ||
      candidate.splitRowCount - best.splitRowCount ||
      candidate.cellCount - best.cellCount) > 0
      ? candidate
      : best,
  ).delimiter;
}
