import { describeImportError } from '../../../src/domain/import/importErrors';
import { parseJsonImport } from '../../../src/domain/import/parseJsonImport';
import { createDataset, listRecords, type Dataset } from '../../../src/domain/records/dataset';
import { formatTimestamp } from '../../../src/domain/records/timestamps';
import { NOW } from '../../builders/edits';
import { importJson } from '../../builders/jsonFiles';
import { buildDataset, buildOrganization, buildPerson, buildPosition, createTestId } from '../../builders/records';

const LATER = '2027-01-05T09:00:00.000Z';

function buildDocument(fields: object) {
  return JSON.stringify({ schemaVersion: 1, ...listRecords(buildDataset()), ...fields });
}

function importDocument(dataset: Dataset, fields: object) {
  return importJson(dataset, buildDocument(fields));
}

function getErrorMessage(text: string) {
  const result = parseJsonImport(text);
  return result.ok ? null : describeImportError(result.error);
}

describe('importRecords', () => {
  test('keeps the timestamp of an unknown record', () => {
    const position = buildPosition();

    expect(importDocument(createDataset(), { positions: [position] }).positions.get(position.id)).toEqual(position);
  });

  test('replaces an older local record, except for its collapsed state', () => {
    const local = buildPosition({ collapsed: true });
    const imported = { ...local, title: 'Director', collapsed: false, updatedAt: LATER };

    const dataset = importDocument(buildDataset({ positions: [local] }), { positions: [imported] });

    expect(dataset.positions.get(local.id)).toEqual({ ...imported, collapsed: true });
  });

  test('keeps a newer local record', () => {
    const imported = buildPosition();
    const dataset = buildDataset({ positions: [{ ...imported, title: 'Director', updatedAt: LATER }] });

    expect(importDocument(dataset, { positions: [imported] })).toBe(dataset);
  });

  test('keeps a local record that the file lacks', () => {
    const dataset = buildDataset({ people: [buildPerson()] });

    expect(importDocument(dataset, { people: [] })).toBe(dataset);
  });

  test('ignores a newer tombstone in the file', () => {
    const person = buildPerson();
    const dataset = buildDataset({ people: [person] });

    expect(importDocument(dataset, { people: [{ ...person, deleted: true, updatedAt: LATER }] })).toBe(dataset);
  });

  test('revives a local tombstone as a user edit', () => {
    const person = buildPerson();
    const local = buildDataset({ people: [{ ...person, deleted: true, updatedAt: LATER }] });

    const dataset = importDocument(local, { people: [person] });

    expect(dataset.people.get(person.id)).toEqual({ ...person, updatedAt: formatTimestamp(NOW) });
  });

  test('keeps the local notes of a position that omits them', () => {
    const local = buildPosition({ notes: 'Retires in May' });
    const imported = { ...local, title: 'Director', notes: undefined, updatedAt: LATER };

    const dataset = importDocument(buildDataset({ positions: [local] }), { positions: [imported] });

    expect(dataset.positions.get(local.id)).toMatchObject({ title: 'Director', notes: 'Retires in May' });
  });

  test('keeps the local job note and contact id of a person who omits them', () => {
    const local = buildPerson({ jobNote: 'Part time', contactId: 'phone:1' });
    const imported = { ...local, lastName: 'Ito', jobNote: undefined, contactId: undefined, updatedAt: LATER };

    const dataset = importDocument(buildDataset({ people: [local] }), { people: [imported] });

    expect(dataset.people.get(local.id)).toMatchObject({ lastName: 'Ito', jobNote: 'Part time', contactId: 'phone:1' });
  });

  test('attaches the subordinate of a tombstone to its nearest live ancestor', () => {
    const root = buildPosition();
    const tombstone = buildPosition({ parentId: root.id, deleted: true });
    const leaf = buildPosition({ parentId: tombstone.id });

    const dataset = importDocument(createDataset(), { positions: [root, tombstone, leaf] });

    expect(dataset.positions.get(leaf.id)?.parentId).toBe(root.id);
  });
});

describe('parseJsonImport', () => {
  test.each([
    ['truncated JSON', '{"schemaVersion": 1, "org', /damaged, incomplete/],
    ['other JSON', '{"name": "package"}', /isn't a Branchline export/],
    ['a newer schemaVersion', buildDocument({ schemaVersion: 2 }), /newer version of Branchline/],
    ['an unknown schemaVersion', buildDocument({ schemaVersion: 0 }), /version number/],
    ['a missing collection', buildDocument({ people: undefined }), /no list of people/],
    ['a null record', buildDocument({ people: [null] }), /^Person 1 in this file is damaged/],
  ])('rejects %s', (_, text, expectedMessage) => {
    expect(getErrorMessage(text)).toMatch(expectedMessage);
  });

  test('names the record and the field of an invalid value', () => {
    const text = buildDocument({ positions: [buildPosition(), buildPosition({ title: ' ' })] });

    expect(getErrorMessage(text)).toMatch(/^Position 2 in this file .* "title"/);
  });

  test('rejects a duplicate id', () => {
    const person = buildPerson();

    expect(getErrorMessage(buildDocument({ people: [person, person] }))).toMatch(/twice/);
  });

  test('rejects a cycle', () => {
    const managerId = createTestId();
    const analyst = buildPosition({ parentId: managerId });
    const manager = buildPosition({ id: managerId, title: 'Manager', parentId: analyst.id });

    expect(getErrorMessage(buildDocument({ positions: [analyst, manager] }))).toMatch(/loop: "Manager"/);
  });

  test('rejects a parent in another organization', () => {
    const [first, second] = [buildOrganization(), buildOrganization()];
    const parent = buildPosition({ orgId: first.id });
    const child = buildPosition({ orgId: second.id, title: 'Analyst', parentId: parent.id });

    const text = buildDocument({ organizations: [first, second], positions: [parent, child] });

    expect(getErrorMessage(text)).toBe('"Analyst" reports to a position that isn\'t in its organization.');
  });

  test('rejects a position whose organization is not in the file', () => {
    const text = buildDocument({ organizations: [], positions: [buildPosition({ title: 'Analyst' })] });

    expect(getErrorMessage(text)).toMatch(/^"Analyst" belongs to an organization that isn't in this file/);
  });
});
