import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { useDialogRequest } from '../../hooks/common/useDialogs';
import { SheetIdContext, useDismissSheet, useSheetStack } from '../../hooks/common/useSheets';
import { sheetStyles } from '../../styles/common/sheet.styles';

const OPEN_DURATION_MS = 250;
const CLOSE_DURATION_MS = 200;

interface SheetModalProps {
  isOpen: boolean;
  onHidden: () => void;
  children: ReactNode;
}

/** Uses no native modal (`coverScreen={false}`), so sheets can stack and iOS can present the share sheet over them. */
function SheetModal({ isOpen, onHidden, children }: SheetModalProps): ReactElement {
  const { isDark } = useAppTheme();
  const styles = useStyles(sheetStyles);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dismissSheet = useDismissSheet();
  // The backdrop ignores presses while the sheet opens, so the second tap of a double tap does not dismiss it.
  const [hasOpened, setHasOpened] = useState(false);
  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={hasOpened ? dismissSheet : undefined}
          style={styles.backdrop}
        />
      }
      backdropOpacity={isDark ? 0.65 : 0.4}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={OPEN_DURATION_MS}
      animationOutTiming={CLOSE_DURATION_MS}
      backdropTransitionInTiming={OPEN_DURATION_MS}
      backdropTransitionOutTiming={CLOSE_DURATION_MS}
      useNativeDriver
      onModalShow={() => setHasOpened(true)}
      onBackButtonPress={dismissSheet}
      onModalHide={onHidden}
      style={styles.modal}
    >
      <View
        style={[styles.sheetArea, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {children}
      </View>
    </Modal>
  );
}

/** Draws the open sheets over `children`, and hides all but the top layer from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(sheetStyles);
  const { sheets, removeSheet } = useSheetStack();
  const hasDialog = useDialogRequest() !== null;
  const topSheet = sheets.findLast((sheet) => sheet.isOpen);
  return (
    <View aria-hidden={hasDialog} collapsable={false} style={styles.fill}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {/* Always mounted: a KeyboardAvoidingView ignores a keyboard that was visible before it mounted. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={styles.layers}>
          {sheets.map((sheet) => (
            <View
              key={sheet.id}
              aria-hidden={sheet !== topSheet}
              style={[styles.layer, !sheet.isOpen && styles.closingLayer]}
            >
              <SheetIdContext value={sheet.id}>
                <SheetModal isOpen={sheet.isOpen} onHidden={() => removeSheet(sheet.id)}>
                  {sheet.content}
                </SheetModal>
              </SheetIdContext>
            </View>
          ))}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
