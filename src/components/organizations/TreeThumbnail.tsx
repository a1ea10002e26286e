import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildConnectorPath } from '../../domain/layout/connectorPath';
import { expandRect, formatViewBox } from '../../domain/layout/geometry';
import { computeThumbnailLayout } from '../../domain/layout/thumbnailLayout';
import { getCardRect } from '../../domain/layout/treeLayout';
import type { PositionTree } from '../../domain/records/positionTree';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { organizationsStyles } from '../../styles/organizations/organizations.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { Icon } from '../common/Icon';

const DRAWING_SIZE = 52;

export const TreeThumbnail = memo(function TreeThumbnail({
  tree,
  tone,
}: {
  tree: PositionTree;
  tone: Tone;
}): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(organizationsStyles);
  const { foreground, background } = TONE_COLORS[tone];
  const layout = computeThumbnailLayout(tree);
  // A narrow tree is padded to the drawing size, so that it is not enlarged.
  const viewBox = expandRect(layout.bounds, Math.max(0, DRAWING_SIZE - layout.bounds.width) / 2, 0);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors[background] }]}>
      {layout.nodes.length === 0 ? (
        <Icon name="sitemap-outline" size={28} color={foreground} />
      ) : (
        <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox={formatViewBox(viewBox)}>
          <Path d={buildConnectorPath(layout)} fill="none" stroke={colors[foreground]} strokeOpacity={0.5} />
          {layout.nodes.map((node) => (
            <Rect
              key={node.position.id}
              {...getCardRect(node, layout.metrics)}
              rx={2.5}
              fill={node.position.personId === null ? colors.warningOutline : colors[foreground]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
