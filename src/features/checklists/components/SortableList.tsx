import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon, mergeClasses } from '@/shared/ui';

import { findDropIndex } from '../domain/reordering';

interface SortableListProps<Item> {
  items: readonly Item[];
  /** `handle` starts the drag. It also offers screen readers "Move up" and "Move down". */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
  offset: number;
  rowHeight: number;
}

function getRowOffset(index: number, drag: Drag | null): number {
  if (!drag) {
    return 0;
  }
  if (index === drag.fromIndex) {
    return drag.offset;
  }
  const isPassed =
    index >= Math.min(drag.fromIndex, drag.toIndex) &&
    index <= Math.max(drag.fromIndex, drag.toIndex);
  return isPassed ? Math.sign(drag.fromIndex - drag.toIndex) * drag.rowHeight : 0;
}

/** Renders every row, which suits a template's limited number of items. */
export function SortableList<Item extends { id: string; label: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const heightsById = useRef(new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);

  function measureDrag(fromIndex: number, offset: number): Drag {
    const rowHeights = items.map(item => heightsById.current.get(item.id) ?? 0);
    return {
      fromIndex,
      offset,
      toIndex: findDropIndex(rowHeights, fromIndex, offset),
      rowHeight: rowHeights[fromIndex] ?? 0,
    };
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < items.length) {
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <ScrollView scrollEnabled={drag === null} role="list">
      {items.map((item, index) => (
        <View
          key={item.id}
          role="listitem"
          onLayout={event => heightsById.current.set(item.id, event.nativeEvent.layout.height)}
          style={{ transform: [{ translateY: getRowOffset(index, drag) }] }}
          className={mergeClasses(
            'border-b border-border bg-card',
            drag?.fromIndex === index && 'z-10 bg-accent',
          )}
        >
          {renderItem(
            item,
            <DragHandle
              label={`Reorder ${item.label}`}
              onDrag={offset => setDrag(measureDrag(index, offset))}
              onDrop={offset => {
                setDrag(null);
                moveItem(index, measureDrag(index, offset).toIndex);
              }}
              onStep={step => moveItem(index, index + step)}
            />,
          )}
        </View>
      ))}
    </ScrollView>
  );
}

interface DragHandleProps {
  label: string;
  onDrag: (offset: number) => void;
  /** A canceled drag has an offset of 0. */
  onDrop: (offset: number) => void;
  onStep: (step: number) => void;
}

function DragHandle({ label, onDrag, onDrop, onStep }: DragHandleProps) {
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: event => onDrag(event.translationY),
    onDeactivate: event => onDrop(event.canceled ? 0 : event.translationY),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'moveUp', label: 'Move up' },
          { name: 'moveDown', label: 'Move down' },
        ]}
        onAccessibilityAction={event => onStep(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        className="h-16 w-12 items-center justify-center"
      >
        <Icon icon={GripVertical} color="muted-foreground" />
      </View>
    </GestureDetector>
  );
}
