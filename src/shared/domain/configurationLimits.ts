/** The server's limits. contract/configuration-field-lengths.json keeps both sides equal. */
export const MAX_CONTROLLER_LENGTHS = {
  externalId: 255,
  name: 255,
  model: 120,
  ipAddress: 64,
  macAddress: 64,
  floor: 64,
  location: 255,
  labelCode: 120,
  equipmentType: 120,
};

export const MAX_POINT_LENGTHS = {
  externalId: 255,
  name: 255,
  description: 500,
  units: 64,
  expectedValue: 120,
  terminal: 64,
  signalType: 120,
  tolerance: 32,
};

export const MAX_STATE_TEXT_LENGTH = 120;
export const MAX_STATE_COUNT = 256;
export const MAX_INSTANCE = 4_194_302;
export const MAX_NETWORK_NUMBER = 65_534;
export const MAX_TEMPLATE_NAME_LENGTH = 120;
