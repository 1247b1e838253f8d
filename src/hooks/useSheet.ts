import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';

export interface SheetState {
  open: boolean;
  /** The user closed it: set `open` to false. */
  onClose: () => void;
}

/** The props that drive a sheet, and the function that opens it. */
export function useSheet(): [SheetState, () => void] {
  const [open, setOpen] = useState(false);
  const show = useCallback(() => setOpen(true), []);
  // A link or a tapped notification would otherwise open its screen under the sheet.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => setOpen(false)), [screen]);
  return [{open, onClose: () => setOpen(false)}, show];
}
