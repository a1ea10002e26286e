import type { ReactElement, ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { rowStyles } from '../../styles/common/rows.styles';
import type { Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { getExpansionAction } from './expansionAction';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tag, type TagProps } from './Tag';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  tag?: TagProps;
  icon?: IconName;
  /** Colors the icon tile. `danger` also colors the label. */
  tone?: Tone;
  /** Takes the place of the icon tile, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen or sheet. */
  hasChevron?: boolean;
  /** Truncates `label` and `detail` after this many lines each. */
  maxLines?: number;
  onPress?: () => void;
  disabled?: boolean;
  role?: Role;
  isChecked?: boolean;
  isExpanded?: boolean;
  /** Replaces the default, which joins `label`, `detail` and `value`. */
  accessibilityLabel?: string;
}

export function Row(props: RowProps): ReactElement {
  const { label, detail, value, tag, icon, tone = 'accent', leading, trailing, hasChevron, maxLines, onPress } = props;
  const styles = useStyles(rowStyles);
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <AppText variant="label" color={tone === 'danger' ? 'danger' : 'onSurface'} numberOfLines={maxLines}>
            {label}
          </AppText>
          {!!detail && (
            <AppText variant="detail" color="onSurfaceMuted" numberOfLines={maxLines}>
              {detail}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText
            variant="detail"
            color="onSurfaceMuted"
            numberOfLines={1}
            style={isLargeText ? styles.stackedText : styles.value}
          >
            {value}
          </AppText>
        )}
        {tag && <Tag {...tag} />}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const expansionProps = props.isExpanded !== undefined && {
    'aria-expanded': props.isExpanded,
    accessibilityActions: [getExpansionAction(props.isExpanded)],
    onAccessibilityAction: () => onPress(),
  };
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-label={props.accessibilityLabel ?? [label, detail, value].filter(Boolean).join(', ')}
      aria-checked={props.isChecked}
      {...expansionProps}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
