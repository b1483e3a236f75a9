import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const NOTICE_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 10_000;

export function showToast(message: string, actions: readonly ToastAction[] = []): void {
  Toast.show({
    type: 'success',
    text1: message,
    props: { actions },
    visibilityTime: actions.length > 0 ? ACTION_DURATION_MS : NOTICE_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, props: { actions: [] }, visibilityTime: ERROR_DURATION_MS });
}

export function hideToast(): void {
  Toast.hide();
}
