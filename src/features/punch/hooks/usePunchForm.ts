import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount } from '@/features/auth';
import { useProject } from '@/features/projects';
import { useDatabase } from '@/shared/database/DatabaseContext';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useAction } from '@/shared/react/useAction';

import {
  discardDraft,
  openDraft,
  submitDraft,
  type OpenedDraft,
  type PunchFormTarget,
} from '../application/punchDrafts';
import { punchFieldsSchema, type PunchFields } from '../domain/punchForm';
import { saveDraft } from '../infrastructure/draftRepository';
import { punchKeys } from './punchKeys';

/** Reads the draft once for each mounted form, so that later commits do not reset what is typed. */
export function useOpenedDraft(target: PunchFormTarget) {
  const { reader } = useDatabase();
  const { project } = useProject();
  return useQuery({
    queryKey: punchKeys.openedDraft(useId()),
    queryFn: () => openDraft(reader, project.id, target),
    gcTime: 0,
  });
}

export interface PunchFormHandlers {
  onClose: () => void;
  /** Called after a save, before onClose. */
  onSaved?: (punchItemId: string) => void;
}

export function usePunchForm(
  { draft, isRestored }: OpenedDraft,
  { onClose, onSaved }: PunchFormHandlers,
) {
  const database = useDatabase();
  const account = useAccount();
  const form = useForm({ resolver: zodResolver(punchFieldsSchema), defaultValues: draft.fields });
  const [hasDraft, setHasDraft] = useState(isRestored);
  const [draftErrorMessage, setDraftErrorMessage] = useState<string | null>(null);

  async function storeDraft() {
    setHasDraft(true);
    try {
      await database.runTransaction(transaction =>
        saveDraft(transaction, { ...draft, fields: form.getValues() }),
      );
      setDraftErrorMessage(null);
    } catch (error) {
      setDraftErrorMessage(getUserMessage(error));
    }
  }

  const onValuesChange = useEffectEvent(storeDraft);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => void onValuesChange() }),
    [form],
  );

  const save = useAction(
    (fields: PunchFields) => submitDraft(database, { ...draft, fields }, account.id),
    () => {
      onSaved?.(draft.punchItemId);
      onClose();
    },
  );
  const discard = useAction(() => discardDraft(database, draft.punchItemId), onClose);

  return {
    form,
    hasDraft,
    storeDraft,
    submit: form.handleSubmit(fields => save.run(fields)),
    close: hasDraft ? () => discard.run() : onClose,
    isSaving: save.isPending,
    errorMessage: save.errorMessage ?? discard.errorMessage ?? draftErrorMessage,
  };
}
