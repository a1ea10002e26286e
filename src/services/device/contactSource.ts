import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { DeviceContact } from '../../domain/contacts/deviceContact';

/** `limited` is the iOS mode in which the user shares only some contacts. */
export type ContactAccess = 'granted' | 'limited' | 'denied';

export interface ContactSource {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess(): Promise<ContactAccess>;
  getAccess(): Promise<ContactAccess>;
  listContacts(): Promise<DeviceContact[]>;
  /** Lets the user share more contacts. Valid only with `limited` access. */
  presentAccessPicker(): Promise<unknown>;
}

function toContactAccess(permission: { granted: boolean; accessPrivileges?: string }): ContactAccess {
  if (!permission.granted) return 'denied';
  return permission.accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export const deviceContactSource: ContactSource = {
  requestAccess: async () => toContactAccess(await requestPermissionsAsync()),
  getAccess: async () => toContactAccess(await getPermissionsAsync()),
  async listContacts() {
    // No paging options: on Android they bind one SQL variable for each contact.
    const contacts = await Contact.getAllDetails([
      ContactField.GIVEN_NAME,
      ContactField.FAMILY_NAME,
      ContactField.EMAILS,
      ContactField.PHONES,
    ]);
    return contacts.map((contact) => ({
      id: contact.id,
      firstName: contact.givenName ?? '',
      lastName: contact.familyName ?? '',
      email: contact.emails[0]?.address ?? '',
      phone: contact.phones[0]?.number ?? '',
    }));
  },
  presentAccessPicker: () => Contact.presentAccessPicker(),
};
