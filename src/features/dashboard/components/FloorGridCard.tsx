import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import {
  getInstallStatusBadge,
  INSTALL_STATUS_BADGES,
  type ControllerProgress,
} from '@/features/controllers';
import { formatNumber } from '@/shared/domain/text';
import {
  Badge,
  Card,
  ChipGroup,
  Icon,
  mergeClasses,
  Text,
  TONES,
  type BadgeProps,
} from '@/shared/ui';

import { layOutFloorGrid } from '../domain/floorGrid';

export type GridMode = 'install' | 'points';

const POINT_BADGES = {
  complete: { label: 'Complete', tone: 'success', icon: Check },
  failing: { label: 'With failures', tone: 'destructive', icon: X },
  started: { label: 'In progress', tone: 'primary', icon: CircleDashed },
  notStarted: { label: 'Not started', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

function getPointBadge({
  pointCount,
  passCount,
  naCount,
  failCount,
}: ControllerProgress): BadgeProps {
  if (failCount > 0) {
    return POINT_BADGES.failing;
  }
  if (passCount + naCount === 0) {
    return POINT_BADGES.notStarted;
  }
  return passCount + naCount === pointCount ? POINT_BADGES.complete : POINT_BADGES.started;
}

const MODES: Record<
  GridMode,
  { legend: BadgeProps[]; getBadge: (controller: ControllerProgress) => BadgeProps }
> = {
  install: { legend: Object.values(INSTALL_STATUS_BADGES), getBadge: getInstallStatusBadge },
  points: { legend: Object.values(POINT_BADGES), getBadge: getPointBadge },
};
const MODE_OPTIONS = [
  { value: 'install', label: 'Install' },
  { value: 'points', label: 'Points' },
] as const;

const FLOOR_LABEL_WIDTH = 36;
const ROW_HEIGHT = 58;
const MAX_VISIBLE_ROW_COUNT = 7.5;

interface CellProps {
  controller: ControllerProgress;
  mode: GridMode;
  width: number;
  hasName: boolean;
  onOpen: (controllerId: string, mode: GridMode) => void;
}

const Cell = memo(function Cell({ controller, mode, width, hasName, onOpen }: CellProps) {
  const { label, tone = 'neutral', icon } = MODES[mode].getBadge(controller);
  return (
    <Pressable
      role="button"
      aria-label={`${controller.name}, ${label}`}
      onPress={() => onOpen(controller.id, mode)}
      className="px-0.5 py-[3px] active:opacity-70"
      style={{ width }}
    >
      <View
        className={mergeClasses(
          'flex-1 items-center justify-center gap-0.5 rounded-lg px-1',
          TONES[tone].surfaceClass,
        )}
      >
        {icon && <Icon icon={icon} color={TONES[tone].color} size={16} />}
        {hasName && (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.2} className="font-medium text-xs">
            {controller.name}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

interface FloorGridCardProps extends Pick<CellProps, 'onOpen'> {
  controllers: ControllerProgress[];
  /** Fill the parent's height, instead of fitting the rows. */
  isFilling: boolean;
}

export function FloorGridCard({ controllers, isFilling, onOpen }: FloorGridCardProps) {
  const [mode, setMode] = useState<GridMode>('install');
  const [gridWidth, setGridWidth] = useState(0);
  const { rows, cellWidth, hasNames } = useMemo(
    () => layOutFloorGrid(controllers, gridWidth - FLOOR_LABEL_WIDTH),
    [controllers, gridWidth],
  );
  const { legend, getBadge } = MODES[mode];

  return (
    <Card className={mergeClasses('gap-2 pt-4', isFilling && 'flex-1')}>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="heading">Controllers by floor</Text>
        <ChipGroup label="Status shown" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        style={
          isFilling
            ? { flex: 1 }
            : { height: Math.min(rows.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT }
        }
      >
        {gridWidth > 0 && (
          // Out of the flow, so that the rows cannot stretch the card and all render at once.
          <View className="absolute inset-0">
            <FlashList
              data={rows}
              nestedScrollEnabled
              drawDistance={2 * ROW_HEIGHT}
              keyExtractor={row => row.key}
              renderItem={({ item: row }) => (
                <View className="flex-row" style={{ height: ROW_HEIGHT }}>
                  <View className="justify-center pr-1" style={{ width: FLOOR_LABEL_WIDTH }}>
                    <Text
                      numberOfLines={2}
                      maxFontSizeMultiplier={1.2}
                      tone="muted"
                      className="font-semibold text-xs"
                    >
                      {row.floorLabel}
                    </Text>
                  </View>
                  {row.items.map((controller, index) => (
                    <Cell
                      key={index}
                      controller={controller}
                      mode={mode}
                      width={cellWidth}
                      hasName={hasNames}
                      onOpen={onOpen}
                    />
                  ))}
                </View>
              )}
            />
          </View>
        )}
      </View>
      <View className="mt-2 flex-row flex-wrap gap-2">
        {legend.map(badge => {
          const count = controllers.filter(controller => getBadge(controller) === badge).length;
          return (
            count > 0 && (
              <Badge key={badge.label} {...badge} label={`${formatNumber(count)} ${badge.label}`} />
            )
          );
        })}
      </View>
    </Card>
  );
}
