import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, ErrorBanner } from './Banner';
import { Button, IconButton } from './Button';
import { mergeClasses } from './mergeClasses';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  errorMessage?: string | null;
  /** Buttons, which stay above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet on phones and a dialog on tablets. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty = false,
  errorMessage = null,
  footer,
  children,
}: SheetProps) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingClose(true) : onClose;

  return (
    <ModalFrame label={title} onRequestClose={requestClose}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={requestClose}
        className="absolute inset-0 bg-overlay/60"
      />
      <SheetSurface>
        <View className="flex-row items-start gap-2 pl-6 pr-3 pt-3">
          <View className="flex-1 pt-2.5">
            <Text variant="heading" className="text-xl">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
          </View>
          <IconButton label="Close" icon={X} variant="plain" onPress={requestClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="mb-3 grow-0"
          contentContainerClassName="gap-4 px-6 py-3"
        >
          {children}
        </ScrollView>
        <ErrorBanner message={errorMessage} className="mx-6 mb-4" />
        {isConfirmingClose ? (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message="Discard what you entered?"
            className="mx-6 mb-6"
          >
            <Button
              label="Keep editing"
              variant="secondary"
              onPress={() => setIsConfirmingClose(false)}
            />
            <Button label="Discard" variant="destructive" onPress={onClose} />
          </Banner>
        ) : (
          footer && <View className="flex-row gap-3 px-6 pb-6">{footer}</View>
        )}
      </SheetSurface>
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
        className={mergeClasses(
          'flex-1 items-center',
          isWide ? 'justify-center pb-6' : 'justify-end',
        )}
        style={{ paddingTop: insets.top + 24 }}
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

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isPending,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      errorMessage={errorMessage}
      footer={
        <>
          <Button label="Cancel" variant="secondary" className="flex-1" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            className="flex-1"
            isLoading={isPending}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
