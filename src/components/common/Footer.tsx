import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useBottomInset } from '../../hooks/common/useBottomInset';
import { screenStyles } from '../../styles/common/screen.styles';

/** The pinned action area of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(screenStyles);
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}
