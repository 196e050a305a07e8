/** Application-layer headers of ASHRAE 135, clause 20.1. */
import { ByteReader, DecodeError } from './bytes';

export interface Segment {
  sequenceNumber: number;
  windowSize: number;
  hasMore: boolean;
}

interface ServiceData {
  service: number;
  payload: Uint8Array;
}

export type Apdu =
  | ({ type: 'confirmedRequest'; invokeId: number } & ServiceData)
  | ({ type: 'unconfirmedRequest' } & ServiceData)
  | { type: 'simpleAck'; invokeId: number; service: number }
  | ({ type: 'complexAck'; invokeId: number; segment: Segment | null } & ServiceData)
  | {
      type: 'segmentAck';
      invokeId: number;
      isNegative: boolean;
      sequenceNumber: number;
      windowSize: number;
    }
  | ({ type: 'error'; invokeId: number } & ServiceData)
  | { type: 'reject' | 'abort'; invokeId: number; reason: number };

/** Indexed by PDU type number. */
const APDU_TYPES = [
  'confirmedRequest',
  'unconfirmedRequest',
  'simpleAck',
  'complexAck',
  'segmentAck',
  'error',
  'reject',
  'abort',
] as const;
const FLAG = { segmented: 0x08, moreFollows: 0x04, segmentedReplyAccepted: 0x02, negative: 0x02 };
/** Replies of up to 64 segments (code 6), each of up to 1,476 bytes (code 5). */
const REPLY_LIMITS = 0x65;

export function encodeApdu(apdu: Apdu): Uint8Array {
  const [flags, ...fields] = encodeFields(apdu);
  return Uint8Array.from([(APDU_TYPES.indexOf(apdu.type) << 4) | flags, ...fields]);
}

function encodeFields(apdu: Apdu): [flags: number, ...fields: number[]] {
  switch (apdu.type) {
    case 'confirmedRequest':
      return [
        FLAG.segmentedReplyAccepted,
        REPLY_LIMITS,
        apdu.invokeId,
        apdu.service,
        ...apdu.payload,
      ];
    case 'unconfirmedRequest':
      return [0, apdu.service, ...apdu.payload];
    case 'simpleAck':
      return [0, apdu.invokeId, apdu.service];
    case 'complexAck': {
      const { segment } = apdu;
      const flags = (segment ? FLAG.segmented : 0) | (segment?.hasMore ? FLAG.moreFollows : 0);
      const segmentFields = segment ? [segment.sequenceNumber, segment.windowSize] : [];
      return [flags, apdu.invokeId, ...segmentFields, apdu.service, ...apdu.payload];
    }
    case 'segmentAck':
      return [
        apdu.isNegative ? FLAG.negative : 0,
        apdu.invokeId,
        apdu.sequenceNumber,
        apdu.windowSize,
      ];
    case 'error':
      return [0, apdu.invokeId, apdu.service, ...apdu.payload];
    case 'reject':
    case 'abort':
      return [0, apdu.invokeId, apdu.reason];
  }
}

export function decodeApdu(bytes: Uint8Array): Apdu {
  const reader = new ByteReader(bytes);
  const header = reader.readUnsigned();
  const type = APDU_TYPES[header >> 4];
  switch (type) {
    case 'confirmedRequest':
      reader.readUnsigned(); // Reply limits.
      return { type, invokeId: reader.readUnsigned(), ...readServiceData(reader) };
    case 'unconfirmedRequest':
      return { type, ...readServiceData(reader) };
    case 'simpleAck':
      return { type, invokeId: reader.readUnsigned(), service: reader.readUnsigned() };
    case 'complexAck':
      return {
        type,
        invokeId: reader.readUnsigned(),
        segment: header & FLAG.segmented ? readSegment(reader, header) : null,
        ...readServiceData(reader),
      };
    case 'segmentAck':
      return {
        type,
        isNegative: (header & FLAG.negative) !== 0,
        invokeId: reader.readUnsigned(),
        sequenceNumber: reader.readUnsigned(),
        windowSize: reader.readUnsigned(),
      };
    case 'error':
      return { type, invokeId: reader.readUnsigned(), ...readServiceData(reader) };
    case 'reject':
    case 'abort':
      return { type, invokeId: reader.readUnsigned(), reason: reader.readUnsigned() };
    default:
      throw new DecodeError(`PDU type ${header >> 4} is reserved.`);
  }
}

function readSegment(reader: ByteReader, header: number): Segment {
  return {
    sequenceNumber: reader.readUnsigned(),
    windowSize: reader.readUnsigned(),
    hasMore: (header & FLAG.moreFollows) !== 0,
  };
}

function readServiceData(reader: ByteReader): ServiceData {
  return { service: reader.readUnsigned(), payload: reader.readRemainingBytes() };
}
