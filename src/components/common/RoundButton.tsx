import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { buttonStyles } from '../../styles/common/buttons.styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled }: RoundButtonProps): ReactElement {
  const styles = useStyles(buttonStyles);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.round}>
        <Icon name={icon} size={22} />
      </View>
    </Touchable>
  );
}
