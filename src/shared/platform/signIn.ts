export interface AuthorizationRequest {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  scopes: string[];
}

export interface SignInBrowser {
  /** Runs the authorization code flow with PKCE. Returns the access token, or null if cancelled. */
  authorize(request: AuthorizationRequest): Promise<string | null>;
}
