import { useQuery } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { useAction } from '@/shared/react/useAction';

import { commitCommandRecord } from '../application/commandRecordQueue';
import {
  type InspectedCommand,
  inspectRecordedCommand,
} from '../application/inspectRecordedCommand';
import {
  HELD_COMMAND_TABLES,
  type HeldCommand,
  listHeldCommands,
} from '../infrastructure/commandRepository';
import { useBacnetRuntime, useCommandSnapshot, useSiteSettings } from './useBacnetRuntime';

/** The project's commands that other devices hold. This device's own have their banners. */
export function useHeldCommands() {
  const { project, can } = useProject();
  const userId = useAccount().id;
  const { commands, unqueuedRecords } = useCommandSnapshot();
  const { data = [] } = useDatabaseQuery({
    queryKey: ['bacnet', 'heldCommands', project.id],
    tables: HELD_COMMAND_TABLES,
    read: reader => listHeldCommands(reader, project.id),
  });
  const localRecordIds = [
    ...commands.map(command => command.recordId),
    ...unqueuedRecords.map(record => record.previousRecordId),
  ];
  return {
    heldCommands: data.filter(({ record }) => !localRecordIds.includes(record.id)),
    canRelease: ({ record }: HeldCommand) =>
      can(record.recordedById === userId ? 'commandPoint' : 'releaseAnyCommand'),
  };
}

export function useRecordedCommandRelease(heldCommand: HeldCommand, onFinished: () => void) {
  const { network, commands } = useBacnetRuntime();
  const database = useDatabase();
  const site = useSiteSettings();
  const userId = useAccount().id;
  const { record } = heldCommand;
  return {
    inspection: useQuery({
      queryKey: ['bacnet', 'inspection', record.id],
      queryFn: () => inspectRecordedCommand(network, site, heldCommand, userId),
      gcTime: 0,
    }),
    release: useAction(
      ({ command, heldValue }: InspectedCommand) =>
        commands.adoptAndRelease(command, { heldValue }),
      onFinished,
    ),
    dismiss: useAction(
      () =>
        commitCommandRecord(database, {
          ...record,
          id: createUuid(),
          event: 'dismissed',
          previousRecordId: record.id,
          recordedById: userId,
          recordedAt: new Date().toISOString(),
        }),
      onFinished,
    ),
  };
}
