import type { DeviceAddress } from '@/features/bacnet/domain/addresses';
import type { Apdu } from '@/features/bacnet/domain/codec/apdus';
import {
  ABORT_REASON,
  CONFIRMED_SERVICE,
  DEVICE_OBJECT_TYPE,
  ERROR_CLASS,
  ERROR_CODE,
  MAX_APDU_LENGTH,
  PROPERTY,
  REJECT_REASON,
  UNCONFIRMED_SERVICE,
  WILDCARD_INSTANCE,
} from '@/features/bacnet/domain/codec/constants';
import { isSameObject, type PropertyReference } from '@/features/bacnet/domain/codec/services';
import {
  type EncodableValue,
  getNumber,
  type ObjectId,
} from '@/features/bacnet/domain/codec/values';
import { toObjectId, toPresentValue } from '@/features/bacnet/domain/objectProperties';
import { PRIORITY_COUNT } from '@/features/bacnet/domain/priorities';
import { formatObjectIdentifier, OBJECT_TYPES } from '@/shared/domain/objectTypes';

import * as codec from './deviceCodec';
import { FakeObject, type FakeObjectOptions } from './FakeObject';

export interface FakeDeviceOptions {
  instance: number;
  name: string;
  address: DeviceAddress;
  objects: FakeObjectOptions[];
  maxApduLength?: number;
  canSegment?: boolean;
  /** `failWhole` sends one Error if any property fails, and `denied` always. The default is `supported`. */
  readMultiple?: 'supported' | 'failWhole' | 'denied' | 'rejected';
}

export interface ReceivedWrite {
  /** Such as "BO:2". */
  object: string;
  /** Null is a relinquish. */
  value: number | null;
  priority: number | null;
}

type ConfirmedRequest = Extract<Apdu, { type: 'confirmedRequest' }>;

const UNKNOWN_OBJECT = { errorClass: ERROR_CLASS.object, errorCode: ERROR_CODE.unknownObject };
const UNKNOWN_PROPERTY = {
  errorClass: ERROR_CLASS.property,
  errorCode: ERROR_CODE.unknownProperty,
};
const ACCESS_DENIED = { errorClass: ERROR_CLASS.property, errorCode: ERROR_CODE.writeAccessDenied };
const INVALID_DATA_TYPE = { errorClass: ERROR_CLASS.property, errorCode: 9 };
const SERVICE_DENIED = { errorClass: ERROR_CLASS.services, errorCode: 29 };
const ACK_HEADER_LENGTH = 3;
const SEGMENT_HEADER_LENGTH = 5;
const WINDOW_SIZE = 4;

/** A controller that answers APDUs. FakeNetwork carries them. */
export class FakeDevice {
  isOnline = true;
  isWriteProtected = false;
  /** Returns the error that replaces a property's value, if any. */
  getReadError: (reference: PropertyReference) => codec.DeviceError | null = () => null;
  readonly objects: FakeObject[];
  readonly writes: ReceivedWrite[] = [];
  /** The segments of the last segmented reply. */
  private segments: Apdu[] = [];

  constructor(readonly options: FakeDeviceOptions) {
    this.objects = options.objects.map(objectOptions => new FakeObject(objectOptions));
  }

  /** `key` is such as "AI:1". */
  getObject(key: string): FakeObject {
    const object = this.objects.find(({ options }) => formatObjectIdentifier(options) === key);
    if (!object) {
      throw new Error(`Device ${this.options.instance} has no object ${key}.`);
    }
    return object;
  }

  answer(apdu: Apdu): Apdu[] {
    switch (apdu.type) {
      case 'unconfirmedRequest':
        return apdu.service === UNCONFIRMED_SERVICE.whoIs ? this.answerWhoIs(apdu.payload) : [];
      case 'confirmedRequest':
        return this.answerRequest(apdu);
      case 'segmentAck':
        return this.segments.slice(apdu.sequenceNumber + 1).slice(0, apdu.windowSize);
      default:
        return [];
    }
  }

  private get maxApduLength(): number {
    return this.options.maxApduLength ?? MAX_APDU_LENGTH;
  }

  private answerWhoIs(payload: Uint8Array): Apdu[] {
    const { instance, canSegment = true } = this.options;
    const [low, high] = codec.decodeWhoIs(payload);
    const iAm = Uint8Array.from(codec.encodeIAm(instance, this.maxApduLength, canSegment));
    return instance >= low && instance <= high
      ? [{ type: 'unconfirmedRequest', service: UNCONFIRMED_SERVICE.iAm, payload: iAm }]
      : [];
  }

  private answerRequest(request: ConfirmedRequest): Apdu[] {
    const { invokeId, service, payload } = request;
    const { readMultiple } = this.options;
    if (service === CONFIRMED_SERVICE.readProperty) {
      const reference = codec.decodeReadProperty(payload);
      const result = this.readProperty(reference);
      return Array.isArray(result)
        ? this.createAck(request, codec.encodeReadPropertyAck(reference, result))
        : [createError(request, result)];
    }
    if (service === CONFIRMED_SERVICE.readPropertyMultiple && readMultiple === 'denied') {
      return [createError(request, SERVICE_DENIED)];
    }
    if (service === CONFIRMED_SERVICE.readPropertyMultiple && readMultiple !== 'rejected') {
      const references = codec.decodeReadPropertyMultiple(payload);
      const readProperty = (reference: PropertyReference) => this.readProperty(reference);
      return readMultiple === 'failWhole' && !references.map(readProperty).every(Array.isArray)
        ? [createError(request, UNKNOWN_OBJECT)]
        : this.createAck(request, codec.encodeReadPropertyMultipleAck(references, readProperty));
    }
    if (service === CONFIRMED_SERVICE.writeProperty) {
      const error = this.writeProperty(payload);
      return [error ? createError(request, error) : { type: 'simpleAck', invokeId, service }];
    }
    return [{ type: 'reject', invokeId, reason: REJECT_REASON.unrecognizedService }];
  }

  private createAck({ invokeId, service }: ConfirmedRequest, content: number[]): Apdu[] {
    const payload = Uint8Array.from(content);
    if (payload.length + ACK_HEADER_LENGTH <= this.maxApduLength) {
      return [{ type: 'complexAck', invokeId, service, payload, segment: null }];
    }
    if (this.options.canSegment === false) {
      return [{ type: 'abort', invokeId, reason: ABORT_REASON.segmentationNotSupported }];
    }
    const size = this.maxApduLength - SEGMENT_HEADER_LENGTH;
    const count = Math.ceil(payload.length / size);
    this.segments = Array.from({ length: count }, (_, index) => ({
      type: 'complexAck',
      invokeId,
      service,
      payload: payload.slice(index * size, (index + 1) * size),
      segment: { sequenceNumber: index, windowSize: WINDOW_SIZE, hasMore: index < count - 1 },
    }));
    return this.segments.slice(0, 1);
  }

  private findObject(objectId: ObjectId): FakeObject | undefined {
    return this.objects.find(({ options }) => isSameObject(toObjectId(options), objectId));
  }

  private readProperty(reference: PropertyReference): codec.DeviceResult {
    return this.getReadError(reference) ?? this.readStoredProperty(reference);
  }

  private readStoredProperty({
    object,
    property,
    arrayIndex,
  }: PropertyReference): codec.DeviceResult {
    const isDeviceObject =
      object.type === DEVICE_OBJECT_TYPE &&
      [this.options.instance, WILDCARD_INSTANCE].includes(object.instance);
    const pointObject = this.findObject(object);
    if (!isDeviceObject && !pointObject) {
      return UNKNOWN_OBJECT;
    }
    const values = pointObject
      ? pointObject.readProperty(property)
      : this.readDeviceProperty(property);
    if (!values || arrayIndex === undefined) {
      return values ?? UNKNOWN_PROPERTY;
    }
    return arrayIndex === 0
      ? [{ type: 'unsigned', value: values.length }]
      : values.slice(arrayIndex - 1, arrayIndex);
  }

  private readDeviceProperty(property: number): EncodableValue[] | undefined {
    const deviceId = { type: DEVICE_OBJECT_TYPE, instance: this.options.instance };
    switch (property) {
      case PROPERTY.objectIdentifier:
        return [{ type: 'objectIdentifier', value: deviceId }];
      case PROPERTY.objectName:
        return [{ type: 'characterString', value: this.options.name }];
      case PROPERTY.vendorIdentifier:
        return [{ type: 'unsigned', value: codec.FAKE_VENDOR_ID }];
      case PROPERTY.maxApduLengthAccepted:
        return [{ type: 'unsigned', value: this.maxApduLength }];
      case PROPERTY.objectList: {
        const objectIds = [deviceId, ...this.objects.map(({ options }) => toObjectId(options))];
        return objectIds.map(value => ({ type: 'objectIdentifier', value }));
      }
      default:
        return undefined;
    }
  }

  private writeProperty(payload: Uint8Array): codec.DeviceError | null {
    const { reference, value, priority } = codec.decodeWriteProperty(payload);
    const object = this.findObject(reference.object);
    if (!object) {
      return UNKNOWN_OBJECT;
    }
    const { objectType } = object.options;
    if (this.isWriteProtected || OBJECT_TYPES[objectType].direction === 'input') {
      return ACCESS_DENIED;
    }
    if (value?.type !== 'null' && value?.type !== toPresentValue(objectType, 0).type) {
      return INVALID_DATA_TYPE;
    }
    const number = getNumber(value);
    this.writes.push({ object: formatObjectIdentifier(object.options), value: number, priority });
    const storedValue = number === null ? null : object.adjustWrittenValue(number);
    if (object.priorityArray) {
      object.setSlot(priority ?? PRIORITY_COUNT, storedValue);
    } else {
      // Like real controllers, it acknowledges a relinquish that changes nothing.
      object.value = storedValue ?? object.value;
    }
    return null;
  }
}

function createError({ invokeId, service }: ConfirmedRequest, error: codec.DeviceError): Apdu {
  return { type: 'error', invokeId, service, payload: Uint8Array.from(codec.encodeError(error)) };
}
