import { ProjectScreen, useProject } from '@/features/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';

import { PunchDetailCard } from '../components/PunchDetailCard';

export function PunchItemScreen({ navigation, route }: ProjectScreenProps<'PunchItem'>) {
  const { project } = useProject();
  return (
    <ProjectScreen title="Punch item" subtitle={project.name} onBack={navigation.goBack}>
      <PunchDetailCard punchItemId={route.params.punchItemId} />
    </ProjectScreen>
  );
}
