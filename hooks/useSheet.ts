import { useState } from 'react';

interface SheetControl {
  open: () => void;
  /** Spread onto the sheet. */
  props: { isOpen: boolean; onClose: () => void };
}

export function useSheet(): SheetControl {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
}
