import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Icon, mergeClasses } from '@/shared/ui';

import { useRowDrag } from '../hooks/useRowDrag';

interface SortableListProps<Item> {
  items: readonly Item[];
  /** `handle` starts the drag. It also offers screen readers "Move up" and "Move down". */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Renders every row, which suits a template's limited number of items. */
export function SortableList<Item extends { id: string; label: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const drag = useRowDrag(items.map(item => item.id));

  function moveItem(fromIndex: number, toIndex: number): void {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < items.length) {
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <ScrollView ref={drag.scrollRef} {...drag.scrollViewProps} role="list">
      {items.map((item, index) => (
        <View
          key={item.id}
          role="listitem"
          onLayout={event => drag.measureRow(item.id, event)}
          style={{ transform: [{ translateY: drag.getRowOffset(index) }] }}
          className={mergeClasses(
            'border-b border-border bg-card',
            drag.draggedIndex === index && 'z-10 bg-accent',
          )}
        >
          {renderItem(
            item,
            <DragHandle
              label={`Reorder ${item.label}`}
              onDrag={translation => drag.updateDrag(index, translation)}
              onDrop={translation => moveItem(index, drag.finishDrag(index, translation))}
              onCancel={drag.cancelDrag}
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
  onDrag: (translation: number) => void;
  onDrop: (translation: number) => void;
  onCancel: () => void;
  onStep: (step: number) => void;
}

function DragHandle({ label, onDrag, onDrop, onCancel, onStep }: DragHandleProps) {
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: event => onDrag(event.translationY),
    onDeactivate: event => (event.canceled ? onCancel() : onDrop(event.translationY)),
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
