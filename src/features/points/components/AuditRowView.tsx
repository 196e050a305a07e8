import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { formatCount } from '@/shared/domain/text';
import { Badge, Button, Text, type BadgeProps } from '@/shared/ui';

import type { FindingKind } from '../domain/auditFindings';
import type { AuditRow, ControllerAudit } from '../hooks/useControllerAuditScreen';

const KIND_BADGES: Record<FindingKind, BadgeProps> = {
  override: { label: 'Override', tone: 'destructive' },
  fault: { label: 'Fault', tone: 'destructive' },
  outOfService: { label: 'Out of service', tone: 'warning' },
  missing: { label: 'Missing', tone: 'warning' },
  unitMismatch: { label: 'Units', tone: 'primary' },
  nameMismatch: { label: 'Name', tone: 'primary' },
  extra: { label: 'Extra', tone: 'neutral' },
};

export function AuditRowView({
  row,
  audit: { raising, adding, canRaise, canAddPoints },
}: {
  row: AuditRow;
  audit: ControllerAudit;
}) {
  if (row.type === 'finding') {
    const { finding, controller, isRaised } = row;
    return (
      <View
        role="listitem"
        aria-label={finding.title}
        className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 py-2 pl-4"
      >
        <View className="min-w-52 flex-1 items-start gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge {...KIND_BADGES[finding.kind]} />
            <Text className="shrink font-medium text-[15px]">{finding.title}</Text>
          </View>
          <Text variant="caption">{finding.detail}</Text>
        </View>
        {isRaised ? (
          <Badge tone="success" icon={Check} label="On punch list" />
        ) : (
          canRaise && (
            <Button
              label="Raise item"
              icon={Plus}
              variant="secondary"
              onPress={() => raising.run({ controllerId: controller.id, finding })}
            />
          )
        )}
      </View>
    );
  }

  const { result, findingCount, unknownCount } = row;
  const isUnread = 'errorMessage' in result;
  return (
    <View className="min-h-16 flex-row flex-wrap items-center gap-3 border-t border-border py-2">
      <View className="min-w-28 flex-1">
        <Text variant="heading">{result.controller.name}</Text>
        <Text variant="caption">
          {isUnread
            ? result.errorMessage
            : `${formatCount(result.snapshot.objects.length, 'object')} read`}
        </Text>
      </View>
      {isUnread && <Badge tone="warning" label="Not audited" />}
      {!isUnread &&
        (findingCount === 0 ? (
          <Badge tone="success" icon={Check} label="Matches the design" />
        ) : (
          <Badge tone="warning" label={formatCount(findingCount, 'finding')} />
        ))}
      {canAddPoints && unknownCount > 0 && (
        <Button
          label={`Add ${formatCount(unknownCount, 'object')} to the point list`}
          variant="secondary"
          isDisabled={adding.isPending}
          onPress={() => adding.run(result)}
        />
      )}
    </View>
  );
}
