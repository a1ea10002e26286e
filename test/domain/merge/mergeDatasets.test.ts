import fc from 'fast-check';
import { listResolvedRecords } from '../../../src/domain/backup/backup';
import { mergeDatasets } from '../../../src/domain/merge/mergeDatasets';
import { createDataset, listRecords } from '../../../src/domain/records/dataset';
import { listSubtree } from '../../../src/domain/records/positionTree';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import type { Position } from '../../../src/domain/records/schemas';
import { getPropertyOptions } from '../../builders/arbitraries';
import { datasetArbitrary, listRecordVersions } from '../../builders/datasetArbitraries';
import { buildPosition } from '../../builders/records';

const EARLIER = '2027-01-05T09:00:00.000Z';
const LATER = '2027-01-05T09:00:00.001Z';

const position = buildPosition();

function mergeVersions(local: Partial<Position>, remote: Partial<Position>) {
  const merged = mergeDatasets(
    createDataset({ positions: [{ ...position, ...local }] }),
    createDataset({ positions: [{ ...position, ...remote }] }),
  );
  return merged.positions.get(position.id);
}

test.each([
  ['the newer edit', { title: 'A', updatedAt: LATER }, { title: 'B', updatedAt: EARLIER }],
  ['the newer instant, whatever its format', { updatedAt: LATER }, { updatedAt: '2027-01-05T09:00:00Z' }],
  ['a newer tombstone', { deleted: true, updatedAt: LATER }, { updatedAt: EARLIER }],
  [
    'an edit that is newer than a tombstone',
    { deleted: false, updatedAt: LATER },
    { deleted: true, updatedAt: EARLIER },
  ],
  ['the tombstone on a tie', { deleted: true, title: 'A' }, { title: 'B' }],
  ['the greater content on a tie', { title: 'B' }, { title: 'A' }],
])('a merge in either direction keeps %s', (_description, winner, loser) => {
  expect(mergeVersions(winner, loser)).toMatchObject(winner);
  expect(mergeVersions(loser, winner)).toMatchObject(winner);
});

test('a merge keeps the records that only one side has', () => {
  const [local, remote] = [buildPosition(), buildPosition()];

  const merged = mergeDatasets(createDataset({ positions: [local] }), createDataset({ positions: [remote] }));

  expect([...merged.positions.values()]).toEqual([local, remote]);
});

test('a merge keeps the local value of collapsed', () => {
  const merged = mergeVersions({ collapsed: true }, { title: 'Renamed', collapsed: false, updatedAt: LATER });

  expect(merged).toMatchObject({ title: 'Renamed', collapsed: true });
});

describe('for any datasets', () => {
  const mergedArbitrary = fc.tuple(datasetArbitrary, datasetArbitrary).map((pair) => mergeDatasets(...pair));

  test('mergeDatasets is commutative', () => {
    const property = fc.property(datasetArbitrary, datasetArbitrary, (left, right) => {
      expect(listRecordVersions(mergeDatasets(left, right))).toEqual(listRecordVersions(mergeDatasets(right, left)));
    });
    fc.assert(property, getPropertyOptions());
  });

  test('mergeDatasets is associative', () => {
    const property = fc.property(datasetArbitrary, datasetArbitrary, datasetArbitrary, (first, second, third) => {
      expect(listRecordVersions(mergeDatasets(mergeDatasets(first, second), third))).toEqual(
        listRecordVersions(mergeDatasets(first, mergeDatasets(second, third))),
      );
    });
    fc.assert(property, getPropertyOptions());
  });

  test('mergeDatasets is idempotent', () => {
    const property = fc.property(datasetArbitrary, datasetArbitrary, (local, remote) => {
      const merged = mergeDatasets(local, remote);
      expect(mergeDatasets(merged, remote)).toEqual(merged);
      expect(mergeDatasets(merged, merged)).toEqual(merged);
    });
    fc.assert(property, getPropertyOptions());
  });

  test('the resolved view reaches each live position of a live organization from a root', () => {
    const property = fc.property(mergedArbitrary, (dataset) => {
      const expectedPositions = [...dataset.positions.values()].filter(
        ({ deleted, orgId }) => !deleted && dataset.organizations.get(orgId)?.deleted === false,
      );
      const reachedPositions = [...resolveDataset(dataset).trees.values()].flatMap((tree) => listSubtree(tree, null));
      expect(reachedPositions.map(({ id }) => id).sort()).toEqual(expectedPositions.map(({ id }) => id).sort());
    });
    fc.assert(property, getPropertyOptions());
  });

  test('the resolved view assigns only live people', () => {
    const property = fc.property(mergedArbitrary, (dataset) => {
      const { positions, people } = listResolvedRecords(dataset);
      const allowedIds = [null, ...people.map(({ id }) => id)];
      expect(positions.filter(({ personId }) => !allowedIds.includes(personId))).toEqual([]);
    });
    fc.assert(property, getPropertyOptions());
  });

  test('the resolved view does not depend on record order', () => {
    const property = fc.property(mergedArbitrary, (dataset) => {
      const records = listRecords(dataset);
      const reversed = createDataset({ ...records, positions: [...records.positions].reverse() });
      expect(resolveDataset(reversed)).toEqual(resolveDataset(dataset));
    });
    fc.assert(property, getPropertyOptions());
  });
});
