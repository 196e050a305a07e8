import type { RecordLink } from '@/shared/domain/RecordLink';

import { useOpenProject, type ProjectDestination } from './routes';

function getDestination(link: RecordLink): ProjectDestination {
  switch (link.type) {
    case 'point':
      return {
        screen: 'PointCheckout',
        params: { controllerId: link.controllerId, pointId: link.pointId },
      };
    case 'controller':
      return { screen: 'ControllerDetail', params: { controllerId: link.controllerId } };
    case 'punchItem':
      return { screen: 'PunchItem', params: { punchItemId: link.punchItemId } };
  }
}

export function useOpenRecord(): (projectId: string, link: RecordLink) => void {
  const openProject = useOpenProject();
  return (projectId, link) => openProject(projectId, getDestination(link));
}
