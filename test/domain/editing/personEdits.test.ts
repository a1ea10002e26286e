import { createPerson, deletePerson, personFormSchema, updatePerson } from '../../../src/domain/editing/personEdits';
import { editContext, runEdit } from '../../builders/edits';
import { buildDataset, buildPerson, buildPosition } from '../../builders/records';

const FORM_VALUES = { firstName: 'Mei', lastName: 'Tanaka', email: '', phone: '', jobNote: '' };
const FIELDS = { ...FORM_VALUES, email: null, phone: null };

test('personFormSchema parses a blank email and phone as null', () => {
  expect(personFormSchema.parse({ ...FORM_VALUES, email: ' ', phone: ' ' })).toEqual(FIELDS);
});

test('personFormSchema accepts a last name alone', () => {
  expect(personFormSchema.safeParse({ ...FORM_VALUES, firstName: '' }).success).toBe(true);
});

test.each([
  ['firstName', { firstName: ' ', lastName: ' ' }],
  ['lastName', { lastName: 'x'.repeat(81) }],
  ['email', { email: 'mei@example' }],
  ['phone', { phone: '1'.repeat(61) }],
  ['jobNote', { jobNote: 'x'.repeat(121) }],
])('personFormSchema reports an invalid %s on that field', (fieldName, values) => {
  const { error } = personFormSchema.safeParse({ ...FORM_VALUES, ...values });

  expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

test('createPerson trims the name', () => {
  const { dataset, personId } = runEdit(buildDataset(), createPerson, { ...FIELDS, firstName: ' Mei ' });

  expect(dataset.people.get(personId)?.firstName).toBe('Mei');
});

test('createPerson rejects an invalid email', () => {
  const result = createPerson(buildDataset(), { ...FIELDS, email: 'mei' }, editContext);

  expect(result).toEqual({ ok: false, error: 'invalidInput' });
});

test('updatePerson keeps the fields that are not in the input', () => {
  const person = buildPerson({ email: 'mei@example.com', contactId: 'installation:1' });
  const input = { personId: person.id, fields: { jobNote: 'Mobile' } };

  const { dataset } = runEdit(buildDataset({ people: [person] }), updatePerson, input);

  expect(dataset.people.get(person.id)).toEqual({ ...person, jobNote: 'Mobile', updatedAt: expect.any(String) });
});

test('updatePerson rejects clearing the only name', () => {
  const person = buildPerson({ lastName: '' });
  const input = { personId: person.id, fields: { firstName: '' } };

  const result = updatePerson(buildDataset({ people: [person] }), input, editContext);

  expect(result).toEqual({ ok: false, error: 'invalidInput' });
});

test('updatePerson rejects a deleted person', () => {
  const person = buildPerson({ deleted: true });

  const result = updatePerson(buildDataset({ people: [person] }), { personId: person.id, fields: FIELDS }, editContext);

  expect(result).toEqual({ ok: false, error: 'personNotFound' });
});

test('deletePerson leaves a tombstone without personal details', () => {
  const person = buildPerson({
    email: 'mei@example.com',
    phone: '555',
    jobNote: 'Mobile',
    contactId: 'installation:1',
  });

  const { dataset } = runEdit(buildDataset({ people: [person] }), deletePerson, { personId: person.id });

  expect(dataset.people.get(person.id)).toMatchObject({
    deleted: true,
    firstName: '',
    lastName: '',
    email: null,
    phone: null,
    jobNote: '',
    contactId: null,
  });
});

test('deletePerson writes no position', () => {
  const person = buildPerson();
  const dataset = buildDataset({ people: [person], positions: [buildPosition({ personId: person.id })] });

  const { changeSet } = runEdit(dataset, deletePerson, { personId: person.id });

  expect(changeSet.positions).toEqual([]);
});
