import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useDismissSheet } from '../../hooks/common/useSheets';
import { sheetStyles } from '../../styles/common/sheet.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

export interface SheetTitleBarProps {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function SheetTitleBar({ icon, title, subtitle }: SheetTitleBarProps): ReactElement {
  const styles = useStyles(sheetStyles);
  const dismissSheet = useDismissSheet();
  return (
    <View style={styles.titleBar}>
      <View style={styles.icon}>
        <AccentGradient />
        <Icon name={icon} color="onAccent" />
      </View>
      <View style={styles.fill}>
        <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onSurfaceMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <RoundButton icon="close" label="Close" onPress={dismissSheet} />
    </View>
  );
}
