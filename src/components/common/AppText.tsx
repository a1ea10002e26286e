import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../config/colorTokens';
import { useAppTheme } from '../../hooks/common/useAppTheme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'onSurface', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: 'left' }, style]}
    />
  );
}
