import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChartCommands } from '../../hooks/chart/useChartScreen';
import type { EditHistoryControls } from '../../hooks/chart/useEditHistory';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { chartScreenStyles, TOOLBAR_MARGIN } from '../../styles/chart/chartScreen.styles';
import { AppText } from '../common/AppText';
import { CreateButton } from '../common/CreateButton';
import { Icon, type IconName } from '../common/Icon';
import { RoundButton } from '../common/RoundButton';
import { Touchable } from '../common/Touchable';
import { NewPositionSheet } from '../positions/NewPositionSheet';
import { ShareSheet } from '../share/ShareSheet';
import { FindSheet } from './FindSheet';
import { FormatSheet } from './FormatSheet';

interface ToolProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled: boolean;
  isBusy?: boolean;
}

function Tool({ icon, label, onPress, disabled, isBusy }: ToolProps): ReactElement {
  const styles = useStyles(chartScreenStyles);
  return (
    <Touchable aria-label={label} aria-busy={isBusy} disabled={disabled} onPress={onPress} style={styles.tool}>
      {isBusy ? <ActivityIndicator size={23} /> : <Icon name={icon} size={23} color="onSurfaceVariant" />}
      <AppText variant="control" color="onSurfaceVariant" maxFontSizeMultiplier={1.1} style={styles.toolLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChartToolbarProps {
  organizationId: string;
  rootId: string | null;
  isEmpty: boolean;
  isOutline: boolean;
  chart: ChartCommands;
  history: EditHistoryControls;
  onToggleOutline: () => void;
}

export function ChartToolbar(props: ChartToolbarProps): ReactElement {
  const { organizationId, rootId, isEmpty, isOutline, chart, history, onToggleOutline } = props;
  const styles = useStyles(chartScreenStyles);
  const insets = useSafeAreaInsets();
  const openSheet = useOpenSheet();
  return (
    <View style={[styles.toolbarArea, { bottom: insets.bottom + TOOLBAR_MARGIN }]}>
      <View style={styles.toolbarColumn}>
        {history.canRedo && (
          <View style={styles.redoButton}>
            <RoundButton icon="redo" label="Redo" onPress={history.redoEdit} />
          </View>
        )}
        <View style={styles.toolbarRow}>
          <View role="toolbar" style={styles.toolbar}>
            <Tool
              icon="undo"
              label="Undo"
              isBusy={history.isReverting}
              disabled={!history.canUndo}
              onPress={history.undoEdit}
            />
            <Tool
              icon="magnify"
              label="Find"
              disabled={isEmpty}
              onPress={() => openSheet(<FindSheet organizationId={organizationId} chart={chart} />)}
            />
            <Tool
              icon={isOutline ? 'sitemap-outline' : 'file-tree-outline'}
              label={isOutline ? 'Chart' : 'Outline'}
              disabled={isEmpty}
              onPress={onToggleOutline}
            />
            <Tool
              icon="palette-outline"
              label="Format"
              disabled={isEmpty}
              onPress={() => openSheet(<FormatSheet organizationId={organizationId} />)}
            />
            <Tool
              icon="export-variant"
              label="Share"
              disabled={isEmpty}
              onPress={() => openSheet(<ShareSheet organizationId={organizationId} rootId={rootId} />)}
            />
          </View>
          <CreateButton
            label="Add position"
            onPress={() =>
              openSheet(<NewPositionSheet organizationId={organizationId} parentId={rootId} chart={chart} />)
            }
          />
        </View>
      </View>
    </View>
  );
}
