import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type Ref } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { Checkbox, ErrorBanner, IconButton, mergeClasses, Text } from '@/shared/ui';

import type { AnswerFields } from '../application/recordAnswer';
import { CHECKED_VALUE, formatAnswer, formatLimits, isFailing } from '../domain/answers';
import { AnswerPhotos, NoteField, ValueField, type EntryProps } from './AnswerInputs';
import { EntryStatusIcon, ManualLink, ProblemCaption } from './EntryStatus';

const MISSING_MESSAGES = {
  check: 'Required: check this item.',
  text: 'Required: enter an answer.',
  number: 'Required: enter a number.',
  photo: 'Required: add at least one photo.',
};

export function ChecklistRow({ entry, editor, ref }: EntryProps & { ref?: Ref<View> }) {
  const isHighlighted = editor.isHighlighted(entry);
  return (
    <View
      ref={ref}
      role="listitem"
      aria-label={entry.item.label}
      className={mergeClasses(
        'border-t border-border px-5 py-2',
        isHighlighted && 'bg-destructive-muted/50',
      )}
    >
      {editor.isEditable && !entry.item.isRetired ? (
        <EditableAnswer entry={entry} editor={editor} />
      ) : (
        <RecordedAnswer entry={entry} editor={editor} />
      )}
      {isHighlighted && (
        <Text role="alert" variant="label" tone="destructive" className="pb-1.5 pl-9">
          {MISSING_MESSAGES[entry.item.type]}
        </Text>
      )}
    </View>
  );
}

function EditableAnswer({ entry, editor }: EntryProps) {
  const { item, response } = entry;
  const [isAddingNote, setIsAddingNote] = useState(false);
  // A tap shows at once, until the response that it replaces has been read again.
  const [tap, setTap] = useState<{
    replacedResponse: typeof response;
    fields: AnswerFields;
  } | null>(null);
  const save = useAction((fields: AnswerFields) => {
    setTap({ replacedResponse: response, fields });
    return editor.saveAnswer(item.id, fields);
  });
  if (tap && tap.replacedResponse !== response) {
    setTap(null);
  }
  const shownAnswer = tap && save.errorMessage === null ? tap.fields : response;
  const hasProblem = shownAnswer?.hasProblem ?? false;
  const hasNoteField = isAddingNote || hasProblem || Boolean(response?.note);
  const label = item.isRequired ? item.label : `${item.label} (optional)`;
  const hasValueField = item.type === 'text' || item.type === 'number';

  return (
    <>
      <View className="-mr-3 flex-row items-start">
        {item.type === 'check' ? (
          <>
            <View className="flex-1">
              <Checkbox
                label={label}
                isChecked={shownAnswer?.value === CHECKED_VALUE}
                onChange={isChecked =>
                  save.run({ value: isChecked ? CHECKED_VALUE : null, hasProblem: false })
                }
              />
            </View>
            <IconButton
              label={hasProblem ? 'Clear problem' : 'Mark as a problem'}
              icon={TriangleAlert}
              variant={hasProblem ? 'destructiveOutline' : 'plain'}
              onPress={() => save.run({ value: null, hasProblem: !hasProblem })}
            />
          </>
        ) : (
          <View className="flex-1 flex-row gap-3 py-3">
            <EntryStatusIcon entry={entry} isHighlighted={editor.isHighlighted(entry)} />
            <View className="max-w-md flex-1 gap-2">
              {hasValueField ? (
                <ValueField entry={entry} editor={editor} label={label} />
              ) : (
                <>
                  <Text className="font-medium">{label}</Text>
                  <AnswerPhotos entry={entry} editor={editor} />
                </>
              )}
            </View>
          </View>
        )}
        <IconButton
          label="Add note"
          icon={MessageSquarePlus}
          variant="plain"
          isDisabled={hasNoteField}
          onPress={() => setIsAddingNote(true)}
        />
      </View>
      <View className={mergeClasses('gap-2 pl-9', (hasNoteField || isFailing(entry)) && 'pb-3')}>
        <ProblemCaption entry={entry} />
        <ManualLink entry={entry} />
        {hasNoteField && <NoteField entry={entry} editor={editor} autoFocus={isAddingNote} />}
        <ErrorBanner message={save.errorMessage} />
      </View>
    </>
  );
}

function RecordedAnswer({ entry, editor }: EntryProps) {
  const { item, response } = entry;
  const limits = formatLimits(item);
  const caption = joinDetails(
    item.isRetired && 'No longer in the checklist',
    limits !== null && `Expected ${limits}`,
    response?.note,
  );
  const answer = formatAnswer(entry);
  return (
    <View className="flex-row gap-3 py-2">
      <EntryStatusIcon entry={entry} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
          <Text className="shrink font-medium">{item.label}</Text>
          <Text
            variant={answer && item.type === 'number' ? 'mono' : 'label'}
            tone={isFailing(entry) ? 'warning' : answer ? undefined : 'muted'}
            className="shrink"
          >
            {answer || 'Not answered'}
          </Text>
        </View>
        {caption !== '' && <Text variant="caption">{caption}</Text>}
        {entry.photoCount > 0 && <AnswerPhotos entry={entry} editor={editor} />}
      </View>
    </View>
  );
}
