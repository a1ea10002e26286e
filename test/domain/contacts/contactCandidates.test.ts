import { listCandidates, searchCandidates } from '../../../src/domain/contacts/contactCandidates';
import { buildContact } from '../../builders/contacts';

test.each([
  ['names a contact without a name', { firstName: ' ', lastName: '' }, { firstName: 'Unnamed contact', lastName: '' }],
  ['keeps a last name alone', { firstName: '' }, { firstName: '', lastName: 'Tanaka' }],
  ['collapses whitespace in a name', { firstName: ' Mary\n Jane ' }, { firstName: 'Mary Jane' }],
  ['truncates a name over 80 characters', { lastName: 'x'.repeat(81) }, { lastName: `${'x'.repeat(79)}…` }],
  ['trims an email', { email: ' mei@example.com ' }, { email: 'mei@example.com' }],
  ['omits an invalid email', { email: 'mei@example' }, { email: null }],
  ['omits an email over 254 characters', { email: `${'x'.repeat(254)}@example.com` }, { email: null }],
  ['omits a blank phone number', { phone: ' ' }, { phone: null }],
  ['omits a phone number over 60 characters', { phone: '1'.repeat(61) }, { phone: null }],
])('listCandidates %s', (_description, contactFields, expectedFields) => {
  expect(listCandidates([buildContact(contactFields)])).toMatchObject([expectedFields]);
});

test('listCandidates sorts by name regardless of case and accents', () => {
  const contacts = ['Zoe', 'emil', 'Élodie'].map((firstName) => buildContact({ firstName }));

  expect(listCandidates(contacts).map(({ firstName }) => firstName)).toEqual(['Élodie', 'emil', 'Zoe']);
});

test('listCandidates sorts a first name alone before a full name', () => {
  const contacts = [buildContact({ lastName: 'Adler' }), buildContact({ lastName: '', email: 'z@example.com' })];

  expect(listCandidates(contacts).map(({ lastName }) => lastName)).toEqual(['', 'Adler']);
});

test.each(['ELODIE', 'harbor.example', '0142'])('searchCandidates finds a contact by the query %s', (query) => {
  const contact = buildContact({ firstName: 'Élodie', email: 'em@harbor.example', phone: '555 0142' });

  expect(searchCandidates(listCandidates([contact, buildContact()]), query)).toMatchObject([{ id: contact.id }]);
});
