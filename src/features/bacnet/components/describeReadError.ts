/** Keyed by the cause in a Reading's `error`. */
const EXPLANATIONS: Record<string, string> = {
  'unknown object': 'Not on this controller',
  'unknown property': 'Has no present value',
  'not a number': 'Value isn’t a number',
  'read access denied': 'Reading isn’t allowed',
  'service request denied': 'Reading isn’t allowed',
  'device busy': 'Controller is busy',
  'configuration in progress': 'Controller is being set up',
  'operational problem': 'Controller has a problem',
  timeout: 'No answer',
  'invalid reply': 'Garbled answer',
  'network blocked': 'Can’t reach the network',
};

/**
 * Splits a Reading's `error`, "Class: cause", into a technician's words and the BACnet error class.
 * A cause without an explanation stays beside its class, for the controller's manual.
 */
export function describeReadError(error: string): { explanation: string; errorClass: string } {
  const [className, cause = ''] = error.split(': ');
  const explanation = EXPLANATIONS[cause];
  return explanation === undefined
    ? { explanation: 'Couldn’t be read', errorClass: `${className} error: ${cause}` }
    : { explanation, errorClass: `${className} error` };
}
