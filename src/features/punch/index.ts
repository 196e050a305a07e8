export { addAssignmentNotices } from './application/assignmentNotices';
export { createPunchItem } from './application/editPunchItems';
export { planPointPunchChanges, type PunchPlan } from './application/planPointPunchChanges';
export { planPunchReversal } from './application/planPunchReversal';
export {
  enqueueChecklistNote,
  prepareChecklistFix,
  prepareChecklistProblem,
} from './application/trackChecklistAnswer';
export { ControllerPunchItems } from './components/ControllerPunchItems';
export { PunchFormSheet } from './components/PunchFormSheet';
export { PUNCH_PRIORITY_LABELS, PUNCH_STATUS_LABELS } from './domain/labels';
export { useControllerNames } from './hooks/useControllerNames';
export type { ControllerName } from './infrastructure/punchQueries';
