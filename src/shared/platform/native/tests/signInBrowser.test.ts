import { authorize, type AuthorizeResult } from 'react-native-app-auth';

import { signInBrowser } from '../signInBrowser';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const REQUEST = {
  authorizationEndpoint: 'https://ringout.example.com/authorize',
  tokenEndpoint: 'https://ringout.example.com/token',
  clientId: 'ringout',
  scopes: ['email'],
};

beforeEach(() => {
  jest.mocked(authorize).mockResolvedValue({ accessToken: 'token' } as AuthorizeResult);
});

it('returns the access token', async () => {
  expect(await signInBrowser.authorize(REQUEST)).toBe('token');
});

it("uses PKCE with the app's redirect", async () => {
  await signInBrowser.authorize(REQUEST);

  expect(authorize).toHaveBeenLastCalledWith(
    expect.objectContaining({ usePKCE: true, redirectUrl: 'com.ringout.app://oauth/callback' }),
  );
});

it.each([
  ['Android', 'User cancelled flow'],
  ['Android, when the browser task is closed', 'Data intent is null'],
  ['iOS', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
  ['iOS in French', 'L’opération n’a pas pu s’achever. (org.openid.appauth.general erreur -3.)'],
])('returns null for a cancellation on %s', async (_platform, message) => {
  jest.mocked(authorize).mockRejectedValue(new Error(message));

  expect(await signInBrowser.authorize(REQUEST)).toBeNull();
});

it.each(['Network error', '(org.openid.appauth.general error -13.)'])(
  'rejects with the failure "%s"',
  async message => {
    jest.mocked(authorize).mockRejectedValue(new Error(message));

    await expect(signInBrowser.authorize(REQUEST)).rejects.toThrow(message);
  },
);
