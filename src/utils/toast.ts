import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error' | 'info';

export function popToast(text: string, tone: ToastTone = 'success'): void {
  Toast.show({type: tone, text1: text});
  AccessibilityInfo.announceForAccessibility(text);
}
