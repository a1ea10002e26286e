import type { DeviceContact } from '../../src/domain/contacts/deviceContact';
import type { ContactAccess, ContactSource } from '../../src/services/device/contactSource';

export class FakeContactSource implements ContactSource {
  access: ContactAccess = 'granted';
  contacts: DeviceContact[] = [];
  /** Contacts that become visible once the access picker has been shown. */
  unsharedContacts: DeviceContact[] = [];

  async requestAccess(): Promise<ContactAccess> {
    return this.access;
  }

  async getAccess(): Promise<ContactAccess> {
    return this.access;
  }

  async listContacts(): Promise<DeviceContact[]> {
    if (this.access === 'denied') throw new Error('listContacts requires granted or limited access');
    return this.contacts;
  }

  async presentAccessPicker(): Promise<void> {
    this.contacts = [...this.contacts, ...this.unsharedContacts];
    this.unsharedContacts = [];
  }
}
