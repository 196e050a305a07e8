/** An expected failure whose message is written for the user and can be shown as it is. */
export class UserFacingError extends Error {}

export function isStorageFullError(error: unknown): boolean {
  return /disk is full|ENOSPC|no space left/i.test(`${error} ${Object(error).cause}`);
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isStorageFullError(error)) {
    return 'This device is out of storage. Free some space, then try again.';
  }
  return 'Something went wrong. Try again.';
}
