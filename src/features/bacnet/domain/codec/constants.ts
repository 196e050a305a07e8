/** Numbers from ASHRAE 135, clause 21. */

export const DEVICE_OBJECT_TYPE = 8;
/** In a request it addresses whichever device receives it. It is also the largest instance. */
export const WILDCARD_INSTANCE = 4194303;
/** The largest APDU on BACnet/IP. */
export const MAX_APDU_LENGTH = 1476;
export const MIN_APDU_LENGTH = 50;
export const MAX_SEGMENT_COUNT = 64;

export const CONFIRMED_SERVICE = {
  readProperty: 12,
  readPropertyMultiple: 14,
  writeProperty: 15,
} as const;

export const UNCONFIRMED_SERVICE = { iAm: 0, whoIs: 8 } as const;

export const PROPERTY = {
  activeText: 4,
  inactiveText: 46,
  maxApduLengthAccepted: 62,
  numberOfStates: 74,
  objectIdentifier: 75,
  objectList: 76,
  objectName: 77,
  presentValue: 85,
  priorityArray: 87,
  stateText: 110,
  statusFlags: 111,
  units: 117,
  vendorIdentifier: 120,
  serialNumber: 372,
} as const;

export const ERROR_CLASS = { object: 1, property: 2, services: 5 } as const;
export const ERROR_CODE = {
  unknownObject: 31,
  unknownProperty: 32,
  writeAccessDenied: 40,
} as const;
export const REJECT_REASON = { unrecognizedService: 9 } as const;
export const ABORT_REASON = { bufferOverflow: 1, segmentationNotSupported: 4 } as const;
