/** The tag layer of ASHRAE 135, clause 20.2. */
import { ByteReader, DecodeError, encodeUnsigned } from './bytes';

export interface PrimitiveTag {
  kind: 'application' | 'context';
  number: number;
  content: Uint8Array;
}

export interface ConstructedTag {
  kind: 'constructed';
  number: number;
  children: Tag[];
}

export type Tag = PrimitiveTag | ConstructedTag;

export const BOOLEAN_TAG_NUMBER = 1;
const CONTEXT_BIT = 0x08;
const EXTENDED_NUMBER = 15;
const EXTENDED_LENGTH = 5;
const OPENING = 6;
const CLOSING = 7;
const TWO_BYTE_LENGTH = 254;
const FOUR_BYTE_LENGTH = 255;
const MAX_DEPTH = 16;

export function decodeTags(bytes: Uint8Array): Tag[] {
  return readTags(new ByteReader(bytes), []);
}

/** Reads up to the closing tag of the last of `openNumbers`, or to the end if it is empty. */
function readTags(reader: ByteReader, openNumbers: number[]): Tag[] {
  if (openNumbers.length > MAX_DEPTH) {
    throw new DecodeError(`Tags are nested deeper than ${MAX_DEPTH}.`);
  }
  const tags: Tag[] = [];
  while (reader.remainingCount > 0 || openNumbers.length > 0) {
    const header = reader.readUnsigned();
    const number = header >> 4 === EXTENDED_NUMBER ? reader.readUnsigned() : header >> 4;
    const kind = header & CONTEXT_BIT ? 'context' : 'application';
    const lengthField = header & 0x07;
    if (lengthField === CLOSING) {
      if (number !== openNumbers[openNumbers.length - 1]) {
        throw new DecodeError(`Closing tag ${number} has no opening tag.`);
      }
      return tags;
    } else if (lengthField === OPENING) {
      const children = readTags(reader, [...openNumbers, number]);
      tags.push({ kind: 'constructed', number, children });
    } else if (kind === 'application' && number === BOOLEAN_TAG_NUMBER) {
      tags.push({ kind, number, content: Uint8Array.of(lengthField) });
    } else {
      tags.push({ kind, number, content: reader.readBytes(readLength(reader, lengthField)) });
    }
  }
  return tags;
}

function readLength(reader: ByteReader, lengthField: number): number {
  if (lengthField !== EXTENDED_LENGTH) {
    return lengthField;
  }
  const length = reader.readUnsigned();
  if (length === FOUR_BYTE_LENGTH) {
    return reader.readUnsigned(4);
  }
  return length === TWO_BYTE_LENGTH ? reader.readUnsigned(2) : length;
}

/** `number` is below 15 and `content` below 65,536 bytes in every service that we send. */
function encodePrimitive(number: number, classBit: number, content: number[]): number[] {
  const header = (number << 4) | classBit;
  if (content.length < EXTENDED_LENGTH) {
    return [header | content.length, ...content];
  }
  const length =
    content.length < TWO_BYTE_LENGTH
      ? [content.length]
      : [TWO_BYTE_LENGTH, ...encodeUnsigned(content.length, 2)];
  return [header | EXTENDED_LENGTH, ...length, ...content];
}

export function encodeApplicationTag(number: number, content: number[]): number[] {
  return encodePrimitive(number, 0, content);
}

export function encodeContextTag(number: number, content: number[]): number[] {
  return encodePrimitive(number, CONTEXT_BIT, content);
}

export function encodeConstructedTag(number: number, content: number[]): number[] {
  const header = (number << 4) | CONTEXT_BIT;
  return [header | OPENING, ...content, header | CLOSING];
}

/** Reads the fields of a sequence in order. */
export class TagReader {
  private index = 0;

  constructor(private readonly tags: Tag[]) {}

  get hasNext(): boolean {
    return this.index < this.tags.length;
  }

  readOptionalContext(number: number): Uint8Array | undefined {
    const tag = this.tags[this.index];
    if (tag?.kind !== 'context' || tag.number !== number) {
      return undefined;
    }
    this.index++;
    return tag.content;
  }

  readOptionalConstructed(number: number): Tag[] | undefined {
    const tag = this.tags[this.index];
    if (tag?.kind !== 'constructed' || tag.number !== number) {
      return undefined;
    }
    this.index++;
    return tag.children;
  }

  readContext(number: number): Uint8Array {
    return requireField(this.readOptionalContext(number), number);
  }

  readConstructed(number: number): Tag[] {
    return requireField(this.readOptionalConstructed(number), number);
  }
}

function requireField<Field>(field: Field | undefined, tagNumber: number): Field {
  if (field === undefined) {
    throw new DecodeError(`Context tag ${tagNumber} is missing.`);
  }
  return field;
}
