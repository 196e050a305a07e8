import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { ProjectScreen, useMembers } from '@/features/projects';
import { formatDateTime } from '@/shared/domain/dates';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import {
  Badge,
  Button,
  Card,
  Checkbox,
  CheckMark,
  ConfirmSheet,
  mergeClasses,
  QueryBoundary,
  StateMessage,
} from '@/shared/ui';

import { ControllerDetail } from '../components/ControllerDetail';
import { ControllerRow } from '../components/ControllerRow';
import { useReviewScreen, type ReviewModel } from '../hooks/useReviewScreen';
import type { Submission } from '../infrastructure/workRepository';

export function InstallReviewScreen({ navigation }: ProjectScreenProps<'InstallReview'>) {
  const model = useReviewScreen();
  const { selectedItems } = model.selection;
  const problemCount = selectedItems.filter(submission => submission.failingCount > 0).length;

  return (
    <ProjectScreen
      title="Review"
      subtitle={`${formatCount(model.submissions.length, 'controller')} waiting`}
      onBack={navigation.goBack}
    >
      <QueryBoundary query={model.query}>
        {submissions =>
          submissions.length === 0 ? (
            <StateMessage
              icon={CheckCheck}
              tone="success"
              title="Nothing to review"
              message="Installs appear here when technicians submit them."
            >
              <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
            </StateMessage>
          ) : (
            <View className="flex-1 flex-row gap-4">
              <SubmissionList model={model} />
              {model.openedId !== null && <ControllerDetail controllerId={model.openedId} isPane />}
            </View>
          )
        }
      </QueryBoundary>
      {model.isConfirming && (
        <ConfirmSheet
          title={`Approve ${formatCount(selectedItems.length, 'controller')}?`}
          message={`${problemCount > 0 ? `${formatCount(problemCount, 'has', 'have')} a checklist problem. ` : ''}Only a lead can reopen an approved install.`}
          confirmLabel="Approve all"
          isPending={model.approve.isPending}
          errorMessage={model.approve.errorMessage}
          onConfirm={() => model.approve.run(selectedItems)}
          onClose={() => model.setIsConfirming(false)}
        />
      )}
    </ProjectScreen>
  );
}

function SubmissionList({ model }: { model: ReviewModel }) {
  const { selection, canReview } = model;
  const selectedCount = selection.selectedItems.length;
  return (
    <Card
      className={mergeClasses(
        'overflow-hidden p-0',
        model.openedId === null ? 'flex-1' : 'w-[360px]',
      )}
    >
      {canReview && (
        <View className="border-b border-border px-5">
          <Checkbox
            label="Select all"
            isChecked={selection.isAllSelected}
            onChange={selection.selectAll}
          />
        </View>
      )}
      <FlashList
        data={model.submissions}
        keyExtractor={({ controller }) => controller.id}
        contentContainerStyle={{ padding: 8 }}
        renderItem={({ item }) => <SubmissionRow model={model} submission={item} />}
      />
      {selectedCount > 0 && (
        <View className="border-t border-border p-3">
          <Button
            label={`Approve ${formatNumber(selectedCount)} selected`}
            icon={CheckCheck}
            variant="success"
            onPress={() => model.setIsConfirming(true)}
          />
        </View>
      )}
    </Card>
  );
}

function SubmissionRow({ model, submission }: { model: ReviewModel; submission: Submission }) {
  const { controller, review, failingCount } = submission;
  const { getMemberName } = useMembers();
  const isSelected = model.selection.isSelected(submission);
  return (
    <View
      className={mergeClasses(
        'flex-row rounded-xl',
        controller.id === model.openedId && 'bg-accent',
      )}
    >
      {model.canReview && (
        <Pressable
          role="checkbox"
          aria-label={`Select ${controller.name}`}
          aria-checked={isSelected}
          onPress={() => model.selection.toggleItem(submission)}
          className="w-12 items-center justify-center active:opacity-70"
        >
          <CheckMark isChecked={isSelected} />
        </Pressable>
      )}
      <ControllerRow
        controller={controller}
        caption={
          review
            ? joinDetails(getMemberName(review.authorId), formatDateTime(review.createdAt))
            : ''
        }
        badge={
          failingCount > 0 && (
            <Badge label={formatNumber(failingCount)} icon={TriangleAlert} tone="warning" />
          )
        }
        isOpened={controller.id === model.openedId}
        className={mergeClasses('flex-1', model.canReview && 'pl-0')}
        onPress={() => model.openController(controller.id)}
      />
    </View>
  );
}
