import { useCallback, useState } from 'react';

/** The state of a sheet about one item. `item` outlives `close`, so that the sheet keeps its content while it closes. */
export function useSheet<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  const open = useCallback((newItem: Item) => {
    setItem(newItem);
    setIsOpen(true);
  }, []);

  return { item, isOpen, open, close: () => setIsOpen(false) };
}

export type SheetState<Item> = ReturnType<typeof useSheet<Item>>;
