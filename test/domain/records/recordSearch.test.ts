import { searchPositions } from '../../../src/domain/records/recordSearch';
import { buildCompany } from '../../builders/company';
import { buildPosition } from '../../builders/records';

const { dataset, director, manager, engineer } = buildCompany();

test('a title match precedes a department match', () => {
  const assistant = buildPosition({ title: 'Assistant', department: "Director's office" });

  expect(searchPositions([assistant, manager, director], dataset.people, 'director')).toEqual([director, assistant]);
});

test('the words of a query can match different fields', () => {
  expect(searchPositions([manager, engineer], dataset.people, 'product mei')).toEqual([manager]);
});
