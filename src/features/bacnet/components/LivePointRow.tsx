import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { OBJECT_TYPES } from '@/shared/domain/objectTypes';
import { joinDetails } from '@/shared/domain/text';
import { Badge, Button, IconButton, mergeClasses, Text } from '@/shared/ui';

import { formatExpectedValue, type PointRow } from '../domain/liveRows';
import { formatReadingAge, formatValue, isReadingStale } from '../domain/readings';
import { describeReadError } from './describeReadError';
import { ReadingFlags } from './ReadingFlags';

export const COLUMN_CLASSES = { expected: 'w-28', live: 'w-36', actions: 'w-44' };

interface LivePointRowProps {
  row: PointRow;
  now: number;
  isTable: boolean;
  isCommanded: boolean;
  /** Omitted where the user may not. */
  onCommand?: () => void;
  onToggleProtection?: () => void;
}

export function LivePointRow({
  row,
  now,
  isTable,
  isCommanded,
  onCommand,
  onToggleProtection,
}: LivePointRowProps) {
  const { point, reading } = row;
  const isWritable = OBJECT_TYPES[row.objectType].direction !== 'input';
  const expectedText = point && formatExpectedValue(point);
  const hasBadges =
    isCommanded || row.isProtected || Object.values(reading?.flags ?? {}).some(Boolean);
  const actions = isWritable && (onCommand || onToggleProtection) && (
    <>
      {onCommand && !row.isProtected && (
        <Button
          label="Command"
          variant="secondary"
          className={isTable ? undefined : 'flex-1'}
          onPress={onCommand}
        />
      )}
      {onToggleProtection && row.isProtected && (
        <Button
          label="Unprotect"
          variant="secondary"
          className={isTable ? undefined : 'flex-1'}
          onPress={onToggleProtection}
        />
      )}
      {onToggleProtection && !row.isProtected && (
        <IconButton
          label={`Protect ${row.name}`}
          icon={LockOpen}
          variant="plain"
          onPress={onToggleProtection}
        />
      )}
    </>
  );

  return (
    <View
      role="listitem"
      aria-label={`${row.name} ${row.key}`}
      className={mergeClasses(
        'gap-2 border-t border-border py-2.5',
        isTable ? 'pl-5 pr-3' : 'px-4',
        isCommanded && 'bg-warning-muted/40',
      )}
    >
      <View className="min-h-12 flex-row items-center gap-3">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="strong" className="max-w-full shrink">
              {row.name}
            </Text>
            <Text variant="mono" tone="muted" className="text-xs">
              {row.key}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {point
              ? (point.description ?? OBJECT_TYPES[row.objectType].label)
              : 'Not in the design'}
          </Text>
          {!isTable && !!expectedText && (
            <Text variant="caption">{`Expected ${expectedText}`}</Text>
          )}
          {hasBadges && (
            <View className="flex-row flex-wrap gap-1.5 pt-1">
              {isCommanded && <Badge label="Commanded" tone="warning" icon={Hand} />}
              <ReadingFlags flags={reading?.flags} />
              {row.isProtected && <Badge label="Protected" icon={Lock} />}
            </View>
          )}
        </View>
        {isTable && (
          <Text
            variant="mono"
            tone="muted"
            className={mergeClasses('text-right', COLUMN_CLASSES.expected)}
          >
            {expectedText || '—'}
          </Text>
        )}
        <LiveValue row={row} now={now} className={isTable ? COLUMN_CLASSES.live : 'max-w-[45%]'} />
        {isTable && (
          <View className={mergeClasses('flex-row justify-end gap-1', COLUMN_CLASSES.actions)}>
            {actions}
          </View>
        )}
      </View>
      {!isTable && actions && <View className="flex-row justify-end gap-1">{actions}</View>}
    </View>
  );
}

function LiveValue({ row, now, className }: { row: PointRow; now: number; className: string }) {
  const { reading } = row;
  const isStale = reading !== null && isReadingStale(reading, now);
  const isDoubtful = isStale || reading?.flags?.isFaulted || reading?.flags?.isOutOfService;
  const readError = reading?.error ? describeReadError(reading.error) : null;
  const ageText = reading
    ? joinDetails(isStale && 'Stale', formatReadingAge(reading, now))
    : 'Reading…';
  return (
    <View className={className}>
      <Text variant="mono" tone={isDoubtful ? 'muted' : undefined} className="text-right text-lg">
        {reading?.value == null ? '—' : formatValue(reading.value, row)}
      </Text>
      {readError && (
        <Text variant="label" tone="destructive" className="text-right text-xs">
          {readError.explanation}
        </Text>
      )}
      <Text
        variant="caption"
        tone={isStale && !readError ? 'warning' : 'muted'}
        className="text-right text-xs"
      >
        {readError?.errorClass ?? ageText}
      </Text>
    </View>
  );
}
