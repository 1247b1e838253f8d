import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, MOTION_MS} from '../../constants/layout';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import type {SheetState} from '../../hooks/useSheet';
import {IconButton} from '../IconButton';
import {Typography} from '../Typography';

export interface SheetProps extends SheetState {
  title: string;
  message?: string;
}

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

/** As tall as its content, up to nearly the whole screen. */
export function Sheet({
  open,
  onClose,
  title,
  message,
  children,
}: SheetProps & {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef(false);
  const latest = useRef({open, onClose});
  useEffect(() => {
    latest.current = {open, onClose};
  });

  useAndroidBack(open, onClose);
  useEffect(() => {
    const sheet = modal.current;
    if (open) {
      Keyboard.dismiss();
      sheet?.present();
      presented.current = true;
      // Dismissing a modal that was swiped away keeps it from opening again.
      return () => void (presented.current && sheet?.dismiss());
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
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="gap-3 px-5"
            style={{paddingBottom: bottom + GUTTER}}>
            <View>
              <View className="flex-row items-start">
                <Typography
                  role="heading"
                  variant="heading"
                  className="flex-1 py-2">
                  {title}
                </Typography>
                <IconButton
                  icon={CloseCircle}
                  variant="plain"
                  label={t('actions.close')}
                  onPress={onClose}
                  className="-mr-2.5"
                />
              </View>
              {message ? <Typography tone="soft">{message}</Typography> : null}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
    </FrozenWhileClosed>
  );
}
