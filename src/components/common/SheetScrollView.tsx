import { createContext, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { sheetStyles } from '../../styles/common/sheet.styles';
import { GUTTER } from '../../styles/metrics';

type FieldRef = RefObject<View | null>;

/** A text field inside a sheet calls this function with its ref on focus, and with `null` on blur. */
export const SetFocusedFieldContext = createContext<((fieldRef: FieldRef | null) => void) | null>(null);

interface SheetScrollViewProps {
  bottomInset: number;
  children: ReactNode;
}

/** The body of a sheet. When the keyboard shortens it, it scrolls the focused field into view, which iOS does not do. */
export function SheetScrollView({ bottomInset, children }: SheetScrollViewProps): ReactElement {
  const styles = useStyles(sheetStyles);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [focusedFieldRef, setFocusedFieldRef] = useState<FieldRef | null>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + GUTTER - layout.height);
      if (scrollOffsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={contentRef} collapsable={false} style={[styles.scrollContent, { marginBottom: bottomInset }]}>
        <SetFocusedFieldContext value={setFocusedFieldRef}>{children}</SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}
