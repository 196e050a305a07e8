import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { ErrorBanner, IconButton, TextField } from '@/shared/ui';

import { useCommentComposer } from '../hooks/useCommentComposer';

/** The button is beside the field, so that both fit above the keyboard of a tablet in landscape. */
export function CommentComposer({ punchItemId }: { punchItemId: string }) {
  const { text, changeText, send, errorMessage } = useCommentComposer(punchItemId);
  return (
    <View className="gap-2">
      <ErrorBanner message={errorMessage} />
      <View className="flex-row items-end gap-2">
        <TextField
          label="Add a comment"
          placeholder="What was found, done or is needed"
          multiline
          className="flex-1"
          value={text}
          onChangeText={changeText}
        />
        <IconButton
          label="Comment"
          icon={ArrowUp}
          variant="primary"
          isDisabled={text.trim() === ''}
          onPress={send}
        />
      </View>
    </View>
  );
}
