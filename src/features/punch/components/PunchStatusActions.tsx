import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';

import type { Point } from '@/shared/database/schema/points';
import type { PunchStatus } from '@/shared/database/schema/punch';
import { Banner, Button, ErrorBanner, Text } from '@/shared/ui';

import type { usePunchDetail } from '../hooks/usePunchDetail';
import { STATUS_STYLES } from './PunchBadges';

const STATUS_BUTTONS = {
  open: { label: 'Open', variant: 'secondary' },
  in_progress: { label: 'Start work', variant: 'primary' },
  resolved: { label: 'Resolve', variant: 'success' },
  closed: { label: 'Close item', variant: 'primary' },
  reopened: { label: 'Reopen', variant: 'secondary' },
} as const satisfies Record<PunchStatus, unknown>;

interface PunchStatusActionsProps {
  model: ReturnType<typeof usePunchDetail>;
  point: Point | null;
}

export function PunchStatusActions({ model, point }: PunchStatusActionsProps) {
  const { nextStatuses, nextActorText, changeStatus } = model;
  if (nextStatuses.length === 0 && nextActorText === null) {
    return null;
  }
  return (
    <View className="gap-3 border-t border-border px-5 py-3">
      <ErrorBanner message={changeStatus.errorMessage} />
      {point && model.isRetestOffered && (
        <Banner tone="warning" icon={ListChecks} message={`${point.name} is still marked Fail.`}>
          <Button label="Retest point" variant="secondary" onPress={() => model.openPoint(point)} />
        </Banner>
      )}
      {nextActorText !== null && (
        <Text variant="caption" className="text-center">
          {nextActorText}
        </Text>
      )}
      {nextStatuses.length > 0 && (
        <View className="flex-row gap-3">
          {nextStatuses.map(status => (
            <Button
              key={status}
              {...STATUS_BUTTONS[status]}
              icon={STATUS_STYLES[status].icon}
              className="flex-1"
              isDisabled={changeStatus.isPending}
              onPress={() => changeStatus.run(status)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
