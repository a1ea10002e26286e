import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(fieldStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.segmentFace, isSelected && styles.segmentSelected]}>
              <AppText
                variant="controlStrong"
                color={isSelected ? 'onAccent' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
