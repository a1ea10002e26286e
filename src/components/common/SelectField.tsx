import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A form field that opens a picker. */
export function SelectField({ label, value, onPress }: SelectFieldProps): ReactElement {
  const styles = useStyles(fieldStyles);
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={[styles.field, styles.select]}>
      <View style={styles.selectText}>
        <AppText variant="caption" color="onSurfaceMuted">
          {label}
        </AppText>
        <AppText numberOfLines={2}>{value}</AppText>
      </View>
      <Icon name="unfold-more-horizontal" color="onSurfaceMuted" />
    </Touchable>
  );
}
