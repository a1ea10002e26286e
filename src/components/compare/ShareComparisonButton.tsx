import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useComparisonExport } from '../../hooks/compare/useComparisonExport';
import { compareStyles } from '../../styles/compare/compare.styles';
import { RoundButton } from '../common/RoundButton';

export function ShareComparisonButton({ comparison }: { comparison: Comparison }): ReactElement {
  const styles = useStyles(compareStyles);
  const { isSharing, sharePdf } = useComparisonExport(comparison);
  if (isSharing) return <ActivityIndicator aria-label="Creating PDF" size={22} style={styles.shareProgress} />;
  return <RoundButton icon="export-variant" label="Share as PDF" onPress={sharePdf} />;
}
