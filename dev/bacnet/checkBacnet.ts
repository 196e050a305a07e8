/** Reads one device with the app's client and prints its points as JSON. It writes nothing. */
import { parseArgs } from 'node:util';

import { parseEndpoint } from '@/features/bacnet/domain/addresses';
import { WILDCARD_INSTANCE } from '@/features/bacnet/domain/codec/constants';

import { readDevicePoints } from './readDevicePoints';

const DEFAULT_PORT = 47808;
const USAGE = 'Usage: npm run --silent check:bacnet -- --address IPV4[:PORT] --device INSTANCE';

/** Prints a Real 55.4 as 55.4, and not as 55.400001525878906. */
function shortenReal(value: number): number {
  const shortValue = Number(value.toPrecision(7));
  return !Number.isInteger(value) && Math.fround(shortValue) === value ? shortValue : value;
}

async function checkDevice(): Promise<void> {
  const options = { address: { type: 'string' }, device: { type: 'string' } } as const;
  const { address = '', device = '' } = parseArgs({ options }).values;
  const endpoint = parseEndpoint(address, DEFAULT_PORT);
  if (!endpoint || !/^\d+$/.test(device) || Number(device) >= WILDCARD_INSTANCE) {
    throw new Error(USAGE);
  }
  const { objects, requestCount } = await readDevicePoints(endpoint, Number(device));
  const points = objects.map(({ reading, ...object }) => ({
    ...object,
    presentValue: reading.value === null ? null : shortenReal(reading.value),
  }));
  console.log(JSON.stringify({ requestCount, points }));
}

checkDevice().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
