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

export type StyleSelector = (entry: TreeEntry) => PositionStyle;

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

/** Returns the function that gives a position of `tree` its style in `preset`. Its own `highlightOpen` is kept. */
export function createStyleSelector(tree: PositionTree, preset: PresetName): StyleSelector {
  const getOverrides = createStyleRule(tree, preset);
  return (entry) => ({
    ...DEFAULT_POSITION_STYLE,
    ...getOverrides(entry),
    highlightOpen: entry.position.style.highlightOpen,
  });
}

/** Returns the first preset that `tree` matches. Several can, as `plain` and `department` do without departments. */
export function findAppliedPreset(tree: PositionTree): PresetName | undefined {
  const entries = traverseTree(tree);
  return PRESET_NAMES.find((preset) => {
    const getStyle = createStyleSelector(tree, preset);
    return entries.every((entry) => hasSameContent(entry.position.style, getStyle(entry)));
  });
}

export function applyPreset(
  dataset: Dataset,
  { organizationId, preset }: { organizationId: string; preset: PresetName },
  { now }: EditContext,
): EditResult {
  const tree = resolveDataset(dataset).trees.get(organizationId);
  if (!tree) return { ok: false, error: 'organizationNotFound' };
  const builder = new ChangeSetBuilder(dataset, now);
  const getStyle = createStyleSelector(tree, preset);
  for (const entry of traverseTree(tree)) builder.positions.update(entry.position.id, { style: getStyle(entry) });
  return { ok: true, changeSet: builder.build() };
}
