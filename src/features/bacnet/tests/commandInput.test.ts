import { parseCommandInput } from '../domain/commandInput';

const ANALOG_OUTPUT = { objectType: 'AO', units: 'cfm', stateTexts: null };

it.each([
  ['1200', 1200],
  ['21,5', 21.5],
  ['0,125', 0.125],
  ['1.200', 1.2],
])('reads "%s" as %d', (text, value) => {
  expect(parseCommandInput(text, ANALOG_OUTPUT)).toEqual({ value, valueError: null });
});

it('refuses a comma that could separate thousands', () => {
  expect(parseCommandInput('1,200', ANALOG_OUTPUT).valueError).toBe('Enter 1200 or 1.200.');
});
