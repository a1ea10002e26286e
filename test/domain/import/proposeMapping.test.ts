import type { MappingField } from '../../../src/domain/import/spreadsheet/columnMapping';
import { changeMapping } from '../../../src/domain/import/spreadsheet/proposeMapping';
import { previewLines } from '../../builders/spreadsheets';

function getMapping(...lines: string[]) {
  return previewLines(lines).options.mapping;
}

test.each<[string, MappingField]>([
  ['Employee ID', 'id'],
  ['worker_id', 'id'],
  ['Employee #', 'id'],
  ['REPORTS TO', 'manager'],
  ['Supervisor', 'manager'],
  ['Boss ID', 'manager'],
  ['Parent', 'manager'],
  ["Manager's E-mail", 'manager'],
  ['job-title', 'title'],
  ['Position', 'title'],
  ['Unit', 'department'],
  ['fullName', 'name'],
  ['Employee', 'name'],
  ['Surname', 'lastName'],
  ['E-mail (work)', 'email'],
  ['Mobile', 'phone'],
])('maps the header %j to %s', (header, field) => {
  expect(getMapping(`Other,${header}`, 'a,b')[field]).toBe(1);
});

test('prefers the title column that does not hold honorifics', () => {
  expect(getMapping('Title,Name,Position', 'Ms.,Ann Lee,CEO').title).toBe(2);
});

test('finds an email column by its values', () => {
  expect(getMapping('Name,Title,Contact', 'Ann Lee,CEO,ann@example.com').email).toBe(2);
});

test.each([
  ['First Name,Last Name', 'Ann,Lee', { name: 0, lastName: 1 }],
  ['Name,Last Name', 'Ann,Lee', { name: 0, lastName: 1 }],
  ['Name,First Name', 'Lee,Ann', { name: 1, lastName: 0 }],
  ['Name,Last Name', 'Ann Lee,Lee', { name: 0, lastName: null }],
])('maps the name columns %j with the values %j', (header, row, expected) => {
  expect(getMapping(header, row)).toMatchObject(expected);
});

test('chooses the manager column whose values resolve', () => {
  const mapping = getMapping('ID,Title,Parent,Supervisor Code', 'a,CEO,Holdings Ltd,', 'b,CFO,Holdings Ltd,a');

  expect(mapping.manager).toBe(3);
});

test('chooses the id column that the manager column refers to', () => {
  expect(getMapping('Position ID,Employee ID,Manager', 'P1,E1,', 'P2,E2,P1').id).toBe(0);
});

test('breaks a tie between id columns by the manager header', () => {
  expect(getMapping('Employee ID,Position ID,Reports To Position', '1,2,', '2,1,', '3,3,2').id).toBe(1);
});

test('prefers an id header to a column of row numbers that resolves more references', () => {
  expect(getMapping(',Employee ID,Manager', '1,2,', '2,5,', '3,6,2', '4,7,2', '5,8,1').id).toBe(1);
});

test('finds the manager and id columns by their values alone', () => {
  const mapping = getMapping('Name,Title,Key,Under', 'Ann,CEO,k1,', 'Bo,CFO,k2,k1', 'Cy,CTO,k3,k1');

  expect(mapping).toMatchObject({ id: 2, manager: 3 });
});

test('does not take a column of small numbers for the manager', () => {
  expect(getMapping('ID,Title,Grade', '1,CEO,3', '2,CFO,1', '3,CTO,1').manager).toBeNull();
});

test('changeMapping selects the id column that suits a new manager column', () => {
  const { spreadsheet, options } = previewLines(['Position ID,Employee ID,Manager,Mentor', 'P1,E1,,E2', 'P2,E2,P1,']);

  expect(changeMapping(spreadsheet, options.mapping, 'manager', 3)).toMatchObject({ manager: 3, id: 1 });
});
