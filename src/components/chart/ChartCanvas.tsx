import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getCullingWindow, selectVisibleNodes, showsDetail } from '../../domain/chart/culling';
import type { Size } from '../../domain/layout/geometry';
import { useChartCanvas } from '../../hooks/chart/useChartCanvas';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useSetting } from '../../hooks/common/useSetting';
import { chartCanvasStyles, LEFT_TO_RIGHT } from '../../styles/chart/chartCanvas.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { CardLayer, type ChartContent } from './CardLayer';
import { DragBanner } from './DragBanner';
import { VectorLayer } from './VectorLayer';

interface ChartCanvasProps extends ChartContent {
  /** Controls that float above the chart. They are hidden during a drag. */
  children?: ReactNode;
}

function MeasuredCanvas({ size, children, ...content }: ChartCanvasProps & { size: Size }): ReactElement {
  const styles = useStyles(chartCanvasStyles);
  const [highlightAllOpen] = useSetting('highlightOpen');
  const { layout, viewport, renderedTransform, gesture, drag, fitToScreen } = useChartCanvas(content, size);

  const cullingWindow = useMemo(() => getCullingWindow(renderedTransform, size), [renderedTransform, size]);
  const { cardNodes, shapeNodes } = useMemo(
    () => selectVisibleNodes(layout, cullingWindow, renderedTransform.scale),
    [layout, cullingWindow, renderedTransform],
  );

  const { transform } = viewport;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale, scaleY } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scaleX: scale }, { scaleY }] };
  });

  return (
    <>
      {/* The gestures belong to the untransformed view: a touch outside a parent's bounds does not reach its child. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View testID="chart-content" style={[styles.content, transformStyle]}>
            <VectorLayer
              layout={layout}
              shapeNodes={shapeNodes}
              cullingWindow={cullingWindow}
              zoom={renderedTransform}
              marks={content.marks}
              highlightAllOpen={highlightAllOpen}
            />
            <CardLayer content={content} nodes={cardNodes} drag={drag} highlightAllOpen={highlightAllOpen} />
          </Animated.View>
        </View>
      </GestureDetector>
      {drag.activeDrag && <DragBanner drag={drag.activeDrag} people={content.people} />}
      <View style={[styles.controls, drag.activeDrag && styles.hiddenControls]}>
        <View style={[styles.fitButton, { bottom: content.bottomInset }]}>
          <RoundButton icon="fit-to-screen-outline" label="Fit to screen" onPress={fitToScreen} />
        </View>
        {!showsDetail(renderedTransform.scale) && (
          <View style={[styles.overviewHint, { bottom: content.bottomInset }]}>
            <AppText variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              Tap anywhere to zoom in
            </AppText>
          </View>
        )}
        {children}
      </View>
    </>
  );
}

/** A chart with pan, zoom, collapse and optional drag-and-drop. It fills its parent. `tree` must not be empty. */
export function ChartCanvas(props: ChartCanvasProps): ReactElement {
  const styles = useStyles(chartCanvasStyles);
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can be measured as empty.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="chart-canvas" onLayout={handleLayout} style={[styles.canvas, LEFT_TO_RIGHT]}>
      {size && <MeasuredCanvas {...props} size={size} />}
    </View>
  );
}
