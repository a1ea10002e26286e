import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatHolderName } from '../../domain/records/positionText';
import { useStyles } from '../../hooks/common/useAppTheme';
import type { PendingHolder } from '../../hooks/positions/usePendingHolder';
import { positionSheetStyles } from '../../styles/positions/positionSheet.styles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Chip } from '../common/Chip';

interface HolderCardProps extends PendingHolder {
  onAssign: () => void;
  onUnassign: () => void;
}

export function HolderCard({ holder, detail, onAssign, onUnassign }: HolderCardProps): ReactElement {
  const styles = useStyles(positionSheetStyles);
  return (
    <View style={styles.holderCard}>
      <View style={styles.holder}>
        <Avatar person={holder} />
        <View style={styles.holderText}>
          <AppText variant="label" color={holder ? 'onSurface' : 'warning'} numberOfLines={3}>
            {formatHolderName(holder)}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted">
            {detail}
          </AppText>
        </View>
      </View>
      <View style={[styles.buttons, styles.holderButtons]}>
        <Chip
          label={holder ? 'Change' : 'Assign person'}
          accessibilityHint="Chooses who holds this position"
          onPress={onAssign}
        />
        {holder && <Chip label="Unassign" onPress={onUnassign} />}
      </View>
    </View>
  );
}
