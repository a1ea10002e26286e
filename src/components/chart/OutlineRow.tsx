import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatHolderName } from '../../domain/records/positionText';
import type { Person, Position } from '../../domain/records/schemas';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useSetting } from '../../hooks/common/useSetting';
import { outlineStyles } from '../../styles/chart/outline.styles';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

const INDENT_PER_LEVEL = 18;
/** Deep levels stop indenting at this share of the window width, so that their text stays readable. */
const MAX_INDENT_RATIO = 0.24;

interface OutlineRowProps {
  position: Position;
  holder: Person | undefined;
  /** Tells screen readers what the indentation shows. */
  manager: Position | undefined;
  depth: number;
  reportCount: number;
  isMarked: boolean;
  onPress: (position: Position) => void;
  onAddSubordinate: (position: Position) => void;
  /** Absent in search results, which are a flat list. */
  onToggle?: (position: Position) => void;
}

export function OutlineRow(props: OutlineRowProps): ReactElement {
  const { position, holder, manager, depth, reportCount, isMarked, onPress, onAddSubordinate, onToggle } = props;
  const styles = useStyles(outlineStyles);
  const [highlightAllOpen] = useSetting('highlightOpen');
  const indent = Math.min(depth * INDENT_PER_LEVEL, useWindowDimensions().width * MAX_INDENT_RATIO);
  const isHighlighted = !holder && (highlightAllOpen || position.style.highlightOpen);
  const { title, collapsed } = position;
  const labelParts = [
    title,
    formatHolderName(holder),
    manager && `reports to ${manager.title}`,
    reportCount > 0 && formatCount(reportCount, 'direct report'),
  ];

  return (
    <View style={[styles.row, isHighlighted && styles.openRow, isMarked && styles.markedRow, { paddingLeft: indent }]}>
      {onToggle && reportCount > 0 ? (
        <Touchable
          aria-label={`${collapsed ? 'Expand' : 'Collapse'} ${title}`}
          onPress={() => onToggle(position)}
          style={styles.iconButton}
        >
          <Icon name={collapsed ? 'chevron-right' : 'chevron-down'} color="onSurfaceVariant" />
        </Touchable>
      ) : (
        <View style={onToggle ? styles.iconButton : styles.gutter} />
      )}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(position)}
        style={styles.summary}
      >
        <Avatar person={holder} size={34} />
        <View style={styles.fill}>
          <AppText variant="label" numberOfLines={3}>
            {title}
          </AppText>
          <AppText
            variant={holder ? 'detail' : 'controlStrong'}
            color={holder ? 'onSurfaceMuted' : 'warning'}
            numberOfLines={1}
          >
            {formatHolderName(holder)}
          </AppText>
        </View>
        {reportCount > 0 && <Tag label={formatNumber(reportCount)} tone="neutral" />}
      </Touchable>
      <Touchable
        aria-label={`Add subordinate to ${title}`}
        onPress={() => onAddSubordinate(position)}
        style={styles.iconButton}
      >
        <Icon name="plus" size={22} />
      </Touchable>
    </View>
  );
}
