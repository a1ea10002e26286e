import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStyles } from '../../hooks/common/useAppTheme';
import { emptyStateStyles } from '../../styles/common/emptyState.styles';
import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }): ReactElement {
  const styles = useStyles(emptyStateStyles);
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size={32} />
      <AppText color="onSurfaceMuted" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
