import { ChangeSetBuilder } from '../editing/ChangeSetBuilder';
import type { EditContext, EditResult } from '../editing/edit';
import type { Dataset } from '../records/dataset';
import { DEFAULT_POSITION_STYLE } from '../records/defaults';
import { groupByDepartment } from '../records/departments';
import { listChildren, traverseTree, type PositionTree, type TreeEntry } from '../records/positionTree';
import { hasSameContent } from '../records/recordContent';
import { resolveDataset } from '../records/resolveDataset';
import type { PositionStyle } from '../records/schemas';
import { BLACK, WHITE, type CardColors } from './cardColors';
import { DEPARTMENT_COLORS } from './departmentLegend';

export const PRESET_NAMES = ['plain', 'level', 'department', 'monochrome'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

export type StylesById = ReadonlyMap<string, PositionStyle>;

/** Returns how the style of one position differs from the default. */
type StyleRule = (entry: TreeEntry) => Partial<PositionStyle> | undefined;

/** From the top level down. Deeper levels keep the default colors. */
const LEVEL_COLORS: readonly CardColors[] = [
  { fill: '#1e6b2c', border: '#1e6b2c', text: WHITE },
  { fill: '#1864ab', border: '#1864ab', text: WHITE },
  { fill: '#d3f9d8', border: '#69db7c', text: DEFAULT_POSITION_STYLE.text },
  { fill: '#d0ebff', border: '#74c0fc', text: DEFAULT_POSITION_STYLE.text },
  { fill: '#e5dbff', border: '#b197fc', text: DEFAULT_POSITION_STYLE.text },
];

/** The largest departments get one color each. The others keep the default colors. */
function createDepartmentRule(tree: PositionTree): StyleRule {
  const groups = groupByDepartment(tree).filter(({ department }) => department !== '');
  const colorsById = new Map(
    groups.flatMap(({ positions }, index) => positions.map(({ id }) => [id, DEPARTMENT_COLORS[index]] as const)),
  );
  return ({ position }) => colorsById.get(position.id);
}

function createStyleRule(tree: PositionTree, preset: PresetName): StyleRule {
  switch (preset) {
    case 'plain':
      return () => undefined;
    case 'level':
      return ({ depth }) => LEVEL_COLORS[depth];
    case 'department':
      return createDepartmentRule(tree);
    case 'monochrome':
      return ({ position }) => ({ border: BLACK, text: BLACK, bold: listChildren(tree, position.id).length > 0 });
  }
}

/** Returns the style that `preset` gives each position. A position's own `highlightOpen` is kept. */
export function computePresetStyles(tree: PositionTree, preset: PresetName): StylesById {
  const getOverrides = createStyleRule(tree, preset);
  return new Map(
    traverseTree(tree).map((entry) => {
      const { id, style } = entry.position;
      return [id, { ...DEFAULT_POSITION_STYLE, ...getOverrides(entry), highlightOpen: style.highlightOpen }];
    }),
  );
}

export function hasStyles(tree: PositionTree, styles: StylesById): boolean {
  return [...tree.positions.values()].every(({ id, style }) => hasSameContent(style, styles.get(id) ?? style));
}

export function applyPreset(
  dataset: Dataset,
  { organizationId, preset }: { organizationId: string; preset: PresetName },
  { now }: EditContext,
): EditResult {
  const tree = resolveDataset(dataset).trees.get(organizationId);
  if (!tree) return { ok: false, error: 'organizationNotFound' };
  const builder = new ChangeSetBuilder(dataset, now);
  for (const [positionId, style] of computePresetStyles(tree, preset)) builder.positions.update(positionId, { style });
  return { ok: true, changeSet: builder.build() };
}
