import { Api, type ApiSchemas, type TokenSource } from '@/shared/api/Api';
import { ApiError, ServerUnreachableError } from '@/shared/api/errors';
import { ObservableValue } from '@/shared/domain/Emitter';
import type { Services } from '@/shared/platform/Services';

import {
  isRefreshDue,
  isSessionExpired,
  type Account,
  type SessionState,
  type StoredSession,
} from '../domain/session';

type SessionServices = Pick<Services, 'keychain' | 'serverUrl' | 'signInBrowser'>;

function createSessionEndedError(): ApiError {
  return new ApiError(401, 'Your session has ended. Sign in again.');
}

/** Owns the signed-in account and its tokens. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'loading' });

  private readonly anonymousApi: Api;
  private session: StoredSession | null = null;

  constructor(private readonly services: SessionServices) {
    this.anonymousApi = new Api({ serverUrl: services.serverUrl });
  }

  /** Opens the cached session, without the network. */
  async restore(): Promise<void> {
    // An entry that the keystore can no longer decrypt counts as no session.
    const secret = await this.services.keychain.readSecret().catch(() => null);
    const session: StoredSession | null = secret === null ? null : JSON.parse(secret);
    if (session === null) {
      this.state.setValue({ status: 'signedOut' });
    } else if (isSessionExpired(session, Date.now())) {
      this.state.setValue({ status: 'expired' });
    } else {
      this.session = session;
      this.state.setValue({ status: 'signedIn', account: session.account });
    }
  }

  async signIn(): Promise<void> {
    const { serverUrl, signInBrowser } = this.services;
    const signInToken = await signInBrowser.authorize({
      authorizationEndpoint: `${serverUrl}/identity/o/authorize`,
      tokenEndpoint: `${serverUrl}/identity/o/api/token`,
      clientId: 'ringout-app',
      scopes: ['email'],
    });
    if (signInToken !== null) {
      const headers = { Authorization: `Bearer ${signInToken}` };
      await this.acceptSession(
        await this.anonymousApi.send(client => client.POST('/api/session', { headers })),
      );
    }
  }

  /** Rejects with ServerUnreachableError unless the sign-in page can be opened. */
  async requireServer(): Promise<void> {
    if (!(await this.anonymousApi.isServerReachable())) {
      throw new ServerUnreachableError();
    }
  }

  signOut(): Promise<void> {
    return this.endSession('signedOut');
  }

  async updateAccount(account: Account): Promise<void> {
    if (this.session?.account.id === account.id && !isSameAccount(this.session.account, account)) {
      await this.storeSession({ ...this.session, account });
    }
  }

  /** The source only ever returns accountId's tokens, so its queue is never sent as another account. */
  createTokenSource(accountId: string): TokenSource {
    const refreshAccessToken = (): Promise<string> => this.refreshSession(accountId);
    return {
      refreshAccessToken,
      getAccessToken: async () => {
        const session = this.requireSession(accountId);
        return isRefreshDue(session, Date.now()) ? refreshAccessToken() : session.accessToken;
      },
    };
  }

  private requireSession(accountId: string): StoredSession {
    if (this.session?.account.id !== accountId) {
      throw createSessionEndedError();
    }
    return this.session;
  }

  private async refreshSession(accountId: string): Promise<string> {
    const { refreshToken } = this.requireSession(accountId);
    try {
      const response = await this.anonymousApi.send(client =>
        client.POST('/api/session/refresh', { body: { refreshToken } }),
      );
      // The user may have signed out while the request was in flight.
      this.requireSession(accountId);
      await this.acceptSession(response);
      return response.accessToken;
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.status === 401 &&
        this.session?.refreshToken === refreshToken
      ) {
        await this.endSession('expired');
      }
      throw error;
    }
  }

  private acceptSession(response: ApiSchemas['Session']): Promise<void> {
    return this.storeSession({ ...response, acceptedAt: Date.now() });
  }

  private async storeSession(session: StoredSession): Promise<void> {
    this.session = session;
    await this.services.keychain.writeSecret(JSON.stringify(session));
    const state = this.state.getValue();
    const isUnchanged =
      state.status === 'signedIn' && isSameAccount(state.account, session.account);
    if (this.session === session && !isUnchanged) {
      this.state.setValue({ status: 'signedIn', account: session.account });
    }
  }

  private async endSession(status: 'signedOut' | 'expired'): Promise<void> {
    this.session = null;
    await this.services.keychain.deleteSecret();
    this.state.setValue({ status });
  }
}

function isSameAccount(first: Account, second: Account): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
