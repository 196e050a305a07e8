import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { Button, StateMessage } from '@/shared/ui';

const EXAMPLE_QUESTIONS = [
  'What is the supply voltage?',
  'What is the default baud rate?',
  'What wire size do I use?',
];

interface ConversationStartProps {
  lacksDocuments: boolean;
  isOffline: boolean;
  onAsk: (question: string) => void;
  onOpenDocuments: () => void;
}

export function ConversationStart({
  lacksDocuments,
  isOffline,
  onAsk,
  onOpenDocuments,
}: ConversationStartProps) {
  if (lacksDocuments) {
    return (
      <StateMessage
        icon={BookOpen}
        title="No manuals to answer from"
        message="The assistant answers from this project’s documents, and none is searchable yet."
      >
        <Button label="Go to Documents" onPress={onOpenDocuments} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={MessageSquareText}
      title="Ask the manuals"
      message="Ask in your own words. Each answer comes from this project’s documents, with its page."
    >
      {EXAMPLE_QUESTIONS.map(question => (
        <Button
          key={question}
          label={question}
          variant="secondary"
          isDisabled={isOffline}
          onPress={() => onAsk(question)}
        />
      ))}
    </StateMessage>
  );
}
