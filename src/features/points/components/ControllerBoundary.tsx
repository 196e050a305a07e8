import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ProjectScreen } from '@/features/projects';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { QueryBoundary, StateMessage } from '@/shared/ui';

import { useControllerPoints } from '../hooks/useControllerPoints';
import type { ControllerPoints } from '../infrastructure/pointRepository';

interface ControllerBoundaryProps {
  controllerId: string;
  /** The screen's title until the controller has loaded. */
  title: string;
  children: (data: ControllerPoints) => ReactNode;
}

/** Loads a controller with its points, and shows the screen's loading, error and removed states. */
export function ControllerBoundary({ controllerId, title, children }: ControllerBoundaryProps) {
  const navigation = useProjectNavigation();
  const query = useControllerPoints(controllerId);
  if (query.data) {
    return children(query.data);
  }
  return (
    <ProjectScreen title={title} onBack={navigation.goBack}>
      <QueryBoundary query={query}>
        {() => (
          <StateMessage
            icon={SearchX}
            tone="neutral"
            title="This controller is no longer in the project"
            message="Go back to choose another."
          />
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
