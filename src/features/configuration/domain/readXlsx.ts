import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { type Handler, Parser } from 'htmlparser2';

import { UserFacingError } from '@/shared/domain/UserFacingError';

import { requireByteCountWithinLimit, requireRowCountWithinLimit } from './limits';
import { ignoreProgress, type ReportProgress, scaleProgress } from './progress';
import type { SourceFile, Table } from './table';
import {
  createSharedStringsHandler,
  createStylesHandler,
  createWorksheetHandler,
  getLocalName,
  type WorkbookLookups,
} from './xlsxHandlers';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const COMPRESSED_CHUNK_SIZE = 8 * 1024;
const XML_CHUNK_SIZE = 32 * 1024;

type Archive = Map<string, Uint8Array[]>;

export function isZipFile({ bytes }: SourceFile): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03 && bytes[3] === 0x04;
}

/** Reads the archive's directory only, so an oversized workbook is refused without unpacking it. */
export function getUnpackedByteCount(file: SourceFile): number {
  let byteCount = 0;
  try {
    unzipSync(file.bytes, {
      filter: ({ originalSize }) => {
        byteCount += originalSize;
        return false;
      },
    });
  } catch {
    throw createDamagedError(file);
  }
  return byteCount;
}

/** Returns one table for each visible worksheet. */
export async function readXlsx(file: SourceFile, reportProgress: ReportProgress): Promise<Table[]> {
  try {
    const archive = await unpackArchive(file, scaleProgress(reportProgress, 0, 3));
    if (!archive.has(WORKBOOK_PATH)) {
      throw new UserFacingError(
        `${file.name} is an archive, but not an Excel workbook. Unpack it, or save the table as .xlsx or “CSV UTF-8”.`,
      );
    }
    return await readWorksheets(file.name, archive, reportProgress);
  } catch (error) {
    throw error instanceof UserFacingError ? error : createDamagedError(file);
  }
}

function createDamagedError({ name }: SourceFile): UserFacingError {
  return new UserFacingError(
    `${name} is damaged or incomplete. Save the workbook again, then import it.`,
  );
}

async function unpackArchive(
  { bytes }: SourceFile,
  reportProgress: ReportProgress,
): Promise<Archive> {
  const archive: Archive = new Map();
  let byteCount = 0;
  const unzip = new Unzip(entry => {
    const chunks: Uint8Array[] = [];
    archive.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      // The directory's sizes can be wrong, so the limit also applies to the real output.
      byteCount += chunk.length;
      requireByteCountWithinLimit(byteCount);
      for (let start = 0; start < chunk.length; start += XML_CHUNK_SIZE) {
        chunks.push(chunk.subarray(start, start + XML_CHUNK_SIZE));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += COMPRESSED_CHUNK_SIZE) {
    const end = start + COMPRESSED_CHUNK_SIZE;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    await reportProgress(start / bytes.length);
  }
  return archive;
}

async function readWorksheets(
  fileName: string,
  archive: Archive,
  reportProgress: ReportProgress,
): Promise<Table[]> {
  const relationships = await listElements(archive, RELATIONSHIPS_PATH, 'Relationship');
  const getPath = (relationship?: Record<string, string>): string => {
    const target = relationship?.Target ?? '';
    return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  };
  const findPart = (type: string) =>
    archive.get(getPath(relationships.find(({ Type }) => Type?.endsWith(`/${type}`))));

  const lookups: WorkbookLookups = { sharedStrings: [], isPercentByStyle: [] };
  await parseXml(findPart('styles'), createStylesHandler(lookups.isPercentByStyle));
  await parseXml(
    findPart('sharedStrings'),
    createSharedStringsHandler(lookups.sharedStrings),
    scaleProgress(reportProgress, 1, 3),
  );

  const sheets = (await listElements(archive, WORKBOOK_PATH, 'sheet')).filter(
    ({ state = 'visible' }) => state === 'visible',
  );
  const tables: Table[] = [];
  let rowCount = 0;
  for (const [index, sheet] of sheets.entries()) {
    const relationshipId = Object.entries(sheet).find(([key]) => key.endsWith(':id'))?.[1];
    const rows: string[][] = [];
    await parseXml(
      archive.get(getPath(relationships.find(({ Id }) => Id === relationshipId))),
      createWorksheetHandler(rows, lookups),
      scaleProgress(scaleProgress(reportProgress, 2, 3), index, sheets.length),
    );
    rowCount += rows.length;
    requireRowCountWithinLimit(rowCount);
    tables.push({ name: sheets.length > 1 ? `${fileName}, ${sheet.name}` : fileName, rows });
  }
  return tables;
}

async function listElements(
  archive: Archive,
  path: string,
  tagName: string,
): Promise<Record<string, string>[]> {
  const elements: Record<string, string>[] = [];
  await parseXml(archive.get(path), {
    onopentag(name, attributes) {
      if (getLocalName(name) === tagName) {
        elements.push(attributes);
      }
    },
  });
  return elements;
}

async function parseXml(
  chunks: Uint8Array[] = [],
  handler: Partial<Handler>,
  reportProgress = ignoreProgress,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new Parser(handler, { xmlMode: true });
  for (const [index, chunk] of chunks.entries()) {
    parser.write(decoder.decode(chunk, { stream: true }));
    await reportProgress(index / chunks.length);
  }
  parser.end();
}
