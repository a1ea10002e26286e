import { AccessibilityInfo, Keyboard } from 'react-native';
import { Toast } from 'toastify-react-native';

const CONFIRMATION_DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 6000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  tone: 'accent' | 'warning' | 'danger';
  action?: ToastAction;
}

function presentToast({ message, tone, action }: ToastContent): void {
  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  const content: ToastContent = { message, tone, action: action && { ...action, onPress: handleActionPress } };
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    props: content,
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: tone === 'accent' && !action ? CONFIRMATION_DURATION_MS : EXTENDED_DURATION_MS,
  });
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast({ message, tone: 'accent', action });
}

export function showWarningToast(message: string, action?: ToastAction): void {
  presentToast({ message, tone: 'warning', action });
}

export function showErrorToast(message: string): void {
  presentToast({ message, tone: 'danger' });
}
