import type { RecordLists } from '../../src/domain/records/dataset';
import type { Position } from '../../src/domain/records/schemas';
import { buildOrganization, buildPerson, buildPosition, ORGANIZATION_ID } from './records';

/**
 * Builds an organization in which position `index` is held by "Person (<index>)" and reports to position
 * `getParentIndex(index)`. A negative parent index makes a root.
 */
export function buildChartRecords(positionCount: number, getParentIndex: (index: number) => number): RecordLists {
  const people = Array.from({ length: positionCount }, (_, index) =>
    buildPerson({ firstName: 'Person', lastName: `(${index})` }),
  );
  const positions: Position[] = [];
  for (const [index, person] of people.entries()) {
    const parentId = positions[getParentIndex(index)]?.id ?? null;
    positions.push(buildPosition({ title: `Position ${index}`, parentId, personId: person.id }));
  }
  return { organizations: [buildOrganization({ id: ORGANIZATION_ID })], positions, people };
}

/** Tree shapes that are hard to paginate. */
export const EXTREME_CHARTS: [name: string, records: RecordLists][] = [
  ['one manager with 90 reports', buildChartRecords(91, (index) => (index === 0 ? -1 : 0))],
  ['one manager with 400 reports', buildChartRecords(401, (index) => (index === 0 ? -1 : 0))],
  ['one manager of 60 managers', buildChartRecords(121, (index) => (index % 2 === 1 ? 0 : index - 1))],
  ['200 roots', buildChartRecords(200, () => -1)],
  ['a chain of 200', buildChartRecords(200, (index) => index - 1)],
];
