import {
  keepPreviousData,
  QueryClient,
  QueryClientProvider,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/shared/react/createRequiredContext';

import type { Database, Queryable } from './Database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseProvider');

export { useDatabase };

/** While false, the database queries below keep their data, and read again once it is true. */
export const QueriesEnabledContext = createContext(true);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides one account's database and query client, and refreshes queries by changed table. */
export function DatabaseProvider({
  database,
  children,
}: {
  database: Database;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.commits.subscribe(async writtenTables => {
        const filters: Parameters<QueryClient['invalidateQueries']>[0] = {
          predicate: query => query.meta?.tableNames.some(name => writtenTables.has(name)) ?? false,
        };
        // Invalidation alone would keep a first read that is in flight, with its older rows.
        await queryClient.cancelQueries(filters, { revert: false, silent: true });
        await queryClient.invalidateQueries(filters);
      }),
    [database, queryClient],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

interface DatabaseQueryOptions<Result> {
  queryKey: QueryKey;
  /** Every table that `read` uses. */
  tables: Table[];
  /** Returns null, never undefined, for a missing record. */
  read: (reader: Queryable) => Promise<Result>;
  /** Show the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Result>({
  queryKey,
  tables,
  read,
  keepsPreviousData = false,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> {
  const { reader } = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(reader),
    enabled: use(QueriesEnabledContext),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: { tableNames: tables.map(getTableName) },
  });
}
