export { buildTemplateDraft } from './application/editTemplates';
export { MAX_COMMENT_LENGTH, reviewInstalls } from './application/reviewInstalls';
export { ChecklistProgress } from './components/ChecklistProgress';
export { ChecklistRow } from './components/ChecklistRow';
export { ReturnedBanner } from './components/ReturnedBanner';
export { formatAnswer, formatLimits, isAnswered, isFailing } from './domain/answers';
export {
  findResumeItemId,
  listActiveEntries,
  summarizeChecklist,
  type ChecklistEntry,
} from './domain/checklist';
export { isChecklistLocked, type InstallAction } from './domain/installTransitions';
export { listRemainingInstalls } from './domain/workOrder';
export { useControllerChecklist, useInstallReviews, useTemplates } from './hooks/queries';
export { useAutosavedText } from './hooks/useAutosavedText';
export { useChecklistEditor } from './hooks/useChecklistEditor';
export { usePaneLayout } from './hooks/usePaneLayout';
export {
  CHECKLIST_TABLES,
  findControllerChecklist,
  getLatestReviews,
  listAssignedControllers,
  listControllerChecklists,
  type ControllerChecklist,
} from './infrastructure/checklistRepository';
export { chooseTemplate } from './domain/templateChoice';
