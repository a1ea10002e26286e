import fc from 'fast-check';
import Papa from 'papaparse';
import { serializeOrganizationCsv } from '../../../src/domain/export/csvExport';
import { escapeFormula, unescapeFormula } from '../../../src/domain/export/formulaEscaping';
import { createPositionTree } from '../../../src/domain/records/positionTree';
import type { Person, Position } from '../../../src/domain/records/schemas';
import { indexById } from '../../../src/utils/collections';
import { getPropertyOptions } from '../../builders/arbitraries';
import { buildPerson, buildPosition } from '../../builders/records';

function serializePositions(positions: Position[], people: Person[] = []) {
  return serializeOrganizationCsv(createPositionTree(positions), indexById(people));
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('serializeOrganizationCsv', () => {
  test('writes a byte order mark and the header for an empty organization', () => {
    expect(serializePositions([])).toBe('\ufeffpositionId,title,department,parentId,personName,email\r\n');
  });

  test('writes each manager before their reports', () => {
    const person = buildPerson({ email: 'mei@example.com' });
    const director = buildPosition({ title: 'Director', department: 'Board', personId: person.id });
    const analyst = buildPosition({ title: 'Analyst', parentId: director.id });

    const lines = serializePositions([analyst, director], [person]).split('\r\n');

    expect(lines.slice(1)).toEqual([
      `${director.id},Director,Board,,Mei Tanaka,mei@example.com`,
      `${analyst.id},Analyst,,${director.id},,`,
      '',
    ]);
  });

  test('keeps commas, quotes and line breaks inside one cell', () => {
    const title = 'Lead, "R&D"\n연구개발';

    expect(parseRows(serializePositions([buildPosition({ title })]))).toMatchObject([{ title }]);
  });

  test('escapes a formula in each text column', () => {
    const person = buildPerson({ firstName: '-Mei', email: '+mei@example.com' });
    const position = buildPosition({ title: '=1+1', department: '@home', personId: person.id });

    expect(parseRows(serializePositions([position], [person]))).toMatchObject([
      { title: "'=1+1", department: "'@home", personName: "'-Mei Tanaka", email: "'+mei@example.com" },
    ]);
  });
});

describe('formula escaping', () => {
  const valueArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@\t\r a"), maxLength: 5 });

  test('an escaped value never starts with a formula character', () => {
    fc.assert(
      fc.property(valueArbitrary, (value) => expect(escapeFormula(value)).not.toMatch(/^[=+\-@\t\r]/)),
      getPropertyOptions(500),
    );
  });

  test('unescapeFormula restores any escaped value', () => {
    fc.assert(
      fc.property(valueArbitrary, (value) => expect(unescapeFormula(escapeFormula(value))).toBe(value)),
      getPropertyOptions(500),
    );
  });

  test('a name that starts with an apostrophe is not escaped', () => {
    expect(escapeFormula("'t Hooft")).toBe("'t Hooft");
  });
});
