import { Platform } from 'react-native';

import { PhotoStrip } from '@/features/photos';
import { TextField } from '@/shared/ui';

import { formatLimits, MAX_ANSWER_LENGTH } from '../domain/answers';
import type { ChecklistEntry } from '../domain/checklist';
import { useAutosavedText } from '../hooks/useAutosavedText';
import type { ChecklistEditor } from '../hooks/useChecklistEditor';

export interface EntryProps {
  entry: ChecklistEntry;
  editor: ChecklistEditor;
}

// iOS has no numeric keypad with a minus sign.
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The input of a text or number item. */
export function ValueField({
  entry: { item, response },
  editor,
  label,
  size,
}: EntryProps & { label: string; size?: 'large' }) {
  const fieldProps = useAutosavedText({
    storedText: response?.value ?? null,
    save: value => editor.saveAnswer(item.id, { value }),
    group: editor.autosaveGroup,
  });
  const limits = formatLimits(item);
  const numberKeyboardType = (item.minValue ?? -1) >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE;
  return (
    <TextField
      {...fieldProps}
      label={label}
      size={size}
      suffix={item.unit}
      hint={limits === null ? undefined : `Expected ${limits}`}
      keyboardType={item.type === 'number' ? numberKeyboardType : 'default'}
      maxLength={MAX_ANSWER_LENGTH}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function NoteField({
  entry: { item, response },
  editor,
  autoFocus,
}: EntryProps & { autoFocus: boolean }) {
  const fieldProps = useAutosavedText({
    storedText: response?.note ?? null,
    save: note => editor.saveAnswer(item.id, { note }),
    group: editor.autosaveGroup,
  });
  return (
    <TextField
      {...fieldProps}
      label="Note"
      aria-label={`Note on ${item.label}`}
      multiline
      autoFocus={autoFocus}
      maxLength={MAX_ANSWER_LENGTH}
    />
  );
}

export function AnswerPhotos({ entry, editor }: EntryProps) {
  return (
    <PhotoStrip
      owner={{
        projectId: editor.controller.projectId,
        ownerType: 'checklist',
        ownerId: entry.responseId,
        name: editor.controller.name,
      }}
      isReadOnly={!editor.isEditable || entry.item.isRetired}
      onBeforeAdd={() => editor.saveAnswer(entry.item.id, {})}
    />
  );
}
