import { describeReadBack } from '../domain/commandTexts';
import { buildDeviceRows, buildPointRows } from '../domain/liveRows';
import { formatValue, isReadingStale } from '../domain/readings';
import { createCommandSite, FAN, FAN_SPEED, VALVE, ZONE_TEMP } from './fixtures';

jest.useFakeTimers();

const READING = { value: 22, flags: null, error: null, readAt: 0 };

it.each([
  [Math.fround(55.4), { ...ZONE_TEMP, units: '°F' }, '55.4 °F'],
  [Math.fround(0.025), { ...ZONE_TEMP, units: 'in. w.c.' }, '0.025 in. w.c.'],
  [1, FAN, 'Active'],
  [4, { ...FAN_SPEED, stateTexts: ['Off', 'Low'] }, 'State 4'],
])('formats %d of %j as "%s"', (value, format, expected) => {
  expect(formatValue(value, format)).toBe(expected);
});

it('marks a reading stale after 10 seconds', () => {
  expect([isReadingStale(READING, 10_000), isReadingStale(READING, 10_001)]).toEqual([false, true]);
});

it('shows a live value in the device’s units', () => {
  const point = { ...ZONE_TEMP, name: 'ZN-T', units: '°F' };
  const object = { ...ZONE_TEMP, name: 'Zone', units: '°C', reading: READING };

  expect(buildPointRows([point], [object], new Map(), new Map())).toMatchObject([
    { name: 'ZN-T', units: '°C' },
  ]);
});

it('lists objects that the design lacks after its points', () => {
  const object = { ...ZONE_TEMP, name: 'Spare', units: null, reading: READING };

  const rows = buildPointRows([{ ...VALVE, name: 'CHW-V' }], [object], new Map(), new Map());

  expect(rows.map(({ name }) => name)).toEqual(['CHW-V', 'Spare']);
});

it('lists the opened controller first and unmatched devices last', () => {
  const devices = [1, 2, 3].map(instance => ({ instance }));

  const rows = buildDeviceRows(devices, [{ deviceInstance: 2 }, { deviceInstance: 3 }], 3);

  expect(rows.map(({ instance }) => instance)).toEqual([3, 2, 1]);
});

it('names the priority that wins over a command', async () => {
  const { app, valve } = createCommandSite();
  valve.setSlot(2, 0);

  await app.command(VALVE, 100, { units: '%' });

  expect(describeReadBack(app.getCommand(VALVE))).toBe('Priority 2 wins with 0 %.');
});

it('names a value that the controller limited', async () => {
  const { app, valve } = createCommandSite();
  valve.adjustWrittenValue = () => 80;

  await app.command(VALVE, 100, { units: '%' });

  expect(describeReadBack(app.getCommand(VALVE))).toBe('The controller read back 80 %.');
});
