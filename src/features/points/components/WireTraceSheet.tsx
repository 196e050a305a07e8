import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radar from 'lucide-react-native/icons/radar';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { formatValue, isDeviceSilent, useDeviceObjects, useLiveReadings } from '@/features/bacnet';
import { PunchFormSheet } from '@/features/punch';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { truncateText } from '@/shared/domain/text';
import { Banner, Button, Sheet, Text, type Tone } from '@/shared/ui';

import { listTracedInputs, WireTracer, type TraceResult } from '../domain/WireTracer';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';

const POLL_INTERVAL_MS = 250;

function describeResult(
  result: TraceResult,
  point: Point,
): { tone: Tone; icon: LucideIcon; title: string; message: string } {
  const expectedKey = formatObjectIdentifier(point);
  switch (result.status) {
    case 'learning':
      return {
        tone: 'neutral',
        icon: Hourglass,
        title: 'Don’t touch anything yet',
        message: 'Learning how steady each input is.',
      };
    case 'watching':
      return {
        tone: 'primary',
        icon: Radar,
        title: 'Now warm, short or trip the device',
        message: 'No input has moved so far. Noise and slow drift are ignored.',
      };
    case 'match':
      return {
        tone: 'success',
        icon: CircleCheck,
        title: `${expectedKey} moved`,
        message: `This wire lands on ${point.name}, as designed.`,
      };
    case 'crossed':
      return {
        tone: 'destructive',
        icon: Shuffle,
        title: `${formatObjectIdentifier(result.mover)} moved, not ${expectedKey}`,
        message: `The field device for ${point.name} is wired to ${result.mover.name}.`,
      };
    case 'ambiguous':
      return {
        tone: 'warning',
        icon: TriangleAlert,
        title: 'More than one input moved',
        message: `${result.movers.map(formatObjectIdentifier).join(' and ')} changed. Let them settle, then start again.`,
      };
  }
}

export function WireTraceSheet({
  checkout: { controller, points, point, link },
  onClose,
}: {
  checkout: PointCheckout;
  onClose: () => void;
}) {
  // A snapshot, so that a sync does not restart the trace.
  const [design] = useState({ points, point });
  const { objects, isLoading } = useDeviceObjects(link.connection);
  const inputs = useMemo(() => listTracedInputs(design.points, objects), [design, objects]);
  const [tracer, setTracer] = useState(() => new WireTracer(point, []));
  useEffect(() => setTracer(new WireTracer(design.point, inputs)), [design, inputs]);
  const [result, setResult] = useState<TraceResult>({ status: 'learning' });
  const [punchText, setPunchText] = useState<{ title: string; description: string } | null>(null);
  const readings = useLiveReadings(
    punchText || isLoading ? null : link.connection,
    inputs,
    POLL_INTERVAL_MS,
  );
  useEffect(() => setResult(tracer.addReadings(readings)), [tracer, readings]);

  if (punchText) {
    return (
      <PunchFormSheet
        prefill={{ controllerId: controller.id, pointId: point.id, ...punchText }}
        onClose={onClose}
      />
    );
  }
  const description = describeResult(result, point);
  const movers = 'movers' in result ? result.movers : 'mover' in result ? [result.mover] : [];

  return (
    <Sheet
      title={`Find the wire for ${point.name}`}
      subtitle={`Watching every input of ${controller.name}`}
      errorMessage={
        !link.connection || isDeviceSilent([...readings.values()])
          ? 'The controller isn’t answering.'
          : null
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label="Start again"
            variant="secondary"
            className="flex-1"
            onPress={() => setTracer(new WireTracer(point, inputs))}
          />
          {result.status === 'crossed' ? (
            <Button
              label="Raise punch item"
              className="flex-1"
              onPress={() =>
                setPunchText({
                  title: truncateText(`Crossed wire on ${point.name}`, 140),
                  description: `${description.title}. ${description.message}`,
                })
              }
            />
          ) : (
            <Button label="Done" className="flex-1" onPress={onClose} />
          )}
        </>
      }
    >
      <Banner {...description} />
      <View>
        {inputs.map(input => {
          const key = formatObjectIdentifier(input);
          const value = readings.get(key)?.value;
          const hasMoved = movers.includes(input);
          return (
            <View key={key} className="flex-row items-center gap-3 border-t border-border py-2">
              <Text variant="mono" tone="muted" className="min-w-12">
                {key}
              </Text>
              <Text numberOfLines={1} className={hasMoved ? 'flex-1 font-bold' : 'flex-1'}>
                {hasMoved ? `${input.name} moved` : input.name}
              </Text>
              <Text variant="mono">{value == null ? '—' : formatValue(value, input)}</Text>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
