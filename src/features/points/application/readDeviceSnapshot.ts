import type { DeviceConnection, DeviceObject, PriorityArray } from '@/features/bacnet';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';

export interface DeviceSnapshot {
  objects: DeviceObject[];
  priorityArrays: ReadonlyMap<string, PriorityArray>;
}

/** Reads what an audit compares. It never writes to the device. */
export async function readDeviceSnapshot(
  { client, device }: DeviceConnection,
  signal?: AbortSignal,
): Promise<DeviceSnapshot> {
  const objects = await client.readObjectList(device, { signal });
  const commandableObjects = objects.filter(
    object => OBJECT_TYPES[object.objectType].direction !== 'input',
  );
  return {
    objects,
    priorityArrays: await client.readPriorityArrays(device, commandableObjects, signal),
  };
}
