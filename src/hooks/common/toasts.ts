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
  isError: boolean;
  action?: ToastAction;
}

function presentToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    props: content,
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: content.isError || content.action ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
}

export function showToast(message: string, action?: ToastAction): void {
  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  presentToast({ message, isError: false, action: action && { label: action.label, onPress: handleActionPress } });
}

export function showErrorToast(message: string): void {
  presentToast({ message, isError: true });
}
