import type { Person } from './schemas';

export type PersonName = Pick<Person, 'firstName' | 'lastName'>;

export function formatPersonName({ firstName, lastName }: PersonName): string {
  return `${firstName} ${lastName}`.trim();
}

/** Splits `fullName` at its last space. A single word is a first name. */
export function splitFullName(fullName: string): PersonName {
  const words = fullName.trim().split(/\s+/);
  const lastName = words.length > 1 ? (words.pop() ?? '') : '';
  return { firstName: words.join(' '), lastName };
}

/** Returns the first code point of each name, in uppercase. */
export function getInitials({ firstName, lastName }: PersonName): string {
  const [firstInitial = ''] = firstName;
  const [lastInitial = ''] = lastName;
  return `${firstInitial}${lastInitial}`.toUpperCase();
}
