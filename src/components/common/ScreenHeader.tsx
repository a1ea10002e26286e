import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/common/useAppTheme';
import { screenStyles } from '../../styles/common/screen.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface ScreenHeaderProps {
  /** `tab` has a large title on the left. `stack` has a back button and a centered title. */
  variant?: 'tab' | 'stack';
  title: string;
  subtitle?: string | ReactElement;
  /** Round buttons at the end of the bar. */
  actions?: ReactNode;
  /** Content below the bar, such as a search field. */
  children?: ReactNode;
}

export function ScreenHeader({
  variant = 'stack',
  title,
  subtitle,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = variant === 'tab';
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
    style: !isTab && styles.centeredText,
  };
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.headerBar}>
        {!isTab && <RoundButton icon="arrow-left" label="Back" onPress={navigation.goBack} />}
        <View style={isTab ? styles.tabTitles : styles.stackTitles}>
          <AppText role="heading" variant={isTab ? 'display' : 'title'} {...textProps}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText variant={isTab ? 'detail' : 'caption'} color="onSurfaceMuted" {...textProps}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        <View style={styles.headerActions}>{actions}</View>
      </View>
      {!!children && <View style={styles.headerContent}>{children}</View>}
    </View>
  );
}
