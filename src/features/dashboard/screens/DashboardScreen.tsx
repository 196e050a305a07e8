import { useControllerProgress } from '@/features/controllers';
import { ProjectScreen, useProject } from '@/features/projects';
import { QueryBoundary, Text } from '@/shared/ui';

export function DashboardScreen() {
  const { project } = useProject();
  return (
    <ProjectScreen title={project.name}>
      <QueryBoundary query={useControllerProgress()}>
        {controllers => <Text>{controllers.length} controllers</Text>}
      </QueryBoundary>
    </ProjectScreen>
  );
}
