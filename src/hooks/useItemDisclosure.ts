import { useState } from 'react';

import { useDisclosure } from './useDisclosure';

/** The state of a sheet about one item. `item` stays set while the sheet animates out. */
export function useItemDisclosure<Item>() {
  const { isOpen, open, close } = useDisclosure();
  const [item, setItem] = useState<Item | null>(null);

  function openItem(nextItem: Item) {
    setItem(nextItem);
    open();
  }

  return { item, isOpen, open: openItem, close };
}
