import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

import { calculateScrollStep, findDropIndex } from '../domain/reordering';

const SCROLL_INTERVAL_MS = 16;

interface Drag {
  fromIndex: number;
  /** The pointer's movement since the drag began. */
  translation: number;
  rowHeights: number[];
  initialScrollOffset: number;
  scrollOffset: number;
}

function sumHeights(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the dragged row's distance from its slot, which never takes it out of the list. */
function getDragOffset(drag: Drag): number {
  const { fromIndex, rowHeights } = drag;
  return clampNumber(
    drag.translation + drag.scrollOffset - drag.initialScrollOffset,
    -sumHeights(rowHeights.slice(0, fromIndex)),
    sumHeights(rowHeights.slice(fromIndex + 1)),
  );
}

/** Tracks the drag of one row in a ScrollView, and scrolls while that row is near an edge. */
export function useRowDrag(rowIds: readonly string[]) {
  const scrollRef = useRef<ScrollView>(null);
  const heightsById = useRef(new Map<string, number>());
  const viewport = useRef({ height: 0, scrollOffset: 0 });
  const [drag, setDrag] = useState<Drag | null>(null);
  const isDragging = drag !== null;

  const scrollNearEdge = useEffectEvent(() => {
    if (!drag) {
      return;
    }
    const { fromIndex, translation, rowHeights } = drag;
    const top = sumHeights(rowHeights.slice(0, fromIndex)) + translation - drag.initialScrollOffset;
    const step = calculateScrollStep(
      { top, height: rowHeights[fromIndex] ?? 0, translation },
      viewport.current.height,
    );
    const maxOffset = sumHeights(rowHeights) - viewport.current.height;
    const scrollOffset = clampNumber(drag.scrollOffset + step, 0, maxOffset);
    if (scrollOffset !== drag.scrollOffset) {
      scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
      setDrag(current => current && { ...current, scrollOffset });
    }
  });
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    const timer = setInterval(() => scrollNearEdge(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  function createDrag(fromIndex: number, translation: number): Drag {
    const { scrollOffset } = viewport.current;
    const rowHeights = rowIds.map(id => heightsById.current.get(id) ?? 0);
    return { fromIndex, translation, rowHeights, initialScrollOffset: scrollOffset, scrollOffset };
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEnabled: !isDragging,
    scrollEventThrottle: SCROLL_INTERVAL_MS,
    onScroll: event => (viewport.current.scrollOffset = event.nativeEvent.contentOffset.y),
    onLayout: event => (viewport.current.height = event.nativeEvent.layout.height),
  };
  const dragOffset = drag ? getDragOffset(drag) : 0;
  const toIndex = drag ? findDropIndex(drag.rowHeights, drag.fromIndex, dragOffset) : 0;

  return {
    scrollRef,
    scrollViewProps,
    draggedIndex: drag?.fromIndex ?? null,
    measureRow: (id: string, event: LayoutChangeEvent) =>
      heightsById.current.set(id, event.nativeEvent.layout.height),
    /** The rows that the dragged one has passed move aside by its height. */
    getRowOffset(index: number): number {
      if (!drag || index === drag.fromIndex) {
        return dragOffset;
      }
      const { fromIndex, rowHeights } = drag;
      const isPassed =
        index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
      return isPassed ? Math.sign(fromIndex - toIndex) * (rowHeights[fromIndex] ?? 0) : 0;
    },
    updateDrag: (fromIndex: number, translation: number) =>
      setDrag(current =>
        current ? { ...current, translation } : createDrag(fromIndex, translation),
      ),
    cancelDrag: () => setDrag(null),
    /** Returns the index at which the row was dropped. */
    finishDrag(fromIndex: number, translation: number): number {
      const lastDrag = drag ? { ...drag, translation } : createDrag(fromIndex, translation);
      setDrag(null);
      return findDropIndex(lastDrag.rowHeights, fromIndex, getDragOffset(lastDrag));
    },
  };
}
