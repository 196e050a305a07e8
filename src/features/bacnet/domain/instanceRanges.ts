import { WILDCARD_INSTANCE } from './codec/constants';
import type { InstanceRange } from './codec/services';

const MIN_DEVICES_PER_RANGE = 8;
const MAX_RANGE_COUNT = 40;

/** Covers every instance with ranges that each hold few of `knownInstances`. */
export function splitInstanceRanges(knownInstances: number[]): InstanceRange[] {
  const instances = [...new Set(knownInstances)].sort((first, second) => first - second);
  const rangeSize = Math.max(MIN_DEVICES_PER_RANGE, Math.ceil(instances.length / MAX_RANGE_COUNT));
  const lowLimits = [0, ...instances.filter((_, index) => index > 0 && index % rangeSize === 0)];
  return lowLimits.map((low, index) => [low, (lowLimits[index + 1] ?? WILDCARD_INSTANCE + 1) - 1]);
}
