import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { CARD_AVATAR_SIZE } from '../../config/chart';
import { getCardAppearance } from '../../domain/formatting/cardAppearance';
import { formatHolderName } from '../../domain/records/positionText';
import type { PositionStyle } from '../../domain/records/schemas';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCardStyles } from '../../styles/chart/chartCard.styles';
import { TONE_COLORS } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar, type AvatarPerson } from '../common/Avatar';
import { Icon } from '../common/Icon';
import type { TagProps } from '../common/Tag';

/** Two lines at the regular font size hold about this many characters. A longer title uses a smaller size. */
const MAX_REGULAR_TITLE_LENGTH = 30;

interface ChartCardProps {
  title: string;
  holder: AvatarPerson | undefined;
  positionStyle: PositionStyle;
  /** The global "highlight open" setting. */
  highlightAllOpen: boolean;
  reportCount?: number;
  isExpanded?: boolean;
  /** A label beside the avatar. The card's border takes its color. */
  mark?: TagProps;
}

/** The face of a card. Its size is fixed, so its text follows the chart's zoom and not the system font scale. */
export const ChartCard = memo(function ChartCard(props: ChartCardProps): ReactElement {
  const { title, holder, positionStyle, highlightAllOpen, reportCount = 0, isExpanded, mark } = props;
  const { colors } = useAppTheme();
  const styles = useStyles(chartCardStyles);
  const appearance = getCardAppearance(
    { style: positionStyle, personId: holder?.id ?? null },
    highlightAllOpen,
    colors,
  );
  const isLongTitle = title.length > MAX_REGULAR_TITLE_LENGTH;
  const boldStyle = appearance.isBold && styles.bold;
  const toggleColor = isExpanded ? 'onSurfaceVariant' : 'onAccent';
  const markColor = mark && colors[TONE_COLORS[mark.tone].foreground];
  return (
    <View
      style={[
        styles.card,
        appearance.isDashed && styles.dashedCard,
        { backgroundColor: appearance.fill, borderColor: appearance.border },
        mark && [styles.markedCard, { borderColor: markColor }],
      ]}
      testID="card-face"
    >
      <View style={styles.avatar}>
        <Avatar person={holder} size={CARD_AVATAR_SIZE} />
        {mark && (
          <View style={[styles.mark, { backgroundColor: markColor }]}>
            {mark.icon && <Icon name={mark.icon} size={14} color="surface" />}
            <AppText variant="tag" color="surface" allowFontScaling={false} numberOfLines={1}>
              {mark.label}
            </AppText>
          </View>
        )}
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[styles.title, isLongTitle && styles.longTitle, boldStyle, { color: appearance.titleColor }]}
      >
        {title}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.holder, !holder && styles.openHolder, boldStyle, { color: appearance.holderColor }]}
      >
        {formatHolderName(holder)}
      </Text>
      {reportCount > 0 && (
        <View style={[styles.toggle, !isExpanded && styles.collapsedToggle]}>
          <AppText variant="controlStrong" color={toggleColor} allowFontScaling={false}>
            {reportCount}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color={toggleColor} />
        </View>
      )}
    </View>
  );
});
