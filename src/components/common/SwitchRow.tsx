import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../../hooks/common/useAppTheme';
import { rowStyles, SWITCH_TRAVEL } from '../../styles/common/rows.styles';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'detail' | 'icon' | 'tone' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles as a whole, so the touch target and the accessibility element are one. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(rowStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? SWITCH_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
          <Animated.View style={[styles.switchThumb, thumbStyle]} />
        </View>
      }
    />
  );
}
