/** The BACnet/IP link layer (BVLC, annex J) and the network layer (NPDU, clause 6). */
import { ByteReader, DecodeError, encodeUnsigned } from './bytes';

/** A station behind a router. An empty `mac` is a broadcast. */
export interface Route {
  network: number;
  mac: number[];
}

export const GLOBAL_BROADCAST: Route = { network: 0xffff, mac: [] };

export interface Npdu {
  destination: Route | null;
  source: Route | null;
  isExpectingReply: boolean;
  apdu: Uint8Array;
}

export type Frame =
  | { type: 'result'; code: number }
  | { type: 'registerForeignDevice'; ttlSeconds: number }
  | { type: 'unicast' | 'broadcast' | 'distributeBroadcast'; npdu: Npdu }
  | { type: 'forwarded'; origin: { host: string; port: number }; npdu: Npdu };

const BVLC_TYPE = 0x81;
const BVLC_HEADER_LENGTH = 4;
const BVLC_FUNCTION = {
  result: 0x00,
  forwarded: 0x04,
  registerForeignDevice: 0x05,
  distributeBroadcast: 0x09,
  unicast: 0x0a,
  broadcast: 0x0b,
} as const;
const NPDU_VERSION = 1;
const CONTROL = { networkMessage: 0x80, destination: 0x20, source: 0x08, expectingReply: 0x04 };
const INITIAL_HOP_COUNT = 255;

export function encodeFrame(frame: Frame): Uint8Array {
  const body = encodeBody(frame);
  const length = encodeUnsigned(BVLC_HEADER_LENGTH + body.length, 2);
  return Uint8Array.from([BVLC_TYPE, BVLC_FUNCTION[frame.type], ...length, ...body]);
}

function encodeBody(frame: Frame): number[] {
  switch (frame.type) {
    case 'result':
      return encodeUnsigned(frame.code, 2);
    case 'registerForeignDevice':
      return encodeUnsigned(frame.ttlSeconds, 2);
    case 'forwarded': {
      const { host, port } = frame.origin;
      return [
        ...host.split('.').map(Number),
        ...encodeUnsigned(port, 2),
        ...encodeNpdu(frame.npdu),
      ];
    }
    default:
      return encodeNpdu(frame.npdu);
  }
}

function encodeNpdu({ destination, source, isExpectingReply, apdu }: Npdu): number[] {
  const control =
    (destination ? CONTROL.destination : 0) |
    (source ? CONTROL.source : 0) |
    (isExpectingReply ? CONTROL.expectingReply : 0);
  const hopCount = destination ? [INITIAL_HOP_COUNT] : [];
  const routes = [...encodeRoute(destination), ...encodeRoute(source)];
  return [NPDU_VERSION, control, ...routes, ...hopCount, ...apdu];
}

function encodeRoute(route: Route | null): number[] {
  return route ? [...encodeUnsigned(route.network, 2), route.mac.length, ...route.mac] : [];
}

/** Throws DecodeError also for valid frames that a client has no use for, such as router messages. */
export function decodeFrame(datagram: Uint8Array): Frame {
  const reader = new ByteReader(datagram);
  const bvlcType = reader.readUnsigned();
  const bvlcFunction = reader.readUnsigned();
  if (bvlcType !== BVLC_TYPE || reader.readUnsigned(2) !== datagram.length) {
    throw new DecodeError('The BVLC type or length is wrong.');
  }
  switch (bvlcFunction) {
    case BVLC_FUNCTION.result:
      return { type: 'result', code: reader.readUnsigned(2) };
    case BVLC_FUNCTION.registerForeignDevice:
      return { type: 'registerForeignDevice', ttlSeconds: reader.readUnsigned(2) };
    case BVLC_FUNCTION.forwarded: {
      const origin = { host: reader.readBytes(4).join('.'), port: reader.readUnsigned(2) };
      return { type: 'forwarded', origin, npdu: readNpdu(reader) };
    }
    case BVLC_FUNCTION.distributeBroadcast:
      return { type: 'distributeBroadcast', npdu: readNpdu(reader) };
    case BVLC_FUNCTION.unicast:
      return { type: 'unicast', npdu: readNpdu(reader) };
    case BVLC_FUNCTION.broadcast:
      return { type: 'broadcast', npdu: readNpdu(reader) };
    default:
      throw new DecodeError(`BVLC function ${bvlcFunction} is not supported.`);
  }
}

function readNpdu(reader: ByteReader): Npdu {
  const version = reader.readUnsigned();
  const control = reader.readUnsigned();
  if (version !== NPDU_VERSION || control & CONTROL.networkMessage) {
    throw new DecodeError('The NPDU carries no APDU.');
  }
  const destination = control & CONTROL.destination ? readRoute(reader) : null;
  const source = control & CONTROL.source ? readRoute(reader) : null;
  // A request to such a source, including a write, would reach every device on its network.
  if (source?.network === GLOBAL_BROADCAST.network || source?.mac.length === 0) {
    throw new DecodeError('The NPDU source is a broadcast address.');
  }
  if (destination) {
    reader.readUnsigned(); // Hop count.
  }
  const isExpectingReply = (control & CONTROL.expectingReply) !== 0;
  return { destination, source, isExpectingReply, apdu: reader.readRemainingBytes() };
}

function readRoute(reader: ByteReader): Route {
  return { network: reader.readUnsigned(2), mac: [...reader.readBytes(reader.readUnsigned())] };
}
