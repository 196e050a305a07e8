import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDocuments } from '@/features/documents';
import { useProject } from '@/features/projects';
import { useControllerNames, type ControllerName } from '@/features/punch';
import { useIsOffline, useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { assistantMessages, type AssistantMessage } from '@/shared/database/schema/assistant';
import { useAction } from '@/shared/react/useAction';
import { useAnnouncement } from '@/shared/ui';

import { askQuestion } from '../application/askQuestion';
import { listMessages } from '../infrastructure/conversationRepository';

export interface AssistantScreenModel {
  messagesQuery: UseQueryResult<AssistantMessage[]>;
  controllers: ControllerName[];
  controllerId: string | null;
  setControllerId: (controllerId: string | null) => void;
  draft: string;
  setDraft: (draft: string) => void;
  sendQuestion: (question: string) => void;
  /** The question that waits for its answer. */
  pendingQuestion: string | null;
  isSending: boolean;
  errorMessage: string | null;
  isOffline: boolean;
  lacksDocuments: boolean;
}

export function useAssistantScreen(initialControllerId: string | null): AssistantScreenModel {
  const api = useApi();
  const syncEngine = useSyncEngine();
  const projectId = useProject().project.id;
  const [controllerId, setControllerId] = useState(initialControllerId);
  const [draft, setDraft] = useState('');
  const [lastSent, setLastSent] = useState({ question: '', messageCount: 0 });
  const documents = useDocuments().data;
  const messagesQuery = useDatabaseQuery({
    queryKey: ['assistant', 'messages', projectId],
    tables: [assistantMessages],
    read: reader => listMessages(reader, projectId),
  });
  const messageCount = messagesQuery.data?.length ?? 0;

  const sending = useAction(async (question: string) => {
    setLastSent({ question, messageCount });
    setDraft('');
    try {
      await askQuestion(api, syncEngine, { projectId, controllerId, question });
    } catch (error) {
      setDraft(newerDraft => newerDraft || question);
      throw error;
    }
  });

  const hasNewAnswer = lastSent.question !== '' && messageCount > lastSent.messageCount;
  useAnnouncement(hasNewAnswer ? messagesQuery.data?.at(-1)?.text : null);

  return {
    messagesQuery,
    controllers: useControllerNames(),
    controllerId,
    setControllerId,
    draft,
    setDraft,
    sendQuestion: question => question.trim() !== '' && sending.run(question.trim()),
    // A live update can deliver the messages before the request has ended.
    pendingQuestion:
      sending.isPending && messageCount === lastSent.messageCount ? lastSent.question : null,
    isSending: sending.isPending,
    errorMessage: sending.errorMessage,
    isOffline: useIsOffline(),
    lacksDocuments:
      documents !== undefined && !documents.some(document => document.indexState === 'indexed'),
  };
}
