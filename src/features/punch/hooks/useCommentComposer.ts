import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { punchCommentDrafts } from '@/shared/database/schema/punchDevice';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useAction } from '@/shared/react/useAction';

import { addPunchComment } from '../application/editPunchItems';
import { getCommentDraft, saveCommentDraft } from '../infrastructure/draftRepository';
import { punchKeys } from './punchKeys';

/** An unsent comment is stored, so that it survives leaving the item. */
export function useCommentComposer(punchItemId: string) {
  const database = useDatabase();
  const account = useAccount();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [draftErrorMessage, setDraftErrorMessage] = useState<string | null>(null);
  const { data: storedText = '' } = useDatabaseQuery({
    queryKey: punchKeys.commentDraft(punchItemId),
    tables: [punchCommentDrafts],
    read: reader => getCommentDraft(reader, punchItemId),
  });
  const text = typedText ?? storedText;
  const send = useAction(
    () => addPunchComment(database, { punchItemId, userId: account.id, text }),
    () => setTypedText(''),
  );

  function changeText(nextText: string) {
    setTypedText(nextText);
    setDraftErrorMessage(null);
    send.reset();
    database
      .runTransaction(transaction => saveCommentDraft(transaction, punchItemId, nextText))
      .catch(error => setDraftErrorMessage(getUserMessage(error)));
  }

  return {
    text,
    changeText,
    send: () => send.run(),
    errorMessage: send.errorMessage ?? draftErrorMessage,
  };
}
