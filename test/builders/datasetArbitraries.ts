import fc from 'fast-check';
import { COLLECTION_NAMES, createDataset, type Dataset } from '../../src/domain/records/dataset';
import { serializeContent } from '../../src/domain/records/recordContent';
import { parseTimestamp } from '../../src/domain/records/timestamps';
import { buildOrganization, buildPerson, buildPosition, createTestId } from './records';

function createIdArbitrary(idCount: number) {
  return fc.constantFrom(...Array.from({ length: idCount }, createTestId));
}

const organizationId = createIdArbitrary(2);
const positionId = createIdArbitrary(8);
const personId = createIdArbitrary(3);
const text = fc.constantFrom('A', 'B');
const versionFields = {
  // The first two are the same instant, and the third sorts before the first as a string.
  updatedAt: fc.constantFrom('2027-01-04T09:00:00Z', '2027-01-04T09:00:00.000Z', '2027-01-04T09:00:00.001Z'),
  deleted: fc.constantFrom(false, false, false, true),
};

const organizationFields = { ...versionFields, id: organizationId, name: text };
const copyFields = { ...organizationFields, sourceChecksum: fc.constantFrom('a', 'b') };
const organization = fc.oneof(fc.record(organizationFields), fc.record(copyFields)).map(buildOrganization);
const person = fc.record({ ...versionFields, id: personId, firstName: text }).map(buildPerson);
const position = fc
  .record({
    ...versionFields,
    id: positionId,
    orgId: organizationId,
    parentId: fc.option(positionId),
    personId: fc.option(personId),
    title: text,
    sortIndex: fc.nat(2),
    collapsed: fc.boolean(),
  })
  .map(buildPosition);

/** Draws from few ids and timestamps, so that ties, cycles and dangling references are frequent. */
export const datasetArbitrary = fc
  .record({
    organizations: fc.array(organization, { maxLength: 4 }),
    positions: fc.array(position, { maxLength: 16, size: 'max' }),
    people: fc.array(person, { maxLength: 4 }),
  })
  .map((records) => createDataset(records));

/** Lists what devices must agree on: the content and the version of each record, without `collapsed`. */
export function listRecordVersions(dataset: Dataset) {
  return COLLECTION_NAMES.flatMap((name) =>
    [...dataset[name].values()].map((record) => `${serializeContent(record)} ${parseTimestamp(record.updatedAt)}`),
  ).sort();
}
