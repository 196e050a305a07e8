import type { ObjectType } from '@/shared/database/schema/points';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';

import { InvalidRowError, parseFormattedInteger, quoteValue } from './cellValues';
import { normalizeName } from './table';

/** 'other' is a valid BACnet object that is neither a point nor a device. */
export type ObjectKind = ObjectType | 'device' | 'other';

const DEVICE_CODE = 8;
const MAX_TYPE_CODE = 1023;

/** The remaining BACnetObjectType names of ASHRAE 135, then their usual abbreviations. */
const OTHER_TYPE_NAMES = `
  accesscredential accessdoor accesspoint accessrights accessuser accesszone accumulator
  alertenrollment auditlog auditreporter averaging binarylightingoutput bitstringvalue calendar
  channel characterstringvalue color colortemperature command credentialdatainput datepatternvalue
  datevalue datetimepatternvalue datetimevalue directory elevatorgroup escalator eventenrollment
  eventlog file globalgroup group integervalue largeanalogvalue lifesafetypoint lifesafetyzone lift
  lightingoutput loadcontrol loop networkport networksecurity notificationclass
  notificationforwarder octetstringvalue positiveintegervalue program pulseconverter schedule
  staging structuredview timepatternvalue timer timevalue trendlog trendlogmultiple
  acc cal cmd csv ee el fil iv lav lo lp lsp lsz nc np pc pg piv prg sch sched sv tl tlm tlog`;

const KINDS_BY_NAME = new Map<string, ObjectKind>([
  ...OTHER_TYPE_NAMES.trim()
    .split(/\s+/)
    .map(name => [name, 'other'] as const),
  ...Object.entries(OBJECT_TYPES).flatMap(([type, { code, label }]) =>
    [type, label, String(code), `${type} ${label}`, `${label} ${type}`].map(
      name => [normalizeName(name), type as ObjectType] as const,
    ),
  ),
  ...Object.entries({
    di: 'BI',
    do: 'BO',
    dv: 'BV',
    digitalinput: 'BI',
    digitaloutput: 'BO',
    digitalvalue: 'BV',
    mi: 'MSI',
    mo: 'MSO',
    mv: 'MSV',
    dev: 'device',
    device: 'device',
    [DEVICE_CODE]: 'device',
  } as const),
]);

/** Accepts a code ("0"), an abbreviation ("AI"), a name ("analogInput") or a code with its name. */
export function parseObjectKind(text: string): ObjectKind {
  const code = parseFormattedInteger(text.replace(/^(\d+)\s*[-:(]\s*[a-z].*$/i, '$1'));
  if (code <= MAX_TYPE_CODE) {
    return KINDS_BY_NAME.get(String(code)) ?? 'other';
  }
  const name = normalizeName(text.replace(/\s*\(\d+\)$/, ''))
    .replace(/^object/, '')
    .replace('analogue', 'analog');
  const kind = /^[a-z]/.test(name) ? KINDS_BY_NAME.get(name) : undefined;
  if (kind) {
    return kind;
  }
  if (/^(proprietary|vendor)/.test(name)) {
    return 'other';
  }
  throw new InvalidRowError(
    text === ''
      ? 'Object type is missing.'
      : `Object type ${quoteValue(text)} is not a BACnet type. Use a type such as AI, analogInput or 0.`,
  );
}

/** Splits "analogValue:36", "AI-1", "AI1" or "(analog-input, 1)". Returns null for other text. */
export function splitObjectId(text: string): { type: string; instance: string } | null {
  const match =
    /^\(?(.{1,60}?)\s*[:,]\s*(\d+)\)?$/.exec(text) ??
    /^([a-z][a-z _-]{0,60}?)[ _.#-]?(\d+)$/i.exec(text);
  return match?.[1] && match[2] ? { type: match[1], instance: match[2] } : null;
}
