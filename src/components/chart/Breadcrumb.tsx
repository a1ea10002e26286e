import { Fragment, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { listAncestorIds, type PositionTree } from '../../domain/records/positionTree';
import { useStyles } from '../../hooks/common/useAppTheme';
import { chartScreenStyles } from '../../styles/chart/chartScreen.styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A very deep branch lists only its nearest managers. */
const MAX_ANCESTOR_COUNT = 12;

interface BreadcrumbProps {
  tree: PositionTree;
  rootId: string;
  onSelect: (rootId: string | null) => void;
}

/** The path from the whole chart down to the focused branch. */
export function Breadcrumb({ tree, rootId, onSelect }: BreadcrumbProps): ReactElement {
  const styles = useStyles(chartScreenStyles);
  const ancestorIds = listAncestorIds(tree, rootId).slice(0, MAX_ANCESTOR_COUNT).reverse();
  const getLabel = (id: string | null): string => (id === null ? 'Whole chart' : (tree.positions.get(id)?.title ?? ''));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.breadcrumb}
    >
      {[null, ...ancestorIds].map((id) => (
        <Fragment key={id}>
          <Touchable aria-label={`Back to ${getLabel(id)}`} onPress={() => onSelect(id)} style={styles.breadcrumbItem}>
            <AppText variant="control" color="accent" numberOfLines={1} style={styles.shrinkingText}>
              {getLabel(id)}
            </AppText>
          </Touchable>
          <Icon name="chevron-right" size={16} color="onSurfaceMuted" />
        </Fragment>
      ))}
      <View style={styles.breadcrumbItem}>
        <AppText variant="controlStrong" numberOfLines={1} style={styles.shrinkingText}>
          {getLabel(rootId)}
        </AppText>
      </View>
    </ScrollView>
  );
}
