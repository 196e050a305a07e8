import fc from 'fast-check';

import {
  decodeReadPropertyMultiple,
  decodeWriteProperty,
} from '../../../../dev/bacnet/fake/deviceCodec';
import { type Apdu, decodeApdu, encodeApdu } from '../domain/codec/apdus';
import { DecodeError, tryDecode } from '../domain/codec/bytes';
import { decodeFrame, encodeFrame, type Frame } from '../domain/codec/frames';
import {
  decodeIAm,
  decodeReadPropertyAck,
  decodeReadPropertyMultipleAck,
  encodeReadPropertyMultiple,
  encodeWriteProperty,
} from '../domain/codec/services';
import { decodeTags } from '../domain/codec/tags';
import { decodeValue, type EncodableValue, encodeValue } from '../domain/codec/values';

fc.configureGlobal({ seed: 135, numRuns: 300 });

const byte = fc.nat(255);
const payload = fc.uint8Array({ maxLength: 40 });
const objectId = fc.record({ type: fc.nat(1023), instance: fc.nat(4194303) });
const reference = fc.record({
  object: objectId,
  property: fc.nat(4194303),
  arrayIndex: fc.option(fc.nat(), { nil: undefined }),
});
const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
const value: fc.Arbitrary<EncodableValue> = fc.oneof(
  fc.constant({ type: 'null' as const }),
  fc.record({ type: fc.constantFrom('unsigned', 'enumerated'), value: fc.nat(2 ** 32 - 1) }),
  fc.record({ type: fc.constant('real'), value: fc.float() }),
  fc.record({ type: fc.constant('characterString'), value: text }),
  fc.record({ type: fc.constant('bitString'), value: fc.array(fc.boolean()) }),
  fc.record({ type: fc.constant('objectIdentifier'), value: objectId }),
);
const segment = fc.record({ sequenceNumber: byte, windowSize: byte, hasMore: fc.boolean() });
const apdu: fc.Arbitrary<Apdu> = fc.oneof(
  fc.record({
    type: fc.constantFrom('confirmedRequest', 'error'),
    invokeId: byte,
    service: byte,
    payload,
  }),
  fc.record({ type: fc.constant('unconfirmedRequest'), service: byte, payload }),
  fc.record({ type: fc.constant('simpleAck'), invokeId: byte, service: byte }),
  fc.record({
    type: fc.constant('complexAck'),
    invokeId: byte,
    service: byte,
    payload,
    segment: fc.option(segment),
  }),
  fc.record({
    type: fc.constant('segmentAck'),
    invokeId: byte,
    isNegative: fc.boolean(),
    sequenceNumber: byte,
    windowSize: byte,
  }),
  fc.record({ type: fc.constantFrom('reject', 'abort'), invokeId: byte, reason: byte }),
);
const npdu = fc.record({
  destination: fc.option(
    fc.record({ network: fc.nat(65535), mac: fc.array(byte, { maxLength: 6 }) }),
  ),
  source: fc.option(
    fc.record({ network: fc.nat(65534), mac: fc.array(byte, { minLength: 1, maxLength: 6 }) }),
  ),
  isExpectingReply: fc.boolean(),
  apdu: payload,
});
const frame: fc.Arbitrary<Frame> = fc.oneof(
  fc.record({ type: fc.constant('result'), code: fc.nat(65535) }),
  fc.record({ type: fc.constant('registerForeignDevice'), ttlSeconds: fc.nat(65535) }),
  fc.record({ type: fc.constantFrom('unicast', 'broadcast', 'distributeBroadcast'), npdu }),
  fc.record({
    type: fc.constant('forwarded'),
    origin: fc.record({ host: fc.ipV4(), port: fc.nat(65535) }),
    npdu,
  }),
);

function decodeValues(bytes: Iterable<number>) {
  return decodeTags(Uint8Array.from(bytes)).map(decodeValue);
}

describe('round trips', () => {
  it('preserves values', () => {
    fc.assert(
      fc.property(fc.array(value), values => {
        expect(decodeValues(values.flatMap(encodeValue))).toEqual(values);
      }),
    );
  });

  it('preserves APDUs', () => {
    fc.assert(
      fc.property(apdu, expected => {
        expect(decodeApdu(encodeApdu(expected))).toEqual(expected);
      }),
    );
  });

  it('preserves frames', () => {
    fc.assert(
      fc.property(frame, expected => {
        expect(decodeFrame(encodeFrame(expected))).toEqual(expected);
      }),
    );
  });

  it('preserves ReadPropertyMultiple requests', () => {
    fc.assert(
      fc.property(fc.array(reference), references => {
        const bytes = Uint8Array.from(encodeReadPropertyMultiple(references));
        expect(decodeReadPropertyMultiple(bytes)).toEqual(references);
      }),
    );
  });

  it('preserves WriteProperty requests', () => {
    const request = fc.record({ reference, value, priority: fc.option(fc.nat(16)) });
    fc.assert(
      fc.property(request, expected => {
        const bytes = encodeWriteProperty(expected.reference, expected.value, expected.priority);
        expect(decodeWriteProperty(Uint8Array.from(bytes))).toEqual(expected);
      }),
    );
  });
});

describe('invalid input', () => {
  it.each([
    decodeFrame,
    decodeApdu,
    decodeIAm,
    decodeReadPropertyAck,
    decodeReadPropertyMultipleAck,
    decodeValues,
  ])('%p throws only DecodeError for random bytes', decode => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 64 }), bytes => {
        expect(() => tryDecode(() => decode(bytes))).not.toThrow();
      }),
      { numRuns: 2000 },
    );
  });

  it('rejects every truncation of a frame', () => {
    fc.assert(
      fc.property(frame, fc.nat(), (original, length) => {
        const bytes = encodeFrame(original);
        expect(() => decodeFrame(bytes.subarray(0, length % bytes.length))).toThrow(DecodeError);
      }),
    );
  });

  it.each([
    { network: 65535, mac: [1] },
    { network: 5, mac: [] },
  ])('rejects the broadcast source address %j', source => {
    const datagram = encodeFrame({
      type: 'broadcast',
      npdu: { destination: null, source, isExpectingReply: false, apdu: Uint8Array.of(0x10, 0) },
    });

    expect(() => decodeFrame(datagram)).toThrow(DecodeError);
  });

  it('rejects unbounded nesting', () => {
    expect(() => decodeTags(new Uint8Array(60_000).fill(0x0e))).toThrow(DecodeError);
  });
});

describe('values', () => {
  it.each([
    ['UTF-8', [0x74, 0, 0xc2, 0xb0, 0x46]],
    ['Latin-1', [0x73, 5, 0xb0, 0x46]],
    ['UCS-2', [0x75, 5, 4, 0, 0xb0, 0, 0x46]],
    ['UCS-4', [0x75, 9, 3, 0, 0, 0, 0xb0, 0, 0, 0, 0x46]],
  ])('decodes %s by the character-set byte', (_, bytes) => {
    expect(decodeValues(bytes)).toEqual([{ type: 'characterString', value: '°F' }]);
  });

  it.each([
    ['Latin-1 that is labelled as UTF-8', [0x74, 0, 0xe9, 0x74, 0xe9], 'été'],
    ['UTF-8 that ends inside a character', [0x74, 0, 0xc2, 0xb0, 0xe2], '°\uFFFD'],
    ['a surrogate pair in UCS-2', [0x75, 5, 4, 0xd8, 0x3d, 0xde, 0], '😀'],
    ['a lone surrogate in UCS-2', [0x73, 4, 0xd8, 0], '\uFFFD'],
    ['a surrogate in UCS-4', [0x75, 5, 3, 0, 0, 0xd8, 0], '\uFFFD'],
  ])('decodes %s', (_, bytes, expected) => {
    expect(decodeValues(bytes)).toEqual([{ type: 'characterString', value: expected }]);
  });

  it('decodes a negative signed integer', () => {
    expect(decodeValues([0x32, 0xff, 0x38])).toEqual([{ type: 'signed', value: -200 }]);
  });

  it('decodes a boolean, whose value is in its tag', () => {
    expect(decodeValues([0x11, 0x00])).toEqual([{ type: 'boolean', value: 1 }, { type: 'null' }]);
  });
});
