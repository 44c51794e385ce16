import { useCallback, useState } from 'react';

/** The open state of a sheet: `<Sheet isOpen={menu.isOpen} onClose={menu.close}>`. */
export function useDisclosure(): { isOpen: boolean; open(): void; close(): void } {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}
