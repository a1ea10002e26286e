import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCardAppearance } from '../../domain/formatting/cardAppearance';
import type { PresetName } from '../../domain/formatting/presets';
import { listAncestorIds, type PositionTree } from '../../domain/records/positionTree';
import type { Position } from '../../domain/records/schemas';
import type { PresetOption } from '../../hooks/chart/useFormatPresets';
import { useAppTheme, useStyles } from '../../hooks/common/useAppTheme';
import { useSetting } from '../../hooks/common/useSetting';
import { formatSheetStyles } from '../../styles/chart/formatSheet.styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MiniatureTree } from './MiniatureTree';

const PRESET_LABELS: Record<PresetName, string> = {
  plain: 'Plain',
  level: 'By level',
  department: 'By department',
  monochrome: 'Black and white',
};

interface PresetTileProps {
  tree: PositionTree;
  preset: PresetOption;
  onPress: () => void;
}

/** Previews `preset` on the top of the real tree. */
export function PresetTile({ tree, preset, onPress }: PresetTileProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles(formatSheetStyles);
  const [highlightAllOpen] = useSetting('highlightOpen');
  const label = PRESET_LABELS[preset.name];

  function getCardColors(position: Position): { fill: string; stroke: string } {
    const style = preset.getStyle({ position, depth: listAncestorIds(tree, position.id).length });
    const { fill, border } = getCardAppearance({ ...position, style }, highlightAllOpen, colors);
    return { fill, stroke: border === colors.outline ? colors.connector : border };
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={preset.isApplied}
      onPress={onPress}
      style={[styles.preset, preset.isApplied && styles.appliedPreset]}
    >
      <View style={styles.preview}>
        <MiniatureTree
          tree={tree}
          width={108}
          height={72}
          lineColor={colors.connector}
          lineWidth={0.6}
          getCardColors={getCardColors}
        />
      </View>
      <View style={styles.presetLabel}>
        {preset.isApplied && <Icon name="check-circle" size={16} />}
        <AppText variant="controlStrong" color={preset.isApplied ? 'accent' : 'onSurface'} style={styles.presetName}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
