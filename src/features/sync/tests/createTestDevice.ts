import { Api } from '@/shared/api/Api';
import { Emitter } from '@/shared/domain/Emitter';

import { InMemoryServer } from '../../../../dev/api/InMemoryServer';
import { openTestDatabase } from '../../../../dev/testing/database';
import { createController, getRow, PROJECT_ID, USER_ID } from '../../../../dev/testing/records';
import { commitOperations } from '../application/enqueueOperations';
import { SyncEngine } from '../application/SyncEngine';
import { updateRecord } from '../domain/operations';
import { listQueueEntries } from '../infrastructure/queueRepository';

/** A device with one synced controller, an engine that is not started, and the stand-in server. */
export async function createTestDevice() {
  const database = await openTestDatabase();
  const server = new InMemoryServer(USER_ID);
  const services = {
    appLifecycle: new Emitter(),
    networkMonitor: new Emitter(),
    crashReporter: { reportError: jest.fn() },
  };
  const api = new Api({ serverUrl: 'http://127.0.0.1', fetch: server.fetch });
  const controller = await createController(database);

  return {
    database,
    server,
    services,
    controller,
    engine: new SyncEngine({ database, api, services }),
    listQueue: () => listQueueEntries(database.reader),
    getController: () => getRow(database, 'controllers', controller.id),
    editController: (fields, id = controller.id) =>
      commitOperations(database, [
        {
          kind: 'controllers.update',
          projectId: PROJECT_ID,
          recordId: id,
          payload: { ids: [id], ...fields },
          summary: 'Edit AHU-1',
          intendedStatus: 'pass',
          changes: [updateRecord('controllers', id, fields)],
        },
      ]),
  };
}
