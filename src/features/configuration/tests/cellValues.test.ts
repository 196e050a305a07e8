import { ENGINEERING_UNITS } from '@/shared/domain/units';

import { normalizeDecimalComma, parseFormattedInteger } from '../domain/cellValues';
import { parseObjectKind, splitObjectId } from '../domain/parseObjectType';
import { parseUnits } from '../domain/parseUnits';

it.each([
  ['0', 'AI'],
  ['19.0', 'MSV'],
  ['mso', 'MSO'],
  ['MV', 'MSV'],
  ['analogValue', 'AV'],
  ['OBJECT_BINARY_INPUT', 'BI'],
  ['Multi-state Input', 'MSI'],
  ['4 (binary-output)', 'BO'],
  ['8', 'device'],
  ['trendLog', 'other'],
  ['264', 'other'],
])('reads object type %s as %s', (text, expected) => {
  expect(parseObjectKind(text)).toBe(expected);
});

it.each(['AI:12', 'AI12', 'AI-12', '(AI, 12)'])('splits object ID %s', text => {
  expect(splitObjectId(text)).toEqual({ type: 'AI', instance: '12' });
});

it.each([
  ['62', '°C'],
  ['95', ''],
  ['---', ''],
  ['degrees-Fahrenheit', '°F'],
  ['deg F', '°F'],
  ['CFM', 'cfm'],
  ['cubic feet per minute', 'cfm'],
  ['INCHES_OF_WATER', 'in. w.c.'],
  ['UNKNOWN UNIT ENUM VALUE: 264', ''],
  ['K/K', 'K/K'],
  ['units=u:null;;;;|precision=i:1', ''],
  ['units=°F,precision=1', '°F'],
])('reads units %s as "%s"', (text, expected) => {
  expect(parseUnits(text)).toBe(expected);
});

it('reads every BACnet unit name and symbol as that symbol', () => {
  const misread = ENGINEERING_UNITS.filter(
    ([, name, symbol]) => symbol && (parseUnits(name) !== symbol || parseUnits(symbol) !== symbol),
  );

  expect(misread).toEqual([]);
});

it.each([
  ['12,0', 12],
  ['3,000,108', 3000108],
  ['1.001', 1001],
  ['="7"', 7],
  ['2.101E+03', 2101],
  ['4.19E+06', NaN],
  ['1.000', NaN],
  ['1.5', NaN],
  ['-1', NaN],
])('reads integer %s as %d', (text, expected) => {
  expect(parseFormattedInteger(text)).toBe(expected);
});

it.each([
  ['21,5 °C', '21.5 °C'],
  ['0,125', '0.125'],
  ['1,200', '1,200'],
  ['Off, then On', 'Off, then On'],
])('normalizes value %s to %s', (text, expected) => {
  expect(normalizeDecimalComma(text)).toBe(expected);
});
