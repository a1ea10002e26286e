import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import type { Option } from './SegmentedControl';

interface OptionPickerProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Renders the row or field that shows the current value. */
  renderTrigger: (onPress: () => void) => ReactElement;
}

/**
 * The system picker behind an app-styled trigger. On iOS the trigger expands a wheel below it. On Android the picker
 * is a control that opens its own dialog, so it lies invisibly over the trigger.
 */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactElement {
  const styles = useStyles(fieldStyles);
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const hasWheel = Platform.OS === 'ios';

  const trigger = renderTrigger(() => {
    Keyboard.dismiss();
    setIsWheelVisible(!isWheelVisible);
  });
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={!hasWheel && styles.pickerOverlayControl}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <View>
      <View aria-hidden={!hasWheel}>{trigger}</View>
      {hasWheel ? isWheelVisible && picker : <View style={styles.pickerOverlay}>{picker}</View>}
    </View>
  );
}
