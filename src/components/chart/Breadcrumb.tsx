import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { listAncestorIds, type PositionTree } from '../../domain/records/positionTree';
import { useStyles } from '../../hooks/common/useAppTheme';
import { chartScreenStyles } from '../../styles/chart/chartScreen.styles';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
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

/** The path from the whole chart down to the focused branch. Its first link stays visible while the rest scrolls. */
export function Breadcrumb({ tree, rootId, onSelect }: BreadcrumbProps): ReactElement {
  const styles = useStyles(chartScreenStyles);
  const scrollRef = useRef<ScrollView>(null);
  const ancestorIds = listAncestorIds(tree, rootId).slice(0, MAX_ANCESTOR_COUNT).reverse();

  function renderLink(id: string | null): ReactElement {
    const label = id === null ? 'Whole chart' : tree.positions.get(id)?.title;
    return (
      <Touchable key={id} aria-label={`Back to ${label}`} onPress={() => onSelect(id)} style={styles.breadcrumbItem}>
        <AppText
          variant="control"
          color="accent"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.shrinkingText}
        >
          {label}
        </AppText>
        <Icon name="chevron-right" size={16} color="onSurfaceMuted" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.strip, styles.breadcrumb]}>
      {renderLink(null)}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {ancestorIds.map(renderLink)}
        <View style={styles.breadcrumbItem}>
          <AppText
            variant="controlStrong"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.shrinkingText}
          >
            {tree.positions.get(rootId)?.title}
          </AppText>
        </View>
      </ScrollView>
    </View>
  );
}
