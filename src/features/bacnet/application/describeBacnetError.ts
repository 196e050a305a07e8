import { getUserMessage, UserFacingError } from '@/shared/domain/UserFacingError';

import { BacnetError } from '../domain/codec/BacnetError';

export function describeBacnetError(error: unknown): string {
  if (!(error instanceof BacnetError)) {
    return getUserMessage(error);
  }
  switch (error.failure.kind) {
    case 'timeout':
      return 'The controller isn’t answering.';
    case 'cancelled':
      return 'The command was cancelled.';
    case 'sendFailed':
      return 'This device can’t send on the site network.';
    case 'bindFailed':
      return 'The BACnet port can’t be opened. Close any other BACnet app, then try again.';
    case 'bbmdFailed':
      return 'The BBMD didn’t accept this device. Check its address in Project settings.';
    default:
      return `The controller refused the request (${error.message}).`;
  }
}

/** Turns the expected failures of a device or network into text for the user. */
export async function withUserFacingErrors<Result>(run: () => Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw error instanceof BacnetError ? new UserFacingError(describeBacnetError(error)) : error;
  }
}
