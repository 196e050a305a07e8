import { UserFacingError } from '@/shared/domain/UserFacingError';

/** No usable response arrived: no route, a timeout, or a captive portal's page. */
export class ServerUnreachableError extends UserFacingError {
  constructor() {
    super('Can’t reach the server. Check your connection and try again.');
  }
}

export class ApiError extends UserFacingError {
  constructor(
    readonly status: number,
    detail: string | null,
  ) {
    super(detail ?? `The server had a problem (error ${status}). Try again.`);
  }

  /** False if sending the same request again cannot succeed. */
  get isRetryable(): boolean {
    return this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}
