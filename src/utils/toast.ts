import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

const OFFER_MS = 10_000;

export function popToast(text: string, tone: ToastTone = 'success'): void {
  Toast.show({type: tone, text1: text});
  AccessibilityInfo.announceForAccessibility(text);
}

/** A toast with a button, for a next step that takes no tap to decline. */
export function popOffer(
  text: string,
  action: string,
  onAccept: () => void,
): void {
  Toast.show({
    type: 'success',
    text1: text,
    text2: action,
    visibilityTime: OFFER_MS,
    onPress() {
      Toast.hide();
      onAccept();
    },
  });
  AccessibilityInfo.announceForAccessibility(text);
}
