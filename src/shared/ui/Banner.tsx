import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  maxMessageLineCount?: number;
  /** Buttons. They move under the text where the banner is narrow. */
  children?: ReactNode;
  /** Makes the text a button. */
  onPress?: () => void;
  className?: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  maxMessageLineCount,
  children,
  onPress,
  className,
}: BannerProps) {
  const TextArea = onPress ? Pressable : View;
  const { surfaceClass, textClass, color } = TONES[tone];
  return (
    <View
      role="alert"
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end gap-x-0.5 rounded-xl py-1.5 pl-4 pr-1.5',
        surfaceClass,
        className,
      )}
    >
      <TextArea
        role={onPress && 'button'}
        onPress={onPress}
        className={mergeClasses(
          'min-w-52 flex-1 flex-row items-center gap-3 py-1.5 pr-2.5',
          onPress && 'min-h-12 active:opacity-70',
        )}
      >
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          {title !== undefined && (
            <Text className={mergeClasses('font-semibold text-[15px]', textClass)}>{title}</Text>
          )}
          <Text numberOfLines={maxMessageLineCount} className={mergeClasses('text-sm', textClass)}>
            {message}
          </Text>
        </View>
      </TextArea>
      {children && (
        <View className="shrink flex-row flex-wrap justify-end gap-1.5">{children}</View>
      )}
    </View>
  );
}

/** Announces message to screen readers. Renders nothing while message is null. */
export function ErrorBanner({
  message,
  className,
}: {
  message: string | null;
  className?: string;
}) {
  useAnnouncement(message);
  return message === null ? null : (
    <Banner tone="destructive" icon={CircleAlert} message={message} className={className} />
  );
}
