import { useMemo, useState } from 'react';

import { useProject } from '@/features/projects';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useIsWide } from '@/shared/ui';

import { findControllersByCode } from '../domain/controllerCode';
import { filterControllers, NO_FILTERS } from '../domain/controllerFilters';
import { useControllerProgress } from './useControllerProgress';
import { useSelection } from './useSelection';

export type ControllersModel = ReturnType<typeof useControllersScreen>;

export function useControllersScreen() {
  const { project, can } = useProject();
  const navigation = useProjectNavigation();
  const hasTwoPanes = useIsWide('twoPanes');
  const query = useControllerProgress();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const [sheet, setSheet] = useState<'menu' | 'add' | 'assign' | 'template' | null>(null);
  const controllers = useMemo(() => query.data ?? [], [query.data]);
  const visibleControllers = useMemo(
    () => filterControllers(controllers, filters),
    [controllers, filters],
  );
  const selection = useSelection(visibleControllers, controller => controller.id);

  // The pane keeps its controller when an answer or a review takes it out of the filtered list.
  const openedId =
    (controllers.find(({ id }) => id === chosenId) ?? visibleControllers[0])?.id ?? null;
  if (hasTwoPanes && chosenId === null && openedId !== null) {
    setChosenId(openedId);
  }

  function openController(controllerId: string): void {
    if (hasTwoPanes) {
      setChosenId(controllerId);
    } else {
      navigation.navigate('ControllerDetail', { controllerId });
    }
  }

  return {
    project,
    query,
    can,
    hasTwoPanes,
    controllers,
    visibleControllers,
    submittedCount: controllers.filter(controller => controller.installStatus === 'submitted')
      .length,
    filters,
    changeFilters: (nextFilters: typeof filters) => {
      setFilters(nextFilters);
      setChosenId(null);
    },
    openedId: hasTwoPanes ? openedId : null,
    openController,
    openEnteredCode: () => {
      const [match, ...otherMatches] = findControllersByCode(controllers, filters.searchText);
      if (match && otherMatches.length === 0) {
        setFilters({ searchText: filters.searchText });
        openController(match.id);
      }
    },
    selection,
    isSelecting,
    setSelecting: (nextIsSelecting: boolean) => {
      selection.selectAll(false);
      setIsSelecting(nextIsSelecting);
      setSheet(null);
    },
    sheet,
    setSheet,
  };
}
