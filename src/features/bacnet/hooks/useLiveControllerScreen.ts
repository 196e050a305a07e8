import { useCallback, useState } from 'react';

import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import {
  type Controller,
  controllers as controllerTable,
} from '@/shared/database/schema/controllers';
import { type Point, points as pointTable } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { matchesSearch } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';

import { parseEndpoints } from '../application/connections';
import { setPointProtection } from '../application/setPointProtection';
import { buildDeviceRows, buildPointRows } from '../domain/liveRows';
import { listDesignPoints, listProjectControllers } from '../infrastructure/designRepository';
import { useBacnetRuntime, useSiteSettings } from './useBacnetRuntime';
import { useInstanceLink } from './useControllerLink';
import { useDeviceObjects } from './useDeviceObjects';
import { type Search, useDeviceSearch } from './useDeviceSearch';
import { useLiveReadings } from './useLiveReadings';
import { usePointCommands } from './usePointCommands';

export function useProjectControllers() {
  const projectId = useProject().project.id;
  return useDatabaseQuery({
    queryKey: ['bacnet', 'controllers', projectId],
    tables: [controllerTable],
    read: reader => listProjectControllers(reader, projectId),
  });
}

function useDiscovery(controllers: Controller[]) {
  const { network } = useBacnetRuntime();
  const site = useSiteSettings();
  // A snapshot, so that a sync does not restart the search and drop the connection.
  const [design] = useState(controllers);
  const [typedAddresses, setTypedAddresses] = useState<string[]>([]);
  const search: Search = useCallback(
    (signal, onDevice) => {
      const endpoints = parseEndpoints(
        [...typedAddresses, ...design.map(({ ipAddress }) => ipAddress)],
        site,
      );
      const expectedInstances = design.map(({ deviceInstance }) => deviceInstance);
      return network
        .getClient(site)
        .discover(network.createScope(site, endpoints), { expectedInstances, signal, onDevice });
    },
    [network, site, design, typedAddresses],
  );
  return {
    ...useDeviceSearch(search),
    port: site.port,
    addAddress: (address: string) => setTypedAddresses(addresses => [address, ...addresses]),
  };
}

export function useLiveControllerScreen(controllers: Controller[], initialInstance: number) {
  const { can } = useProject();
  const database = useDatabase();
  const [instance, setInstance] = useState(initialInstance);
  const [searchText, setSearchText] = useState('');
  const controller = controllers.find(({ deviceInstance }) => deviceInstance === instance) ?? null;

  const discovery = useDiscovery(controllers);
  const link = useInstanceLink(discovery, instance);
  const deviceObjects = useDeviceObjects(link.connection);
  const pointsQuery = useDatabaseQuery({
    queryKey: ['bacnet', 'points', controller?.id],
    tables: [pointTable],
    read: async reader => (controller ? listDesignPoints(reader, controller.id) : []),
  });
  const points = pointsQuery.data ?? [];
  const polledObjects = new Map(
    [...points, ...deviceObjects.objects].map(object => [formatObjectIdentifier(object), object]),
  );
  const readings = useLiveReadings(deviceObjects.isLoading ? null : link.connection, [
    ...polledObjects.values(),
  ]);
  const allRows = buildPointRows(points, deviceObjects.objects, deviceObjects.stateTexts, readings);

  return {
    instance,
    controller,
    discovery,
    deviceRows: buildDeviceRows(discovery.devices, controllers, initialInstance),
    selectInstance: (selectedInstance: number) => {
      setInstance(selectedInstance);
      setSearchText('');
    },
    link,
    deviceObjects,
    pointsQuery,
    allRows,
    rows: allRows.filter(row =>
      matchesSearch(searchText, row.name, row.key, row.point?.description ?? null),
    ),
    searchText,
    setSearchText,
    commands: usePointCommands(controller, link.connection),
    canCommand: can('commandPoint') && controller !== null,
    canProtect: can('editConfiguration'),
    toggleProtection: useAction((point: Point) =>
      setPointProtection(database, point, !point.isProtected),
    ),
  };
}

export type LiveControllerModel = ReturnType<typeof useLiveControllerScreen>;
