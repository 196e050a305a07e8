/** The optional EDE files that give names to the codes in the main file. */
import { normalizeName, type Table } from './table';

export interface Companions {
  stateTextsByReference: Map<number, string[]>;
  unitNamesByCode: Map<number, string>;
}

type CompanionKind = 'stateTexts' | 'units' | 'objectTypes';

const HEADING_PATTERNS: [CompanionKind, RegExp][] = [
  ['stateTexts', /statetext|referencenumber|inactivetext/],
  ['units', /engineeringunits|unittext|code(unit|text)|unitcode/],
  ['objectTypes', /objecttype/],
];

function isCodeRow(cells: string[]): boolean {
  return /^\s*\d+\s*$/.test(cells[0] ?? '');
}

/** A companion is a few headings above rows that start with a code. Returns null for other tables. */
export function getCompanionKind({ name, rows }: Table): CompanionKind | null {
  const firstCodeIndex = rows.findIndex(isCodeRow);
  const headingRows = firstCodeIndex === -1 ? rows : rows.slice(0, firstCodeIndex);
  const headings = normalizeName(headingRows.slice(0, 10).flat().join(''));
  if (headingRows.length > 10 || /inst|objectname|pointname/.test(headings)) {
    return null;
  }
  const kind = HEADING_PATTERNS.find(([, pattern]) => pattern.test(headings))?.[0];
  return kind ?? (/state.?texts?(\.\w+)?$/i.test(name) ? 'stateTexts' : null);
}

export function readCompanions(tables: readonly Table[]): Companions {
  const companions: Companions = { stateTextsByReference: new Map(), unitNamesByCode: new Map() };
  for (const table of tables) {
    const kind = getCompanionKind(table);
    for (const [code, ...cells] of table.rows.filter(isCodeRow)) {
      const texts = cells.map(cell => cell.trim());
      while (texts[texts.length - 1] === '') {
        texts.pop();
      }
      if (kind === 'stateTexts' && texts.length > 0) {
        companions.stateTextsByReference.set(Number(code), texts);
      } else if (kind === 'units' && texts[0]) {
        companions.unitNamesByCode.set(Number(code), texts[0]);
      }
    }
  }
  return companions;
}
