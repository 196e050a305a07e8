/** The client's side of the service payloads in ASHRAE 135, clause 21. */
import { BacnetError } from './BacnetError';
import { DecodeError, decodeUnsigned, encodeUnsigned } from './bytes';
import { DEVICE_OBJECT_TYPE, MIN_APDU_LENGTH, WILDCARD_INSTANCE } from './constants';
import { decodeTags, encodeConstructedTag, encodeContextTag, type Tag, TagReader } from './tags';
import {
  decodeObjectId,
  decodeValue,
  type EncodableValue,
  encodeObjectId,
  encodeValue,
  getNumber,
  type ObjectId,
  type Value,
} from './values';

export interface PropertyReference {
  object: ObjectId;
  property: number;
  arrayIndex?: number;
}

/** A list, since an array property has one value for each element. */
export type PropertyResult = Value[] | BacnetError;

export interface PropertyReply {
  reference: PropertyReference;
  result: PropertyResult;
}

export type InstanceRange = readonly [low: number, high: number];

export function encodeWhoIs(range: InstanceRange | null): number[] {
  return (range ?? []).flatMap((limit, index) => encodeContextTag(index, encodeUnsigned(limit)));
}

export function decodeIAm(payload: Uint8Array): { instance: number; maxApduLength: number } {
  const [identifier, maxApduLength] = decodeTags(payload).map(decodeValue);
  if (identifier?.type !== 'objectIdentifier' || identifier.value.type !== DEVICE_OBJECT_TYPE) {
    throw new DecodeError('I-Am has no device identifier.');
  }
  return {
    instance: identifier.value.instance,
    maxApduLength: getNumber(maxApduLength) ?? MIN_APDU_LENGTH,
  };
}

/** Encodes the property as context tag `tagNumber`, and its array index as the next tag. */
export function encodeProperty(reference: PropertyReference, tagNumber: number): number[] {
  const { property, arrayIndex } = reference;
  return [
    ...encodeContextTag(tagNumber, encodeUnsigned(property)),
    ...(arrayIndex === undefined
      ? []
      : encodeContextTag(tagNumber + 1, encodeUnsigned(arrayIndex))),
  ];
}

export function readProperty(
  reader: TagReader,
  object: ObjectId,
  tagNumber: number,
): PropertyReference {
  const property = decodeUnsigned(reader.readContext(tagNumber));
  const arrayIndex = reader.readOptionalContext(tagNumber + 1);
  return { object, property, arrayIndex: arrayIndex && decodeUnsigned(arrayIndex) };
}

export function encodeReadProperty(reference: PropertyReference): number[] {
  return [
    ...encodeContextTag(0, encodeObjectId(reference.object)),
    ...encodeProperty(reference, 1),
  ];
}

export function decodeReadPropertyAck(payload: Uint8Array): PropertyReply {
  const reader = new TagReader(decodeTags(payload));
  const reference = readProperty(reader, decodeObjectId(reader.readContext(0)), 1);
  return { reference, result: reader.readConstructed(3).map(decodeValue) };
}

/** Encodes `references` with one object identifier for each run of references to the same object. */
export function encodeObjectRuns(
  references: PropertyReference[],
  encodeReference: (reference: PropertyReference) => number[],
): number[] {
  const runs: { object: ObjectId; content: number[] }[] = [];
  for (const reference of references) {
    const lastRun = runs[runs.length - 1];
    if (lastRun && isSameObject(lastRun.object, reference.object)) {
      lastRun.content.push(...encodeReference(reference));
    } else {
      runs.push({ object: reference.object, content: encodeReference(reference) });
    }
  }
  return runs.flatMap(({ object, content }) => [
    ...encodeContextTag(0, encodeObjectId(object)),
    ...encodeConstructedTag(1, content),
  ]);
}

export function decodeObjectRuns<Item>(
  payload: Uint8Array,
  readItem: (reader: TagReader, object: ObjectId) => Item,
): Item[] {
  const reader = new TagReader(decodeTags(payload));
  const items: Item[] = [];
  while (reader.hasNext) {
    const object = decodeObjectId(reader.readContext(0));
    const runReader = new TagReader(reader.readConstructed(1));
    while (runReader.hasNext) {
      items.push(readItem(runReader, object));
    }
  }
  return items;
}

export function encodeReadPropertyMultiple(references: PropertyReference[]): number[] {
  return encodeObjectRuns(references, reference => encodeProperty(reference, 0));
}

export function decodeReadPropertyMultipleAck(payload: Uint8Array): PropertyReply[] {
  return decodeObjectRuns(payload, (reader, object) => {
    const reference = readProperty(reader, object, 2);
    const values = reader.readOptionalConstructed(4)?.map(decodeValue);
    return { reference, result: values ?? decodeError(reader.readConstructed(5)) };
  });
}

export function encodeWriteProperty(
  reference: PropertyReference,
  value: EncodableValue,
  priority: number | null,
): number[] {
  return [
    ...encodeReadProperty(reference),
    ...encodeConstructedTag(3, encodeValue(value)),
    ...(priority === null ? [] : encodeContextTag(4, encodeUnsigned(priority))),
  ];
}

export function decodeError(tags: Tag[]): BacnetError {
  const [errorClass, errorCode] = tags.map(tag => getNumber(decodeValue(tag)));
  if (errorClass == null || errorCode == null) {
    throw new DecodeError('The error has no class or code.');
  }
  return new BacnetError({ kind: 'error', errorClass, errorCode });
}

export function isSameObject(first: ObjectId, second: ObjectId): boolean {
  return first.type === second.type && first.instance === second.instance;
}

export function isReplyTo(request: PropertyReference, reply: PropertyReference): boolean {
  const isWildcard = request.object.instance === WILDCARD_INSTANCE;
  return (
    (isWildcard || isSameObject(request.object, reply.object)) &&
    request.property === reply.property &&
    request.arrayIndex === reply.arrayIndex
  );
}
