import { useAccount } from '@/features/auth';
import { useProject, useMembers } from '@/features/projects';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import type { PunchStatus } from '@/shared/database/schema/punch';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { useAction } from '@/shared/react/useAction';

import { changePunchStatus } from '../application/changePunchStatus';
import { describeNextActor, listNextStatuses } from '../domain/lifecycle';
import {
  findPunchDetail,
  PUNCH_DETAIL_TABLES,
  type PunchDetail,
} from '../infrastructure/punchQueries';
import { punchKeys } from './punchKeys';

export function usePunchDetailQuery(punchItemId: string) {
  return useDatabaseQuery({
    queryKey: punchKeys.detail(punchItemId),
    tables: PUNCH_DETAIL_TABLES,
    read: reader => findPunchDetail(reader, punchItemId),
  });
}

export function usePunchDetail({ item, point }: PunchDetail) {
  const database = useDatabase();
  const account = useAccount();
  const navigation = useProjectNavigation();
  const { getMemberName } = useMembers();
  const { can } = useProject();

  return {
    canEdit: can('editPunchItem'),
    canComment: can('commentOnPunchItem'),
    nextStatuses: listNextStatuses(item.status, can),
    nextActorText: describeNextActor(item.status, can),
    isRetestOffered:
      item.status === 'resolved' && point?.checkStatus === 'fail' && can('recordCheckout'),
    changeStatus: useAction((toStatus: PunchStatus) =>
      changePunchStatus(database, { punchItemIds: [item.id], toStatus, userId: account.id }),
    ),
    getMemberName,
    openController: (controllerId: string) =>
      navigation.navigate('ControllerDetail', { controllerId }),
    openPoint: ({ controllerId, id }: { controllerId: string; id: string }) =>
      navigation.navigate('PointCheckout', { controllerId, pointId: id }),
  };
}
