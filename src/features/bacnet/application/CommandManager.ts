import { v4 as createUuid } from 'uuid';

import type { CommandRecord } from '@/shared/database/schema/commands';

import { type CommandState, DEFAULT_TIMEOUTS } from '../domain/BacnetClient';
import { BacnetError } from '../domain/codec/BacnetError';
import {
  type ActiveCommand,
  type CommandSlot,
  type CommandTarget,
  getCommandKey,
  HOLD_DURATION_MS,
  MAX_HOLD_DURATION_MS,
  suggestSlot,
} from '../domain/commands';
import type { ReleaseApproval, ReleaseOutcome } from '../domain/releaseRules';
import { attemptRelease } from './attemptRelease';
import type { BacnetNetwork } from './BacnetNetwork';
import type { CommandStore } from './CommandStore';
import { createCommandRecord } from './createCommandRecord';
import { describeBacnetError } from './describeBacnetError';
import { findCommandedDevice } from './findCommandedDevice';
import { type CommandRequest, requireCommandable, writeCommand } from './writeCommand';

const RETRY_INTERVAL_MS = 10_000;

/** What the confirmation shows. */
export interface CommandPlan extends CommandState {
  slot: CommandSlot;
  /** This device already holds `slot`, so it cannot be changed. */
  isHeld: boolean;
}

interface Dependencies {
  network: BacnetNetwork;
  store: CommandStore;
  reportError(error: unknown): void;
  apduTimeoutMs?: number;
}

/** Makes sure that every command is released. Work on one point runs in order. */
export class CommandManager {
  /** A delayed release asks first while a project other than its own is open. */
  openProjectId: string | null = null;
  private readonly lastTasks = new Map<string, Promise<unknown>>();
  private readonly waitingReleases = new Map<string, Promise<void>>();
  private readonly unfinishedWrites = new Map<CommandRequest, AbortController>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {}

  /** Loads the commands of an earlier run, and retries every release that is overdue. */
  async resumeReleases(): Promise<void> {
    this.isStopped = false;
    await this.store.load().catch(this.dependencies.reportError);
    const overdueCommands = this.store
      .getSnapshot()
      .commands.filter(
        ({ status, releaseDueAt }) =>
          status === 'unreleased' || (status === 'held' && releaseDueAt <= Date.now()),
      );
    await Promise.all(overdueCommands.map(({ target }) => this.release(getCommandKey(target))));
  }

  /** Stops the timers. Stored commands are released by the next resumeReleases. */
  stop(): void {
    this.isStopped = true;
    this.timers.forEach(timer => clearTimeout(timer));
  }

  async prepareCommand(target: CommandTarget): Promise<CommandPlan> {
    const key = getCommandKey(target);
    return this.enqueue(key, async () => {
      await this.store.load();
      const client = this.dependencies.network.getClient(target.site);
      const held = this.store.getCommand(key);
      requireCommandable(client, target, held);
      const state = await client.readCommandState(target.device, target);
      return { ...state, slot: held?.slot ?? suggestSlot(state), isHeld: held !== undefined };
    });
  }

  /** Resolves after the read-back. If the outcome is unknown, it starts a release and rejects. */
  command(request: CommandRequest): Promise<void> {
    const key = getCommandKey(request.target);
    const abortController = new AbortController();
    this.unfinishedWrites.set(request, abortController);
    return this.enqueue(key, async () => {
      try {
        await this.store.load();
        const client = this.dependencies.network.getClient(request.target.site);
        await writeCommand(client, this.store, request, abortController.signal);
      } finally {
        this.unfinishedWrites.delete(request);
        if (this.store.getCommand(key)?.status === 'writing') {
          void this.release(key);
        }
        this.scheduleRelease(key);
      }
    });
  }

  extendHold(key: string): Promise<void> {
    return this.enqueue(key, async () => {
      const command = this.store.getCommand(key);
      if (command?.status === 'held') {
        const limit = Date.now() + MAX_HOLD_DURATION_MS;
        this.updateCommand(key, {
          releaseDueAt: Math.min(command.releaseDueAt + HOLD_DURATION_MS, limit),
        });
        this.scheduleRelease(key);
      }
    });
  }

  /** Never rejects: a command that is not released stays in the store and is retried. */
  release(key: string, approval: ReleaseApproval | null = null): Promise<void> {
    this.unfinishedWrites.forEach((abortController, request) => {
      if (getCommandKey(request.target) === key) {
        abortController.abort();
      }
    });
    const waitingRelease = this.waitingReleases.get(key);
    if (waitingRelease && !approval) {
      return waitingRelease;
    }
    const release = this.enqueue(key, () => {
      this.waitingReleases.delete(key);
      return this.runRelease(key, approval);
    });
    this.waitingReleases.set(key, release);
    return release;
  }

  /** Releases the commands of one screen, or of every screen, including writes still under way. */
  async releaseAll(ownerId?: string): Promise<void> {
    const keys = [...this.unfinishedWrites.keys(), ...this.store.getSnapshot().commands]
      .filter(command => ownerId === undefined || command.ownerId === ownerId)
      .map(({ target }) => getCommandKey(target));
    await Promise.all([...new Set(keys)].map(key => this.release(key)));
  }

  /** Takes over another device's command, whose slot the user has seen, and releases it. */
  async adoptAndRelease(command: ActiveCommand, approval: ReleaseApproval): Promise<void> {
    const key = getCommandKey(command.target);
    await this.enqueue(key, async () => {
      await this.store.load();
      await this.store.setCommand(key, this.store.getCommand(key) ?? command);
    });
    await this.release(key, approval);
  }

  /** Forgets a command that the user has dealt with by other means. */
  dismiss(key: string): Promise<void> {
    return this.enqueue(key, () => this.endCommand(key, 'dismissed'));
  }

  private get store(): CommandStore {
    return this.dependencies.store;
  }

  private enqueue<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    this.lastTasks.set(key, result);
    return result;
  }

  /** Sets the timer for the end of a hold, or for the next retry. */
  private scheduleRelease(key: string): void {
    clearTimeout(this.timers.get(key));
    const command = this.store.getCommand(key);
    if (command && !this.isStopped) {
      const delayMs =
        command.status === 'held' ? command.releaseDueAt - Date.now() : RETRY_INTERVAL_MS;
      this.timers.set(
        key,
        setTimeout(() => void this.release(key), delayMs),
      );
    }
  }

  /** Does not wait for storage, whose failure must never hold up a release. */
  private updateCommand(key: string, changes: Partial<ActiveCommand>): void {
    const command = this.store.getCommand(key);
    if (command) {
      this.store.setCommand(key, { ...command, ...changes }).catch(this.dependencies.reportError);
    }
  }

  private async runRelease(key: string, approval: ReleaseApproval | null): Promise<void> {
    const command = this.store.getCommand(key);
    if (!command) {
      return;
    }
    if (command.status !== 'unreleased') {
      this.updateCommand(key, {
        status: 'releasing',
        releaseDueAt: Math.min(command.releaseDueAt, Date.now()),
      });
    }
    await this.tryRelease(key, approval);
    if (await this.relocateDevice(key)) {
      await this.tryRelease(key, approval);
    }
    this.scheduleRelease(key);
  }

  private async tryRelease(key: string, approval: ReleaseApproval | null): Promise<void> {
    const { network, reportError, apduTimeoutMs = DEFAULT_TIMEOUTS.apduMs } = this.dependencies;
    const command = this.store.getCommand(key);
    if (!command) {
      return;
    }
    try {
      const options = { openProjectId: this.openProjectId, approval, apduTimeoutMs };
      const outcome = await attemptRelease(
        network.getClient(command.target.site),
        command,
        options,
      );
      await this.applyOutcome(command, outcome);
    } catch (error) {
      if (!(error instanceof BacnetError)) {
        reportError(error);
      }
      await this.applyOutcome(command, { kind: 'failed', message: describeBacnetError(error) });
    }
  }

  private async applyOutcome(command: ActiveCommand, outcome: ReleaseOutcome): Promise<void> {
    const key = getCommandKey(command.target);
    switch (outcome.kind) {
      case 'released':
        return this.endCommand(key, 'released');
      case 'overwritten':
        this.store
          .update(({ notices }) => ({
            notices: [...notices, { command, heldValue: outcome.heldValue }],
          }))
          .catch(this.dependencies.reportError);
        return this.endCommand(key, 'overwritten');
      default:
        return this.updateCommand(key, { status: 'unreleased', problem: outcome });
    }
  }

  private async endCommand(key: string, event: CommandRecord['event']): Promise<void> {
    const command = this.store.getCommand(key);
    if (command) {
      const record = createCommandRecord(command, {
        id: createUuid(),
        event,
        previousRecordId: command.recordId,
      });
      await this.store.setCommand(key, undefined, record).catch(this.dependencies.reportError);
    }
  }

  /** After a failure that a changed address would explain, returns whether the controller was found. */
  private async relocateDevice(key: string): Promise<boolean> {
    const command = this.store.getCommand(key);
    const problem = command?.problem;
    if (!command || (problem?.kind === 'needsReview' && problem.reason !== 'otherDevice')) {
      return false;
    }
    const device = await findCommandedDevice(this.dependencies.network, command).catch(() => null);
    if (device) {
      this.updateCommand(key, { target: { ...command.target, device } });
    }
    return device !== null;
  }
}
