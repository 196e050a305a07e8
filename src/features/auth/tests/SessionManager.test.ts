import { Api } from '@/shared/api/Api';

import { InMemoryServer } from '../../../../dev/api/InMemoryServer';
import { SessionManager } from '../application/SessionManager';

const DAY_MS = 86_400_000;
const serverUrl = 'http://127.0.0.1';

let server;

beforeEach(() => {
  server = new InMemoryServer('account-1');
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
});

afterEach(() => jest.restoreAllMocks());

async function restoreSession({ ageMs = 0, signInToken = 'sign-in-token' } = {}) {
  let secret = JSON.stringify({
    accessToken: 'old',
    refreshToken: 'old',
    account: server.account,
    acceptedAt: Date.now() - ageMs,
  });
  const keychain = {
    readSecret: async () => secret,
    writeSecret: async value => void (secret = value),
    deleteSecret: async () => void (secret = null),
  };
  const manager = new SessionManager({
    keychain,
    serverUrl,
    signInBrowser: { authorize: async () => signInToken },
  });
  await manager.restore();
  return manager;
}

function sendPull(manager) {
  const api = new Api({ serverUrl, tokenSource: manager.createTokenSource('account-1') });
  return api.send(client => client.GET('/api/sync'));
}

it('opens offline with a session under 14 days old', async () => {
  server.isReachable = false;

  const manager = await restoreSession({ ageMs: 13.9 * DAY_MS });

  expect(manager.state.getValue().status).toBe('signedIn');
});

it('expires a session that is 14 days old', async () => {
  const manager = await restoreSession({ ageMs: 14 * DAY_MS });

  expect(manager.state.getValue().status).toBe('expired');
});

it('refreshes a refused access token and repeats the request', async () => {
  server.addFault('pull', { status: 401 });

  await expect(sendPull(await restoreSession())).resolves.toMatchObject({ hasMore: false });
});

it('expires the session when the refresh token is refused', async () => {
  const manager = await restoreSession({ ageMs: DAY_MS });
  server.addFault('session', { status: 401 });

  await expect(sendPull(manager)).rejects.toMatchObject({ status: 401 });

  expect(manager.state.getValue().status).toBe('expired');
});

it.each([['lostResponse'], [{ status: 500 }]])(
  'stays signed in after the refresh fault %j',
  async fault => {
    const manager = await restoreSession({ ageMs: DAY_MS });
    server.addFault('session', fault);

    await expect(sendPull(manager)).rejects.toThrow();

    expect(manager.state.getValue().status).toBe('signedIn');
  },
);

it('stays signed out when a refresh completes after sign-out', async () => {
  const manager = await restoreSession({ ageMs: DAY_MS });
  server.onRequest = () => manager.signOut();

  await expect(sendPull(manager)).rejects.toMatchObject({ status: 401 });

  expect(manager.state.getValue().status).toBe('signedOut');
});

it('gives no token to another account’s requests', async () => {
  const manager = await restoreSession();

  await expect(manager.createTokenSource('account-2').getAccessToken()).rejects.toMatchObject({
    status: 401,
  });
});

it('changes nothing when sign-in is cancelled', async () => {
  const manager = await restoreSession({ ageMs: 15 * DAY_MS, signInToken: null });

  await manager.signIn();

  expect(manager.state.getValue().status).toBe('expired');
});
