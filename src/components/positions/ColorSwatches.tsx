import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { parseHexColor, SWATCHES } from '../../domain/formatting/cardColors';
import { useStyles } from '../../hooks/common/useAppTheme';
import { positionSheetStyles } from '../../styles/positions/positionSheet.styles';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

interface SwatchProps {
  name: string;
  color?: string;
  isSelected: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Swatch({ name, color, isSelected, onPress, children }: SwatchProps): ReactElement {
  const styles = useStyles(positionSheetStyles);
  return (
    <Touchable role="radio" aria-label={name} aria-checked={isSelected} onPress={onPress} style={styles.swatchTarget}>
      <View style={[styles.swatchRing, isSelected && styles.selectedSwatchRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]}>{children}</View>
      </View>
    </Touchable>
  );
}

export function ColorSwatches({ color, onChange }: { color: string; onChange: (color: string) => void }): ReactElement {
  const styles = useStyles(positionSheetStyles);
  /** The text of the hex field, or `null` while that field is hidden. */
  const [hexText, setHexText] = useState<string | null>(null);
  const isCustom = hexText !== null || SWATCHES.every((swatch) => swatch.color !== color);

  function selectSwatch(swatchColor: string): void {
    setHexText(null);
    onChange(swatchColor);
  }

  function handleHexChange(text: string): void {
    setHexText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor !== null) onChange(parsedColor);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Colors" style={styles.swatches}>
        {SWATCHES.map((swatch) => (
          <Swatch
            key={swatch.name}
            {...swatch}
            isSelected={!isCustom && swatch.color === color}
            onPress={() => selectSwatch(swatch.color)}
          />
        ))}
        <Swatch name="Custom color" isSelected={isCustom} onPress={() => setHexText(color)}>
          <Icon name="pound" size={16} color="onSurfaceVariant" />
        </Swatch>
      </View>
      {hexText !== null && (
        <TextField
          label="Hex color"
          value={hexText}
          onChangeText={handleHexChange}
          error={parseHexColor(hexText) === null ? 'Enter six characters from 0–9 and A–F, such as 2B8A3E.' : undefined}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
