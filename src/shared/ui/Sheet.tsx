import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { mergeClasses } from './mergeClasses';
import { SheetFrame, SheetHeader } from './SheetFrame';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const DISCARD_QUESTION = 'Discard what you entered?';
// In a shorter window, such as a phone in landscape, the keyboard leaves no room for a fixed header.
const MIN_FIXED_HEADER_WINDOW_HEIGHT = 480;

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
  const isHeaderFixed = useWindowDimensions().height >= MIN_FIXED_HEADER_WINDOW_HEIGHT;
  const header = <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />;
  useAnnouncement(isConfirmingClose ? DISCARD_QUESTION : null);

  return (
    <SheetFrame label={title} onRequestClose={requestClose}>
      {isHeaderFixed && header}
      <FormScrollView className="mb-3 grow-0">
        {!isHeaderFixed && header}
        <View className="gap-4 px-6 py-3">{children}</View>
      </FormScrollView>
      <ErrorBanner message={errorMessage} className="mx-6 mb-4" />
      {isConfirmingClose ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={DISCARD_QUESTION}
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
        footer && (
          <View
            className={mergeClasses(
              'flex-row flex-wrap gap-3 px-6',
              isHeaderFixed ? 'pb-6' : 'pb-3',
            )}
          >
            {footer}
          </View>
        )
      )}
    </SheetFrame>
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
          <Button label="Cancel" variant="secondary" className="grow" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            className="grow"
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
