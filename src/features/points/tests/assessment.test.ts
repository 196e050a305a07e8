import toleranceCases from '../../../../contract/tolerances.json';
import { assessEvidence } from '../domain/assessment';
import { findTolerance, formatTolerance, toleranceSchema } from '../domain/tolerance';

const NOW = 1_000_000;

function assess({
  units = '°F',
  objectType = 'AI',
  value = 55.4,
  observedText = '55',
  ageMs = 0,
  flags = null,
  error = null,
  steps = null,
} = {}) {
  const point = {
    objectType,
    objectInstance: 1,
    units,
    tolerance: null,
    stateTexts: ['Off', 'On'],
  };
  const reading = { value, flags, error, readAt: NOW - ageMs };
  return assessEvidence({
    point,
    reading,
    observedText,
    tolerance: findTolerance(point, {}),
    steps,
    now: NOW,
  });
}

it.each([
  ['°F', '±1 °F'],
  ['°C', '±0.5 °C'],
  ['%RH', '±3 %RH'],
  ['inWC', '±0.05 inWC'],
  ['in. w.c.', '±0.05 in. w.c.'],
  ['ppm', '±75 ppm'],
  ['cfm', '±10 %'],
])('defaults the tolerance of %s to %s', (units, expected) => {
  expect(formatTolerance(findTolerance({ units, tolerance: null }, {}), units)).toBe(expected);
});

it.each(toleranceCases)('validates the tolerance "$text" as $isValid', ({ text, isValid }) => {
  expect(toleranceSchema.safeParse(text).success).toBe(isValid);
});

it('prefers the project’s tolerance to the default', () => {
  expect(findTolerance({ units: '°F', tolerance: null }, { '°F': '2' }).amount).toBe(2);
});

it('prefers the point’s tolerance to the project’s', () => {
  expect(findTolerance({ units: '°F', tolerance: '±0,25' }, { '°F': '2' }).amount).toBe(0.25);
});

it('reads a percent tolerance on a humidity point as percentage points', () => {
  expect(findTolerance({ units: '%RH', tolerance: '2%' }, {}).isRelative).toBe(false);
});

it.each([
  [{ value: Math.fround(56.1), observedText: '55,1' }, true],
  [{ value: 56.2, observedText: '55.1' }, false],
  [{ units: 'cfm', value: 495, observedText: '450' }, true],
  [{ units: 'cfm', value: 496, observedText: '450' }, false],
  [{ objectType: 'BI', value: 1, observedText: 'Off' }, false],
])('judges %j as a match: %s', (evidence, expected) => {
  expect(assess(evidence).comparison.isMatch).toBe(expected);
});

it('says how far the controller is from the reading', () => {
  expect(assess().comparison.detail).toBe('Controller is 0.4 °F higher');
});

it('says that a reading which is not a number was not compared', () => {
  expect(assess({ observedText: '90F' }).comparison.title).toBe('Not compared');
});

it('gives no live value once the reading is stale', () => {
  expect(assess({ ageMs: 11_000 })).toMatchObject({ liveValue: null, comparison: null });
});

it.each([
  [{ observedText: '50' }, 'Out of tolerance'],
  [{ flags: { isFaulted: true } }, 'fault'],
  [{ flags: { isOutOfService: true } }, 'out of service'],
  [{ value: null, error: 'Object: unknown object' }, 'gives no value'],
  [{ steps: [{ label: '50 %', isConfirmed: false }] }, 'stroke test'],
])('raises a concern for %j', (evidence, expected) => {
  expect(assess(evidence).concern).toContain(expected);
});

it('raises no concern if the controller does not answer', () => {
  expect(assess({ value: null, error: 'Communication: timeout' }).concern).toBeNull();
});

it('raises no concern within tolerance', () => {
  expect(assess().concern).toBeNull();
});
