import Hand from 'lucide-react-native/icons/hand';
import History from 'lucide-react-native/icons/history';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Radar from 'lucide-react-native/icons/radar';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { View } from 'react-native';

import { useMembers } from '@/features/projects';
import type { Point } from '@/shared/database/schema/points';
import { formatDateTime } from '@/shared/domain/dates';
import { formatObjectIdentifier, OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import { Button, Card, FormScrollView, IconButton, Text, useIsWide } from '@/shared/ui';

import type { CheckoutTool } from '../domain/checkoutMachine';
import { listStrokePositions } from '../domain/strokeMachine';
import { formatPointValue } from '../domain/verdict';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import { usePointEvidence } from '../hooks/usePointEvidence';
import { CheckoutSheets } from './CheckoutSheets';
import { CheckStatusBadge } from './CheckStatusIcon';
import { LivePanel } from './LivePanel';
import { ObservationField } from './ObservationField';
import { StrokeStepList } from './StrokeStepList';
import { VerdictBar } from './VerdictBar';

const MAX_LARGE_TITLE_LENGTH = 32;

/** The live tool that suits the point, if the link and the user's role allow one. */
function LiveToolButton({
  checkout: { point, link, commands, send, canRecord },
}: {
  checkout: PointCheckout;
}) {
  const { direction } = OBJECT_TYPES[point.objectType];
  const openTool = (tool: CheckoutTool) => () => send({ type: 'openTool', tool });
  if (!link.connection || !canRecord || direction === 'value') {
    return null;
  }
  if (direction === 'input') {
    return (
      <Button
        label="Find this wire"
        icon={Radar}
        variant="secondary"
        onPress={openTool('wireTrace')}
      />
    );
  }
  const restriction = commands.getRestriction(point);
  if (restriction) {
    return (
      <Text variant="caption" className="max-w-56 self-center">
        {restriction}
      </Text>
    );
  }
  return listStrokePositions(point).length > 0 ? (
    <Button label="Stroke test" icon={MoveVertical} onPress={openTool('strokeTest')} />
  ) : (
    <Button label="Command" icon={Hand} variant="secondary" onPress={openTool('command')} />
  );
}

function CurrentVerdict({ point }: { point: Point }) {
  const { getMemberName } = useMembers();
  if (!point.checkedById || !point.checkedAt) {
    return null;
  }
  const observedText = point.observedValue && formatPointValue(point.observedValue, point.units);
  return (
    <View className="flex-row items-center gap-2">
      <CheckStatusBadge status={point.checkStatus} />
      <Text variant="caption" className="flex-1">
        {joinDetails(
          point.naReason ?? observedText,
          getMemberName(point.checkedById),
          formatDateTime(point.checkedAt),
        )}
      </Text>
    </View>
  );
}

/** One point's evidence and verdict. Its key must be the point's ID. */
export function PointPane({ checkout }: { checkout: PointCheckout }) {
  const { point, points, draft, send, canRecord } = checkout;
  const evidence = usePointEvidence(checkout);
  const isWide = useIsWide();
  const Frame = isWide ? Card : View;
  const HistoryButton = isWide || !canRecord ? Button : IconButton;
  const title = point.description ?? point.name;
  const wiringText = joinDetails(point.terminal && `Terminal ${point.terminal}`, point.signalType);

  return (
    <Frame className={isWide ? 'flex-1 gap-2 p-6' : 'flex-1 gap-2'}>
      <FormScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName={isWide ? 'gap-4' : 'gap-3'}
      >
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-0.5">
            {isWide && (
              <Text variant="overline">{`Point ${points.indexOf(point) + 1} of ${points.length} · ${OBJECT_TYPES[point.objectType].label}`}</Text>
            )}
            <Text
              variant="title"
              numberOfLines={3}
              className={isWide && title.length <= MAX_LARGE_TITLE_LENGTH ? 'text-3xl' : ''}
            >
              {title}
            </Text>
            <Text variant="caption">
              <Text variant="mono" tone="muted">
                {joinDetails(point.description && point.name, formatObjectIdentifier(point))}
              </Text>
              {wiringText && ` · ${wiringText}`}
            </Text>
          </View>
          {isWide && <LiveToolButton checkout={checkout} />}
        </View>
        <CurrentVerdict point={point} />
        <LivePanel checkout={checkout} evidence={evidence} />
        {draft.steps && <StrokeStepList steps={draft.steps} />}
        {canRecord && !draft.steps && (
          <ObservationField checkout={checkout} comparison={evidence.assessment.comparison} />
        )}
        {draft.note !== '' && <Text variant="caption">{`Note: ${draft.note}`}</Text>}
        <View className={isWide ? 'flex-row flex-wrap gap-3' : 'flex-row flex-wrap gap-2'}>
          {!isWide && <LiveToolButton checkout={checkout} />}
          {canRecord && (
            <Button
              label={draft.note ? 'Edit note' : 'Add note'}
              icon={StickyNote}
              variant="secondary"
              className={isWide ? '' : 'grow px-3'}
              onPress={() => send({ type: 'openTool', tool: 'note' })}
            />
          )}
          <HistoryButton
            label="History"
            icon={History}
            variant="secondary"
            onPress={() => send({ type: 'openTool', tool: 'history' })}
          />
        </View>
      </FormScrollView>
      {canRecord ? (
        <VerdictBar checkout={checkout} evidence={evidence} />
      ) : (
        <Text variant="caption" className="text-center">
          Read-only. Technicians and leads record verdicts in an open project.
        </Text>
      )}
      <CheckoutSheets checkout={checkout} evidence={evidence} />
    </Frame>
  );
}
