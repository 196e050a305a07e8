import type { CommandRecord } from '@/shared/database/schema/commands';
import { truncateText } from '@/shared/domain/text';

import type { ActiveCommand } from '../domain/commands';
import { formatValue } from '../domain/readings';

const MAX_POINT_NAME_LENGTH = 255;
const MAX_VALUE_TEXT_LENGTH = 120;

export function createCommandRecord(
  { target, slot, value, userId }: ActiveCommand,
  fields: Pick<CommandRecord, 'id' | 'event' | 'previousRecordId'>,
): CommandRecord {
  return {
    ...fields,
    ...slot,
    projectId: target.projectId,
    controllerId: target.controllerId,
    objectType: target.objectType,
    objectInstance: target.objectInstance,
    // Both can come from the controller, which sets no limit.
    pointName: truncateText(target.pointName, MAX_POINT_NAME_LENGTH),
    valueText: truncateText(formatValue(value, target), MAX_VALUE_TEXT_LENGTH),
    value,
    recordedById: userId,
    recordedAt: new Date().toISOString(),
  };
}
