import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../config/colorTokens';
import { useStyles } from '../../hooks/common/useAppTheme';
import { buttonStyles } from '../../styles/common/buttons.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a filter. Without it, the chip is a small action button. */
  isSelected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Tells screen readers what the chip does, if `label` relies on the text beside it. */
  accessibilityHint?: string;
}

function getLabelColor(isSelected: boolean | undefined): ColorName {
  if (isSelected === undefined) return 'accent';
  return isSelected ? 'onAccent' : 'onSurfaceVariant';
}

export function Chip({ label, onPress, isSelected, icon, disabled, accessibilityHint }: ChipProps): ReactElement {
  const styles = useStyles(buttonStyles);
  const color = getLabelColor(isSelected);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.chipSelected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="control" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
