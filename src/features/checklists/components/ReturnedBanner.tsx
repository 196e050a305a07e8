import Undo2 from 'lucide-react-native/icons/undo-2';

import { useMembers } from '@/features/projects';
import type { Controller } from '@/shared/database/schema/controllers';
import { Banner } from '@/shared/ui';

import { useInstallReviews } from '../hooks/queries';

/** The reviewer's comment, from a rejection or reopening until the next submission. */
export function ReturnedBanner({ controller }: { controller: Controller }) {
  const { getMemberName } = useMembers();
  const review = useInstallReviews(controller.id).data?.find(
    ({ id }) => id === controller.statusOperationId,
  );
  return controller.isReturned && review?.comment ? (
    <Banner
      tone="destructive"
      icon={Undo2}
      title={`Returned by ${getMemberName(review.authorId)}`}
      message={review.comment}
    />
  ) : null;
}
