import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildCardShapes } from '../../domain/chart/cardShapes';
import { buildConnectorPath } from '../../domain/layout/connectorPath';
import { formatViewBox, type Rect } from '../../domain/layout/geometry';
import type { LayoutNode, TreeLayout } from '../../domain/layout/treeLayout';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCanvasStyles } from '../../styles/chart/chartCanvas.styles';

const CONNECTOR_WIDTH = 1.5;
/** In screen points, so that lines stay visible when the chart is zoomed out. */
const MIN_CONNECTOR_SCREEN_WIDTH = 0.75;

interface VectorLayerProps {
  layout: TreeLayout;
  shapeNodes: readonly LayoutNode[];
  cullingWindow: Rect;
  /** The zoom for which `cullingWindow` was computed. */
  scale: number;
  highlightAllOpen: boolean;
}

/**
 * Draws the connectors, and the cards that are not mounted. Android rasterizes an `<Svg>` at its layout size and
 * crashes near 100 MB, so the size is that of the culling window on the screen, which is the same at every zoom.
 */
export const VectorLayer = memo(function VectorLayer(props: VectorLayerProps): ReactElement {
  const { layout, shapeNodes, cullingWindow, scale, highlightAllOpen } = props;
  const { colors } = useAppTheme();
  const styles = useStyles(chartCanvasStyles);
  const { x, y, width, height } = cullingWindow;
  return (
    <View
      aria-hidden
      style={[styles.vectorLayer, { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / scale }] }]}
    >
      <Svg testID="chart-vectors" width={width * scale} height={height * scale} viewBox={formatViewBox(cullingWindow)}>
        <Path
          d={buildConnectorPath(layout, cullingWindow)}
          fill="none"
          stroke={colors.connector}
          strokeWidth={Math.max(CONNECTOR_WIDTH, MIN_CONNECTOR_SCREEN_WIDTH / scale)}
        />
        {buildCardShapes(shapeNodes, layout.metrics, highlightAllOpen, colors).map(({ color, path }) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
