import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { DocumentLocation } from '@/features/documents';
import type { AssistantMessage } from '@/shared/database/schema/assistant';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';

import type { ControllerSummary } from '../infrastructure/conversationRepository';
import { AnswerBubble, PendingAnswerBubble, QuestionBubble } from './MessageBubbles';

interface ConversationProps {
  messages: AssistantMessage[];
  controllers: ControllerSummary[];
  pendingQuestion: string | null;
  onOpenCitation: (location: DocumentLocation) => void;
}

export function Conversation({
  messages,
  controllers,
  pendingQuestion,
  onOpenCitation,
}: ConversationProps) {
  const list = useRef<FlashListRef<AssistantMessage>>(null);
  useEffect(() => void list.current?.scrollToEnd(), [messages.length, pendingQuestion]);

  function renderItem({ item: message }: { item: AssistantMessage }) {
    if (message.role === 'assistant') {
      return <AnswerBubble message={message} onOpenCitation={onOpenCitation} />;
    }
    const controller = controllers.find(({ id }) => id === message.controllerId);
    return (
      <QuestionBubble
        text={message.text}
        caption={joinDetails(controller?.name, formatDateTime(message.createdAt))}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={messages}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.3,
      }}
      ListFooterComponent={
        pendingQuestion === null ? null : (
          <>
            <QuestionBubble text={pendingQuestion} />
            <PendingAnswerBubble />
          </>
        )
      }
    />
  );
}
