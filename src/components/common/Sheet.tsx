import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useDismissSheet, useUnsavedChangesFlag } from '../../hooks/common/useSheets';
import { useSwipeToDismiss } from '../../hooks/common/useSwipeToDismiss';
import { sheetStyles } from '../../styles/common/sheet.styles';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';

const MAX_HEIGHT_RATIO = 0.9;

interface SheetProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Stays below the title, such as a search field. */
  headerContent?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** Gives the sheet its maximum height and no scroll view, for a body that scrolls by itself. */
  isFullHeight?: boolean;
  /** Makes a dismissal ask for confirmation. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** The root element of a component that is passed to `openSheet`. */
export function Sheet(props: SheetProps): ReactElement {
  const { icon, title, subtitle, headerContent, footer, isFullHeight, hasUnsavedChanges = false, children } = props;
  const styles = useStyles(sheetStyles);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const bottomInset = useBottomInset();
  const dismissSheet = useDismissSheet();
  const swipe = useSwipeToDismiss(dismissSheet);
  useUnsavedChangesFlag(hasUnsavedChanges);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      style={[styles.sheet, isFullHeight ? { height: maxHeight } : { maxHeight }, swipe.style]}
    >
      <View style={styles.header}>
        <GestureDetector gesture={swipe.gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.headerBar}>
              <View style={styles.icon}>
                <AccentGradient />
                <Icon name={icon} color="onAccent" />
              </View>
              <View style={styles.fill}>
                <AppText role="heading" variant="title" numberOfLines={1}>
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText variant="caption" color="onSurfaceMuted" numberOfLines={1}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <RoundButton icon="close" label="Close" onPress={dismissSheet} />
            </View>
          </View>
        </GestureDetector>
        {!!headerContent && <View style={styles.headerContent}>{headerContent}</View>}
      </View>
      {isFullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
      {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottomInset }} />}
    </Animated.View>
  );
}
