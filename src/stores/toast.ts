import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { isHandOverActive } from './hand-over-store';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const NOTICE_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 10_000;

function showToDetailer(params: ToastShowParams): void {
  if (!isHandOverActive()) Toast.show(params);
}

export function showToast(message: string, actions: readonly ToastAction[] = []): void {
  showToDetailer({
    type: 'success',
    text1: message,
    props: { actions },
    visibilityTime: actions.length > 0 ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  showToDetailer({
    type: 'error',
    text1: message,
    props: { actions: [] },
    visibilityTime: ERROR_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
