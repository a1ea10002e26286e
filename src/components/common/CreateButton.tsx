import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { buttonStyles } from '../../styles/common/buttons.styles';
import { AccentGradient } from './AccentGradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CreateButtonProps {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
}

/** The raised round plus button of the tab bar and the chart toolbar. */
export function CreateButton({ label, onPress }: CreateButtonProps): ReactElement {
  const styles = useStyles(buttonStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.createShadow}>
      <View style={styles.create}>
        <AccentGradient />
        <Icon name="plus" size={28} color="onAccent" />
      </View>
    </Touchable>
  );
}
