import {useState} from 'react';

export interface SheetState {
  open: boolean;
  /** The user closed it: set `open` to false. */
  onClose: () => void;
}

/** The props that drive a sheet, and the function that opens it. */
export function useSheet(): [SheetState, () => void] {
  const [open, setOpen] = useState(false);
  return [{open, onClose: () => setOpen(false)}, () => setOpen(true)];
}
