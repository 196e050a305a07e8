import { UserFacingError } from '@/shared/domain/UserFacingError';

import { decodeText } from './decodeText';
import { requireByteCountWithinLimit, requireRowCountWithinLimit } from './limits';
import { ignoreProgress, type ReportProgress, scaleProgress } from './progress';
import { readCsv } from './readCsv';
import { isJsonText, readJson } from './readJson';
import { getUnpackedByteCount, isZipFile, readXlsx } from './readXlsx';
import { countFilledCells, type SourceFile, type Table } from './table';

/** Reads each file by its content. Throws UserFacingError if one is unreadable. */
export async function readTables(
  files: readonly SourceFile[],
  reportProgress = ignoreProgress,
): Promise<Table[]> {
  requireByteCountWithinLimit(
    files.reduce(
      (sum, file) => sum + (isZipFile(file) ? getUnpackedByteCount(file) : file.bytes.length),
      0,
    ),
  );
  const tables: Table[] = [];
  for (const [index, file] of files.entries()) {
    tables.push(
      ...(await readFileTables(file, scaleProgress(reportProgress, index, files.length))),
    );
    // A CSV file's final line end adds one empty row.
    requireRowCountWithinLimit(tables.reduce((sum, table) => sum + table.rows.length - 1, 0));
  }
  const filledTables = tables.filter(
    table => table.header || table.rows.some(cells => countFilledCells(cells) > 0),
  );
  if (filledTables.length === 0) {
    throw new UserFacingError(
      `${files.map(file => file.name).join(', ')} is empty. Export it again.`,
    );
  }
  return filledTables;
}

async function readFileTables(file: SourceFile, reportProgress: ReportProgress): Promise<Table[]> {
  if (isZipFile(file)) {
    return readXlsx(file, reportProgress);
  }
  const text = decodeText(file);
  if (/^\s*(<[?!a-z]|%PDF)/i.test(text)) {
    throw new UserFacingError(
      `${file.name} is an XML, HTML or PDF document, not a table. Export the point list as CSV, XLSX or JSON.`,
    );
  }
  return isJsonText(file.name, text)
    ? readJson(file.name, text, reportProgress)
    : [await readCsv(file.name, text, reportProgress)];
}
