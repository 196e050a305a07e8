/** The choices of the punch list's filters and form fields. */
import { useAccount } from '@/features/auth';
import { useMembers } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { points } from '@/shared/database/schema/points';
import { joinDetails } from '@/shared/domain/text';
import type { Option } from '@/shared/ui';

import { listPointNames } from '../infrastructure/punchQueries';
import { punchKeys } from './punchKeys';
import { useControllerNames } from './useControllerNames';

type IdOption = Option<string | null>;

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

/** Lists the user first. A removed member is listed only if they are currentAssigneeId. */
export function useAssigneeOptions(currentAssigneeId: string | null = null): IdOption[] {
  const account = useAccount();
  const { members, getMemberName } = useMembers();
  const userIds = new Set([
    account.id,
    ...members.map(member => member.userId),
    currentAssigneeId ?? account.id,
  ]);
  return [
    { value: null, label: 'Unassigned' },
    ...[...userIds].map(userId => ({
      value: userId,
      label: userId === account.id ? 'Me' : getMemberName(userId),
    })),
  ];
}

export function useControllerOptions(): IdOption[] {
  return [
    { value: null, label: 'No controller' },
    ...useControllerNames().map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function usePointOptions(controllerId: string | null): IdOption[] {
  const { data = [] } = useDatabaseQuery({
    queryKey: punchKeys.pointNames(controllerId),
    tables: [points],
    read: async reader => (controllerId ? listPointNames(reader, controllerId) : []),
  });
  return [
    { value: null, label: 'No point' },
    ...data.map(point => ({ value: point.id, label: joinDetails(point.name, point.description) })),
  ];
}
