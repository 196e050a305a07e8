import type { ControllerProgress } from '@/features/controllers';

export interface ProjectTotals {
  controllerCount: number;
  approvedCount: number;
  submittedCount: number;
  pointCount: number;
  passCount: number;
  naCount: number;
}

export function calculateProjectTotals(controllers: ControllerProgress[]): ProjectTotals {
  const sum = (getCount: (controller: ControllerProgress) => number | boolean): number =>
    controllers.reduce((total, controller) => total + Number(getCount(controller)), 0);
  return {
    controllerCount: controllers.length,
    approvedCount: sum(controller => controller.installStatus === 'approved'),
    submittedCount: sum(controller => controller.installStatus === 'submitted'),
    pointCount: sum(controller => controller.pointCount),
    passCount: sum(controller => controller.passCount),
    naCount: sum(controller => controller.naCount),
  };
}
