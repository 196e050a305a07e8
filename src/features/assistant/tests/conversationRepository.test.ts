import type { Database } from '@/shared/database/Database';
import type { AssistantMessage } from '@/shared/database/schema/assistant';

import { openTestDatabase } from '../../../../dev/testing/database';
import { insertRow, PROJECT_ID } from '../../../../dev/testing/records';
import { listMessages } from '../infrastructure/conversationRepository';

let database: Database;

function createMessage(fields: Partial<AssistantMessage>): Promise<AssistantMessage> {
  return insertRow(database, 'assistantMessages', {
    role: 'user',
    text: 'Question',
    citations: [],
    createdAt: '2026-01-01T10:00:00Z',
    ...fields,
  });
}

beforeEach(async () => {
  database = await openTestDatabase();
});

it('lists a question before an answer with the same time', async () => {
  await createMessage({ role: 'assistant' });
  await createMessage({ role: 'user' });

  expect(await listMessages(database.reader, PROJECT_ID)).toMatchObject([
    { role: 'user' },
    { role: 'assistant' },
  ]);
});

it('omits the messages of other projects', async () => {
  await createMessage({ projectId: 'other-project' });

  expect(await listMessages(database.reader, PROJECT_ID)).toEqual([]);
});

it('reads the citations of a pulled answer', async () => {
  const citations = [{ documentId: 'manual', page: 3 }];
  await createMessage({ role: 'assistant', citations });

  expect(await listMessages(database.reader, PROJECT_ID)).toMatchObject([{ citations }]);
});
