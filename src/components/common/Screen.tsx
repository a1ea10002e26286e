import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/common/useAppTheme';
import { screenStyles } from '../../styles/common/screen.styles';
import { GUTTER } from '../../styles/metrics';
import { Footer } from './Footer';

interface ScreenProps {
  header: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps `children` in a padded scroll view. Leave it off for content that scrolls by itself. */
  isScrollable?: boolean;
  /** False for a screen that must not resize when the keyboard of a sheet above it opens. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable, avoidsKeyboard = true, children }: ScreenProps): ReactElement {
  const styles = useStyles(screenStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = footer ? GUTTER : GUTTER + insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.screen}>
      {header}
      <View style={[styles.body, { marginLeft: insets.left, marginRight: insets.right }]}>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}
