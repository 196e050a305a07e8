import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { mergeClasses } from './mergeClasses';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

/** The backdrop and surface of a bottom sheet on phones, and of a dialog on tablets. */
export function SheetFrame({ label, onRequestClose, children }: ModalFrameProps) {
  return (
    <ModalFrame label={label} onRequestClose={onRequestClose}>
      <Pressable
        accessible={false}
        focusable={false}
        tabIndex={-1}
        onPress={onRequestClose}
        className="absolute inset-0 bg-overlay/60"
      />
      <SheetSurface>{children}</SheetSurface>
    </ModalFrame>
  );
}

/** Positions the sheet clear of the keyboard and the modal's safe areas. */
function SheetSurface({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
      <View
        pointerEvents="box-none"
        className={mergeClasses('flex-1 items-center', isWide ? 'justify-center' : 'justify-end')}
        style={{
          paddingTop: insets.top + 16,
          paddingRight: insets.right,
          paddingBottom: isWide ? Math.max(insets.bottom, 16) : 0,
          paddingLeft: insets.left,
        }}
      >
        <View
          className={mergeClasses(
            'w-full shrink border-border bg-card',
            isWide ? 'max-w-xl rounded-3xl border' : 'rounded-t-3xl border-t',
          )}
          style={{ paddingBottom: isWide ? 0 : insets.bottom }}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  return (
    <View className="flex-row items-start gap-2 pl-6 pr-3 pt-3">
      <View className="flex-1 pt-2.5">
        <Text variant="heading" numberOfLines={3} className="text-xl">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </View>
      <IconButton label="Close" icon={X} variant="plain" onPress={onClose} />
    </View>
  );
}
