import { authorize } from 'react-native-app-auth';

import type { SignInBrowser } from '../signIn';

const REDIRECT_URL = 'com.ringout.app://oauth/callback';
// The library has no code for a cancellation. Android says so in English; iOS gives error -3 in
// a message that is in the device's language.
const CANCELLATION_PATTERN = /user cancelled|data intent is null|appauth\.general\D*-3\b/i;

export const signInBrowser: SignInBrowser = {
  async authorize({ authorizationEndpoint, tokenEndpoint, clientId, scopes }) {
    try {
      const { accessToken } = await authorize({
        serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
        clientId,
        scopes,
        redirectUrl: REDIRECT_URL,
        usePKCE: true,
        useNonce: false,
        iosPrefersEphemeralSession: true,
        dangerouslyAllowInsecureHttpRequests: __DEV__,
      });
      return accessToken;
    } catch (error) {
      if (error instanceof Error && CANCELLATION_PATTERN.test(error.message)) {
        return null;
      }
      throw error;
    }
  },
};
