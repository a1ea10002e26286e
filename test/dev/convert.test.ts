import { spawnSync } from 'node:child_process';
import { convertFiles } from '../../dev/scripts/convertFiles';
import { listRecords, type RecordLists } from '../../src/domain/records/dataset';
import { serializeDocument } from '../../src/domain/records/document';
import { NOW } from '../builders/edits';
import { exportWithoutNotes } from '../builders/jsonFiles';
import { buildDataset, buildOrganization, buildPosition } from '../builders/records';
import { buildPickedFile } from '../fakes/FakeFilePicker';

const STAFF_FILE = buildPickedFile('staff.csv', 'Name,Title,Manager\nAnn Lee,CEO,\nBo Chen,CFO,Ann Lee');
const OPTIONS = { now: NOW, logWarning: jest.fn() };

function buildJsonFile(records: Partial<RecordLists>) {
  return buildPickedFile('backup.json', serializeDocument(listRecords(buildDataset(records))));
}

function runCommand(...commandArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/scripts/convert.ts', ...commandArguments], {
    encoding: 'utf8',
    // Jest's own timeout cannot interrupt a synchronous call.
    timeout: 45_000,
  });
}

test('merges JSON files as sync does, so a newer tombstone wins', async () => {
  const [kept, removed] = [buildPosition(), buildPosition()];
  const tombstone = { ...removed, deleted: true, updatedAt: '2027-01-05T09:00:00.000Z' };
  const files = [buildJsonFile({ positions: [tombstone] }), buildJsonFile({ positions: [kept, removed] })];

  const output = await convertFiles(files, { ...OPTIONS, format: 'json' });

  expect(JSON.parse(output).positions).toEqual([kept]);
});

test('keeps the notes that an earlier file with a newer version omits', async () => {
  const position = buildPosition({ notes: 'Retires in May' });
  const renamed = { ...position, title: 'President', updatedAt: '2027-01-05T09:00:00.000Z' };
  const fileWithoutNotes = buildPickedFile('acme.json', exportWithoutNotes(buildDataset({ positions: [renamed] })));
  const files = [fileWithoutNotes, buildJsonFile({ positions: [position] })];

  const output = await convertFiles(files, { ...OPTIONS, format: 'json' });

  expect(JSON.parse(output).positions).toMatchObject([{ title: 'President', notes: 'Retires in May' }]);
});

test('warns if equal names count as one person', async () => {
  const file = buildPickedFile('staff.csv', 'Name,Title,Manager\nAnn Lee,CEO,\nAnn Lee,CFO,CEO');
  const logWarning = jest.fn();

  await convertFiles([file], { ...OPTIONS, format: 'json', logWarning });

  expect(logWarning).toHaveBeenCalledWith('staff.csv: Equal names without an email count as one person, in 1 row.');
});

test('writes the print document', async () => {
  expect(await convertFiles([STAFF_FILE], { ...OPTIONS, format: 'html' })).toMatch(/<html.*Bo Chen/s);
});

test('gives a spreadsheet the same ids on each run', async () => {
  const options = { ...OPTIONS, format: 'csv' } as const;

  expect(await convertFiles([STAFF_FILE], options)).toBe(await convertFiles([STAFF_FILE], options));
});

test('writes the named one of several organizations', async () => {
  const files = [buildJsonFile({}), STAFF_FILE];

  expect(await convertFiles(files, { ...OPTIONS, format: 'csv', organizationName: 'Staff' })).toContain('Ann Lee');
});

test('refuses to choose among several organizations', async () => {
  const file = buildJsonFile({ organizations: [buildOrganization(), buildOrganization({ name: 'Beta' })] });

  await expect(convertFiles([file], { ...OPTIONS, format: 'csv' })).rejects.toThrow('one of ["Acme","Beta"]');
});

test('the command prints the export to stdout', () => {
  const { status, stdout } = runCommand('dev/sample-data/staff-list.csv', '--to', 'json');

  expect(status).toBe(0);
  expect(JSON.parse(stdout).positions).toHaveLength(8);
});

test('the command prints the rows to check to stderr', () => {
  const { stderr } = runCommand('dev/sample-data/staff-list.csv', '--to', 'json');

  expect(stderr).toContain('staff-list.csv: Row 9: manager not found');
});

test("the command prints the user's message for a rejected file and exits with 1", () => {
  expect(runCommand('package.json', '--to', 'json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining("package.json: This file isn't a Branchline export"),
  });
});
