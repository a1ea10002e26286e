import { useMemo } from 'react';
import {
  applyPreset,
  createStyleSelector,
  findAppliedPreset,
  PRESET_NAMES,
  type PresetName,
  type StyleSelector,
} from '../../domain/formatting/presets';
import type { PositionTree } from '../../domain/records/positionTree';
import { useBusyTask } from '../common/useBusyTask';
import { useEdits } from '../common/useEdits';

export interface PresetOption {
  name: PresetName;
  getStyle: StyleSelector;
  isApplied: boolean;
}

interface FormatPresets {
  presets: readonly PresetOption[];
  isApplying: boolean;
  selectPreset: (preset: PresetName) => void;
}

export function useFormatPresets(organizationId: string, tree: PositionTree): FormatPresets {
  const { applyEdit } = useEdits();
  const { isBusy, runTask } = useBusyTask();
  const presets = useMemo(() => {
    const appliedName = findAppliedPreset(tree);
    return PRESET_NAMES.map((name) => ({
      name,
      getStyle: createStyleSelector(tree, name),
      isApplied: name === appliedName,
    }));
  }, [tree]);
  return {
    presets,
    isApplying: isBusy,
    selectPreset: (preset) => runTask(() => applyEdit(applyPreset, { organizationId, preset }, organizationId)),
  };
}
