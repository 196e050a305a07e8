import { createContext, useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  ScrollView,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

// Room under the focused field for its hint or error.
const FIELD_MARGIN = 36;

/** Tells the enclosing FormScrollView which field has the focus. */
export const ReportFocusContext = createContext<((field: HostInstance | null) => void) | null>(
  null,
);

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/**
 * A ScrollView for text fields. A tap reaches its button while the keyboard is open, and the
 * focused field stays visible when the keyboard shortens the view.
 */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [focusedField, setFocusedField] = useState<HostInstance | null>(null);
  const scrollOffset = useRef(0);
  const previousHeight = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const isShortened = layout.height < previousHeight.current;
    previousHeight.current = layout.height;
    if (!isShortened || !focusedField) {
      return;
    }
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_viewLeft, viewTop) =>
      focusedField.measureInWindow((_left, fieldTop, _width, fieldHeight) => {
        const top = fieldTop - viewTop;
        const hiddenHeight = top + fieldHeight + FIELD_MARGIN - layout.height;
        if (hiddenHeight > 0) {
          scrollRef.current?.scrollTo({ y: scrollOffset.current + Math.min(top, hiddenHeight) });
        }
      }),
    );
  }

  return (
    <ReportFocusContext value={setFocusedField}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
        onLayout={revealFocusedField}
        {...props}
      />
    </ReportFocusContext>
  );
}
