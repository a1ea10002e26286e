import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listLegendEntries } from '../../domain/formatting/departmentLegend';
import { useCompactLayout } from '../../hooks/chart/useCompactLayout';
import { useFormatPresets } from '../../hooks/chart/useFormatPresets';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import { formatSheetStyles } from '../../styles/chart/formatSheet.styles';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { HighlightOpenRow } from '../settings/HighlightOpenRow';
import { LegendItem } from './DepartmentLegend';
import { PresetTile } from './PresetTile';

export function FormatSheet({ organizationId }: { organizationId: string }): ReactElement {
  const styles = useStyles(formatSheetStyles);
  const { organization, tree } = useOrganizationData(organizationId);
  const { presets, isApplying, selectPreset } = useFormatPresets(organizationId, tree);
  const [isCompact, setIsCompact] = useCompactLayout(organizationId);
  const legendEntries = listLegendEntries(tree);
  useCloseSheetWhen(!organization);

  return (
    <Sheet icon="palette-outline" title="Format" subtitle={isApplying ? 'Applying…' : 'A preset restyles every card'}>
      <View role="radiogroup" aria-label="Presets" style={styles.presets}>
        {presets.map((preset) => (
          <PresetTile key={preset.name} tree={tree} preset={preset} onPress={() => selectPreset(preset.name)} />
        ))}
      </View>
      {legendEntries.length > 0 && (
        <View style={styles.legend}>
          {legendEntries.map((entry) => (
            <LegendItem key={entry.fill} {...entry} />
          ))}
        </View>
      )}
      <RowGroup>
        <SwitchRow
          icon="view-agenda-outline"
          label="Compact layout"
          detail="Stacks teams in columns"
          isOn={isCompact}
          onChange={setIsCompact}
        />
        <HighlightOpenRow detail="In every chart" />
      </RowGroup>
    </Sheet>
  );
}
