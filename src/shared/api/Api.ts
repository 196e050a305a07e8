import createClient, { type Client } from 'openapi-fetch';

import { ApiError, ServerUnreachableError } from './errors';
import type { components, paths } from './generated/schema';

export type ApiSchemas = components['schemas'];

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Called after the server refused a token. Rejects if the session has ended. */
  refreshAccessToken(): Promise<string>;
}

interface ApiOptions {
  serverUrl: string;
  tokenSource?: TokenSource;
  /** Replaces the global fetch, to inject faults. */
  fetch?: (request: Request) => Promise<Response>;
}

interface ApiResponse<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

const DEFAULT_TIMEOUT_MS = 10_000;

/** The server's HTTP API. Every failure is an ApiError or a ServerUnreachableError. */
export class Api {
  constructor(private readonly options: ApiOptions) {}

  get serverUrl(): string {
    return this.options.serverUrl;
  }

  /** Example: api.send(client => client.GET('/api/sync')). A refused token is refreshed once. */
  async send<Data>(
    call: (client: Client<paths>) => Promise<ApiResponse<Data>>,
    { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
  ): Promise<Data> {
    const { tokenSource } = this.options;
    let result = await this.sendOnce(call, await tokenSource?.getAccessToken(), timeoutMs);
    if (result.response.status === 401 && tokenSource) {
      result = await this.sendOnce(call, await tokenSource.refreshAccessToken(), timeoutMs);
    }
    if (!result.response.ok) {
      const { detail } = Object(result.error);
      throw new ApiError(result.response.status, typeof detail === 'string' ? detail : null);
    }
    return result.data as Data;
  }

  /** Returns a current token, for sockets and file transfers. */
  async getAccessToken(): Promise<string> {
    if (!this.options.tokenSource) {
      throw new Error('This Api has no tokenSource.');
    }
    return this.options.tokenSource.getAccessToken();
  }

  /** True if any answer other than a captive portal's page comes from the server's address. */
  async isServerReachable(): Promise<boolean> {
    try {
      await this.sendOnce(client => client.GET('/api/health'), undefined, DEFAULT_TIMEOUT_MS);
      return true;
    } catch {
      return false;
    }
  }

  private async sendOnce<Data>(
    call: (client: Client<paths>) => Promise<ApiResponse<Data>>,
    accessToken: string | undefined,
    timeoutMs: number,
  ): Promise<ApiResponse<Data>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    // Rejects even if fetch ignores the abort, so that one stuck request cannot stop all syncing.
    const timeout = new Promise<never>((_resolve, reject) =>
      controller.signal.addEventListener('abort', reject),
    );
    const client = createClient<paths>({
      baseUrl: this.options.serverUrl,
      fetch: this.options.fetch,
      signal: controller.signal,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    });
    try {
      return await Promise.race([call(client), timeout]);
    } catch {
      throw new ServerUnreachableError();
    } finally {
      clearTimeout(timer);
    }
  }
}
