import type { DeviceContact } from '../../src/domain/contacts/deviceContact';
import type { ContactAccess, ContactSource } from '../../src/services/device/contactSource';

export class FakeContactSource implements ContactSource {
  access: ContactAccess = 'granted';
  contacts: DeviceContact[] = [];
  /** Contacts that become visible once the access picker has been shown. */
  unsharedContacts: DeviceContact[] = [];
  /** The state of the promise that `listContacts` returns. */
  listOutcome: 'fulfilled' | 'rejected' | 'pending' = 'fulfilled';

  async requestAccess(): Promise<ContactAccess> {
    return this.access;
  }

  async getAccess(): Promise<ContactAccess> {
    return this.access;
  }

  async listContacts(): Promise<DeviceContact[]> {
    if (this.access === 'denied') throw new Error('listContacts requires granted or limited access');
    if (this.listOutcome === 'rejected') throw new Error('Injected failure in listContacts');
    if (this.listOutcome === 'pending') return new Promise(() => undefined);
    return this.contacts;
  }

  async presentAccessPicker(): Promise<void> {
    if (this.access !== 'limited') throw new Error(`presentAccessPicker requires limited access; got ${this.access}`);
    this.contacts = [...this.contacts, ...this.unsharedContacts];
    this.unsharedContacts = [];
  }
}
