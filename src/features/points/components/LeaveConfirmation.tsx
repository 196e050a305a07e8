import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { ConfirmSheet } from '@/shared/ui';

import { hasEntries } from '../domain/checkoutMachine';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';

/** Asks before the screen is left with a reading, note or stroke test that no verdict has stored. */
export function LeaveConfirmation({ checkout }: { checkout: PointCheckout }) {
  const navigation = useProjectNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const { drafts } = checkout.state.context;
  const [firstPoint, ...otherPoints] = checkout.points.filter(({ id }) => hasEntries(drafts[id]));
  usePreventRemove(firstPoint !== undefined, ({ data }) => setLeaveAction(data.action));

  if (!leaveAction || !firstPoint) {
    return null;
  }
  const subject =
    otherPoints.length === 0
      ? firstPoint.name
      : `${firstPoint.name} and ${formatCount(otherPoints.length, 'other point')}`;
  return (
    <ConfirmSheet
      title="Leave without a verdict?"
      message={`What you entered for ${subject} is only saved with Pass, Fail or N/A.`}
      confirmLabel="Leave"
      isDestructive
      onConfirm={() => {
        setLeaveAction(null);
        navigation.dispatch(leaveAction);
      }}
      onClose={() => setLeaveAction(null)}
    />
  );
}
