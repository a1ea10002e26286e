import { memoizeByIdentity } from '../../utils/memoize';
import { DEFAULT_POSITION_STYLE } from '../records/defaults';
import { isSameDepartment } from '../records/departments';
import type { PositionTree } from '../records/positionTree';
import type { PositionStyle } from '../records/schemas';
import type { CardColors } from './cardColors';

/** No swatch or other preset uses these fills, so the legend can be derived from the stored styles. */
export const DEPARTMENT_COLORS: readonly CardColors[] = [
  { fill: '#c3f0ca', border: '#2f9e44' },
  { fill: '#bfe0ff', border: '#1c7ed6' },
  { fill: '#d9ccff', border: '#7048e8' },
  { fill: '#fcc2d7', border: '#d6336c' },
  { fill: '#ffec99', border: '#e0a800' },
  { fill: '#a8eaf2', border: '#1098ad' },
  { fill: '#ffc9b3', border: '#e8590c' },
  { fill: '#dff5a8', border: '#74b816' },
  { fill: '#eebefa', border: '#ae3ec9' },
  { fill: '#ced4da', border: '#6c757d' },
].map((colors) => ({ ...colors, text: DEFAULT_POSITION_STYLE.text }));

const DEPARTMENT_FILLS = new Set(DEPARTMENT_COLORS.map(({ fill }) => fill));

export interface LegendEntry extends CardColors {
  department: string;
}

/** Lists the department of each department color in `tree`. It is empty unless the cards are colored by department. */
export const listLegendEntries = memoizeByIdentity((tree: PositionTree): readonly LegendEntry[] => {
  const departmentsByFill = new Map<string, string>();
  for (const { style, department } of tree.positions.values()) {
    if (!DEPARTMENT_FILLS.has(style.fill)) continue;
    // A fill that the user has copied to another department no longer identifies one.
    const firstDepartment = departmentsByFill.get(style.fill) ?? department;
    departmentsByFill.set(style.fill, isSameDepartment(firstDepartment, department) ? firstDepartment : '');
  }
  return DEPARTMENT_COLORS.flatMap((colors) => {
    const department = departmentsByFill.get(colors.fill);
    return department ? [{ ...colors, department }] : [];
  });
});

/**
 * Keeps the legend true for a position that joins `department`: a department color or the default fill in `style`
 * becomes the color that `department` has in `tree`, or the default if it has none.
 */
export function matchDepartmentColors(tree: PositionTree, style: PositionStyle, department: string): PositionStyle {
  const entry = listLegendEntries(tree).find((other) => isSameDepartment(other.department, department));
  const isReplaceable =
    DEPARTMENT_FILLS.has(style.fill) || (entry !== undefined && style.fill === DEFAULT_POSITION_STYLE.fill);
  if (!isReplaceable) return style;
  const { fill, border, text } = entry ?? DEFAULT_POSITION_STYLE;
  return { ...style, fill, border, text };
}
