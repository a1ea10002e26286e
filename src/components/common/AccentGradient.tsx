import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { buttonStyles } from '../../styles/common/buttons.styles';

export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent with the gradient of primary actions. */
export function AccentGradient(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(buttonStyles);
  return <LinearGradient colors={colors.accentGradient} {...DIAGONAL} style={styles.gradient} />;
}
