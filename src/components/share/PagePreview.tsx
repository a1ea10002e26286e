import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStyles } from '../../hooks/common/useAppTheme';
import type { DocumentPreview } from '../../hooks/share/useDocumentPreview';
import { shareStyles } from '../../styles/share/share.styles';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { LoadingState } from '../common/LoadingState';
import { Touchable } from '../common/Touchable';
import { MessagePanel } from './MessagePanel';
import { PageSvg } from './PageSvg';

interface PagerButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function PagerButton({ icon, label, disabled, onPress }: PagerButtonProps): ReactElement {
  const styles = useStyles(shareStyles);
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.pagerButton}>
      <Icon name={icon} size={24} color="accent" />
    </Touchable>
  );
}

/** Shows the pages of a document one at a time. */
export function PagePreview({ document, isLoading }: DocumentPreview): ReactElement {
  const styles = useStyles(shareStyles);
  const [selectedPageIndex, setPageIndex] = useState(0);

  if (!document) {
    return isLoading ? (
      <View style={styles.panel}>
        <LoadingState message="Preparing pages…" />
      </View>
    ) : (
      <MessagePanel
        icon="alert-circle-outline"
        title="Couldn't prepare the pages"
        message="Change an option below to try again."
      />
    );
  }

  const { format, pages } = document;
  const lastPageIndex = pages.length - 1;
  const pageIndex = Math.min(selectedPageIndex, lastPageIndex);
  return (
    <View style={styles.panel}>
      <View
        accessible
        role="img"
        aria-label={`Preview of page ${pageIndex + 1}`}
        style={[styles.page, { aspectRatio: format.width / format.height }]}
      >
        <PageSvg page={pages[pageIndex] ?? []} size={format} />
        {isLoading && <ActivityIndicator size={32} style={styles.loadingOverlay} />}
      </View>
      <View style={styles.pager}>
        {pages.length > 1 && (
          <PagerButton
            icon="chevron-left"
            label="Previous page"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <AppText variant="detail" color="onSurfaceVariant" aria-live="polite" style={styles.pagerCaption}>
          {`Page ${pageIndex + 1} of ${pages.length} · ${format.pageSize} ${format.orientation}`}
        </AppText>
        {pages.length > 1 && (
          <PagerButton
            icon="chevron-right"
            label="Next page"
            disabled={pageIndex === lastPageIndex}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}
