import type { DeviceContact } from '../../src/domain/contacts/deviceContact';
import { generatePerson } from './generateOrganization';
import { createRandom } from './random';

type ContactRow = [firstName: string, lastName: string, email: string, phone: string];

/** Amara Okafor and Ben Adler are also people of the `sample` seed. */
const SAMPLE_ROWS: ContactRow[] = [
  ['Adaeze', 'Nwosu', 'adaeze@example.com', '+1 202 555 0171'],
  ['Álvaro', 'Peña', 'alvaro@example.com', '+1 202 555 0172'],
  ['Amara', 'Okafor', 'amara@example.com', '+1 202 555 0100'],
  ['Beatrix', 'Lindqvist', '', '+1 202 555 0173'],
  ['Ben', 'Adler', 'ben@example.com', '+1 202 555 0109'],
  ['Callum', "O'Brien", 'callum@example.com', ''],
  ['Dara', 'Haddad', 'dara at example', '+1 202 555 0174'],
  ['Élodie', 'Marchand', 'elodie@example.com', '+1 202 555 0175 ext. 12'],
  ['Farid', 'Rahimi', 'farid@example.com', '+1 202 555 0176'],
  ['Hana', 'Kobayashi', 'hana@example.com', '+1 202 555 0177'],
  ['Kofi', '', '', ''],
  ['Maria del Carmen', 'Fernández de Córdoba y Álvarez de Toledo', 'maria.fernandez.de.cordoba@example.com', ''],
  ['Noor', 'Bakker', 'noor@example.com', '+1 202 555 0178'],
  ['', '', '', '+1 202 555 0179'],
  ['يوسف', 'منصور', 'yusuf@example.com', ''],
  ['서연', '박', 'seoyeon@example.com', ''],
];

export const SAMPLE_CONTACTS: DeviceContact[] = SAMPLE_ROWS.map(([firstName, lastName, email, phone], index) => ({
  id: `sample-${index}`,
  firstName,
  lastName,
  email,
  phone,
}));

export function generateContacts(contactCount: number): DeviceContact[] {
  const random = createRandom(1);
  return Array.from({ length: contactCount }, (_, index) => {
    const { id, firstName, lastName, email } = generatePerson(random, index);
    return { id, firstName, lastName, email: email ?? '', phone: '' };
  });
}
