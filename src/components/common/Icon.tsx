import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../config/colorTokens';
import { useAppTheme } from '../../hooks/common/useAppTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'accent' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
