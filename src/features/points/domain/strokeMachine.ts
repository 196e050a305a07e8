import { assign, fromPromise, setup } from 'xstate';

import { listStates, type Reading } from '@/features/bacnet';
import type { Point, StrokeStep } from '@/shared/database/schema/points';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { getUserMessage } from '@/shared/domain/UserFacingError';

export interface StrokePosition {
  value: number;
  label: string;
}

/** Returns what a stroke test commands. Empty if the point is not an output with known positions. */
export function listStrokePositions(point: Point): StrokePosition[] {
  const { direction, valueKind } = OBJECT_TYPES[point.objectType];
  if (direction !== 'output') {
    return [];
  }
  if (valueKind !== 'analog') {
    return listStates(point);
  }
  return point.units === '%' ? [0, 50, 100].map(value => ({ value, label: `${value} %` })) : [];
}

interface StrokeInput {
  positions: StrokePosition[];
  command: (value: number) => Promise<void>;
  /** Resolves to false if the output is still commanded. */
  release: () => Promise<boolean>;
}

interface StrokeContext extends StrokeInput {
  steps: StrokeStep[];
  /** Epoch milliseconds when the current step's command or release was read back. */
  stepStartedAt: number;
  errorMessage: string | null;
}

type StrokeEvent =
  | { type: 'answer'; isConfirmed: boolean; liveValue: string | null }
  | { type: 'skip' }
  | { type: 'released' };

/** Returns undefined for a reading from before the step, which shows the previous position. */
export function getStepReading(
  { stepStartedAt }: Pick<StrokeContext, 'stepStartedAt'>,
  reading: Reading | undefined,
): Reading | undefined {
  return reading && reading.readAt > stepStartedAt ? reading : undefined;
}

/** Adds an unconfirmed step for each position that the test did not reach. */
export function completeSteps({
  positions,
  steps,
}: Pick<StrokeContext, 'positions' | 'steps'>): StrokeStep[] {
  const untestedSteps = positions
    .slice(steps.length)
    .map(({ label }) => ({ label, liveValue: null, isConfirmed: false }));
  return [...steps, ...untestedSteps];
}

export const strokeMachine = setup({
  types: { context: {} as StrokeContext, events: {} as StrokeEvent, input: {} as StrokeInput },
  actors: {
    commandNextPosition: fromPromise<undefined, StrokeContext>(
      async ({ input: { command, positions, steps } }) => {
        const position = positions[steps.length];
        await (position && command(position.value));
      },
    ),
    releaseOutput: fromPromise<boolean, StrokeContext>(({ input }) => input.release()),
  },
  actions: {
    startStep: assign({ stepStartedAt: () => Date.now() }),
    release: ({ context }) => void context.release(),
    recordAnswer: assign({
      steps: ({ context: { positions, steps }, event }) =>
        event.type === 'answer'
          ? [
              ...steps,
              {
                label: positions[steps.length]?.label ?? 'Fail position',
                liveValue: event.liveValue,
                isConfirmed: event.isConfirmed,
              },
            ]
          : steps,
    }),
  },
}).createMachine({
  context: ({ input }) => ({ ...input, steps: [], stepStartedAt: Infinity, errorMessage: null }),
  initial: 'commanding',
  states: {
    commanding: {
      invoke: {
        src: 'commandNextPosition',
        input: ({ context }) => context,
        onDone: 'observing',
        onError: {
          target: 'interrupted',
          actions: assign({ errorMessage: ({ event }) => getUserMessage(event.error) }),
        },
      },
    },
    observing: {
      entry: 'startStep',
      on: {
        answer: [
          {
            guard: ({ context }) => context.steps.length + 1 < context.positions.length,
            target: 'commanding',
            actions: 'recordAnswer',
          },
          { target: 'releasing', actions: 'recordAnswer' },
        ],
        released: {
          target: 'interrupted',
          actions: assign({ errorMessage: 'The command was released, so the test has stopped.' }),
        },
      },
    },
    releasing: {
      invoke: {
        src: 'releaseOutput',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output, target: 'checkingFailPosition' },
          {
            target: 'interrupted',
            actions: assign({
              errorMessage:
                'Value still commanded. The controller hasn’t confirmed the release, and the app keeps trying.',
            }),
          },
        ],
      },
    },
    checkingFailPosition: {
      entry: 'startStep',
      on: { answer: { target: 'finished', actions: 'recordAnswer' }, skip: 'finished' },
    },
    interrupted: { entry: 'release' },
    finished: { type: 'final' },
  },
});
