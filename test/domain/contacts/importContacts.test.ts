import fc from 'fast-check';
import { listCandidates } from '../../../src/domain/contacts/contactCandidates';
import type { DeviceContact } from '../../../src/domain/contacts/deviceContact';
import { importContacts } from '../../../src/domain/contacts/importContacts';
import { personSchema, type Person } from '../../../src/domain/records/schemas';
import { getPropertyOptions } from '../../builders/arbitraries';
import { buildContact } from '../../builders/contacts';
import { runEdit } from '../../builders/edits';
import { buildDataset, buildPerson } from '../../builders/records';

function runImport(contacts: DeviceContact[], people: Person[] = []) {
  const input = { candidates: listCandidates(contacts), installationId: 'phone-a' };
  return runEdit(buildDataset({ people }), importContacts, input);
}

test('importContacts prefixes the contact id with the installation id', () => {
  const { dataset } = runImport([buildContact({ id: '7' })]);

  expect([...dataset.people.values()]).toMatchObject([{ contactId: 'phone-a:7' }]);
});

test.each([
  ['contactId', { id: '7' }, { firstName: 'Renamed', contactId: 'phone-a:7' }],
  ['name and email', { email: 'Mei@Example.com' }, { email: 'mei@example.com' }],
  ['name and phone number, and no email', { phone: '(202) 555-0142' }, { phone: '202 555 0142' }],
])('importContacts skips a contact if a person has its %s', (_description, contactFields, personFields) => {
  const result = runImport([buildContact(contactFields)], [buildPerson(personFields)]);

  expect(result).toMatchObject({ importedCount: 0, skippedCount: 1 });
});

test.each([
  ['its device id from another installation', { id: '7' }, { firstName: 'Sam', contactId: 'phone-b:7' }],
  ['its contactId but is deleted', { id: '7' }, { contactId: 'phone-a:7', deleted: true }],
  ['its name and no other details', {}, {}],
  ['its name and another email', { email: 'mei@example.com' }, { email: 'mei@example.org' }],
  ['its email and another name', { email: 'office@example.com' }, { firstName: 'Sam', email: 'office@example.com' }],
])('importContacts imports a contact although a person has %s', (_description, contactFields, personFields) => {
  const result = runImport([buildContact(contactFields)], [buildPerson(personFields)]);

  expect(result).toMatchObject({ importedCount: 1, skippedCount: 0 });
});

test('importContacts creates one person from two contacts with the same name and email', () => {
  const contacts = [buildContact({ email: 'mei@example.com' }), buildContact({ email: 'mei@example.com' })];

  expect(runImport(contacts)).toMatchObject({ importedCount: 1, skippedCount: 1 });
});

test('importContacts creates a valid person from any contact', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'é', '🙂', ' ', '\n', '@', '.'), maxLength: 300, size: 'max' });
  const contactFields = fc.record({ firstName: text, lastName: text, email: text, phone: text });

  fc.assert(
    fc.property(contactFields, (fields) => {
      const [person] = runImport([buildContact(fields)]).dataset.people.values();

      expect(personSchema.parse(person)).toEqual(person);
    }),
    getPropertyOptions(),
  );
});
