import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import type { ToastContent } from '../../hooks/common/toasts';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { feedbackStyles } from '../../styles/common/feedback.styles';
import { Banner } from './Banner';

/** Clears the tab bar's create button and the chart toolbar. */
const BOTTOM_OFFSET = 84;
const TOP_OFFSET = 8;

const ICONS = { accent: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' } as const;

function ToastMessage({ message, tone, action }: ToastContent): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(feedbackStyles);
  return (
    <View role="status" style={styles.toastArea}>
      <View style={[styles.toast, { borderColor: colors[tone] }]}>
        <Banner tone={tone} icon={ICONS[tone]} message={message} action={action} />
      </View>
    </View>
  );
}

const TOAST_RENDERERS = {
  default: ({ props }: { props?: ToastContent }) => props && <ToastMessage {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={TOAST_RENDERERS}
      useModal={false}
      showProgressBar={false}
      topOffset={insets.top + TOP_OFFSET}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}
