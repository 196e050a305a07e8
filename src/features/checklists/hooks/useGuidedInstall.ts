import { useMachine } from '@xstate/react';
import { useEffect, useMemo } from 'react';

import { useAccount } from '@/features/auth';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { controllers } from '@/shared/database/schema/controllers';
import { useAction } from '@/shared/react/useAction';

import { CHECKED_VALUE } from '../domain/answers';
import { findResumeItemId, listActiveEntries, summarizeChecklist } from '../domain/checklist';
import { guidedInstallMachine } from '../domain/guidedInstallMachine';
import { isChecklistLocked } from '../domain/installTransitions';
import { listRemainingInstalls } from '../domain/workOrder';
import {
  listAssignedControllers,
  type ControllerChecklist,
} from '../infrastructure/checklistRepository';
import { saveGroup } from './useAutosavedText';
import { useChecklistEditor } from './useChecklistEditor';

export type GuidedInstall = ReturnType<typeof useGuidedInstall>;

export function useGuidedInstall(checklist: ControllerChecklist) {
  const { controller } = checklist;
  const { id: userId } = useAccount();
  const editor = useChecklistEditor(checklist);
  const entries = useMemo(() => listActiveEntries(checklist.entries), [checklist.entries]);
  const itemIds = useMemo(() => entries.map(entry => entry.item.id), [entries]);
  const [state, send] = useMachine(guidedInstallMachine, {
    input: { itemIds, itemId: findResumeItemId(entries) },
  });
  const isLocked = isChecklistLocked(controller.installStatus);

  useEffect(() => send({ type: 'itemsChanged', itemIds }), [itemIds, send]);
  useEffect(() => send({ type: isLocked ? 'locked' : 'unlocked' }), [isLocked, send]);

  const { data: remainingControllers = [] } = useDatabaseQuery({
    queryKey: ['remainingInstalls', controller.projectId],
    tables: [controllers],
    read: async reader =>
      listRemainingInstalls(await listAssignedControllers(reader, controller.projectId, userId)),
  });

  /** Stays on the step if its text is invalid or could not be saved. */
  async function saveAndSend(event: Parameters<typeof send>[0]): Promise<void> {
    if (await saveGroup(editor.autosaveGroup)) {
      send(event);
    }
  }

  const answerCheck = useAction(
    async ({ itemId, hasProblem }: { itemId: string; hasProblem: boolean }) => {
      await saveGroup(editor.autosaveGroup);
      await editor.saveAnswer(itemId, { value: hasProblem ? null : CHECKED_VALUE, hasProblem });
      // A problem stays on screen for its note.
      if (!hasProblem) {
        await saveAndSend({ type: 'next' });
      }
    },
  );

  const stepIndex = itemIds.indexOf(state.context.itemId ?? '');
  return {
    editor,
    entries,
    summary: summarizeChecklist(entries),
    isSubmitted: state.matches('submitted'),
    stepIndex,
    /** Null in the review. */
    entry: entries[stepIndex] ?? null,
    canGoBack: state.can({ type: 'back' }),
    goBack: () => saveAndSend({ type: 'back' }),
    goNext: () => saveAndSend({ type: 'next' }),
    selectStep: (itemId: string | null) => saveAndSend({ type: 'select', itemId }),
    answerCheck,
    nextController: remainingControllers.find(({ id }) => id !== controller.id) ?? null,
  };
}
