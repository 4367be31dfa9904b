import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../services/errors';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime =
    options.isError || options.action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS;
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}
