import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { CARD_AVATAR_SIZE } from '../../config/chart';
import { getCardAppearance } from '../../domain/formatting/cardAppearance';
import { formatHolderName } from '../../domain/records/positionText';
import type { PositionStyle } from '../../domain/records/schemas';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { chartCardStyles } from '../../styles/chart/chartCard.styles';
import { AppText } from '../common/AppText';
import { Avatar, type AvatarPerson } from '../common/Avatar';
import { Icon } from '../common/Icon';

interface ChartCardProps {
  title: string;
  holder: AvatarPerson | undefined;
  positionStyle: PositionStyle;
  /** The global "highlight open" setting. */
  highlightAllOpen: boolean;
  reportCount?: number;
  isExpanded?: boolean;
}

/** The face of a card. Its size is fixed, so its text follows the chart's zoom and not the system font scale. */
export const ChartCard = memo(function ChartCard(props: ChartCardProps): ReactElement {
  const { title, holder, positionStyle, highlightAllOpen, reportCount = 0, isExpanded } = props;
  const { colors } = useAppTheme();
  const styles = useStyles(chartCardStyles);
  const appearance = getCardAppearance(
    { style: positionStyle, personId: holder?.id ?? null },
    highlightAllOpen,
    colors,
  );
  const boldStyle = appearance.isBold && styles.bold;
  const toggleColor = isExpanded ? 'onSurfaceVariant' : 'onAccent';
  return (
    <View
      style={[
        styles.card,
        appearance.isDashed && styles.dashedCard,
        { backgroundColor: appearance.fill, borderColor: appearance.border },
      ]}
      testID="card-face"
    >
      <View style={styles.avatar}>
        <Avatar person={holder} size={CARD_AVATAR_SIZE} />
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.title, boldStyle, { color: appearance.titleColor }]}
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
