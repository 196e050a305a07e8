import { useState } from 'react';

import { useAccount } from '@/features/auth';
import { CHECKLIST_TABLES, reviewInstalls } from '@/features/checklists';
import { useProject } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { formatCount } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useAction } from '@/shared/react/useAction';
import { useIsWide, useShowToast } from '@/shared/ui';

import { listSubmissions, type Submission } from '../infrastructure/workRepository';
import { useSelection } from './useSelection';

export type ReviewModel = ReturnType<typeof useReviewScreen>;

export function useReviewScreen() {
  const database = useDatabase();
  const { id: userId } = useAccount();
  const { project, can } = useProject();
  const navigation = useProjectNavigation();
  const showToast = useShowToast();
  const hasTwoPanes = useIsWide('twoPanes');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useDatabaseQuery({
    queryKey: ['submissions', project.id],
    tables: CHECKLIST_TABLES,
    read: reader => listSubmissions(reader, project.id),
  });
  const submissions = query.data ?? [];
  // Keyed by submission, so that a controller that was submitted again is no longer selected.
  const selection = useSelection(
    submissions,
    ({ controller }) => `${controller.id} ${controller.statusOperationId}`,
  );

  const approve = useAction(
    (approved: Submission[]) =>
      reviewInstalls(database, {
        userId,
        action: 'approve',
        controllers: approved.map(({ controller }) => controller),
      }),
    (_, approved) => {
      setIsConfirming(false);
      showToast({ message: `${formatCount(approved.length, 'controller')} approved` });
    },
  );

  const openedSubmission =
    submissions.find(({ controller }) => controller.id === chosenId) ?? submissions[0];
  const openedId = hasTwoPanes ? (openedSubmission?.controller.id ?? null) : null;
  // Pinned, so that an older submission arriving by sync does not replace the one being read.
  if (openedId !== null && openedId !== chosenId) {
    setChosenId(openedId);
  }

  return {
    query,
    submissions,
    canReview: can('reviewInstall'),
    selection,
    openedId,
    openController: (controllerId: string) =>
      hasTwoPanes
        ? setChosenId(controllerId)
        : navigation.navigate('ControllerDetail', { controllerId }),
    isConfirming,
    setIsConfirming,
    approve,
  };
}
