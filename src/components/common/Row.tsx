import type { ReactElement, ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { rowStyles } from '../../styles/common/rows.styles';
import type { Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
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
  const { label, detail, value, icon, tone = 'accent', leading, trailing, hasChevron, maxLines, onPress } = props;
  const styles = useStyles(rowStyles);
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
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
        <AppText variant="detail" color="onSurfaceMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-label={props.accessibilityLabel ?? [label, detail, value].filter(Boolean).join(', ')}
      aria-checked={props.isChecked}
      aria-expanded={props.isExpanded}
      disabled={props.disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}
