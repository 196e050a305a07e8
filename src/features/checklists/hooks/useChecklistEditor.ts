import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { UserFacingError } from '@/shared/domain/UserFacingError';
import { useAction, type Action } from '@/shared/react/useAction';

import { recordAnswer, type AnswerFields } from '../application/recordAnswer';
import { reviewInstalls } from '../application/reviewInstalls';
import { blocksSubmission } from '../domain/answers';
import { describeMissingItems, summarizeChecklist, type ChecklistEntry } from '../domain/checklist';
import { isChecklistLocked } from '../domain/installTransitions';
import {
  findControllerChecklist,
  type ControllerChecklist,
} from '../infrastructure/checklistRepository';
import { saveGroup, type AutosaveGroup } from './useAutosavedText';

export interface ChecklistEditor {
  controller: Controller;
  isEditable: boolean;
  autosaveGroup: AutosaveGroup;
  saveAnswer: (itemId: string, fields: AnswerFields) => Promise<void>;
  /** True for an unanswered required item, once a submission has been blocked. */
  isHighlighted: (entry: ChecklistEntry) => boolean;
  submit: Action<void>;
}

interface EditorCallbacks {
  /** Receives the first unanswered required item. */
  onBlocked?: (itemId: string) => void;
  onSubmitted?: () => void;
}

export function useChecklistEditor(
  { controller, entries }: ControllerChecklist,
  { onBlocked, onSubmitted }: EditorCallbacks = {},
): ChecklistEditor {
  const database = useDatabase();
  const { id: userId } = useAccount();
  const { can } = useProject();
  const [autosaveGroup] = useState<AutosaveGroup>(() => new Set());
  const [isBlocked, setIsBlocked] = useState(false);

  const { missingCount } = summarizeChecklist(entries);

  const submit = useAction(async () => {
    const isSaved = await saveGroup(autosaveGroup);
    // Read again, because the entries on screen do not yet have the text that was just saved.
    const savedChecklist = await findControllerChecklist(database.reader, controller.id);
    const missingEntry = savedChecklist?.entries.find(blocksSubmission);
    setIsBlocked(missingEntry !== undefined);
    if (missingEntry) {
      onBlocked?.(missingEntry.item.id);
      return;
    }
    if (!isSaved) {
      throw new UserFacingError('Correct the answer that is marked in red before you submit.');
    }
    await reviewInstalls(database, { userId, action: 'submit', controllers: [controller] });
    onSubmitted?.();
  });

  return {
    controller,
    isEditable: can('recordCheckout') && !isChecklistLocked(controller.installStatus),
    autosaveGroup,
    saveAnswer: async (itemId, fields) => {
      await recordAnswer(database, { userId, controllerId: controller.id, itemId, fields });
      if (submit.errorMessage !== null) {
        submit.reset();
      }
    },
    isHighlighted: entry => isBlocked && blocksSubmission(entry),
    submit: {
      ...submit,
      errorMessage:
        isBlocked && missingCount > 0 ? describeMissingItems(missingCount) : submit.errorMessage,
    },
  };
}
