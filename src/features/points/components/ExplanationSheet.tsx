import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '@/shared/react/useAction';
import { Button, ChipGroup, Sheet, TextField } from '@/shared/ui';

const MAX_LENGTH = 500;
const NA_REASONS = ['Not installed', 'Deleted from the contract', 'By others', 'Software point'];

interface ExplanationSheetProps {
  title: string;
  subtitle?: string;
  label: string;
  submitLabel: string;
  /** Shown if the text is empty. Without it, the text is optional. */
  requiredMessage?: string;
  initialText?: string;
  suggestions?: string[];
  action?: Pick<Action<never>, 'isPending' | 'errorMessage'>;
  onSubmit: (text: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one short text: a note or a reason. */
export function ExplanationSheet({
  title,
  subtitle,
  label,
  submitLabel,
  requiredMessage,
  initialText = '',
  suggestions,
  action,
  onSubmit,
  onClose,
  children,
}: ExplanationSheetProps) {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedText = text.trim();
  const errorMessage =
    trimmedText.length > MAX_LENGTH
      ? `Use at most ${MAX_LENGTH} characters.`
      : trimmedText === ''
        ? requiredMessage
        : undefined;

  function submit(): void {
    setHasSubmitted(true);
    if (!errorMessage) {
      onSubmit(trimmedText);
    }
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isDirty={text !== initialText && !suggestions?.includes(text)}
      errorMessage={action?.errorMessage}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          className="flex-1"
          isLoading={action?.isPending}
          onPress={submit}
        />
      }
    >
      {children}
      <View className="gap-2">
        {suggestions && (
          <ChipGroup
            label="Suggestions"
            options={suggestions.map(value => ({ value, label: value }))}
            value={text}
            onChange={setText}
          />
        )}
        <TextField
          label={label}
          multiline
          autoFocus={!suggestions}
          value={text}
          onChangeText={setText}
          errorMessage={hasSubmitted ? errorMessage : null}
        />
      </View>
    </Sheet>
  );
}

export function NaReasonSheet({
  subject,
  ...props
}: { subject: string } & Pick<ExplanationSheetProps, 'action' | 'onSubmit' | 'onClose'>) {
  return (
    <ExplanationSheet
      title="Set to N/A"
      subtitle={subject}
      label="Reason"
      submitLabel="Save as N/A"
      requiredMessage="N/A needs a reason."
      suggestions={NA_REASONS}
      {...props}
    />
  );
}
