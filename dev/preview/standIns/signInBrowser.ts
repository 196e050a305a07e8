import type { SignInBrowser } from '@/shared/platform/signIn';

const REDIRECT_URI = `${location.origin}/callback.html`;

async function createCodeChallenge(verifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier));
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Resolves with the query that callback.html received, or null if the popup was closed. */
function waitForCallback(popup: Window | null): Promise<URLSearchParams | null> {
  const channel = new BroadcastChannel('sign-in');
  return new Promise(resolve => {
    function finish(query: URLSearchParams | null): void {
      clearInterval(timer);
      channel.close();
      popup?.close();
      resolve(query);
    }
    const timer = setInterval(() => (popup?.closed ?? true) && finish(null), 500);
    channel.onmessage = event => finish(new URLSearchParams(event.data));
  });
}

/** The same code flow with PKCE as on a device, in a popup. */
export const signInBrowser: SignInBrowser = {
  async authorize({ authorizationEndpoint, tokenEndpoint, clientId, scopes }) {
    const verifier = crypto.randomUUID() + crypto.randomUUID();
    const client = { client_id: clientId, redirect_uri: REDIRECT_URI };
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: scopes.join(' '),
      code_challenge: await createCodeChallenge(verifier),
      code_challenge_method: 'S256',
    });
    const callback = await waitForCallback(
      window.open(`${authorizationEndpoint}?${query}`, 'sign-in', 'width=480,height=720'),
    );
    const code = callback?.get('code');
    if (!code) {
      return null;
    }
    const body = new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    });
    return (await (await fetch(tokenEndpoint, { method: 'POST', body })).json()).access_token;
  },
};
