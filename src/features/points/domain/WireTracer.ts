/** Finds which of a controller's inputs moves while the technician disturbs one field device. */
import type { DeviceObject, Reading } from '@/features/bacnet';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier, OBJECT_TYPES } from '@/shared/domain/objectTypes';

import { listUnknownObjects } from './auditFindings';
import { getAllowedDifference, getDefaultTolerance } from './tolerance';

const BASELINE_SAMPLE_COUNT = 8;
/** A change that takes longer than this is drift. */
const WINDOW_MS = 20_000;
const NOISE_FACTOR = 3;
const TOLERANCE_FACTOR = 2;

export type TracedInput = Pick<
  Point,
  'objectType' | 'objectInstance' | 'name' | 'units' | 'stateTexts'
>;

interface Sample {
  value: number;
  isFaulted: boolean;
  readAt: number;
}

interface Channel {
  baseline: Sample[];
  recentSamples: Sample[];
}

export type TraceResult =
  | { status: 'learning' | 'watching' }
  | { status: 'match' | 'crossed'; mover: TracedInput }
  | { status: 'ambiguous'; movers: TracedInput[] };

/** Returns the design's inputs, then the device's other inputs: a wire can land on a spare terminal. */
export function listTracedInputs(points: Point[], objects: DeviceObject[]): TracedInput[] {
  const spareObjects = listUnknownObjects(points, objects).map(object => ({
    ...object,
    name: object.name ?? formatObjectIdentifier(object),
    stateTexts: null,
  }));
  return [...points, ...spareObjects].filter(
    ({ objectType }) => OBJECT_TYPES[objectType].direction === 'input',
  );
}

function getRange(samples: Sample[]): number {
  const values = samples.map(sample => sample.value);
  return Math.max(...values) - Math.min(...values);
}

/** The median of three samples, which drops a single spike. */
function getMedian(samples: Sample[]): number {
  return samples.map(sample => sample.value).sort((first, second) => first - second)[1] ?? NaN;
}

function hasMoved(
  point: TracedInput,
  { baseline, recentSamples }: Channel,
  sample: Sample,
): boolean {
  // Shorting or opening a sensor can fault it without changing its value.
  if (baseline.every(({ isFaulted }) => isFaulted !== sample.isFaulted)) {
    return true;
  }
  if (OBJECT_TYPES[point.objectType].valueKind !== 'analog') {
    return baseline.every(({ value }) => value !== sample.value);
  }
  const startValue = getMedian(recentSamples.slice(0, 3));
  const tolerance = getDefaultTolerance(point.units) ?? { amount: 5, isRelative: true };
  const smallestStep = Math.max(
    TOLERANCE_FACTOR * getAllowedDifference(tolerance, startValue),
    tolerance.isRelative ? 0.5 : 0,
  );
  return (
    Math.abs(getMedian(recentSamples.slice(-3)) - startValue) >
    Math.max(smallestStep, NOISE_FACTOR * getRange(baseline))
  );
}

export class WireTracer {
  private readonly channels = new Map<TracedInput, Channel>();
  private readonly movers = new Set<TracedInput>();

  constructor(
    private readonly expectedPoint: TracedInput,
    private readonly inputs: TracedInput[],
  ) {}

  /** readings is keyed by formatObjectIdentifier. A reading that was already added is ignored. */
  addReadings(readings: ReadonlyMap<string, Reading>): TraceResult {
    for (const input of this.inputs) {
      const reading = readings.get(formatObjectIdentifier(input));
      if (reading && reading.value !== null) {
        this.addSample(input, {
          value: reading.value,
          isFaulted: reading.flags?.isFaulted ?? false,
          readAt: reading.readAt,
        });
      }
    }
    return this.getResult();
  }

  private addSample(input: TracedInput, sample: Sample): void {
    const channel = this.channels.get(input) ?? { baseline: [], recentSamples: [] };
    this.channels.set(input, channel);
    if (channel.recentSamples.at(-1)?.readAt === sample.readAt) {
      return;
    }
    channel.recentSamples = [
      ...channel.recentSamples.filter(({ readAt }) => sample.readAt - readAt <= WINDOW_MS),
      sample,
    ];
    if (channel.baseline.length < BASELINE_SAMPLE_COUNT) {
      channel.baseline.push(sample);
    } else if (hasMoved(input, channel, sample)) {
      this.movers.add(input);
    }
  }

  private getResult(): TraceResult {
    const movers = [...this.movers];
    const [mover] = movers;
    if (movers.length > 1) {
      return { status: 'ambiguous', movers };
    }
    if (mover) {
      const isExpected =
        formatObjectIdentifier(mover) === formatObjectIdentifier(this.expectedPoint);
      return { status: isExpected ? 'match' : 'crossed', mover };
    }
    const hasBaseline = [...this.channels.values()].some(
      channel => channel.baseline.length >= BASELINE_SAMPLE_COUNT,
    );
    return { status: hasBaseline ? 'watching' : 'learning' };
  }
}
