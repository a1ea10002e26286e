import { serializeBackup, serializeOrganizationJson } from '../../../src/domain/export/jsonExport';
import type { RecordLists } from '../../../src/domain/records/dataset';
import { parseDocument } from '../../../src/domain/records/document';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import { buildOrganizationContent } from '../../builders/organizationContent';
import { buildDataset, buildOrganization, buildPerson, buildPosition, ORGANIZATION_ID } from '../../builders/records';

const organization = buildOrganization({ id: ORGANIZATION_ID });
const otherOrganization = buildOrganization({ name: 'Other' });
const holder = buildPerson({ jobNote: 'On leave', contactId: 'installation:7' });
const otherPerson = buildPerson({ firstName: 'Ben' });
const director = buildPosition({ notes: 'Succession plan', personId: holder.id });
const deputy = buildPosition({ parentId: director.id, personId: holder.id });
const records: RecordLists = {
  organizations: [organization, otherOrganization],
  positions: [director, deputy, buildPosition({ orgId: otherOrganization.id, personId: otherPerson.id })],
  people: [holder, otherPerson, buildPerson({ firstName: 'Unassigned' })],
};

function exportOrganization(includeNotes: boolean) {
  return serializeOrganizationJson(buildOrganizationContent(records), { includeNotes });
}

describe('serializeOrganizationJson', () => {
  test('contains only the organization, its positions and their holders', () => {
    expect(JSON.parse(exportOrganization(false))).toMatchObject({
      schemaVersion: 1,
      organizations: [organization],
      positions: [{ id: director.id }, { id: deputy.id }],
      people: [{ id: holder.id }],
    });
  });

  test('omits the note keys if includeNotes is false', () => {
    expect(exportOrganization(false)).not.toMatch(/"notes"|"jobNote"/);
  });

  test('contains the notes if includeNotes is true', () => {
    expect(JSON.parse(exportOrganization(true))).toMatchObject({
      positions: [director, deputy],
      people: [{ jobNote: 'On leave' }],
    });
  });

  test.each([false, true])('omits contactId if includeNotes is %s', (includeNotes) => {
    expect(exportOrganization(includeNotes)).not.toContain('contactId');
  });

  test('dates a record with omitted keys 1 ms earlier', () => {
    const updatedAt = '2027-01-04T08:59:59.999Z';

    expect(JSON.parse(exportOrganization(false))).toMatchObject({
      positions: [{ updatedAt }, { updatedAt }],
      people: [{ updatedAt }],
    });
  });
});

describe('serializeBackup', () => {
  test('parses back to the same dataset', () => {
    const dataset = buildDataset(records);

    expect(parseDocument(serializeBackup(resolveDataset(dataset)))).toEqual({ ok: true, dataset });
  });

  test('contains no tombstone and no reference to one', () => {
    const deletedPerson = buildPerson({ deleted: true });
    const deletedPosition = buildPosition({ deleted: true });
    const position = buildPosition({ parentId: deletedPosition.id, personId: deletedPerson.id });
    const dataset = buildDataset({ positions: [deletedPosition, position], people: [deletedPerson] });

    expect(JSON.parse(serializeBackup(resolveDataset(dataset)))).toMatchObject({
      positions: [{ id: position.id, parentId: null, personId: null }],
      people: [],
    });
  });
});
