import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useDismissSheet, useUnsavedChangesFlag } from '../../hooks/common/useSheets';
import { useSwipeToDismiss } from '../../hooks/common/useSwipeToDismiss';
import { sheetStyles } from '../../styles/common/sheet.styles';
import { Footer } from './Footer';
import { SheetScrollView } from './SheetScrollView';
import { SheetTitleBar, type SheetTitleBarProps } from './SheetTitleBar';

const MAX_HEIGHT_RATIO = 0.9;
const SHORT_WINDOW_MAX_HEIGHT_RATIO = 0.98;

interface SheetProps extends SheetTitleBarProps {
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
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard, a short window fits only the focused field and the footer.
  const showsTitleBar = !(isShortWindow && isKeyboardVisible);
  const maxHeight = useWindowDimensions().height * (isShortWindow ? SHORT_WINDOW_MAX_HEIGHT_RATIO : MAX_HEIGHT_RATIO);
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
            {showsTitleBar && <SheetTitleBar icon={icon} title={title} subtitle={subtitle} />}
          </View>
        </GestureDetector>
        {!!headerContent && <View style={styles.headerContent}>{headerContent}</View>}
      </View>
      {isFullHeight ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <SheetScrollView bottomInset={footer ? 0 : bottomInset}>{children}</SheetScrollView>
      )}
      {!!footer && <Footer>{footer}</Footer>}
    </Animated.View>
  );
}
