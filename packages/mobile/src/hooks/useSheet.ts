import { useCallback, useState } from 'react';

interface SheetState<Item> {
  /** Null until the sheet first opens. It outlasts closing, so the content stays while it slides away. */
  item: Item | null;
  openSheet: (item: Item) => void;
  sheetProps: { isOpen: boolean; onClose: () => void };
}

/** The state of one sheet. `Item` is its subject, where each row of a list can open it. */
export function useSheet<Item = void>(): SheetState<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setIsOpen(true);
  }, []);
  return {
    item,
    openSheet,
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
