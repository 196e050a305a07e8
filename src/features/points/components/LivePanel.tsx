import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import {
  describeReadError,
  formatExpectedValue,
  formatReadingAge,
  formatValue,
  ReadingFlags,
  type ControllerLink,
  type LinkStatus,
} from '@/features/bacnet';
import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import { useServices } from '@/shared/platform/Services';
import { Button, Card, Icon, Panel, Text, useColors, useIsWide } from '@/shared/ui';

import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import type { PointEvidence } from '../hooks/usePointEvidence';

const VALUE_CLASS = 'font-bold text-5xl leading-[60px]';

const LINK_MESSAGES: Record<LinkStatus, string> = {
  linked: 'Reading…',
  searching: 'Looking for the controller…',
  noWifi: 'Join the site network to see live values.',
  denied: 'Allow local network access in the device’s settings to see live values.',
  notFound: 'No devices found. You can still check this point by hand.',
  failed: 'Couldn’t reach the site network. You can still check this point by hand.',
  clash: 'Two devices use this instance, so neither can be trusted.',
};

function Trend({ values }: { values: number[] }) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const middle = (minimum + maximum) / 2;
  // The scale has a floor, so that noise is not drawn as a swing.
  const range = Math.max(maximum - minimum, Math.abs(middle) * 0.02, 0.01);
  // A single reading is drawn as a level line.
  const samples = values.length === 1 ? [...values, ...values] : values;
  const points = samples.map(
    (value, index) =>
      `${(index * 100) / (samples.length - 1)},${50 - ((value - middle) / range) * 80}`,
  );
  return (
    <Svg width="100%" height={60} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={useColors().primary}
        strokeWidth={2}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}

function LinkNotice({ link }: { link: ControllerLink }) {
  const { udp } = useServices();
  return (
    <View className="flex-row flex-wrap items-center gap-3 pt-1">
      <Text tone="muted" className="min-w-40 flex-1 text-[15px]">
        {LINK_MESSAGES[link.status]}
      </Text>
      {link.status === 'denied' && (
        <Button label="Open settings" variant="secondary" onPress={() => udp.openSettings()} />
      )}
      {['notFound', 'failed', 'clash', 'denied'].includes(link.status) && (
        <Button label="Search again" variant="secondary" onPress={link.retry} />
      )}
    </View>
  );
}

function ReadError({ error }: { error: string }) {
  const { explanation, errorClass } = describeReadError(error);
  return (
    <View className="flex-row items-center gap-4">
      <Text tone="muted" className={VALUE_CLASS}>
        —
      </Text>
      <View className="flex-1">
        <Text variant="strong">{explanation}</Text>
        <Text variant="caption">{errorClass}</Text>
      </View>
    </View>
  );
}

function LiveValue({
  checkout: { point, link },
  evidence: { reading, now, trend, assessment },
}: LivePanelProps) {
  const isAnalog = OBJECT_TYPES[point.objectType].valueKind === 'analog';
  const isStale = reading?.value != null && assessment.liveValue === null;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="overline">Live from controller</Text>
        {reading && (
          <Text className="text-xs" tone={isStale ? 'warning' : 'muted'}>
            {joinDetails(isStale && 'Stale', formatReadingAge(reading, now))}
          </Text>
        )}
      </View>
      {!reading && <LinkNotice link={link} />}
      {reading?.error != null && <ReadError error={reading.error} />}
      {reading?.value != null && (
        <>
          <Text numberOfLines={1} tone={isStale ? 'muted' : undefined} className={VALUE_CLASS}>
            {formatValue(reading.value, { ...point, units: null })}
            {isAnalog && point.units !== null && (
              <Text tone="muted" className="font-bold text-xl">{` ${point.units}`}</Text>
            )}
          </Text>
          <Trend values={trend} />
        </>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        <ReadingFlags flags={reading?.flags ?? null} />
      </View>
    </View>
  );
}

function DesignValues({ checkout: { point, canEditTolerance, send }, evidence }: LivePanelProps) {
  const valueClass = useIsWide() ? 'font-bold text-2xl' : 'font-bold text-lg';
  return (
    <>
      <View className="min-h-12 flex-1 justify-center">
        <Text variant="overline">Expected</Text>
        <Text className={valueClass} numberOfLines={4}>
          {formatExpectedValue(point) ?? '—'}
        </Text>
      </View>
      {OBJECT_TYPES[point.objectType].valueKind === 'analog' && (
        <Pressable
          role={canEditTolerance ? 'button' : undefined}
          aria-label={canEditTolerance ? 'Edit tolerance' : undefined}
          disabled={!canEditTolerance}
          onPress={() => send({ type: 'openTool', tool: 'tolerance' })}
          className="min-h-12 flex-1 justify-center active:opacity-70"
        >
          <View className="flex-row items-center gap-2">
            <Text variant="overline">Tolerance</Text>
            {canEditTolerance && <Icon icon={Pencil} color="primary" size={14} />}
          </View>
          <Text className={valueClass}>{evidence.toleranceText ?? '—'}</Text>
        </Pressable>
      )}
    </>
  );
}

interface LivePanelProps {
  checkout: PointCheckout;
  evidence: PointEvidence;
}

export function LivePanel(props: LivePanelProps) {
  if (useIsWide()) {
    return (
      <View className="flex-row gap-4">
        <View className="flex-[8]">
          <Panel className="grow">
            <LiveValue {...props} />
          </Panel>
        </View>
        <View className="flex-[5]">
          <Panel className="grow gap-2">
            <DesignValues {...props} />
          </Panel>
        </View>
      </View>
    );
  }
  return (
    <Card className="gap-3 py-4">
      <LiveValue {...props} />
      <View className="flex-row items-start gap-3 border-t border-border pt-2">
        <DesignValues {...props} />
      </View>
    </Card>
  );
}
