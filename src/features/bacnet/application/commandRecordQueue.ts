import type { Database } from '@/shared/database/Database';
import type { CommandRecord } from '@/shared/database/schema/commands';
import type { Unsubscribe } from '@/shared/domain/Emitter';
import { commitOperations, createRecord } from '@/features/sync';

import type { CommandStore } from './CommandStore';

export function commitCommandRecord(database: Database, record: CommandRecord): Promise<void> {
  const { event, previousRecordId, controllerId, objectType, objectInstance, pointName } = record;
  const { value, valueText, priority, originalValue, recordedAt } = record;
  return commitOperations(database, [
    {
      kind: 'commandRecords.create',
      projectId: record.projectId,
      recordId: record.id,
      summary:
        event === 'commanded' ? `Command ${pointName} to ${valueText}` : `Release of ${pointName}`,
      link: { type: 'controller', controllerId },
      payload: {
        event,
        previousRecordId,
        controllerId,
        objectType,
        objectInstance,
        pointName,
        value,
        valueText,
        priority,
        originalValue,
        recordedAt,
      },
      changes: [createRecord('commandRecords', record)],
    },
  ]);
}

interface RecordQueueOptions {
  store: CommandStore;
  database: Database;
  userId: string;
  reportError(error: unknown): void;
}

/** Moves the account's records from the device-wide store to its sync queue, now and as they appear. */
export function startCommandRecordQueue({
  store,
  database,
  userId,
  reportError,
}: RecordQueueOptions): Unsubscribe {
  let isStopped = false;
  let lastRun = Promise.resolve();

  async function moveRecords(): Promise<void> {
    for (const record of store.getSnapshot().unqueuedRecords) {
      if (record.recordedById === userId && !isStopped) {
        await commitCommandRecord(database, record);
        await store.removeRecord(record.id);
      }
    }
  }
  const scheduleRun = () => void (lastRun = lastRun.then(moveRecords).catch(reportError));

  const unsubscribe = store.subscribe(scheduleRun);
  scheduleRun();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
