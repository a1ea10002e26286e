import { countByDepartment, getMedianTeamSize } from '../../../src/domain/chart/chartSummary';
import { createPositionTree } from '../../../src/domain/records/positionTree';
import { buildPosition, createTestId } from '../../builders/records';
import { buildTeam } from '../../builders/trees';

test.each([
  [[0], 0],
  [[1, 9, 2], 2],
  [[2, 5], 3.5],
])('teams of %j have a median size of %d', (teamSizes, expectedMedian) => {
  expect(getMedianTeamSize(createPositionTree(teamSizes.flatMap(buildTeam)))).toBe(expectedMedian);
});

test('departments are counted regardless of letter case, largest first', () => {
  const positions = [
    buildPosition(),
    buildPosition({ department: 'Sales', personId: createTestId() }),
    buildPosition({ department: 'SALES' }),
  ];

  expect(countByDepartment(createPositionTree(positions))).toEqual([
    { department: 'Sales', filledCount: 1, openCount: 1 },
    { department: '', filledCount: 0, openCount: 1 },
  ]);
});
