import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { MAX_COMMENT_LENGTH, reviewInstalls } from '@/features/checklists';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import { useAction } from '@/shared/react/useAction';
import { Button, Sheet, TextField, useShowToast } from '@/shared/ui';

interface ReturnSheetProps {
  action: 'reject' | 'reopen';
  controller: Controller;
  onClose: () => void;
}

/** Asks for the comment that sends an install back to its technician. */
export function ReturnSheet({ action, controller, onClose }: ReturnSheetProps) {
  const database = useDatabase();
  const { id: userId } = useAccount();
  const showToast = useShowToast();
  const [comment, setComment] = useState('');
  const verb = action === 'reject' ? 'Reject' : 'Reopen';
  const review = useAction(
    () => reviewInstalls(database, { userId, action, controllers: [controller], comment }),
    () => {
      showToast({ message: `${controller.name} returned to the technician` });
      onClose();
    },
  );

  return (
    <Sheet
      title={`${verb} ${controller.name}`}
      subtitle="The technician sees it as Returned, with your comment."
      onClose={onClose}
      isDirty={comment.trim() !== ''}
      footer={
        <Button
          label={`${verb} and return`}
          variant="destructive"
          className="flex-1"
          isLoading={review.isPending}
          onPress={review.run}
        />
      }
    >
      <TextField
        label="What needs fixing?"
        value={comment}
        errorMessage={review.errorMessage}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
        onChangeText={text => {
          setComment(text);
          review.reset();
        }}
      />
    </Sheet>
  );
}
