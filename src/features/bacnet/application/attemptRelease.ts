import type { BacnetClient } from '../domain/BacnetClient';
import { type ActiveCommand, getHeldValue, isOwnValue, isSameValue } from '../domain/commands';
import { waitFor } from '../domain/delay';
import { decideRelease, type ReleaseApproval, type ReleaseOutcome } from '../domain/releaseRules';

interface ReleaseOptions {
  openProjectId: string | null;
  approval: ReleaseApproval | null;
  apduTimeoutMs: number;
}

/** Returns `released` only when a read shows it. Rejects with a BacnetError if a request fails. */
export async function attemptRelease(
  client: BacnetClient,
  command: ActiveCommand,
  options: ReleaseOptions,
): Promise<ReleaseOutcome> {
  const runRelease = () =>
    client.runExclusively(command.target.device, () => clearSlot(client, command, options));
  const outcome = await runRelease();
  const isFinished = outcome.kind === 'released' || outcome.kind === 'overwritten';
  if (!isFinished || !command.mayHaveDelayedWrite) {
    return outcome;
  }
  // A copy of the write can land after the release, so look again once it has timed out.
  await waitFor(options.apduTimeoutMs);
  return runRelease();
}

async function clearSlot(
  client: BacnetClient,
  command: ActiveCommand,
  { openProjectId, approval }: ReleaseOptions,
): Promise<ReleaseOutcome> {
  const { target, slot } = command;
  const identity = await client.readIdentity(target.device, target);
  const state = await client.readCommandState(target.device, target);
  const decision = decideRelease(command, {
    identity,
    state,
    now: Date.now(),
    openProjectId,
    approval,
  });
  if (decision.kind !== 'write') {
    return decision;
  }

  if (slot.priority === null) {
    await client.write(target.device, { ...target, value: slot.originalValue, priority: null });
  } else {
    await client.relinquish(target.device, target, slot.priority);
  }

  const heldValue = getHeldValue(slot, await client.readCommandState(target.device, target));
  const isStillHeld =
    heldValue !== null &&
    (isSameValue(heldValue, decision.heldValue) || isOwnValue(command, heldValue));
  return isStillHeld
    ? { kind: 'failed', message: 'The controller accepted the release but kept the value.' }
    : { kind: 'released' };
}
