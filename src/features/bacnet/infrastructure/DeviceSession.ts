import { OBJECT_TYPES, type ObjectIdentifier } from '@/shared/domain/objectTypes';

import type { BacnetDevice } from '../domain/addresses';
import type { CommandState, TargetIdentity } from '../domain/BacnetClient';
import { BacnetError, isBacnetError } from '../domain/codec/BacnetError';
import {
  CONFIRMED_SERVICE,
  DEVICE_OBJECT_TYPE,
  ERROR_CODE,
  PROPERTY,
} from '../domain/codec/constants';
import { encodeWriteProperty, type PropertyResult } from '../domain/codec/services';
import { type EncodableValue, getNumber, getText, type Value } from '../domain/codec/values';
import { listPointObjects, toObjectId, toPriorityArray } from '../domain/objectProperties';
import { ALLOWED_PRIORITIES } from '../domain/priorities';
import { getFirstValue } from '../domain/readings';
import { PropertyReader, readEachProperty, readSingleProperty } from './PropertyReader';
import type { RequestQueue } from './RequestQueue';

const MAX_OBJECT_COUNT = 20_000;

function requireValues(result: PropertyResult): Value[] {
  if (result instanceof BacnetError) {
    throw result;
  }
  return result;
}

/** Returns undefined for a property that the device lacks, and throws if it is only busy. */
function getOptionalValue(result: PropertyResult | undefined): Value | undefined {
  if (result instanceof BacnetError && result.isTemporaryRefusal) {
    throw result;
  }
  return getFirstValue(result);
}

function hasErrorCode(result: PropertyResult, errorCode: number): boolean {
  return (
    result instanceof BacnetError &&
    result.failure.kind === 'error' &&
    result.failure.errorCode === errorCode
  );
}

/** The requests to one device that take more than a packed read. */
export class DeviceSession {
  readonly reader: PropertyReader;

  constructor(
    private readonly queue: RequestQueue,
    private readonly device: BacnetDevice,
  ) {
    this.reader = new PropertyReader(queue, device);
  }

  async listObjects(signal?: AbortSignal): Promise<ObjectIdentifier[]> {
    const reference = { object: this.deviceObject, property: PROPERTY.objectList };
    try {
      const options = { signal, maxAttemptCount: 2 };
      return listPointObjects(
        requireValues(await readSingleProperty(this.queue, reference, options)),
      );
    } catch (error) {
      // A device that cannot send the whole list aborts, or drops the request.
      if (!isBacnetError(error, 'abort', 'reject', 'error', 'timeout')) {
        throw error;
      }
    }

    const lengthResult = await readSingleProperty(
      this.queue,
      { ...reference, arrayIndex: 0 },
      { signal },
    );
    const length = getNumber(requireValues(lengthResult)[0]);
    if (length === null || length > MAX_OBJECT_COUNT) {
      throw new BacnetError({ kind: 'invalidReply' });
    }
    const groups = Array.from({ length }, (_, index) => ({
      references: [{ ...reference, arrayIndex: index + 1 }],
      createItem: ([element]: PropertyResult[]) => getOptionalValue(element),
    }));
    return listPointObjects(await this.reader.readGroups(groups, { signal }));
  }

  async readIdentity(object: ObjectIdentifier): Promise<TargetIdentity> {
    const references = [
      { object: this.deviceObject, property: PROPERTY.objectName },
      { object: this.deviceObject, property: PROPERTY.vendorIdentifier },
      { object: this.deviceObject, property: PROPERTY.serialNumber },
      { object: toObjectId(object), property: PROPERTY.objectName },
    ];
    // Single reads, since every device supports them and a release must not wait for a fallback.
    const results = await readEachProperty(this.queue, references, { isUrgent: true });
    const [deviceName, vendorId, serialNumber, objectName] = results.map(getOptionalValue);
    return {
      deviceName: getText(deviceName),
      vendorId: getNumber(vendorId),
      serialNumber: getText(serialNumber),
      objectName: getText(objectName),
    };
  }

  async readCommandState(object: ObjectIdentifier): Promise<CommandState> {
    const readProperty = (property: number) =>
      readSingleProperty(this.queue, { object: toObjectId(object), property }, { isUrgent: true });

    const valueResult = await readProperty(PROPERTY.presentValue);
    const arrayResult = await readProperty(PROPERTY.priorityArray);
    // Only a value object may lack a priority array. Any other failure leaves the slots unknown.
    const isValueObject = OBJECT_TYPES[object.objectType].direction === 'value';
    if (isValueObject && hasErrorCode(arrayResult, ERROR_CODE.unknownProperty)) {
      return { presentValue: getNumber(requireValues(valueResult)[0]) ?? NaN, priorityArray: null };
    }
    const priorityArray = toPriorityArray(requireValues(arrayResult));
    if (!priorityArray) {
      throw new BacnetError({ kind: 'invalidReply' });
    }
    // A slot can be released without the present value.
    return { presentValue: getNumber(getFirstValue(valueResult)) ?? NaN, priorityArray };
  }

  async writePresentValue(
    object: ObjectIdentifier,
    value: EncodableValue,
    priority: number | null,
    signal?: AbortSignal,
  ): Promise<{ attemptCount: number }> {
    if (priority !== null && !ALLOWED_PRIORITIES.includes(priority)) {
      throw new RangeError(`priority must be 7 to 16, not ${priority}.`);
    }
    const reference = { object: toObjectId(object), property: PROPERTY.presentValue };
    return this.queue.send({
      service: CONFIRMED_SERVICE.writeProperty,
      payload: encodeWriteProperty(reference, value, priority),
      decodeAck: payload => (payload === null ? true : undefined),
      isUrgent: true,
      signal,
    });
  }

  private get deviceObject() {
    return { type: DEVICE_OBJECT_TYPE, instance: this.device.instance };
  }
}
