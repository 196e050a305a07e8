import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';

import { HeldCommandsCard } from '@/features/bacnet';
import { ScanLabelButton, YourWorkCard } from '@/features/controllers';
import { ProjectScreen } from '@/features/projects';
import { useRootNavigation, type ProjectScreenProps } from '@/shared/navigation/routes';
import { IconButton, QueryBoundary, useIsWide } from '@/shared/ui';

import { FloorGridCard, type GridMode } from '../components/FloorGridCard';
import { NoControllersCard } from '../components/NoControllersCard';
import { ProjectMenu } from '../components/ProjectMenu';
import { SummaryCards } from '../components/SummaryCards';
import { useDashboardScreen } from '../hooks/useDashboardScreen';

export function DashboardScreen({ navigation }: ProjectScreenProps<'Overview'>) {
  const { project, subtitle, controllersQuery, totals, punchSummary, isMenuOpen, setIsMenuOpen } =
    useDashboardScreen();
  const rootNavigation = useRootNavigation();
  const hasTwoPanes = useIsWide('twoPanes');
  const gapClass = useIsWide() ? 'gap-4' : 'gap-3';
  const openController = useCallback(
    (controllerId: string, mode: GridMode) =>
      navigation.navigate(mode === 'points' ? 'PointCheckout' : 'ControllerDetail', {
        controllerId,
      }),
    [navigation],
  );

  return (
    <ProjectScreen
      title={project.name}
      subtitle={subtitle}
      backLabel="Back to projects"
      onBack={() => rootNavigation.popTo('Projects')}
      actions={
        <>
          <ScanLabelButton />
          <IconButton label="Project menu" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <QueryBoundary query={controllersQuery}>
        {controllers => (
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerClassName={`grow ${gapClass}`}
          >
            <HeldCommandsCard />
            <SummaryCards totals={totals} punchSummary={punchSummary} />
            {controllers.length === 0 ? (
              <NoControllersCard />
            ) : (
              <View
                className={
                  hasTwoPanes ? 'min-h-96 flex-1 flex-row gap-4' : `flex-col-reverse ${gapClass}`
                }
              >
                <FloorGridCard
                  controllers={controllers}
                  isFilling={hasTwoPanes}
                  onOpen={openController}
                />
                <YourWorkCard isFilling={hasTwoPanes} />
              </View>
            )}
          </ScrollView>
        )}
      </QueryBoundary>
      {isMenuOpen && <ProjectMenu onClose={() => setIsMenuOpen(false)} />}
    </ProjectScreen>
  );
}
