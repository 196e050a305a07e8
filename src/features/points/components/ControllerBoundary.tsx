import type { ReactNode } from 'react';

import { ControllerNotFound } from '@/features/bacnet';
import { ProjectScreen } from '@/features/projects';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { QueryBoundary } from '@/shared/ui';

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
      <QueryBoundary query={query}>{() => <ControllerNotFound />}</QueryBoundary>
    </ProjectScreen>
  );
}
