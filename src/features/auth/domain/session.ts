import type { ApiSchemas } from '@/shared/api/Api';

export type Account = ApiSchemas['Account'];

export interface StoredSession extends ApiSessionTokens {
  account: Account;
  /** Device time at which the server last accepted this account's token. */
  acceptedAt: number;
}

type ApiSessionTokens = Pick<ApiSchemas['Session'], 'accessToken' | 'refreshToken'>;

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  /** The session is too old, or the server refused it. Local data and the queue are kept. */
  | { status: 'expired' }
  | { status: 'signedIn'; account: Account };

const OFFLINE_LIMIT_MS = 14 * 24 * 3_600_000;
// Access tokens last 15 minutes.
const REFRESH_AGE_MS = 10 * 60_000;

export function isSessionExpired(session: StoredSession, now: number): boolean {
  return now - session.acceptedAt >= OFFLINE_LIMIT_MS;
}

export function isRefreshDue(session: StoredSession, now: number): boolean {
  return Math.abs(now - session.acceptedAt) >= REFRESH_AGE_MS;
}
