import { createActor, waitFor } from 'xstate';

import { UserFacingError } from '@/shared/domain/UserFacingError';

import { completeSteps, getStepReading, strokeMachine } from '../domain/strokeMachine';

const POSITIONS = [
  { value: 0, label: 'Off' },
  { value: 1, label: 'On' },
];

function startTest({ command = async () => undefined, release = async () => true } = {}) {
  return createActor(strokeMachine, { input: { positions: POSITIONS, command, release } }).start();
}

function waitForState(actor, name) {
  return waitFor(actor, state => state.matches(name));
}

async function confirmSteps(actor, stepCount) {
  for (let index = 0; index < stepCount; index++) {
    await waitForState(actor, 'observing');
    actor.send({ type: 'answer', isConfirmed: true, liveValue: null });
  }
}

it('ignores a reading from before the step’s command', async () => {
  const reading = { value: 1, readAt: Date.now() };

  const { context } = await waitForState(startTest(), 'observing');

  expect(getStepReading(context, reading)).toBeUndefined();
});

it('uses a reading from after the step’s command', async () => {
  const { context } = await waitForState(startTest(), 'observing');
  const reading = { value: 0, readAt: Date.now() + 1 };

  expect(getStepReading(context, reading)).toBe(reading);
});

it('stops before the fail-position check if the release is not confirmed', async () => {
  const actor = startTest({ release: async () => false });

  await confirmSteps(actor, POSITIONS.length);

  const { context } = await waitForState(actor, 'interrupted');
  expect(context.errorMessage).toContain('Value still commanded');
});

it('releases the output when a command fails', async () => {
  const release = jest.fn(async () => true);
  const command = () => Promise.reject(new UserFacingError('No answer.'));

  await waitForState(startTest({ command, release }), 'interrupted');

  expect(release).toHaveBeenCalledTimes(1);
});

it('leaves the remaining positions unconfirmed when the hold ends', async () => {
  const actor = startTest();
  await confirmSteps(actor, 1);
  await waitForState(actor, 'observing');

  actor.send({ type: 'released' });

  const { context } = await waitForState(actor, 'interrupted');
  expect(completeSteps(context).map(step => step.isConfirmed)).toEqual([true, false]);
});
