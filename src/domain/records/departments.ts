import { compareStrings, groupByKey } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import type { PositionTree } from './positionTree';
import type { Position } from './schemas';

interface DepartmentGroup {
  /** Empty for the positions without a department. */
  department: string;
  positions: readonly Position[];
}

/** Departments that differ only in letter case are the same. */
function getDepartmentKey(department: string): string {
  return department.toLowerCase();
}

export function isSameDepartment(left: string, right: string): boolean {
  return getDepartmentKey(left) === getDepartmentKey(right);
}

/** Groups the positions of `tree` by department, largest group first. */
export const groupByDepartment = memoizeByIdentity((tree: PositionTree): readonly DepartmentGroup[] => {
  const groups = groupByKey(tree.positions.values(), ({ department }) => getDepartmentKey(department));
  return Array.from(groups.values(), (positions) => ({ department: positions[0]?.department ?? '', positions })).sort(
    (left, right) =>
      right.positions.length - left.positions.length || compareStrings(left.department, right.department),
  );
});
