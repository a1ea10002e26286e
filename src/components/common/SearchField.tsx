import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { fieldStyles } from '../../styles/common/fields.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
  autoCapitalize?: 'none' | 'words';
  /** A chip beside the field. */
  trailing?: ReactElement;
}

export function SearchField({
  label,
  query,
  onChange,
  autoFocus,
  autoCapitalize = 'none',
  trailing,
}: SearchFieldProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles(fieldStyles);
  return (
    <View style={styles.searchBar}>
      <View style={styles.search}>
        <Icon name="magnify" size={22} color="onSurfaceMuted" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={query}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize={autoCapitalize}
          autoCorrect={false}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          returnKeyType="search"
          style={[styles.input, styles.searchInput]}
        />
        {query !== '' && (
          <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clearButton}>
            <Icon name="close-circle" size={18} color="onSurfaceMuted" />
          </Touchable>
        )}
      </View>
      {trailing}
    </View>
  );
}
