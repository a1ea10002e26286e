import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../../config/colorTokens';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { buttonStyles } from '../../styles/common/buttons.styles';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, { label: ColorName; icon: ColorName }> = {
  primary: { label: 'onAccent', icon: 'onAccent' },
  secondary: { label: 'onSurface', icon: 'accent' },
  danger: { label: 'danger', icon: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** The button's relative width inside a `ButtonRow`. */
  flex?: number;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled, isBusy, flex } = props;
  const { colors } = useAppTheme();
  const styles = useStyles(buttonStyles);
  const contentColors = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], { flex }]}
    >
      {variant === 'primary' && <AccentGradient />}
      {isBusy && <ActivityIndicator size={18} color={colors[contentColors.icon]} />}
      {!isBusy && icon && <Icon name={icon} color={contentColors.icon} />}
      <AppText variant="subtitle" color={contentColors.label} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, at the height of the tallest. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(buttonStyles);
  return <View style={styles.buttonRow}>{children}</View>;
}
