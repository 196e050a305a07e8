/** Parsers for single cells. Each throws InvalidRowError with a message for the user. */
import { parseNumber } from '@/shared/domain/numbers';

import { type Column, COLUMNS } from './columns';

export class InvalidRowError extends Error {}

/** Cells that a spreadsheet would run as formulas, also behind earlier escapes. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function quoteValue(text: string): string {
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}

/** Removes the apostrophe that our CSV export puts before a cell matching FORMULA_START. */
export function unescapeFormula(text: string): string {
  return text.replace(/^'(?='*[=+\-@\t\r])/, '');
}

/** Returns undefined for an empty cell. Like the server, it counts code points. */
export function parseText(text: string, column: Column, maxLength: number): string | undefined {
  if (text.length > maxLength && [...text].length > maxLength) {
    throw new InvalidRowError(`${COLUMNS[column].label} is longer than ${maxLength} characters.`);
  }
  return text === '' ? undefined : text;
}

export function parseInteger(text: string, column: Column, maxValue: number): number {
  const value = /^\d+$/.test(text) ? Number(text) : parseFormattedInteger(text);
  if (value <= maxValue) {
    return value;
  }
  const { label } = COLUMNS[column];
  throw new InvalidRowError(
    text === ''
      ? `${label} is missing.`
      : `${label} ${quoteValue(text)} must be a whole number from 0 to ${maxValue}, without separators.`,
  );
}

/** Reads "12.0", "3,000,108" and `="12"`. Returns NaN for "1.000", which may be 1 or 1000. */
export function parseFormattedInteger(cell: string): number {
  const text = cell.normalize('NFKC').replace(/^="(.*)"$|^['+]/, '$1');
  if (/^\d{1,3}[.,]000$/.test(text)) {
    return NaN;
  }
  if (/^[1-9]\d{0,2}([,.'’\s]\d{3})+([.,]00?)?$/.test(text)) {
    return Number(text.replace(/[.,]00?$|\D/g, ''));
  }
  if (/^\d(\.\d+)?e\+?\d+$/i.test(text)) {
    // A spreadsheet rounds this notation, so it is exact only if it writes every digit.
    const [digits = '', exponent] = text.replace('.', '').split(/e/i);
    return Number.isInteger(Number(text)) && digits.length > Number(exponent) ? Number(text) : NaN;
  }
  return /^\d+([.,]0+)?$/.test(text) ? parseInt(text, 10) : NaN;
}

/** Turns "21,5 °C" into "21.5 °C". "1,200" stays as written, since its comma may group thousands. */
export function normalizeDecimalComma(text: string): string {
  const isDecimal =
    /^[^,]*\d,\d[^,]*$/.test(text) && /^[±+\-<>≤≥~\s]*(0,\d|\d+,(?!\d{3}(?!\d))\d)/.test(text);
  return isDecimal ? text.replace(',', '.') : text;
}

/** Removes the point's own units, as in "±1 °F". contract/tolerances.json holds the valid forms. */
export function parseToleranceCell(text: string, units: string): string {
  const hasUnits = units !== '' && units !== '%' && text.endsWith(units);
  const tolerance = hasUnits ? text.slice(0, -units.length).trim() : text;
  if (parseNumber(/^±?\s*([\d.,]+)\s*%?$/.exec(tolerance)?.[1]) === null) {
    throw new InvalidRowError(
      `${COLUMNS.tolerance.label} ${quoteValue(text)} must be an amount in the point’s units, such as 0.5, or a share of the reading, such as 10%.`,
    );
  }
  return tolerance;
}

export function parseBoolean(text: string, column: Column): boolean | undefined {
  if (text === '') {
    return undefined;
  }
  if (/^(y|yes|true|1|x)$/i.test(text)) {
    return true;
  }
  if (/^(n|no|false|0)$/i.test(text)) {
    return false;
  }
  throw new InvalidRowError(`${COLUMNS[column].label} ${quoteValue(text)} must be yes or no.`);
}

/** Niagara writes a space in a slot name as `$20`, and other characters as `$2d` or `$u00e9`. */
export function unescapeNiagaraName(name: string): string {
  return name.replace(
    /\$u(?!00[01]|d[89a-f])([\da-f]{4})|\$([2-9a-f][\da-f])/g,
    (_, longCode, shortCode) => String.fromCharCode(parseInt(longCode ?? shortCode, 16)),
  );
}
