import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

/** The edge whose safe area a tab bar or rail already covers. */
export const CoveredEdgeContext = createContext<'left' | 'bottom' | null>(null);

/** The frame of every screen: background, safe areas and room for the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The keyboard's position is in window coordinates, and a banner can move the screen down.
  const { y: windowOffset } = useSafeAreaFrame();
  const coveredEdge = use(CoveredEdgeContext);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={windowOffset}
      className="flex-1 bg-background"
    >
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: coveredEdge === 'bottom' ? 0 : insets.bottom,
          paddingLeft: coveredEdge === 'left' ? 0 : insets.left,
        }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  backLabel?: string;
  /** Badges. On a phone they sit under the title, which keeps the full width. */
  status?: ReactNode;
  /** Buttons. On a phone, pass at most two IconButtons. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  backLabel = 'Back',
  status,
  actions,
}: ScreenHeaderProps) {
  const isWide = useIsWide();
  const subtitleText = subtitle !== undefined && (
    <Text variant="caption" numberOfLines={isWide ? 1 : 2}>
      {subtitle}
    </Text>
  );
  return (
    <View className={isWide ? 'px-6 py-4' : 'px-4 pb-1 pt-3'}>
      <View className="min-h-12 flex-row items-center gap-3">
        {onBack && <IconButton label={backLabel} icon={ArrowLeft} onPress={onBack} />}
        <View className="flex-1">
          <Text
            variant="title"
            numberOfLines={isWide ? 1 : 2}
            className={mergeClasses(!isWide && 'text-xl leading-6')}
          >
            {title}
          </Text>
          {isWide && subtitleText}
        </View>
        {isWide && status}
        {actions}
      </View>
      {!isWide && (
        <View className="min-h-2 flex-row items-center gap-2">
          <View className="min-w-20 flex-1">{subtitleText}</View>
          {status}
        </View>
      )}
    </View>
  );
}

/** The area under the header, with the screen's side margins. */
export function ScreenBody({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <View
      className={mergeClasses(
        'flex-1',
        useIsWide() ? 'gap-4 px-6 pb-5' : 'gap-3 px-4 pb-3',
        className,
      )}
    >
      {children}
    </View>
  );
}
