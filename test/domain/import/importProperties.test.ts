import fc from 'fast-check';
import Papa from 'papaparse';
import { serializeOrganizationCsv } from '../../../src/domain/export/csvExport';
import { parseJsonImport } from '../../../src/domain/import/parseJsonImport';
import { createDataset, listRecords } from '../../../src/domain/records/dataset';
import { serializeDocument } from '../../../src/domain/records/document';
import { formatPersonName } from '../../../src/domain/records/personName';
import { traverseTree, type PositionTree } from '../../../src/domain/records/positionTree';
import { getHolder, getTree, resolveDataset, type PeopleById } from '../../../src/domain/records/resolveDataset';
import { createForestArbitrary, getPropertyOptions } from '../../builders/arbitraries';
import { exportBackup, exportWithoutNotes, importJson } from '../../builders/jsonFiles';
import { buildDataset, buildPerson, ORGANIZATION_ID } from '../../builders/records';
import { importLines } from '../../builders/spreadsheets';

const CHARACTERS = [...'aZ07 ,;|\t"\'=+-@<&éß김م🙂'];
const PEOPLE = [
  buildPerson({ firstName: 'Zoë', lastName: "O'Neil", email: 'team@example.com' }),
  buildPerson({ firstName: '=Ann', lastName: 'van der Berg', email: 'team@example.com' }),
  buildPerson({ firstName: 'Bo "B"', lastName: 'Chen, Jr.', email: '+bo@example.com' }),
  buildPerson({ firstName: '김민준', lastName: '' }),
];

const lineArbitrary = fc.string({ unit: fc.constantFrom(...CHARACTERS) }).map((text) => text.trim());
const fieldsArbitrary = fc.record({
  title: lineArbitrary.filter((title) => title !== ''),
  department: lineArbitrary,
  notes: lineArbitrary,
  personId: fc.constantFrom(null, ...PEOPLE.map(({ id }) => id)),
});
const datasetArbitrary = createForestArbitrary().chain((forest) =>
  fc
    .tuple(...forest.map((position) => fieldsArbitrary.map((fields) => ({ ...position, ...fields }))))
    .map((positions) => buildDataset({ positions, people: PEOPLE })),
);

function listTreeContent(tree: PositionTree, people: PeopleById) {
  return traverseTree(tree).map(({ position, depth }) => {
    const holder = getHolder(people, position);
    return [depth, position.title, position.department, holder && formatPersonName(holder), holder?.email];
  });
}

test('CSV export then import reproduces the tree', () => {
  fc.assert(
    fc.property(datasetArbitrary, (dataset) => {
      const tree = getTree(resolveDataset(dataset), ORGANIZATION_ID);

      const imported = importLines([serializeOrganizationCsv(tree, dataset.people)]);

      expect(listTreeContent(imported.tree, imported.dataset.people)).toEqual(listTreeContent(tree, dataset.people));
    }),
    getPropertyOptions(),
  );
});

test('backup export then import reproduces the dataset', () => {
  fc.assert(
    fc.property(datasetArbitrary, (dataset) => {
      expect(importJson(createDataset(), exportBackup(dataset))).toEqual(dataset);
    }),
    getPropertyOptions(),
  );
});

test('importing an export without notes into its source changes nothing', () => {
  fc.assert(
    fc.property(datasetArbitrary, (dataset) => {
      expect(importJson(dataset, exportWithoutNotes(dataset))).toBe(dataset);
    }),
    getPropertyOptions(),
  );
});

test('any cell values yield one position for each row, in a valid document', () => {
  const cellArbitrary = fc.oneof(
    fc.constantFrom('', '1', '2', '3', 'a@example.com'),
    fc.string({ unit: fc.constantFrom(...CHARACTERS, '\n', '🙂'.repeat(45), 'x'.repeat(400)) }),
  );
  const header = ['Other', 'ID', 'Manager', 'Name', 'Title', 'Department', 'Email', 'Phone', 'Notes'];
  const rowArbitrary = fc.tuple(fc.constant('filled'), ...header.slice(1).map(() => cellArbitrary));
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), (rows) => {
      const records = listRecords(importLines([Papa.unparse([header, ...rows])]).dataset);

      expect(records.positions).toHaveLength(rows.length);
      expect(parseJsonImport(serializeDocument(records))).toEqual({ ok: true, records });
    }),
    getPropertyOptions(),
  );
});
