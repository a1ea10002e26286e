import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildConnectorPath } from '../../domain/layout/connectorPath';
import { expandRect, formatViewBox, type Size } from '../../domain/layout/geometry';
import { computeThumbnailLayout } from '../../domain/layout/thumbnailLayout';
import { getCardRect } from '../../domain/layout/treeLayout';
import type { PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';

/** A narrower tree is padded to this width, in layout units, so that its cards are not enlarged. */
const MIN_VIEW_WIDTH = 52;

interface MiniatureTreeProps extends Size {
  tree: PositionTree;
  lineColor: string;
  lineWidth: number;
  getCardColors: (position: Position) => { fill: string; stroke?: string };
}

/** Draws the top of `tree` without text. */
export function MiniatureTree({
  tree,
  width,
  height,
  lineColor,
  lineWidth,
  getCardColors,
}: MiniatureTreeProps): ReactElement {
  const layout = computeThumbnailLayout(tree);
  const viewBox = expandRect(layout.bounds, Math.max(lineWidth, (MIN_VIEW_WIDTH - layout.bounds.width) / 2), lineWidth);
  return (
    <Svg aria-hidden width={width} height={height} viewBox={formatViewBox(viewBox)} strokeWidth={lineWidth}>
      <Path d={buildConnectorPath(layout)} fill="none" stroke={lineColor} />
      {layout.nodes.map((node) => (
        <Rect
          key={node.position.id}
          {...getCardRect(node, layout.metrics)}
          rx={2.5}
          {...getCardColors(node.position)}
        />
      ))}
    </Svg>
  );
}
