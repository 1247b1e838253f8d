import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import type {ToastTone} from '../utils/toast';
import {ActionButton} from './ActionButton';
import {Icon, type Glyph} from './Icon';
import {Typography} from './Typography';

/** Under the header, so that Back stays within reach. */
const TOP_OFFSET = 76;

const toastWith =
  (icon: Glyph): ToastConfig[string] =>
  ({text1, text2, isVisible, onPress}) =>
    isVisible && (
      <View
        role="alert"
        className="max-w-[90%] gap-2 rounded-3xl bg-ink px-4 py-3">
        <View className="flex-row items-center gap-2">
          <Icon glyph={icon} tone="on-ink" bold />
          <Typography tone="on-ink" className="shrink">
            {text1}
          </Typography>
        </View>
        {text2 ? (
          <ActionButton
            compact
            variant="tonal"
            label={text2}
            onPress={onPress}
          />
        ) : null}
      </View>
    );

const config: Record<ToastTone, ToastConfig[string]> = {
  success: toastWith(TickCircle),
  error: toastWith(Danger),
  info: toastWith(InfoCircle),
};

export function Toasts(): ReactNode {
  const {top} = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + TOP_OFFSET} />;
}
