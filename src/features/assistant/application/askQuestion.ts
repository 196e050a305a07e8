import type { SyncEngine } from '@/features/sync';
import type { Api, ApiSchemas } from '@/shared/api/Api';

/** The server enforces the same limit. */
export const MAX_QUESTION_LENGTH = 500;

// Longer than the server waits for a model server by default.
const ANSWER_TIMEOUT_MS = 45_000;

/** The server stores the question and its answer, and the sync brings both into the history. */
export async function askQuestion(
  api: Api,
  syncEngine: Pick<SyncEngine, 'syncNow'>,
  body: ApiSchemas['QuestionRequest'],
): Promise<void> {
  try {
    await api.send(client => client.POST('/api/assistant', { body }), {
      timeoutMs: ANSWER_TIMEOUT_MS,
    });
  } catch (error) {
    // Lets the sync engine notice a lost connection, which disables the input.
    void syncEngine.syncNow();
    throw error;
  }
  await syncEngine.syncNow();
}
