import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, View } from 'react-native';

import { IconButton, mergeClasses, useColors } from '@/shared/ui';

import { MAX_QUESTION_LENGTH } from '../application/askQuestion';

interface QuestionInputProps {
  value: string;
  isDisabled: boolean;
  isSending: boolean;
  onChange: (value: string) => void;
  onSend: () => void;
}

export function QuestionInput({
  value,
  isDisabled,
  isSending,
  onChange,
  onSend,
}: QuestionInputProps) {
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2 rounded-2xl border p-1.5 pl-4',
        isDisabled ? 'border-border bg-muted' : 'border-input bg-card',
      )}
    >
      <TextInput
        aria-label="Question"
        placeholder="Ask a question"
        placeholderTextColor={useColors()['muted-foreground']}
        value={value}
        maxLength={MAX_QUESTION_LENGTH}
        readOnly={isDisabled}
        returnKeyType="send"
        onChangeText={onChange}
        onSubmitEditing={onSend}
        className="min-h-12 min-w-0 flex-1 font-normal text-[16px] text-foreground"
      />
      <IconButton
        label="Send"
        icon={ArrowUp}
        variant="primary"
        isDisabled={isDisabled || isSending || value.trim() === ''}
        onPress={onSend}
      />
    </View>
  );
}
