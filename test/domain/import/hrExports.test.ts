import { getMappingWarning } from '../../../src/domain/import/spreadsheet/columnMapping';
import { importLines, previewLines } from '../../builders/spreadsheets';

test.each([
  [
    'Google Workspace',
    [
      'First Name [Required],Last Name [Required],Email Address [Required],Employee ID,Employee Title,Manager Email',
      'Ann,Lee,ann@example.com,,CEO,',
      'Bo,Chen,bo@example.com,,CFO,ann@example.com',
      'Cy,Fox,cy@example.com,,Clerk,Bo@example.com',
    ],
  ],
  [
    'Workday, with ids in the names',
    [
      'Current Worker Detail Report,,,',
      'Effective as of,01/08/2027,,',
      "Employee ID,Worker,Business Title,Worker's Manager",
      '21000,Ann Lee (21000),CEO,',
      '21001,Bo Chen (21001),CFO,Ann Lee (21000)',
      '21002,Cy Fox (21002),Clerk,Bo Chen (On Leave) (21001)',
    ],
  ],
  [
    'Workday, with a management chain',
    [
      'Legal Name - First Name,Legal Name - Last Name,Business Title,Manager - Level 01,Manager',
      'Ann,Lee,CEO,Bo Chen,',
      'Bo,Chen,CFO,Ann Lee,Ann Lee',
      'Cy,Fox,Clerk,Ann Lee,Bo Chen',
    ],
  ],
  [
    'BambooHR',
    [
      '"Employee #","Last name, First name","Job Title","Reporting to"',
      '"1","Lee, Ann","CEO",""',
      '"2","Chen, Bo","CFO","Ann Lee"',
      '"3","Fox, Cy","Clerk","Bo Chen"',
    ],
  ],
  [
    'Entra',
    [
      'id,userPrincipalName,displayName,mail,jobTitle,managerUserPrincipalName',
      'a1,al@corp.example,Ann Lee,ann@example.com,CEO,',
      'b2,bc@corp.example,Bo Chen,bo@example.com,CFO,al@corp.example',
      'c3,cf@corp.example,Cy Fox,,Clerk,bc@corp.example',
    ],
  ],
  [
    'ADP',
    [
      'Position ID,Payroll Name,Job Title Description,Reports To Position ID',
      'X1,"Lee, Ann",CEO,',
      'X2,"Chen, Bo",CFO,X1',
      'X3,"Fox, Cy",Clerk,X2',
    ],
  ],
  [
    'Visio',
    [
      'Unique_ID,Name,Title,Reports_To,Master_Shape',
      'ID1,Ann Lee,CEO,,0',
      'ID2,Bo Chen,CFO,ID1,1',
      'ID3,Cy Fox,Clerk,ID2,2',
    ],
  ],
  [
    'a hand-made sheet',
    [
      'Who,Job,Dotted Line Manager,Solid Line Manager',
      'Ann Lee,CEO,,',
      'Bo Chen,CFO,Ann Lee,ann lee',
      'Cy Fox,Clerk,Ann Lee,Bo Chen',
    ],
  ],
])('reads a file in the style of %s', (_, lines) => {
  expect(importLines(lines).outline).toEqual(['CEO: Ann Lee', '  CFO: Bo Chen', '    Clerk: Cy Fox']);
});

test.each(['Home Phone', 'Phone (home)', 'Personal Mobile', 'Recovery Phone [E.164]', 'Emergency Contact Phone'])(
  'does not propose the private column %j as the phone',
  (header) => {
    expect(importLines([`Name,Title,${header}`, 'Ann,CEO,555 0100']).people).toMatchObject([{ phone: null }]);
  },
);

test.each(['Home Email', 'Personal E-mail', 'Recovery Email', 'alternateEmailAddress'])(
  'does not propose the private column %j as the email',
  (header) => {
    expect(importLines([`Name,Title,${header}`, 'Ann,CEO,ann@example.com']).people).toMatchObject([{ email: null }]);
  },
);

test.each(['Vacant 2', 'TBD (new)', 'Vacant - hiring in March', 'Open position #4', 'To be confirmed', '?'])(
  'the name %j is an open position',
  (name) => {
    expect(importLines(['Name,Title', `${name},CEO`]).outline).toEqual(['CEO: (open)']);
  },
);

test('a name that only starts with a vacancy marker is a person', () => {
  expect(importLines(['Name,Title', 'Open Systems Ltd,Vendor']).outline).toEqual(['Vendor: Open Systems Ltd']);
});

test('a numbered vacancy can be a manager', () => {
  const lines = ['Name,Title,Reports To', 'Vacant 1,CEO,', 'Vacant 2,CFO,', 'Cy Fox,Clerk,Vacant 2'];

  expect(importLines(lines).outline).toEqual(['CEO: (open)', 'CFO: (open)', '  Clerk: Cy Fox']);
});

test('the manager "TBD" is not the open position that is named "TBD"', () => {
  const lines = ['Name,Title,Reports To', 'TBD,Intern,', 'Cy Fox,Clerk,TBD'];

  expect(importLines(lines).outline).toEqual(['Intern: (open)', 'Clerk: Cy Fox']);
});

test.each(['Bo Chen (On Leave)', 'Bo Chen [C]', '"Chen, Bo (acting)"'])(
  'the manager "Bo Chen" refers to the name %s',
  (name) => {
    const { positions } = importLines(['Name,Title,Manager', `${name},CFO,`, 'Cy Fox,Clerk,Bo Chen']);

    expect(positions).toMatchObject([{ parentId: null }, { parentId: positions[0]?.id }]);
  },
);

test.each([
  ['Bo Chen (On Leave)', { firstName: 'Bo', lastName: 'Chen (On Leave)' }],
  ['Bo Chen (acting, until May)', { firstName: 'Bo', lastName: 'Chen (acting, until May)' }],
  ['Chen, Jr., Bo', { firstName: 'Bo', lastName: 'Chen, Jr.' }],
  ['Chen, Bo, Jr.', { firstName: 'Bo', lastName: 'Chen, Jr.' }],
  ['Bo Chen, MD, PhD', { firstName: 'Bo', lastName: 'Chen, MD, PhD' }],
])('keeps the suffix or remark of %j with the last name', (name, expected) => {
  expect(importLines(['Name,Title', `"${name}",CEO`]).people).toMatchObject([expected]);
});

test('warns if no column is recognized as the person', () => {
  const { mapping } = previewLines(['Mitarbeiter,Title,Manager', 'Ann Lee,CEO,']).options;

  expect(getMappingWarning(mapping)).toBe('No column is chosen for Person, so every position is open.');
});
