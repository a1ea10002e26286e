import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { showsDetail } from '../../domain/chart/culling';
import { buildOverviewConnectorPath, buildShapePaths, getShapeColor } from '../../domain/chart/overviewPaths';
import type { Zoom } from '../../domain/chart/viewport';
import { buildConnectorPath } from '../../domain/layout/connectorPath';
import type { Rect } from '../../domain/layout/geometry';
import type { LayoutNode, TreeLayout } from '../../domain/layout/treeLayout';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCanvasStyles } from '../../styles/chart/chartCanvas.styles';
import { TONE_COLORS } from '../../styles/theme';
import type { TagProps } from '../common/Tag';

const CONNECTOR_WIDTH = 1.5;
const OVERVIEW_CONNECTOR_WIDTH = 0.75;

interface VectorLayerProps {
  layout: TreeLayout;
  shapeNodes: readonly LayoutNode[];
  cullingWindow: Rect;
  /** The zoom for which `cullingWindow` was computed. */
  zoom: Zoom;
  highlightAllOpen: boolean;
  /** If given, only the marked cards are colored. */
  marks: ReadonlyMap<string, TagProps> | undefined;
}

/**
 * Draws the connectors, and the cards that are not mounted. Android rasterizes an `<Svg>` at its layout size and
 * crashes near 100 MB, so the size is that of the culling window on the screen, which is the same at every zoom.
 */
export const VectorLayer = memo(function VectorLayer(props: VectorLayerProps): ReactElement {
  const { layout, shapeNodes, cullingWindow: area, highlightAllOpen, marks } = props;
  const { scale, scaleY } = props.zoom;
  const { colors } = useAppTheme();
  const styles = useStyles(chartCanvasStyles);
  const projection = { area, scale, scaleY };
  const shapePaths = buildShapePaths(shapeNodes, layout.metrics, projection, (position) => {
    if (!marks) return getShapeColor(position, highlightAllOpen, colors);
    const mark = marks.get(position.id);
    return mark ? colors[TONE_COLORS[mark.tone].foreground] : colors.connector;
  });
  const placement = [{ translateX: area.x }, { translateY: area.y }, { scaleX: 1 / scale }, { scaleY: 1 / scaleY }];

  return (
    <View aria-hidden style={[styles.vectorLayer, { transform: placement }]}>
      <Svg
        testID="chart-vectors"
        width={Math.round(area.width * scale)}
        height={Math.round(area.height * scaleY)}
        fill="none"
      >
        {showsDetail(scale) ? (
          <Path
            key="detail"
            d={buildConnectorPath(layout, area)}
            transform={`scale(${scale}) translate(${-area.x} ${-area.y})`}
            stroke={colors.connector}
            strokeWidth={CONNECTOR_WIDTH}
          />
        ) : (
          <Path
            key="overview"
            d={buildOverviewConnectorPath(layout, projection)}
            stroke={colors.connector}
            strokeWidth={OVERVIEW_CONNECTOR_WIDTH}
          />
        )}
        {Array.from(shapePaths, ([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
