import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PositionTree } from '../../domain/records/positionTree';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { organizationsStyles } from '../../styles/organizations/organizations.styles';
import { TONE_COLORS, type Tone } from '../../styles/theme';
import { MiniatureTree } from '../chart/MiniatureTree';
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
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors[background] }]}>
      {tree.positions.size === 0 ? (
        <Icon name="sitemap-outline" size={28} color={foreground} />
      ) : (
        <MiniatureTree
          tree={tree}
          width={DRAWING_SIZE}
          height={DRAWING_SIZE}
          lineColor={`${colors[foreground]}80`}
          lineWidth={1}
          getCardColors={({ personId }) => ({ fill: personId === null ? colors.warningOutline : colors[foreground] })}
        />
      )}
    </View>
  );
});
