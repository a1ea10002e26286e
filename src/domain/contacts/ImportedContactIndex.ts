import { formatPersonName } from '../records/personName';
import type { PeopleById } from '../records/resolveDataset';
import type { ContactCandidate, ContactFields } from './contactCandidates';

/** Device contact ids are row numbers on Android, so they are unique only together with `installationId`. */
export function formatContactId(installationId: string, deviceContactId: string): string {
  return `${installationId}:${deviceContactId}`;
}

/** Joins the name with the email, or else with the phone digits. A name alone identifies no one, and gives `null`. */
function getIdentityKey(fields: ContactFields): string | null {
  const address = fields.email ?? fields.phone?.replace(/\D/g, '');
  return address ? `${address} ${formatPersonName(fields)}`.toLowerCase() : null;
}

/**
 * Recognizes the contacts that are already in the people list: by `contactId`, or by identity key for a person who was
 * typed in or imported on another device.
 */
export class ImportedContactIndex {
  private readonly contactIds = new Set<string>();
  private readonly identityKeys = new Set<string>();

  /** `installationId` is `null` until the first import on this device. */
  constructor(
    people: PeopleById,
    private readonly installationId: string | null,
  ) {
    for (const person of people.values()) this.addPerson(person);
  }

  addPerson(person: ContactFields & { contactId: string | null }): void {
    const identityKey = getIdentityKey(person);
    if (identityKey !== null) this.identityKeys.add(identityKey);
    if (person.contactId !== null) this.contactIds.add(person.contactId);
  }

  hasContact(candidate: ContactCandidate): boolean {
    const identityKey = getIdentityKey(candidate);
    if (identityKey !== null && this.identityKeys.has(identityKey)) return true;
    return this.installationId !== null && this.contactIds.has(formatContactId(this.installationId, candidate.id));
  }
}
