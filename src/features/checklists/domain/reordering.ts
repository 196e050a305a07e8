export function moveElement<Element>(
  elements: readonly Element[],
  fromIndex: number,
  toIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the index that the row at `fromIndex` takes once dragged past the middle of its neighbors. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let index = fromIndex;
  for (;;) {
    const neighborHeight = rowHeights[index + direction];
    if (neighborHeight === undefined || remainingDistance <= neighborHeight / 2) {
      return index;
    }
    remainingDistance -= neighborHeight;
    index += direction;
  }
}

const EDGE_ZONE_HEIGHT = 48;
const MAX_SCROLL_STEP = 14;

interface DraggedRow {
  /** The row's top, from the top of the visible area. */
  top: number;
  height: number;
  /** The pointer's movement since the drag began. */
  translation: number;
}

/**
 * Returns the distance to scroll in one frame, which grows as the row nears the edge that it is dragged toward.
 * A row that merely starts at an edge does not scroll the list.
 */
export function calculateScrollStep(
  { top, height, translation }: DraggedRow,
  viewportHeight: number,
): number {
  const edgeDistance = translation < 0 ? top : viewportHeight - top - height;
  const intensity = Math.min(Math.max(1 - edgeDistance / EDGE_ZONE_HEIGHT, 0), 1);
  return Math.sign(translation) * intensity * MAX_SCROLL_STEP;
}
