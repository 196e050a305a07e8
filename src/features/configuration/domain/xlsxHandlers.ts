/** Streaming handlers for the SpreadsheetML parts that determine cell values (ECMA-376, 18.3, 18.4 and 18.8). */
import type { Handler } from 'htmlparser2';

import { requireRowCountWithinLimit } from './limits';
import { removeInvalidCharacters } from './table';

/** Cells further right are skipped, so that a few distant cells cannot exhaust memory. */
const MAX_COLUMN_COUNT = 256;
const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];

/** What the cells of a workbook refer to by index. */
export interface WorkbookLookups {
  sharedStrings: string[];
  isPercentByStyle: boolean[];
}

export function getLocalName(tagName: string): string {
  return tagName.slice(tagName.indexOf(':') + 1);
}

export function createSharedStringsHandler(sharedStrings: string[]): Partial<Handler> {
  return createTextHandler('si', text => sharedStrings.push(text));
}

/** Appends one flag to `isPercentByStyle` for each cell style. */
export function createStylesHandler(isPercentByStyle: boolean[]): Partial<Handler> {
  const percentFormatIds = new Set(BUILT_IN_PERCENT_FORMAT_IDS);
  let isInCellStyles = false;
  return {
    onopentag(tagName, { numFmtId = '', formatCode = '' }) {
      const name = getLocalName(tagName);
      isInCellStyles ||= name === 'cellXfs';
      // A quoted or escaped sign is literal text, and does not scale the number.
      if (name === 'numFmt' && formatCode.replace(/"[^"]*"|[\\_*]./g, '').includes('%')) {
        percentFormatIds.add(numFmtId);
      } else if (name === 'xf' && isInCellStyles) {
        isPercentByStyle.push(percentFormatIds.has(numFmtId));
      }
    },
  };
}

export function createWorksheetHandler(
  rows: string[][],
  { sharedStrings, isPercentByStyle }: WorkbookLookups,
): Partial<Handler> {
  let rowNumber = 0;
  let columnIndex = -1;
  let cellType = 'n';

  function storeCell(text: string): void {
    // Formatted empty cells often extend to the last row of a sheet.
    if (text === '' || columnIndex >= MAX_COLUMN_COUNT) {
      return;
    }
    requireRowCountWithinLimit(rowNumber);
    while (rows.length < rowNumber) {
      rows.push([]);
    }
    const cells = rows[rowNumber - 1] ?? [];
    while (cells.length < columnIndex) {
      cells.push('');
    }
    cells[columnIndex] = formatCell(text, cellType, sharedStrings);
  }

  return createTextHandler('c', storeCell, (name, attributes) => {
    // Without an `r` attribute, a row or cell follows the previous one.
    if (name === 'row') {
      rowNumber = attributes.r ? Number(attributes.r) : rowNumber + 1;
      columnIndex = -1;
    } else if (name === 'c') {
      columnIndex = attributes.r ? parseColumnIndex(attributes.r) : columnIndex + 1;
      cellType = attributes.t ?? 'n';
      if (cellType === 'n' && isPercentByStyle[Number(attributes.s ?? 0)]) {
        cellType = 'percent';
      }
    }
  });
}

/** Joins the `t` and `v` elements of each `containerName` element, without phonetic runs (`rPh`). */
function createTextHandler(
  containerName: string,
  onText: (text: string) => void,
  onOpenTag?: (name: string, attributes: Record<string, string>) => void,
): Partial<Handler> {
  let text = '';
  let isInValue = false;
  let isInPhoneticRun = false;
  return {
    onopentag(tagName, attributes) {
      const name = getLocalName(tagName);
      isInPhoneticRun ||= name === 'rPh';
      isInValue = !isInPhoneticRun && (name === 't' || name === 'v');
      onOpenTag?.(name, attributes);
    },
    ontext(data) {
      text += isInValue ? data : '';
    },
    onclosetag(tagName) {
      const name = getLocalName(tagName);
      isInValue = false;
      isInPhoneticRun &&= name !== 'rPh';
      if (name === containerName) {
        onText(unescapeText(text));
        text = '';
      }
    },
  };
}

/** SpreadsheetML writes control characters as `_x000D_`. */
function unescapeText(text: string): string {
  return text.includes('_x')
    ? removeInvalidCharacters(
        text.replace(/_x([\dA-F]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16))),
      )
    : text;
}

function parseColumnIndex(cellReference: string): number {
  const letters = cellReference.replace(/[^A-Z]/g, '');
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

function formatCell(text: string, cellType: string, sharedStrings: string[]): string {
  switch (cellType) {
    case 's':
      return sharedStrings[Number(text)] ?? '';
    case 'b':
      return text === '1' ? 'TRUE' : 'FALSE';
    case 'n':
      return formatStoredNumber(Number(text));
    case 'percent':
      // A spreadsheet stores a typed "10%" as 0.1.
      return `${formatStoredNumber(Number(text) * 100)}%`;
    default:
      return text;
  }
}

/** Excel stores 17 digits and shows 15: 72.099999999999994 is 72.1. */
function formatStoredNumber(value: number): string {
  return String(Number(value.toPrecision(15)));
}
