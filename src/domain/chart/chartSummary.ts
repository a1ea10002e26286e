import { groupByDepartment } from '../records/departments';
import type { PositionTree } from '../records/positionTree';

export interface DepartmentCounts {
  /** Empty for the positions without a department. */
  department: string;
  filledCount: number;
  openCount: number;
}

/** Returns the median number of direct reports among the positions that have any. */
export function getMedianTeamSize(tree: PositionTree): number {
  const teamSizes = [...tree.childrenByParentId]
    .filter(([parentId]) => parentId !== null)
    .map(([, team]) => team.length)
    .sort((left, right) => left - right);
  const middleIndex = (teamSizes.length - 1) / 2;
  return ((teamSizes[Math.floor(middleIndex)] ?? 0) + (teamSizes[Math.ceil(middleIndex)] ?? 0)) / 2;
}

/** Lists the departments from largest to smallest. */
export function countByDepartment(tree: PositionTree): DepartmentCounts[] {
  return groupByDepartment(tree).map(({ department, positions }) => {
    const openCount = positions.filter(({ personId }) => personId === null).length;
    return { department, filledCount: positions.length - openCount, openCount };
  });
}
