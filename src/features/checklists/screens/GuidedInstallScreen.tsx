import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { ControllerNotFound } from '@/features/bacnet';
import { ProjectScreen } from '@/features/projects';
import { joinDetails } from '@/shared/domain/text';
import { useProjectNavigation, type ProjectScreenProps } from '@/shared/navigation/routes';
import { Button, Card, QueryBoundary, StateMessage, useIsWide } from '@/shared/ui';

import { ChecklistProgress } from '../components/ChecklistProgress';
import { GuidedStep } from '../components/GuidedStep';
import { GuidedReview, GuidedStepList } from '../components/GuidedStepList';
import { ReturnedBanner } from '../components/ReturnedBanner';
import { useControllerChecklist } from '../hooks/queries';
import { useGuidedInstall } from '../hooks/useGuidedInstall';
import { usePaneLayout } from '../hooks/usePaneLayout';
import type { ControllerChecklist } from '../infrastructure/checklistRepository';

export function GuidedInstallScreen({ route, navigation }: ProjectScreenProps<'GuidedInstall'>) {
  const query = useControllerChecklist(route.params.controllerId);
  const controller = query.data?.controller;
  const isWide = useIsWide();
  return (
    <ProjectScreen
      title={joinDetails(controller?.name, (isWide || !controller) && 'Installation')}
      subtitle={
        controller && joinDetails(`Device ${controller.deviceInstance}`, controller.location)
      }
      onBack={navigation.goBack}
    >
      <QueryBoundary query={query}>
        {checklist => {
          if (!checklist) {
            return <ControllerNotFound />;
          }
          return checklist.entries.some(entry => !entry.item.isRetired) ? (
            <Guide key={checklist.controller.id} checklist={checklist} />
          ) : (
            <StateMessage
              icon={ClipboardX}
              title="No checklist"
              message="Ask your lead to give this controller a checklist template."
            >
              <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
            </StateMessage>
          );
        }}
      </QueryBoundary>
    </ProjectScreen>
  );
}

function Guide({ checklist }: { checklist: ControllerChecklist }) {
  const { controller } = checklist;
  const guide = useGuidedInstall(checklist);
  const navigation = useProjectNavigation();
  const layout = usePaneLayout();
  const { nextController } = guide;

  if (guide.isSubmitted) {
    return (
      <StateMessage
        icon={CircleCheck}
        tone="success"
        title={`${controller.name} ${controller.installStatus === 'approved' ? 'approved' : 'submitted'}`}
        message={
          nextController
            ? `Up next: ${joinDetails(nextController.name, nextController.location)}`
            : 'You have no other controllers to install.'
        }
      >
        <Button
          label="Done"
          variant={nextController ? 'secondary' : 'primary'}
          size="large"
          className="min-w-32"
          onPress={navigation.goBack}
        />
        {nextController && (
          <Button
            label={`Start ${nextController.name}`}
            icon={ArrowRight}
            size="large"
            onPress={() => navigation.setParams({ controllerId: nextController.id })}
          />
        )}
      </StateMessage>
    );
  }
  if (!guide.editor.isEditable) {
    return (
      <StateMessage
        icon={Lock}
        tone="neutral"
        title="This checklist is read-only"
        message="You can see its answers on the controller."
      >
        <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
      </StateMessage>
    );
  }
  return (
    <>
      <ReturnedBanner controller={controller} />
      {layout === 'single' && <ChecklistProgress summary={guide.summary} labelLength="none" />}
      <View className={layout === 'stacked' ? 'flex-1 gap-4' : 'flex-1 flex-row gap-4'}>
        {layout !== 'single' && (
          <GuidedStepList guide={guide} className={layout === 'stacked' ? 'h-2/5' : 'w-[380px]'} />
        )}
        <Card className="flex-1 overflow-hidden p-0">
          {guide.entry ? (
            <GuidedStep key={guide.entry.item.id} guide={guide} entry={guide.entry} />
          ) : (
            <GuidedReview guide={guide} />
          )}
        </Card>
      </View>
    </>
  );
}
