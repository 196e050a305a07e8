import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { formatCount, joinDetails } from '@/shared/domain/text';
import { Button, Card, ErrorBanner, Icon, mergeClasses, Text, useIsWide } from '@/shared/ui';

import { formatAnswer } from '../domain/answers';
import type { GuidedInstall } from '../hooks/useGuidedInstall';
import { ChecklistProgress } from './ChecklistProgress';
import { EntryStatusIcon } from './EntryStatus';
import { PreviousStepButton } from './GuidedStep';

// Keeps a few earlier steps visible above the current one.
const CURRENT_STEP_MARGIN = 160;

interface StepRowProps {
  ref?: Ref<View>;
  label: string;
  caption?: string;
  icon: ReactNode;
  isCurrent?: boolean;
  isHighlighted?: boolean;
  onPress: () => void;
}

function StepRow({
  ref,
  label,
  caption,
  icon,
  isCurrent = false,
  isHighlighted = false,
  onPress,
}: StepRowProps) {
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={joinDetails(label, caption)}
      onPress={onPress}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1.5 active:opacity-70',
        isCurrent && 'bg-accent',
        isHighlighted && 'bg-destructive-muted',
      )}
    >
      {icon}
      <View className="flex-1">
        <Text className="font-medium text-[15px]">{label}</Text>
        {!!caption && (
          <Text
            variant="caption"
            tone={isHighlighted ? 'destructive' : undefined}
            numberOfLines={2}
          >
            {caption}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** The pane beside or above the current step on a tablet. */
export function GuidedStepList({ guide, className }: { guide: GuidedInstall; className: string }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentRowRef = useRef<View>(null);
  useEffect(() => {
    if (contentRef.current) {
      currentRowRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(top - CURRENT_STEP_MARGIN, 0) }),
      );
    }
  }, [guide.stepIndex]);

  return (
    <Card className={mergeClasses('overflow-hidden p-0', className)}>
      <View className="px-5 pb-2 pt-4">
        <ChecklistProgress summary={guide.summary} labelLength="short" />
      </View>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} className="p-2">
          {guide.entries.map(entry => (
            <StepRow
              key={entry.item.id}
              label={entry.item.label}
              icon={
                <EntryStatusIcon entry={entry} isHighlighted={guide.editor.isHighlighted(entry)} />
              }
              ref={entry === guide.entry ? currentRowRef : undefined}
              isCurrent={entry === guide.entry}
              onPress={() => guide.selectStep(entry.item.id)}
            />
          ))}
          <StepRow
            label="Review and submit"
            icon={<Icon icon={ClipboardCheck} color="primary" size={24} />}
            ref={guide.entry === null ? currentRowRef : undefined}
            isCurrent={guide.entry === null}
            onPress={() => guide.selectStep(null)}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

/** The last step. Items that still need attention come first. */
export function GuidedReview({ guide }: { guide: GuidedInstall }) {
  const { editor, summary } = guide;
  const isWide = useIsWide();
  const entries = [...guide.entries].sort(
    (first, second) => Number(editor.isHighlighted(second)) - Number(editor.isHighlighted(first)),
  );
  return (
    <>
      <ScrollView contentContainerClassName="gap-1 px-2 py-5">
        <View className="gap-1 px-3 pb-2">
          <Text variant="overline">Last step</Text>
          <Text variant="title">Review and submit</Text>
          <Text tone="muted">
            {summary.missingCount > 0
              ? `${formatCount(summary.missingCount, 'required item')} left. Tap an item to answer it.`
              : 'Answers are locked once you submit. Tap an item to change it.'}
          </Text>
        </View>
        {entries.map(entry => (
          <StepRow
            key={entry.item.id}
            label={entry.item.label}
            caption={joinDetails(
              formatAnswer(entry) ||
                (entry.item.isRequired ? 'Required' : 'Optional, not answered'),
              entry.response?.note,
            )}
            icon={<EntryStatusIcon entry={entry} isHighlighted={editor.isHighlighted(entry)} />}
            isHighlighted={editor.isHighlighted(entry)}
            onPress={() => guide.selectStep(entry.item.id)}
          />
        ))}
      </ScrollView>
      <ErrorBanner
        message={editor.submit.errorMessage}
        className={isWide ? 'mx-5 mt-2' : 'mx-3 mt-2'}
      />
      <View className={isWide ? 'flex-row gap-3 p-5' : 'flex-row gap-2 p-3'}>
        <PreviousStepButton guide={guide} />
        <Button
          label="Submit"
          size="large"
          className="flex-1"
          isLoading={editor.submit.isPending}
          onPress={editor.submit.run}
        />
      </View>
    </>
  );
}
