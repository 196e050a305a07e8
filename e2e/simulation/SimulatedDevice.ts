import { SyncEngine } from '@/features/sync';
import { Api } from '@/shared/api/Api';
import { SYNCED_TABLES } from '@/shared/database/syncedTables';
import { UserFacingError } from '@/shared/domain/UserFacingError';

import { openNodeConnection, openTestDatabase } from '../../dev/testing/database';

export class KilledError extends Error {}

export function isKilled(error) {
  return error instanceof KilledError || error.cause instanceof KilledError;
}

/** The app's real sync engine on real SQLite, with a network and a process that can fail. */
export class SimulatedDevice {
  clockSkewMs = 0;
  isSyncing = false;
  unexpectedErrors = [];
  /** Sends a request. The simulation replaces it to inject faults. */
  transport = request => fetch(request);

  connection = openNodeConnection();
  remainingStatementCount = Infinity;

  constructor(session, serverUrl = process.env.SERVER_URL) {
    this.serverUrl = serverUrl;
    this.session = session;
    this.userId = session.account.id;
  }

  /** Launches the app. Whatever a killed process had not committed is lost. */
  async launch() {
    await this.connection.execute('rollback', []).catch(() => undefined);
    this.remainingStatementCount = Infinity;
    this.database = await openTestDatabase({
      execute: async (statement, parameters) => {
        if (this.remainingStatementCount-- <= 0) {
          throw new KilledError();
        }
        return this.connection.execute(statement, parameters);
      },
    });
    const getAccessToken = async () => this.session.accessToken;
    this.api = new Api({
      serverUrl: this.serverUrl,
      tokenSource: { getAccessToken, refreshAccessToken: getAccessToken },
      fetch: request => this.transport(request),
    });
    const reportError = error =>
      isKilled(error) || error instanceof UserFacingError || this.unexpectedErrors.push(error);
    this.engine = new SyncEngine({
      database: this.database,
      api: this.api,
      services: { crashReporter: { reportError } },
    });
    return this;
  }

  get isDead() {
    return this.remainingStatementCount < 0;
  }

  killAfterStatements(count) {
    this.remainingStatementCount = Math.min(this.remainingStatementCount, count);
  }

  async sync() {
    this.isSyncing = true;
    await this.engine.syncNow();
    this.isSyncing = false;
  }

  listRows(tableName) {
    const table = SYNCED_TABLES[tableName];
    return this.database.reader.select().from(table).orderBy(table.id);
  }

  async readAllTables() {
    const entries = Object.keys(SYNCED_TABLES).map(async name => [name, await this.listRows(name)]);
    return Object.fromEntries(await Promise.all(entries));
  }
}
