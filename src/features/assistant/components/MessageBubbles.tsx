import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DocumentPageLink, type DocumentLocation } from '@/features/documents';
import type { AssistantMessage } from '@/shared/database/schema/assistant';
import { Card, Icon, Text, useColors } from '@/shared/ui';

import { Quotation } from './Quotation';

export function QuestionBubble({ text, caption }: { text: string; caption?: string }) {
  return (
    <View className="items-end gap-1 pb-3 pl-10">
      {caption !== undefined && (
        <Text variant="caption" className="text-xs">
          {caption}
        </Text>
      )}
      <View className="max-w-full rounded-2xl rounded-br-md bg-primary-solid px-4 py-2.5">
        <Text selectable className="text-solid-foreground">
          {text}
        </Text>
      </View>
    </View>
  );
}

interface AnswerBubbleProps {
  message: AssistantMessage;
  onOpenCitation: (location: DocumentLocation) => void;
}

export function AnswerBubble({ message, onOpenCitation }: AnswerBubbleProps) {
  if (message.answerKind === 'not_found') {
    return (
      <AnswerFrame>
        <View className="flex-row items-center gap-2">
          <Icon icon={SearchX} color="warning" />
          <Text variant="strong" className="flex-1">
            {message.text}
          </Text>
        </View>
        <Text variant="caption">
          Try the words on the equipment or its model number, or check that its manual is in
          Documents.
        </Text>
      </AnswerFrame>
    );
  }
  const isWritten = message.answerKind === 'written';
  // A quotation comes from its first citation only.
  const sourceCitations = isWritten ? message.citations : message.citations.slice(0, 1);
  const otherCitations = message.citations.slice(sourceCitations.length);
  const renderCitation = (citation: DocumentLocation) => (
    <DocumentPageLink
      key={`${citation.documentId}#${citation.page}`}
      {...citation}
      onOpen={onOpenCitation}
    />
  );

  return (
    <AnswerFrame>
      <Text variant="overline">
        {isWritten ? 'Written by AI · check the page' : 'Quoted from the document'}
      </Text>
      {isWritten ? <Text selectable>{message.text}</Text> : <Quotation text={message.text} />}
      <View className="-mb-1.5">
        {sourceCitations.map(renderCitation)}
        {otherCitations.length > 0 && (
          <Text variant="overline" className="pt-2">
            Also see
          </Text>
        )}
        {otherCitations.map(renderCitation)}
      </View>
    </AnswerFrame>
  );
}

export function PendingAnswerBubble() {
  return (
    <AnswerFrame>
      <View role="status" className="flex-row items-center gap-3">
        <ActivityIndicator color={useColors().primary} />
        <Text tone="muted">Searching the documents…</Text>
      </View>
    </AnswerFrame>
  );
}

function AnswerFrame({ children }: { children: ReactNode }) {
  return (
    <View className="max-w-2xl pb-5 pr-4">
      <Card className="gap-2.5 rounded-bl-md p-4">{children}</Card>
    </View>
  );
}
