import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './Icon';
import { ignoreDoubleTap } from './ignoreDoubleTap';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { useColors, type ColorName } from './theme/theme';

const VARIANTS = {
  primary: { surfaceClass: 'border-primary-solid bg-primary-solid', color: 'solid-foreground' },
  success: { surfaceClass: 'border-success-solid bg-success-solid', color: 'solid-foreground' },
  destructive: {
    surfaceClass: 'border-destructive-solid bg-destructive-solid',
    color: 'solid-foreground',
  },
  secondary: { surfaceClass: 'border-border bg-card', color: 'foreground' },
  destructiveOutline: { surfaceClass: 'border-destructive bg-card', color: 'destructive' },
  plain: { surfaceClass: 'border-transparent', color: 'primary' },
} satisfies Record<string, { surfaceClass: string; color: ColorName }>;

interface PressableControlProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export interface ButtonProps extends PressableControlProps {
  icon?: LucideIcon;
  /** regular is 48 dp high, and large 60 dp. */
  size?: 'regular' | 'large';
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const { surfaceClass, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={ignoreDoubleTap(onPress)}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-xl border px-4 py-2 active:opacity-70',
        size === 'large' ? 'min-h-[60px]' : 'min-h-12',
        surfaceClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        className={mergeClasses(
          'shrink text-center font-semibold',
          size === 'large' ? 'text-lg' : 'text-[15px]',
        )}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A 48 dp square button. Screen readers read its label. It takes quick taps, as for paging. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled = false,
  className,
}: PressableControlProps & { icon: LucideIcon }) {
  const { surfaceClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-12 w-12 items-center justify-center rounded-xl border active:opacity-70',
        surfaceClass,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} color={variant === 'plain' ? 'muted-foreground' : color} />
    </Pressable>
  );
}
