export type BacnetFailure =
  | { kind: 'error'; errorClass: number; errorCode: number }
  | { kind: 'reject' | 'abort'; reason: number }
  | { kind: 'timeout' | 'cancelled' | 'invalidReply' | 'sendFailed' | 'bindFailed' | 'bbmdFailed' };

const ERROR_CLASS_NAMES = [
  'Device',
  'Object',
  'Property',
  'Resources',
  'Security',
  'Services',
  'Virtual terminal',
  'Communication',
];
const ERROR_CODE_NAMES: Record<number, string> = {
  2: 'configuration in progress',
  3: 'device busy',
  9: 'invalid data type',
  25: 'operational problem',
  27: 'read access denied',
  29: 'service request denied',
  30: 'timeout',
  31: 'unknown object',
  32: 'unknown property',
  37: 'value out of range',
  40: 'write access denied',
  42: 'invalid array index',
};
const COMMUNICATION_FAILURE_NAMES = {
  timeout: 'timeout',
  cancelled: 'cancelled',
  invalidReply: 'invalid reply',
  sendFailed: 'network blocked',
  bindFailed: 'port unavailable',
  bbmdFailed: 'BBMD registration failed',
};
/** Configuration in progress, device busy, timeout and busy. */
const TEMPORARY_ERROR_CODES = [2, 3, 30, 82];
/** Preempted, reply time exceeded, out of resources and transaction timeout. */
const TEMPORARY_ABORT_REASONS = [3, 8, 9, 10];

/** `message` is the BACnet error class and its cause, such as "Object: unknown object". */
export class BacnetError extends Error {
  constructor(readonly failure: BacnetFailure) {
    super(describeFailure(failure));
  }

  /** The device refused for now, which says nothing about the property. */
  get isTemporaryRefusal(): boolean {
    const { failure } = this;
    return (
      (failure.kind === 'error' && TEMPORARY_ERROR_CODES.includes(failure.errorCode)) ||
      (failure.kind === 'abort' && TEMPORARY_ABORT_REASONS.includes(failure.reason))
    );
  }
}

export function isBacnetError(
  error: unknown,
  ...kinds: BacnetFailure['kind'][]
): error is BacnetError {
  return error instanceof BacnetError && kinds.includes(error.failure.kind);
}

function describeFailure(failure: BacnetFailure): string {
  switch (failure.kind) {
    case 'error': {
      const className = ERROR_CLASS_NAMES[failure.errorClass] ?? `Class ${failure.errorClass}`;
      return `${className}: ${ERROR_CODE_NAMES[failure.errorCode] ?? `error ${failure.errorCode}`}`;
    }
    case 'reject':
      return `Services: rejected (${failure.reason})`;
    case 'abort':
      return `Communication: aborted (${failure.reason})`;
    default:
      return `Communication: ${COMMUNICATION_FAILURE_NAMES[failure.kind]}`;
  }
}
