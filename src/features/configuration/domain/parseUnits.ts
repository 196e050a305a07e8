import { ENGINEERING_UNITS, getUnitSymbol } from '@/shared/domain/units';

import { parseFormattedInteger } from './cellValues';

/** Spellings that are neither a BACnet name nor our symbol, as folded by foldUnitName. */
const SPELLINGS_BY_SYMBOL = {
  '°F': 'f degf degreef fahrenheit ℉',
  '°C': 'c degc degreec celsiu ℃',
  K: 'kelvin degk',
  '%': 'pct',
  '%RH': 'rh %rh percentrh',
  'in. w.c.': 'inwc inh2o inwg inchofwater',
  cfm: 'cfm ft3min ft³min',
  gpm: 'gpm galmin gallonperminute',
  fpm: 'fpm ftmin',
  psi: 'psi poundpersquareinch',
  ppm: 'ppm',
  rpm: 'rpm',
  'm³/h': 'm3h',
  lx: 'lux',
  s: 'sec',
  h: 'hr',
};

/** Placeholders that tools write for a point without a unit. */
const NO_UNIT = /^(-*|—|no.?units?|none|null|n\/a|enum|state|bool(ean)?|unknown unit.*)$/i;

/** Ignores case, separators and plurals, so that "degrees-Celsius" equals "degree celsius". */
function foldUnitName(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/([a-z]{2})s\b/g, '$1')
    .replace(/[\s_./-]/g, '');
}

const SYMBOLS_BY_NAME = new Map<string, string | null>([
  ...ENGINEERING_UNITS.flatMap(([, name, symbol]) =>
    [name, name.toLowerCase()].map(spelling => [foldUnitName(spelling), symbol] as const),
  ),
  ...Object.entries(SPELLINGS_BY_SYMBOL).flatMap(([symbol, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, symbol] as const),
  ),
]);
const SYMBOLS = new Set(ENGINEERING_UNITS.map(([, , symbol]) => symbol));

/**
 * Converts a BACnet code, a unit name or Niagara facets to a symbol. Text that names no known unit
 * is kept as written. Returns '' if the point has no unit.
 */
export function parseUnits(text: string, unitNamesByCode?: ReadonlyMap<number, string>): string {
  const code = parseFormattedInteger(text);
  if (!Number.isNaN(code)) {
    const name = unitNamesByCode?.get(code);
    return getUnitSymbol(code) ?? (name ? parseUnits(name) : '');
  }
  if (isNiagaraFacets(text)) {
    const [, name = '', symbol = ''] =
      /(?:^|[|,])units=(?:u:)?([^;|,=]*);?([^;|,=]*)/.exec(text) ?? [];
    return findSymbol(name) ?? parseUnits(symbol || name);
  }
  return findSymbol(text) ?? text;
}

export function isNiagaraFacets(text: string): boolean {
  return /^\w+=/.test(text);
}

function findSymbol(name: string): string | undefined {
  if (NO_UNIT.test(name)) {
    return '';
  }
  return SYMBOLS.has(name)
    ? name
    : (SYMBOLS_BY_NAME.get(foldUnitName(name.replace(/_/g, ' '))) ?? undefined);
}
