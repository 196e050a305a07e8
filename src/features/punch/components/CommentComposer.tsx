import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';

import { Button, TextField } from '@/shared/ui';

import { useCommentComposer } from '../hooks/useCommentComposer';

export function CommentComposer({ punchItemId }: { punchItemId: string }) {
  const { text, changeText, send, errorMessage } = useCommentComposer(punchItemId);
  return (
    <View className="gap-2">
      <TextField
        label="Add a comment"
        placeholder="What was found, done or is needed"
        multiline
        value={text}
        onChangeText={changeText}
        errorMessage={errorMessage}
      />
      <Button
        label="Comment"
        icon={SendHorizontal}
        variant="secondary"
        className="self-end"
        isDisabled={text.trim() === ''}
        onPress={send}
      />
    </View>
  );
}
