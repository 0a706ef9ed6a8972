import { useState } from 'react';

export function useSelection<Item extends { id: string }>() {
  const [selectedItems, setSelectedItems] = useState<Item[]>([]);

  function isSelected(item: Item): boolean {
    return selectedItems.some(({ id }) => id === item.id);
  }

  function toggleItem(item: Item) {
    setSelectedItems(isSelected(item) ? selectedItems.filter(({ id }) => id !== item.id) : [...selectedItems, item]);
  }

  return { selectedItems, selectedIds: selectedItems.map(({ id }) => id), isSelected, toggleItem };
}
