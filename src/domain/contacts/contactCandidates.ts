import { MAX_LENGTH } from '../../config/limits';
import { sortByKey } from '../../utils/collections';
import { filterByQuery, foldText } from '../../utils/search';
import { truncateText } from '../../utils/text';
import { formatPersonName, type PersonName } from '../records/personName';
import { hasName, isValidEmail, type Person } from '../records/schemas';
import type { DeviceContact } from './deviceContact';

const UNNAMED_CONTACT: PersonName = { firstName: 'Unnamed contact', lastName: '' };

export type ContactFields = Pick<Person, 'firstName' | 'lastName' | 'email' | 'phone'>;

/** A device contact whose fields are valid for a person record. */
export interface ContactCandidate extends ContactFields {
  /** The device contact id. */
  id: string;
  /** The folded name, followed by the email and the phone number. Also the sort key. */
  searchKey: string;
}

function normalizeName(name: string): string {
  return truncateText(name.trim().replace(/\s+/g, ' '), MAX_LENGTH.personName);
}

/** Truncates a long name. Omits an invalid or long email or phone number, because a part of one is a wrong value. */
function createCandidate(contact: DeviceContact): ContactCandidate {
  const name = { firstName: normalizeName(contact.firstName), lastName: normalizeName(contact.lastName) };
  const email = contact.email.trim();
  const phone = contact.phone.trim();
  const fields: ContactFields = {
    ...(hasName(name) ? name : UNNAMED_CONTACT),
    email: isValidEmail(email) ? email : null,
    phone: phone !== '' && phone.length <= MAX_LENGTH.phone ? phone : null,
  };
  // Two spaces sort "Sam" before "Sam Adler", whatever their emails are.
  const searchKey = foldText([formatPersonName(fields), fields.email, fields.phone].join('  '));
  return { ...fields, id: contact.id, searchKey };
}

/** Returns one candidate for each of `contacts`, in alphabetical order. */
export function listCandidates(contacts: readonly DeviceContact[]): ContactCandidate[] {
  return sortByKey(contacts.map(createCandidate), (candidate) => candidate.searchKey);
}

export function searchCandidates(candidates: readonly ContactCandidate[], query: string): readonly ContactCandidate[] {
  return filterByQuery(candidates, query, (candidate) => candidate.searchKey);
}
