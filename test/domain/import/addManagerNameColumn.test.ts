import { importLines, previewLines } from '../../builders/spreadsheets';

test.each([
  'Manager First Name,Manager Last Name',
  'SUPERVISOR_FORENAME,SUPERVISOR_SURNAME',
  'Boss (first),Boss (last)',
])('a manager is matched by the columns %s', (managerHeaders) => {
  const lines = [`Name,Title,${managerHeaders}`, 'Ann Lee,CEO', 'Ann Kim,CTO,Ann,Lee', 'Di Roy,Engineer,Ann,Kim'];

  expect(importLines(lines).outline).toEqual(['CEO: Ann Lee', '  CTO: Ann Kim', '    Engineer: Di Roy']);
});

test('a manager id is preferred, even if one reference fewer resolves in its sample', () => {
  const { options } = previewLines([
    'ID,Name,Title,Manager First Name,Manager Last Name,Manager ID',
    '1,Ann Lee,CEO,,,0',
    ...Array.from({ length: 200 }, (_, index) => `${index + 2},Vacant,Engineer,Ann,Lee,1`),
  ]);

  expect(options.mapping.manager).toBe(5);
});

test('one column with both name parts gets no joined column', () => {
  const { spreadsheet } = previewLines(['Name,Title,"Manager (Last, First)"', 'Bo Chen,CFO,"Lee, Ann"']);

  expect(spreadsheet.header.cells).toHaveLength(3);
});

test('a cell beyond the header stays beyond the joined column', () => {
  const { spreadsheet } = previewLines(['Name,Manager First Name,Manager Last Name', 'Bo Chen,Ann,Lee,extra']);

  expect(spreadsheet.rows[0].cells).toEqual(['Bo Chen', 'Ann', 'Lee', 'Ann Lee', 'extra']);
});
