/** Thrown for bytes that are truncated or are not valid BACnet. */
export class DecodeError extends Error {}

export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  readBytes(count: number): Uint8Array {
    if (count > this.remainingCount) {
      throw new DecodeError(`Expected ${count} bytes at offset ${this.offset}.`);
    }
    this.offset += count;
    return this.bytes.subarray(this.offset - count, this.offset);
  }

  readUnsigned(byteCount = 1): number {
    return decodeUnsigned(this.readBytes(byteCount));
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.remainingCount);
  }
}

export function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Encodes `value` big-endian in the fewest bytes, but at least `minByteCount`. */
export function encodeUnsigned(value: number, minByteCount = 1): number[] {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`value must be a non-negative integer, not ${value}.`);
  }
  const bytes: number[] = [];
  for (let rest = value; rest > 0 || bytes.length < minByteCount; rest = Math.floor(rest / 256)) {
    bytes.unshift(rest % 256);
  }
  return bytes;
}

/** Returns undefined where `decode` throws a DecodeError. */
export function tryDecode<Result>(decode: () => Result): Result | undefined {
  try {
    return decode();
  } catch (error) {
    if (error instanceof DecodeError) {
      return undefined;
    }
    throw error;
  }
}
