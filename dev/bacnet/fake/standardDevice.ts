import type { FakeDeviceOptions } from './FakeDevice';

/** The specification's stand-in: device 1001 with AI:1 and BO:2, and one object of each other kind. */
export function createStandardDevice(
  overrides: Partial<FakeDeviceOptions> = {},
): FakeDeviceOptions {
  return {
    instance: 1001,
    name: 'AHU-1',
    address: { host: '192.0.2.11', port: 47808, route: null },
    objects: [
      { objectType: 'AI', objectInstance: 1, name: 'ZN-T', value: 72.5, units: '°F' },
      { objectType: 'AI', objectInstance: 2, name: 'SA-T', value: 55, units: '°F' },
      { objectType: 'AO', objectInstance: 1, name: 'CHW-V', value: 20, units: '%' },
      {
        objectType: 'AV',
        objectInstance: 1,
        name: 'ZN-SP',
        value: 70,
        units: '°F',
        isCommandable: false,
      },
      { objectType: 'BI', objectInstance: 1, name: 'SF-STS', value: 0, stateTexts: ['Off', 'On'] },
      { objectType: 'BO', objectInstance: 2, name: 'SF-CMD', value: 0 },
      {
        objectType: 'MSO',
        objectInstance: 1,
        name: 'FAN-SPD',
        value: 1,
        stateTexts: ['Off', 'Low', 'High'],
      },
    ],
    ...overrides,
  };
}
