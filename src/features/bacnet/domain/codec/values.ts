/** Application-tagged values of ASHRAE 135, clause 20.2. */
import { strToU8 } from 'fflate';

import { ByteReader, DecodeError, decodeUnsigned, encodeUnsigned } from './bytes';
import { CHARACTER_SET, decodeText } from './characterSets';
import { BOOLEAN_TAG_NUMBER, encodeApplicationTag, type Tag } from './tags';

/** An object identifier as it is sent, with any type number. */
export interface ObjectId {
  type: number;
  instance: number;
}

export type EncodableValue =
  | { type: 'null' }
  | { type: 'unsigned' | 'real' | 'enumerated'; value: number }
  | { type: 'characterString'; value: string }
  | { type: 'bitString'; value: boolean[] }
  | { type: 'objectIdentifier'; value: ObjectId };

export type Value =
  | EncodableValue
  | { type: 'boolean' | 'signed' | 'double'; value: number }
  | { type: 'unsupported' };

const TAG_NUMBER = {
  null: 0,
  boolean: BOOLEAN_TAG_NUMBER,
  unsigned: 2,
  signed: 3,
  real: 4,
  double: 5,
  characterString: 7,
  bitString: 8,
  enumerated: 9,
  objectIdentifier: 12,
} as const;
const INSTANCE_COUNT = 2 ** 22;

export function encodeObjectId({ type, instance }: ObjectId): number[] {
  if (instance < 0 || instance >= INSTANCE_COUNT) {
    throw new RangeError(`instance must be 0 to ${INSTANCE_COUNT - 1}, not ${instance}.`);
  }
  return encodeUnsigned(type * INSTANCE_COUNT + instance, 4);
}

export function decodeObjectId(content: Uint8Array): ObjectId {
  const value = getDataView(content, 4).getUint32(0);
  return { type: Math.floor(value / INSTANCE_COUNT), instance: value % INSTANCE_COUNT };
}

export function encodeValue(value: EncodableValue): number[] {
  return encodeApplicationTag(TAG_NUMBER[value.type], encodeContent(value));
}

function encodeContent(value: EncodableValue): number[] {
  switch (value.type) {
    case 'null':
      return [];
    case 'unsigned':
    case 'enumerated':
      return encodeUnsigned(value.value);
    case 'real': {
      const view = new DataView(new ArrayBuffer(4));
      view.setFloat32(0, value.value);
      return [...new Uint8Array(view.buffer)];
    }
    case 'characterString':
      return [CHARACTER_SET.utf8, ...strToU8(value.value)];
    case 'bitString':
      return encodeBits(value.value);
    case 'objectIdentifier':
      return encodeObjectId(value.value);
  }
}

export function decodeValue(tag: Tag): Value {
  if (tag.kind !== 'application') {
    return { type: 'unsupported' };
  }
  const { content } = tag;
  switch (tag.number) {
    case TAG_NUMBER.null:
      return { type: 'null' };
    case TAG_NUMBER.boolean:
      return { type: 'boolean', value: decodeUnsigned(content) };
    case TAG_NUMBER.unsigned:
      return { type: 'unsigned', value: decodeUnsigned(content) };
    case TAG_NUMBER.signed:
      return { type: 'signed', value: decodeSigned(content) };
    case TAG_NUMBER.real:
      return { type: 'real', value: getDataView(content, 4).getFloat32(0) };
    case TAG_NUMBER.double:
      return { type: 'double', value: getDataView(content, 8).getFloat64(0) };
    case TAG_NUMBER.characterString:
      return decodeCharacterString(new ByteReader(content));
    case TAG_NUMBER.bitString:
      return { type: 'bitString', value: decodeBits(new ByteReader(content)) };
    case TAG_NUMBER.enumerated:
      return { type: 'enumerated', value: decodeUnsigned(content) };
    case TAG_NUMBER.objectIdentifier:
      return { type: 'objectIdentifier', value: decodeObjectId(content) };
    default:
      return { type: 'unsupported' };
  }
}

export function getNumber(value: Value | undefined): number | null {
  return value && 'value' in value && typeof value.value === 'number' ? value.value : null;
}

export function getText(value: Value | undefined): string | null {
  return value?.type === 'characterString' ? value.value : null;
}

function getDataView(content: Uint8Array, expectedLength: number): DataView {
  if (content.length !== expectedLength) {
    throw new DecodeError(`Expected ${expectedLength} content bytes, not ${content.length}.`);
  }
  return new DataView(content.buffer, content.byteOffset, content.length);
}

function decodeSigned(content: Uint8Array): number {
  const range = 256 ** content.length;
  const value = decodeUnsigned(content);
  return value >= range / 2 ? value - range : value;
}

function encodeBits(bits: boolean[]): number[] {
  const bytes = Array.from({ length: Math.ceil(bits.length / 8) }, (_, byteIndex) =>
    bits
      .slice(byteIndex * 8, byteIndex * 8 + 8)
      .reduce((byte, isSet, index) => (isSet ? byte | (0x80 >> index) : byte), 0),
  );
  return [bytes.length * 8 - bits.length, ...bytes];
}

function decodeBits(reader: ByteReader): boolean[] {
  const unusedBitCount = reader.readUnsigned();
  const bits = [...reader.readRemainingBytes()].flatMap(byte =>
    Array.from({ length: 8 }, (_, index) => (byte & (0x80 >> index)) !== 0),
  );
  return bits.slice(0, bits.length - unusedBitCount);
}

function decodeCharacterString(reader: ByteReader): Value {
  const text = decodeText(reader.readUnsigned(), reader.readRemainingBytes());
  // Some devices pad fixed-length names with NUL, which PostgreSQL refuses to store.
  return text === null
    ? { type: 'unsupported' }
    : { type: 'characterString', value: text.split('\0').join('') };
}
