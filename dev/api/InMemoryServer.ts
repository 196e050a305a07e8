/**
 * A stand-in for the session and sync routes that can answer late, with an error, or not at all.
 * Pass its `fetch` to Api. It stores what tests put in, and runs none of the real server's rules.
 */
import type { ApiSchemas } from '@/shared/api/Api';

type PulledRows = ApiSchemas['PulledRows'];
type Operation = ApiSchemas['OperationRequest'];
type OperationResult = ApiSchemas['OperationResult'];
type Route = 'push' | 'pull' | 'health' | 'session';

export type Fault = { status: number } | { delayMs: number } | 'lostRequest' | 'lostResponse';

function getRoute({ url, method }: Request): Route {
  const { pathname } = new URL(url);
  if (pathname === '/api/sync') {
    return method === 'POST' ? 'push' : 'pull';
  }
  return pathname === '/api/health' ? 'health' : 'session';
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

export class InMemoryServer {
  readonly account: ApiSchemas['Account'];
  /** Every batch that arrived, including resends. */
  readonly batches: Operation[][] = [];
  isReachable = true;
  revokedProjectIds: string[] = [];
  /** Decides an operation's result. By default each is applied. */
  decideResult: (operation: Operation) => Partial<OperationResult> = () => ({});
  /** Awaited while a request is in flight. */
  onRequest: (route: Route) => unknown = () => undefined;

  private readonly faults: { route: Route; fault: Fault }[] = [];
  private readonly rowLog: PulledRows[] = [];

  constructor(accountId: string) {
    this.account = {
      id: accountId,
      email: 'tech@example.com',
      displayName: 'Sam Lee',
      canCreateProjects: true,
    };
  }

  /** The route's next `count` requests meet the fault. */
  addFault(route: Route, fault: Fault, count = 1): void {
    this.faults.push(...Array.from({ length: count }, () => ({ route, fault })));
  }

  /** Publishes rows as one page of the next pull. */
  publishRows(rows: PulledRows): void {
    this.rowLog.push(rows);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const route = getRoute(request);
    const faultIndex = this.faults.findIndex(candidate => candidate.route === route);
    const fault = faultIndex >= 0 ? this.faults.splice(faultIndex, 1)[0]?.fault : undefined;
    if (!this.isReachable || fault === 'lostRequest') {
      throw new TypeError('Network request failed');
    }
    await this.onRequest(route);
    if (typeof fault === 'object' && 'status' in fault) {
      return Response.json(
        { detail: `Error ${fault.status}` } satisfies ApiSchemas['Error'],
        fault,
      );
    }
    if (typeof fault === 'object') {
      await waitUnlessAborted(fault.delayMs, request.signal);
    }
    const response =
      route === 'health'
        ? new Response(null, { status: 204 })
        : Response.json(await this.createBody(route, request));
    if (fault === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  private async createBody(
    route: Route,
    request: Request,
  ): Promise<ApiSchemas['PushResponse' | 'PullResponse' | 'Session']> {
    if (route === 'push') {
      const { operations }: ApiSchemas['PushRequest'] = await request.json();
      this.batches.push(operations);
      const results = operations.map((operation): OperationResult => ({
        id: operation.id,
        outcome: 'applied',
        error: null,
        conflict: null,
        ...this.decideResult(operation),
      }));
      return { results, initialCursor: '0' };
    }
    if (route === 'pull') {
      const index = Number(new URL(request.url).searchParams.get('since') ?? 0);
      return {
        cursor: String(Math.min(index + 1, this.rowLog.length)),
        hasMore: index + 1 < this.rowLog.length,
        serverTime: new Date().toISOString(),
        account: this.account,
        projectIds: [],
        revokedProjectIds: this.revokedProjectIds,
        rows: this.rowLog[index] ?? {},
        deletions: [],
      };
    }
    return {
      accessToken: 'new-access-token',
      refreshToken: 'new-refresh-token',
      account: this.account,
    };
  }
}
