import type { Controller, InstallStatus } from '@/shared/database/schema/controllers';
import { matchesSearch, sortNaturally } from '@/shared/domain/text';

/** An undefined field matches every controller; null matches those without a floor or assignee. */
export interface ControllerFilters {
  searchText: string;
  status?: InstallStatus | 'returned';
  floor?: string | null;
  assigneeId?: string | null;
}

export const NO_FILTERS: ControllerFilters = { searchText: '' };

function matchesStatus(controller: Controller, status: ControllerFilters['status']): boolean {
  return (
    status === undefined ||
    (status === 'returned' ? controller.isReturned : controller.installStatus === status)
  );
}

export function filterControllers<Candidate extends Controller>(
  controllers: readonly Candidate[],
  filters: ControllerFilters,
): Candidate[] {
  const { searchText, status, floor, assigneeId } = filters;
  return controllers.filter(
    controller =>
      matchesStatus(controller, status) &&
      (floor === undefined || controller.floor === floor) &&
      (assigneeId === undefined || controller.assigneeId === assigneeId) &&
      matchesSearch(
        searchText,
        controller.name,
        controller.deviceInstance,
        controller.labelCode,
        controller.location,
        controller.model,
        controller.ipAddress,
      ),
  );
}

/** Includes null, last, if a controller has no floor. */
export function listFloors(controllers: readonly Controller[]): (string | null)[] {
  const floors = new Set(controllers.map(controller => controller.floor));
  return sortNaturally([...floors], floor => (floor === null ? '1' : `0 ${floor}`));
}
