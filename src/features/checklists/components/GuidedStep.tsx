import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/shared/domain/text';
import {
  Badge,
  Banner,
  Button,
  ErrorBanner,
  FormScrollView,
  Icon,
  IconButton,
  Panel,
  Text,
  useIsWide,
} from '@/shared/ui';

import { describeProblem, isAnswered, isFailing } from '../domain/answers';
import type { ChecklistEntry } from '../domain/checklist';
import type { GuidedInstall } from '../hooks/useGuidedInstall';
import { AnswerPhotos, NoteField, ValueField } from './AnswerInputs';
import { ManualLink } from './EntryStatus';

interface GuidedStepProps {
  guide: GuidedInstall;
  entry: ChecklistEntry;
}

export function GuidedStep({ guide, entry }: GuidedStepProps) {
  const { editor } = guide;
  const { item, response, guidance } = entry;
  const isWide = useIsWide();
  const [isAddingNote, setIsAddingNote] = useState(false);
  const hasNoteField = isAddingNote || isFailing(entry) || Boolean(response?.note);

  return (
    <>
      <FormScrollView contentContainerClassName="gap-4 p-5">
        <View className="gap-1">
          <View className="min-h-7 flex-row items-center justify-between gap-3">
            <Text variant="overline">
              {joinDetails(
                `Step ${guide.stepIndex + 1} of ${guide.entries.length}`,
                !item.isRequired && 'Optional',
              )}
            </Text>
            {isAnswered(entry) && !isFailing(entry) && (
              <Badge label="Answered" tone="success" icon={CircleCheck} />
            )}
          </View>
          <Text variant="title" className={isWide ? 'text-3xl' : undefined}>
            {item.label}
          </Text>
        </View>
        {!!guidance?.instructions && (
          <Panel className="flex-row gap-3">
            <Icon icon={Info} color="muted-foreground" size={24} />
            <Text className={isWide ? 'flex-1 text-lg' : 'flex-1'}>{guidance.instructions}</Text>
          </Panel>
        )}
        <ManualLink entry={entry} />
        {item.type === 'number' && (
          <ValueField entry={entry} editor={editor} label="What do you read?" size="large" />
        )}
        {item.type === 'text' && (
          <ValueField entry={entry} editor={editor} label="Your answer" size="large" />
        )}
        {item.type === 'photo' && <AnswerPhotos entry={entry} editor={editor} />}
        {isFailing(entry) && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title="On the punch list"
            message={describeProblem(entry)}
          />
        )}
        {hasNoteField ? (
          <NoteField entry={entry} editor={editor} autoFocus={isAddingNote} />
        ) : (
          <Button
            label="Add note"
            icon={MessageSquarePlus}
            variant="secondary"
            className="self-start"
            onPress={() => setIsAddingNote(true)}
          />
        )}
      </FormScrollView>
      <ErrorBanner message={guide.answerCheck.errorMessage} className="mx-5" />
      <View className={isWide ? 'flex-row gap-3 p-5' : 'flex-row gap-2 p-3'}>
        <PreviousStepButton guide={guide} />
        {item.type === 'check' ? (
          <CheckButtons guide={guide} entry={entry} />
        ) : (
          <Button
            label="Next"
            icon={ArrowRight}
            size="large"
            className="flex-1"
            onPress={guide.goNext}
          />
        )}
      </View>
    </>
  );
}

export function PreviousStepButton({ guide }: { guide: GuidedInstall }) {
  return (
    <IconButton
      label="Previous step"
      icon={ArrowLeft}
      className="h-auto min-h-[60px]"
      isDisabled={!guide.canGoBack}
      onPress={guide.goBack}
    />
  );
}

function CheckButtons({ guide, entry }: GuidedStepProps) {
  const isWide = useIsWide();
  const saveAnswer = (hasProblem: boolean) =>
    guide.answerCheck.run({ itemId: entry.item.id, hasProblem });
  return (
    <>
      {!isFailing(entry) && (
        <Button
          label="Problem"
          icon={isWide ? TriangleAlert : undefined}
          variant="destructiveOutline"
          size="large"
          className="flex-auto px-1"
          onPress={() => saveAnswer(true)}
        />
      )}
      <Button
        label={isFailing(entry) ? 'Fixed' : 'Done'}
        icon={isWide ? Check : undefined}
        variant="success"
        size="large"
        className="flex-auto px-1"
        onPress={() => saveAnswer(false)}
      />
      {isFailing(entry) ? (
        <Button
          label="Next"
          icon={isWide ? ArrowRight : undefined}
          size="large"
          className="flex-auto px-1"
          onPress={guide.goNext}
        />
      ) : (
        <IconButton
          label="Skip for now"
          icon={ArrowRight}
          className="h-auto min-h-[60px]"
          onPress={guide.goNext}
        />
      )}
    </>
  );
}
