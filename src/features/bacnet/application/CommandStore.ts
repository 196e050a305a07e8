import type { CommandRecord } from '@/shared/database/schema/commands';
import { Emitter } from '@/shared/domain/Emitter';
import type { KeyValueStore } from '@/shared/platform/storage';

import { type ActiveCommand, getCommandKey } from '../domain/commands';

const STORAGE_KEY = 'bacnet.commands.v1';

export type CommandStorage = Pick<KeyValueStore, 'getItem' | 'setItem'>;

/** Tells the user that a release left someone else's value in place. */
export interface OverwriteNotice {
  command: ActiveCommand;
  heldValue: number;
}

export interface CommandSnapshot {
  commands: ActiveCommand[];
  /** Waiting for their author's database, which is closed while that account is signed out. */
  unqueuedRecords: CommandRecord[];
  notices: OverwriteNotice[];
}

/** Commands of every account on this device, in one stored value so that each change is atomic. */
export class CommandStore extends Emitter {
  private snapshot: CommandSnapshot = { commands: [], unqueuedRecords: [], notices: [] };
  private loading: Promise<void> | null = null;
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: CommandStorage) {
    super();
  }

  readonly getSnapshot = (): CommandSnapshot => this.snapshot;

  /** Reads the stored value once. It must succeed before any change, which would overwrite it. */
  load(): Promise<void> {
    this.loading ??= this.readStoredSnapshot().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  getCommand(key: string): ActiveCommand | undefined {
    return this.snapshot.commands.find(command => getCommandKey(command.target) === key);
  }

  /** Shows the change at once, and resolves when it is stored. */
  update(getChanges: (snapshot: CommandSnapshot) => Partial<CommandSnapshot>): Promise<void> {
    this.publish({ ...this.snapshot, ...getChanges(this.snapshot) });
    const save = this.lastSave.then(() =>
      this.storage.setItem(STORAGE_KEY, JSON.stringify(this.snapshot)),
    );
    this.lastSave = save.catch(() => undefined);
    return save;
  }

  /** Replaces the command at `key`, or removes it if `command` is undefined. */
  setCommand(
    key: string,
    command: ActiveCommand | undefined,
    record?: CommandRecord,
  ): Promise<void> {
    return this.update(({ commands, unqueuedRecords }) => {
      const nextCommands = [...commands];
      const index = commands.findIndex(({ target }) => getCommandKey(target) === key);
      nextCommands.splice(index === -1 ? commands.length : index, 1, ...(command ? [command] : []));
      return {
        commands: nextCommands,
        unqueuedRecords: record ? [...unqueuedRecords, record] : unqueuedRecords,
      };
    });
  }

  removeRecord(recordId: string): Promise<void> {
    return this.update(({ unqueuedRecords }) => ({
      unqueuedRecords: unqueuedRecords.filter(record => record.id !== recordId),
    }));
  }

  removeNotice(notice: OverwriteNotice): Promise<void> {
    return this.update(({ notices }) => ({ notices: notices.filter(other => other !== notice) }));
  }

  private async readStoredSnapshot(): Promise<void> {
    const text = await this.storage.getItem(STORAGE_KEY);
    if (text !== null) {
      const stored: CommandSnapshot = JSON.parse(text);
      // Whatever the last run was doing with a command, it did not confirm the release.
      const commands = stored.commands.map((command): ActiveCommand => ({
        ...command,
        status: 'unreleased',
        problem: null,
        ownerId: null,
      }));
      this.publish({ ...stored, commands });
    }
  }

  private publish(snapshot: CommandSnapshot): void {
    this.snapshot = snapshot;
    this.emit();
  }
}
