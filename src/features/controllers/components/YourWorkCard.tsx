import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { ScrollView, View } from 'react-native';

import { useAccount } from '@/features/auth';
import { CHECKLIST_TABLES } from '@/features/checklists';
import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { pointChecks, points } from '@/shared/database/schema/points';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button, Card, MenuRow, mergeClasses, Panel, QueryBoundary, Text } from '@/shared/ui';

import { describeDueDate } from '../domain/dueDates';
import { getUserWork, type ResumableWork, type UserWork } from '../infrastructure/workRepository';
import { ControllerRow } from './ControllerRow';

const MAX_ROW_COUNT = 4;

/** The dashboard's card of what the signed-in member should do next. A filling card scrolls within its row. */
export function YourWorkCard({ isFilling }: { isFilling: boolean }) {
  const projectId = useProject().project.id;
  const { id: userId } = useAccount();
  const query = useDatabaseQuery({
    queryKey: ['userWork', projectId],
    tables: [...CHECKLIST_TABLES, points, pointChecks],
    read: reader => getUserWork(reader, projectId, userId),
  });
  return (
    <Card className={mergeClasses('gap-3 pb-3', isFilling && 'w-[368px]')}>
      <Text variant="heading">Your work</Text>
      <QueryBoundary query={query}>
        {work =>
          isFilling ? (
            <ScrollView nestedScrollEnabled className="h-0">
              <WorkList work={work} />
            </ScrollView>
          ) : (
            <WorkList work={work} />
          )
        }
      </QueryBoundary>
    </Card>
  );
}

function WorkList({ work: { resumableWork, installs, submittedCount } }: { work: UserWork }) {
  const { can } = useProject();
  const navigation = useProjectNavigation();
  const shownWork = can('recordCheckout') ? resumableWork : null;
  const hasReviews = can('reviewInstall') && submittedCount > 0;
  const otherInstalls = installs.filter(
    ({ controller }) => controller.id !== shownWork?.controller.id,
  );
  const shownInstalls = otherInstalls.slice(
    0,
    hasReviews && shownWork ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT,
  );

  if (!shownWork && !hasReviews && installs.length === 0) {
    return (
      <Text tone="muted">
        {can('recordCheckout')
          ? 'Nothing is assigned to you. Scan a label or choose a controller to start.'
          : 'Nothing is waiting for you.'}
      </Text>
    );
  }
  return (
    <View>
      {shownWork && <ResumePanel work={shownWork} />}
      {hasReviews && (
        <MenuRow
          icon={ClipboardCheck}
          label="Review installs"
          description={`${formatCount(submittedCount, 'controller')} waiting`}
          onPress={() => navigation.navigate('InstallReview')}
        />
      )}
      {shownInstalls.map(({ controller, returnComment }, index) => (
        <ControllerRow
          key={controller.id}
          controller={controller}
          caption={
            returnComment ??
            joinDetails(
              controller.location ?? controller.floor,
              controller.dueDate && describeDueDate(controller.dueDate, new Date()),
            )
          }
          className={mergeClasses(
            'min-h-[60px] gap-2 rounded-none px-0',
            (index > 0 || hasReviews) && 'border-t border-border',
          )}
          onPress={() => navigation.navigate('ControllerDetail', { controllerId: controller.id })}
        />
      ))}
      {otherInstalls.length > shownInstalls.length && (
        <Text variant="caption">
          {formatNumber(otherInstalls.length - shownInstalls.length)} more under Controllers
        </Text>
      )}
    </View>
  );
}

function ResumePanel({ work: { type, controller, position } }: { work: ResumableWork }) {
  const navigation = useProjectNavigation();
  return (
    <Panel className="mb-1 bg-accent">
      <Text variant="overline" className="text-accent-foreground">
        Pick up where you left off
      </Text>
      <Text variant="heading" numberOfLines={1}>
        {controller.name}
      </Text>
      <Text numberOfLines={2} className="text-sm text-accent-foreground">
        {joinDetails(position, controller.location)}
      </Text>
      <Button
        label={type === 'install' ? 'Continue installation' : 'Continue checkout'}
        icon={ArrowRight}
        className="mt-3 flex-row-reverse"
        onPress={() =>
          navigation.navigate(type === 'install' ? 'GuidedInstall' : 'PointCheckout', {
            controllerId: controller.id,
          })
        }
      />
    </Panel>
  );
}
