import { useControllerChecklist } from '@/features/checklists';
import { ProjectScreen } from '@/features/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Badge } from '@/shared/ui';

import { ControllerDetail } from '../components/ControllerDetail';
import { getInstallStatusBadge } from '../components/installStatusBadges';

export function ControllerDetailScreen({
  route,
  navigation,
}: ProjectScreenProps<'ControllerDetail'>) {
  const { controllerId } = route.params;
  const controller = useControllerChecklist(controllerId).data?.controller;
  return (
    <ProjectScreen
      title={controller?.name ?? 'Controller'}
      subtitle={controller?.equipmentType ?? undefined}
      status={controller && <Badge {...getInstallStatusBadge(controller)} size="large" />}
      onBack={navigation.goBack}
    >
      <ControllerDetail controllerId={controllerId} />
    </ProjectScreen>
  );
}
