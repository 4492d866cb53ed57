import { useMemo, useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds whether a sheet or a panel is open. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(() => ({ isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) }), [isOpen]);
}
