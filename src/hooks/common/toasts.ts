import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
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

let latestAction: ToastAction | undefined;

export function hideToast(): void {
  Toast.hide();
}

/** Hides the toast that offers `action`, unless another toast has replaced it. */
export function hideToastWithAction(action: ToastAction): void {
  if (action === latestAction) hideToast();
}

/** Resolves with false under VoiceOver, which treats the toast as one element and cannot focus the action inside it. */
export async function isToastActionReachable(): Promise<boolean> {
  return Platform.OS !== 'ios' || !(await AccessibilityInfo.isScreenReaderEnabled());
}

function presentToast({ message, tone, action }: ToastContent): void {
  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  const content: ToastContent = { message, tone, action: action && { ...action, onPress: handleActionPress } };
  latestAction = action;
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
