/** The only fields that the app reads from the address book. An absent value is an empty string. */
export interface DeviceContact {
  /** Unique on one device only. */
  id: string;
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
}
