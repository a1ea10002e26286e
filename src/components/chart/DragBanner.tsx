import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../config/colorTokens';
import { EDIT_ERROR_MESSAGES } from '../../domain/editing/editErrorMessages';
import { formatPersonName } from '../../domain/records/personName';
import { getHolder, type PeopleById } from '../../domain/records/resolveDataset';
import type { ActiveDrag } from '../../hooks/chart/useCardDrag';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCanvasStyles } from '../../styles/chart/chartCanvas.styles';
import { TOOLBAR_MARGIN } from '../../styles/chart/chartScreen.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

function describeDrag({ node, subtreeIds, target }: ActiveDrag): { icon: IconName; color: ColorName; message: string } {
  if (!target)
    return {
      icon: 'gesture-tap-hold',
      color: 'onSurfaceMuted',
      message: 'Drop on the new manager, or on empty space to cancel',
    };
  if (subtreeIds.has(target.id))
    return { icon: 'cancel', color: 'danger', message: EDIT_ERROR_MESSAGES.parentIsDescendant };
  if (target.id === node.position.parentId)
    return { icon: 'check', color: 'onSurfaceMuted', message: `Already reports to ${target.title}` };
  return {
    icon: 'arrow-right-bottom',
    color: 'accent',
    message: `Move ${formatCount(subtreeIds.size, 'position')} under ${target.title}`,
  };
}

/** Says what a drop at the finger's current location would do. It names the holder, because titles can repeat. */
export function DragBanner({ drag, people }: { drag: ActiveDrag; people: PeopleById }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(chartCanvasStyles);
  const insets = useSafeAreaInsets();
  const { icon, color, message } = describeDrag(drag);
  const targetHolder = drag.target && !drag.subtreeIds.has(drag.target.id) && getHolder(people, drag.target);
  return (
    <View style={[styles.dragBannerArea, { bottom: insets.bottom + TOOLBAR_MARGIN }]}>
      <View style={[styles.dragBanner, { borderColor: colors[color] }]}>
        <Icon name={icon} color={color} />
        <View style={styles.dragMessage}>
          <AppText variant="label" numberOfLines={3} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {message}
          </AppText>
          {targetHolder && (
            <AppText
              variant="detail"
              color="onSurfaceMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {formatPersonName(targetHolder)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}
