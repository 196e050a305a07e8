import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { DocumentLocation } from '@/features/documents';
import type { ControllerName } from '@/features/punch';
import type { AssistantMessage } from '@/shared/database/schema/assistant';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';

import { AnswerBubble, PendingAnswerBubble, QuestionBubble } from './MessageBubbles';

interface ConversationProps {
  messages: AssistantMessage[];
  controllers: ControllerName[];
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

  const listHeight = useRef(0);
  function showEndIfShortened({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < listHeight.current) {
      list.current?.scrollToEnd();
    }
    listHeight.current = layout.height;
  }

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
      // The keyboard or a banner shortens the list, which would otherwise hide the latest answer.
      onLayout={showEndIfShortened}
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
