/** The device's side of the service payloads. */
import { decodeUnsigned } from '@/features/bacnet/domain/codec/bytes';
import { DEVICE_OBJECT_TYPE, WILDCARD_INSTANCE } from '@/features/bacnet/domain/codec/constants';
import {
  decodeObjectRuns,
  encodeObjectRuns,
  encodeProperty,
  encodeReadProperty,
  type InstanceRange,
  type PropertyReference,
  readProperty,
} from '@/features/bacnet/domain/codec/services';
import { decodeTags, encodeConstructedTag, TagReader } from '@/features/bacnet/domain/codec/tags';
import {
  decodeObjectId,
  decodeValue,
  type EncodableValue,
  encodeValue,
} from '@/features/bacnet/domain/codec/values';

export interface DeviceError {
  errorClass: number;
  errorCode: number;
}

export type DeviceResult = EncodableValue[] | DeviceError;

const SEGMENTATION = { transmit: 1, none: 3 };
export const FAKE_VENDOR_ID = 999;

export function decodeWhoIs(payload: Uint8Array): InstanceRange {
  const reader = new TagReader(decodeTags(payload));
  return reader.hasNext
    ? [decodeUnsigned(reader.readContext(0)), decodeUnsigned(reader.readContext(1))]
    : [0, WILDCARD_INSTANCE];
}

export function encodeIAm(instance: number, maxApduLength: number, canSegment: boolean): number[] {
  const values: EncodableValue[] = [
    { type: 'objectIdentifier', value: { type: DEVICE_OBJECT_TYPE, instance } },
    { type: 'unsigned', value: maxApduLength },
    { type: 'enumerated', value: canSegment ? SEGMENTATION.transmit : SEGMENTATION.none },
    { type: 'unsigned', value: FAKE_VENDOR_ID },
  ];
  return values.flatMap(encodeValue);
}

function readReference(reader: TagReader): PropertyReference {
  return readProperty(reader, decodeObjectId(reader.readContext(0)), 1);
}

export function decodeReadProperty(payload: Uint8Array): PropertyReference {
  return readReference(new TagReader(decodeTags(payload)));
}

export function encodeReadPropertyAck(reference: PropertyReference, values: EncodableValue[]) {
  return [
    ...encodeReadProperty(reference),
    ...encodeConstructedTag(3, values.flatMap(encodeValue)),
  ];
}

export function decodeReadPropertyMultiple(payload: Uint8Array): PropertyReference[] {
  return decodeObjectRuns(payload, (reader, object) => readProperty(reader, object, 0));
}

export function encodeReadPropertyMultipleAck(
  references: PropertyReference[],
  getResult: (reference: PropertyReference) => DeviceResult,
): number[] {
  return encodeObjectRuns(references, reference => {
    const result = getResult(reference);
    const content = Array.isArray(result)
      ? encodeConstructedTag(4, result.flatMap(encodeValue))
      : encodeConstructedTag(5, encodeError(result));
    return [...encodeProperty(reference, 2), ...content];
  });
}

export function decodeWriteProperty(payload: Uint8Array) {
  const reader = new TagReader(decodeTags(payload));
  const reference = readReference(reader);
  const [value] = reader.readConstructed(3).map(decodeValue);
  const priority = reader.readOptionalContext(4);
  return { reference, value, priority: priority ? decodeUnsigned(priority) : null };
}

export function encodeError({ errorClass, errorCode }: DeviceError): number[] {
  return [errorClass, errorCode].flatMap(value => encodeValue({ type: 'enumerated', value }));
}
