import { buildFileName } from '../../../src/domain/export/fileNames';

const NOW = new Date(2027, 0, 8, 12).getTime();

test.each([
  ['Harbor & Finch', 'Harbor Finch'],
  ['../Sales [EU] | 2027/28', 'Sales EU 2027 28'],
  ['Re-org_v2', 'Re-org_v2'],
  ['연구개발 विभाग', '연구개발 विभाग'],
  ['🚀 ❤️', 'Org chart'],
])('buildFileName reduces %p to %p', (title, expectedTitle) => {
  expect(buildFileName(title, 'pdf', NOW)).toBe(`${expectedTitle} 2027-01-08.pdf`);
});

test('buildFileName stays within 255 bytes', () => {
  const fileName = buildFileName('𠀀'.repeat(80), 'json', NOW);

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});
