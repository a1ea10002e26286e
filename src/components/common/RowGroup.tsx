import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '../../hooks/common/useAppTheme';
import { rowStyles } from '../../styles/common/rows.styles';
import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles(rowStyles);
  return (
    <AppText role="heading" variant="heading" color="onSurfaceMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

interface RowGroupProps {
  heading?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with an inset divider between each pair of direct children. */
export function RowGroup({ heading, footnote, children }: RowGroupProps): ReactElement {
  const styles = useStyles(rowStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {heading !== undefined && <SectionHeading title={heading} />}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" color="onSurfaceMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `RowGroup` card, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles(rowStyles);
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}
