import {
  createContext,
  useContext,
  useEffect,
  useId,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {create} from 'zustand';

/** The front one is last. */
const useOpenSheets = create<{ids: string[]}>(() => ({ids: []}));

/** The sheet that contains a component, if any. */
export const SheetId = createContext<string | undefined>(undefined);

/** Names a sheet, and counts it among the open ones while it is open. */
export function useSheetId(open: boolean): string {
  const id = useId();
  useEffect(() => {
    if (open) {
      useOpenSheets.setState(({ids}) => ({ids: [...ids, id]}));
      return () =>
        useOpenSheets.setState(({ids}) => ({
          ids: ids.filter(other => other !== id),
        }));
    }
  }, [open, id]);
  return id;
}

/**
 * Hides the screens, or a sheet, from a phone's screen reader while a sheet
 * covers it. `aria-modal` hides only siblings on iOS, and nothing on Android.
 */
export function SheetLayer(props: ViewProps): ReactNode {
  const id = useContext(SheetId);
  const covered = useOpenSheets(({ids}) => ids.at(-1) !== id);
  return (
    <View
      // Otherwise hiding it would create a native view and move all its children
      // into that.
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
