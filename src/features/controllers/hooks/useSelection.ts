import { useState } from 'react';

export interface Selection<Item> {
  /** Only items that are still listed, so an action never reaches one that a filter hides. */
  selectedItems: Item[];
  isAllSelected: boolean;
  isSelected: (item: Item) => boolean;
  toggleItem: (item: Item) => void;
  selectAll: (isSelected: boolean) => void;
}

export function useSelection<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Selection<Item> {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const isSelected = (item: Item) => keys.has(getKey(item));
  const selectedItems = items.filter(isSelected);
  return {
    selectedItems,
    isAllSelected: items.length > 0 && selectedItems.length === items.length,
    isSelected,
    toggleItem: item =>
      setKeys(
        new Set(
          isSelected(item)
            ? [...keys].filter(key => key !== getKey(item))
            : [...keys, getKey(item)],
        ),
      ),
    selectAll: isAllSelected => setKeys(new Set(isAllSelected ? items.map(getKey) : [])),
  };
}
