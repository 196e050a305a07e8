import { PhotoStrip } from '@/features/photos';
import { SIGNED_NUMBER_KEYBOARD, TextField } from '@/shared/ui';

import { formatLimits, MAX_ANSWER_LENGTH } from '../domain/answers';
import type { ChecklistEntry } from '../domain/checklist';
import { useAutosavedText } from '../hooks/useAutosavedText';
import type { ChecklistEditor } from '../hooks/useChecklistEditor';

export interface EntryProps {
  entry: ChecklistEntry;
  editor: ChecklistEditor;
}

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
  return (
    <TextField
      {...fieldProps}
      label={label}
      size={size}
      suffix={item.unit}
      hint={limits === null ? undefined : `Expected ${limits}`}
      keyboardType={item.type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'}
      maxLength={MAX_ANSWER_LENGTH}
      autoCorrect={false}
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
