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
