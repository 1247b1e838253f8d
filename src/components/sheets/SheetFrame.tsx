import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_MS} from '../../constants/layout';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import type {SheetState} from '../../hooks/useSheet';
import {shieldTap} from '../../store/tapShield';
import {SheetId, useSheetId} from './SheetLayer';

const TOP_GAP = 48;
const MOTION = {duration: MOTION_MS};

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
    accessibilityHint=""
  />
);

const Background = ({style}: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} className="rounded-t-3xl bg-card" />
);

const Handle = (): ReactNode => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-16 rounded-full bg-outline" />
  </View>
);

// A modal that renders just as it finishes closing is put back off screen for
// good, where a screen reader still finds it.
const FrozenWhileClosed = memo(
  ({children}: {open: boolean; children: ReactNode}): ReactNode => children,
  (_, {open}) => !open,
);

/** Slides in a `SheetBody`. What it holds starts afresh at each opening. */
export function SheetFrame({
  open,
  onClose,
  children,
}: SheetState & {children: ReactNode}): ReactNode {
  const {top} = useSafeAreaInsets();
  const id = useSheetId(open);
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);
  const latest = useRef({open, onClose});
  useEffect(() => {
    latest.current = {open, onClose};
  });

  useAndroidBack(open, onClose);
  useEffect(() => {
    const sheet = modal.current;
    // Dismissing a modal that was swiped away keeps it from opening again.
    const dismiss = (): void => void (presented.current && sheet?.dismiss());
    if (open) {
      Keyboard.dismiss();
      shieldTap();
      sheet?.present();
      presented.current = true;
      return dismiss;
    }
    if (presented.current) {
      // A modal ignores a dismissal that comes before it has been laid out.
      const again = setTimeout(dismiss, 2 * MOTION_MS);
      return () => clearTimeout(again);
    }
  }, [open]);

  function followDismissal(): void {
    presented.current = false;
    if (latest.current.open) {
      latest.current.onClose();
    }
  }

  return (
    <FrozenWhileClosed open={open}>
      <BottomSheetModal
        ref={modal}
        onDismiss={followDismissal}
        stackBehavior="push"
        topInset={top + TOP_GAP}
        keyboardBlurBehavior="restore"
        animationConfigs={MOTION}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}>
        <SheetId value={id}>{children}</SheetId>
      </BottomSheetModal>
    </FrozenWhileClosed>
  );
}
