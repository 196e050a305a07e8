import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Controller } from '@/shared/database/schema/controllers';
import { Badge, CheckMark, mergeClasses, Text } from '@/shared/ui';

import { getInstallStatusBadge } from './installStatusBadges';

interface ControllerRowProps {
  controller: Controller;
  caption: string;
  /** Replaces the status badge. */
  badge?: ReactNode;
  isOpened?: boolean;
  /** If defined, the row is a checkbox. */
  isChecked?: boolean;
  className?: string;
  onPress: () => void;
}

export function ControllerRow({
  controller,
  caption,
  badge,
  isOpened = false,
  isChecked,
  className,
  onPress,
}: ControllerRowProps) {
  const statusBadge = getInstallStatusBadge(controller);
  const detailClass = isOpened ? 'text-accent-foreground' : 'text-muted-foreground';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={[controller.name, statusBadge.label, caption].join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      className={mergeClasses(
        'min-h-16 flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-70',
        isOpened && 'bg-accent',
        className,
      )}
    >
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={3} className="min-w-0 flex-1">
            {controller.name}
            {'  '}
            <Text variant="mono" className={mergeClasses('text-[13px]', detailClass)}>
              {controller.deviceInstance}
            </Text>
          </Text>
          {badge ?? <Badge {...statusBadge} />}
        </View>
        {caption !== '' && (
          <Text variant="caption" numberOfLines={2} className={detailClass}>
            {caption}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
