import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../../constants/layout';
import {BottomBar} from '../BottomBar';
import {RefusedFields} from '../form/FieldFrame';
import {IconButton} from '../IconButton';
import {Typography} from '../Typography';
import {SheetLayer} from './SheetLayer';

export interface SheetHeading {
  title: string;
  message?: string;
  onClose: () => void;
}

interface Props extends SheetHeading {
  /** Pinned at the bottom, above the keyboard, while the rest scrolls. */
  actions?: ReactNode;
  children: ReactNode;
}

const GAP = 14;
/** The space kept under an input for its error message. */
const ERROR_ROOM = 32;

export function SheetBody({
  title,
  message,
  onClose,
  actions,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const sheetHeight = useRef(0);
  const [refused] = useState(() => new Set<View>());
  // A sheet takes its height from its scroll view, so that leaves a space for the bar.
  const [barHeight, setBarHeight] = useState(0);
  const paddingBottom = actions ? barHeight + GAP : bottom + GUTTER;

  // The bar or the keyboard could hide the field in use, or a refused one.
  function revealField(): void {
    const input =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    const field = input || [...refused][0];
    const clearance = paddingBottom + (input ? ERROR_ROOM : 0);
    if (field && content.current) {
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const hidden = top + height + clearance - sheetHeight.current;
        const y = Math.max(0, Math.min(hidden, top));
        scroller.current?.scrollTo({y, animated: false});
      });
    }
  }

  // On iOS the sheet has shrunk before the keyboard counts as visible.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealField);
    return () => listener.remove();
  });

  return (
    <SheetLayer
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="shrink grow"
      onLayout={({nativeEvent}) => {
        sheetHeight.current = nativeEvent.layout.height;
        revealField();
      }}>
      <BottomSheetScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealField}>
        <View
          ref={content}
          collapsable={false}
          className="gap-3 px-5"
          style={{paddingBottom}}>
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
          <RefusedFields value={refused}>{children}</RefusedFields>
        </View>
      </BottomSheetScrollView>
      {actions && (
        <View
          className="absolute inset-x-0 bottom-0"
          onLayout={({nativeEvent}) => setBarHeight(nativeEvent.layout.height)}>
          <BottomBar>{actions}</BottomBar>
        </View>
      )}
    </SheetLayer>
  );
}
