import { Random } from '../../../../dev/testing/Random';
import { listTracedInputs, WireTracer } from '../domain/WireTracer';

const MIXED_AIR = { id: 'mixed', objectType: 'AI', objectInstance: 2, units: '°F' };
const SUPPLY_AIR = { id: 'supply', objectType: 'AI', objectInstance: 4, units: '°F' };
const FAN_STATUS = { id: 'fan', objectType: 'BI', objectInstance: 1, units: null };

/** Feeds two minutes of samples at 4 Hz. Each signal maps seconds to a value. */
function traceSignals(signals, expectedPoint = SUPPLY_AIR) {
  const tracer = new WireTracer(expectedPoint, [MIXED_AIR, SUPPLY_AIR, FAN_STATUS]);
  const allSignals = Object.entries({
    'AI:2': () => 58,
    'AI:4': () => 55,
    'BI:1': () => 0,
    ...signals,
  });
  let result;
  for (let seconds = 0; seconds < 120; seconds += 0.25) {
    result = tracer.addReadings(
      new Map(
        allSignals.map(([key, getValue]) => [
          key,
          { value: getValue(seconds), flags: null, readAt: seconds * 1000 },
        ]),
      ),
    );
  }
  return result;
}

const warmByHand = seconds => 55 + Math.min(Math.max(seconds - 10, 0) * 0.4, 12);

it('confirms the expected input', () => {
  expect(traceSignals({ 'AI:4': warmByHand }).status).toBe('match');
});

it('names another input that moved', () => {
  expect(traceSignals({ 'AI:2': warmByHand })).toEqual({ status: 'crossed', mover: MIXED_AIR });
});

it('reports two movers as ambiguous', () => {
  expect(traceSignals({ 'AI:2': warmByHand, 'AI:4': warmByHand }).status).toBe('ambiguous');
});

it('catches a momentary trip of a binary input', () => {
  expect(traceSignals({ 'BI:1': seconds => Number(seconds === 30) }, FAN_STATUS).status).toBe(
    'match',
  );
});

it('ignores slow drift', () => {
  expect(traceSignals({ 'AI:4': seconds => 55 + seconds * 0.05 }).status).toBe('watching');
});

it('ignores a single spike', () => {
  expect(traceSignals({ 'AI:4': seconds => (seconds === 30 ? 200 : 55) }).status).toBe('watching');
});

it('ignores noise larger than the tolerance', () => {
  const statuses = Array.from({ length: 20 }, (_, seed) => {
    const random = new Random(seed);
    return traceSignals({ 'AI:4': () => 55 + random.nextFraction() * 4 }).status;
  });

  expect(new Set(statuses)).toEqual(new Set(['watching']));
});

it('also watches the device’s inputs that the design lacks', () => {
  const objects = [
    { objectType: 'AI', objectInstance: 4, name: 'AHU-1.SA_T' },
    { objectType: 'AI', objectInstance: 7, name: 'Spare' },
    { objectType: 'AO', objectInstance: 1, name: 'Valve' },
  ];

  const inputs = listTracedInputs([{ ...SUPPLY_AIR, name: 'SA-T' }], objects);

  expect(inputs.map(input => input.name)).toEqual(['SA-T', 'Spare']);
});
