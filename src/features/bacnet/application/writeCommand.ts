import { v4 as createUuid } from 'uuid';

import { UserFacingError } from '@/shared/domain/UserFacingError';

import { formatAddress } from '../domain/addresses';
import type { BacnetClient } from '../domain/BacnetClient';
import { BacnetError } from '../domain/codec/BacnetError';
import {
  type ActiveCommand,
  type CommandSlot,
  type CommandTarget,
  getCommandKey,
  getCommandRestriction,
  getHeldValue,
  getValueError,
  HOLD_DURATION_MS,
  requireWritableSlot,
} from '../domain/commands';
import type { CommandStore } from './CommandStore';
import { createCommandRecord } from './createCommandRecord';

export interface CommandRequest {
  target: CommandTarget;
  /** As the user confirmed it. */
  slot: CommandSlot;
  value: number;
  userId: string;
  ownerId: string;
}

/** Throws unless `target` may be written at all. `held` is this device's command on it. */
export function requireCommandable(
  client: BacnetClient,
  target: CommandTarget,
  held: ActiveCommand | undefined,
): void {
  const restriction = getCommandRestriction(target);
  if (restriction) {
    throw new UserFacingError(restriction);
  }
  if (client.listKnownDevices(target.device.instance).length > 1) {
    throw new UserFacingError(
      `More than one device answers as ${target.device.instance}. Give each its own instance before commanding.`,
    );
  }
  if (held && held.status !== 'held') {
    throw new UserFacingError('The last command on this point hasn’t been released yet.');
  }
  if (held && formatAddress(held.target.device.address) !== formatAddress(target.device.address)) {
    throw new UserFacingError('Release this point before commanding it at another address.');
  }
}

/**
 * Stores the pending release, writes the value and reads it back.
 * If it rejects and leaves the command in the `writing` status, the caller must release it.
 */
export async function writeCommand(
  client: BacnetClient,
  store: CommandStore,
  request: CommandRequest,
  signal: AbortSignal,
): Promise<void> {
  const { target, value } = request;
  const key = getCommandKey(target);
  const valueError = getValueError(value, target);
  if (valueError) {
    throw new UserFacingError(valueError);
  }
  const held = store.getCommand(key);
  requireCommandable(client, target, held);
  const identity = held?.identity ?? (await client.readIdentity(target.device, target));
  const state = await client.readCommandState(target.device, target);
  // The original value is captured once: the present value is now our earlier test value.
  const slot = held?.slot.priority === null ? held.slot : request.slot;
  requireWritableSlot(target, slot, state, held);
  if (signal.aborted) {
    throw new BacnetError({ kind: 'cancelled' });
  }

  const pending: ActiveCommand = {
    ...request,
    slot,
    identity,
    status: 'writing',
    problem: null,
    ownValues: [...(held?.ownValues ?? []), value],
    readBack: null,
    mayHaveDelayedWrite: true,
    recordId: createUuid(),
    releaseDueAt: Math.max(Date.now() + HOLD_DURATION_MS, held?.releaseDueAt ?? 0),
  };
  const previousRecordId = held?.recordId ?? null;
  const record = createCommandRecord(pending, {
    id: pending.recordId,
    event: 'commanded',
    previousRecordId,
  });
  await store.setCommand(key, pending, record);

  const { attemptCount } = await client.write(
    target.device,
    { ...target, value, priority: slot.priority },
    signal,
  );
  const readBack = await client.readCommandState(target.device, target);
  const heldValue = getHeldValue(slot, readBack) ?? NaN;
  // A gateway can acknowledge a write before it applies it.
  const isUnapplied = Number.isNaN(heldValue);
  await store.setCommand(key, {
    ...pending,
    status: 'held',
    readBack,
    ownValues: [...pending.ownValues, heldValue].filter(Number.isFinite),
    mayHaveDelayedWrite: attemptCount > 1 || isUnapplied || (held?.mayHaveDelayedWrite ?? false),
  });
}
