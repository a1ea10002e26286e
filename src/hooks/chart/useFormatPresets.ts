import { useMemo } from 'react';
import {
  applyPreset,
  computePresetStyles,
  hasStyles,
  PRESET_NAMES,
  type PresetName,
  type StylesById,
} from '../../domain/formatting/presets';
import type { PositionTree } from '../../domain/records/positionTree';
import { useBusyTask } from '../common/useBusyTask';
import { useEdits } from '../common/useEdits';

export interface PresetOption {
  name: PresetName;
  stylesById: StylesById;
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
    const candidates = PRESET_NAMES.map((name) => ({ name, stylesById: computePresetStyles(tree, name) }));
    // Presets can coincide, such as `plain` and `department` in a chart without departments.
    const appliedPreset = candidates.find(({ stylesById }) => hasStyles(tree, stylesById));
    return candidates.map((candidate) => ({ ...candidate, isApplied: candidate === appliedPreset }));
  }, [tree]);
  return {
    presets,
    isApplying: isBusy,
    selectPreset: (preset) => runTask(() => applyEdit(applyPreset, { organizationId, preset }, organizationId)),
  };
}
