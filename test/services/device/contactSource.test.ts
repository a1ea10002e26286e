import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { deviceContactSource } from '../../../src/services/device/contactSource';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  ContactField: { GIVEN_NAME: 'givenName', FAMILY_NAME: 'familyName', EMAILS: 'emails', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const getAllDetails = Contact.getAllDetails as jest.Mock;

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('requestAccess maps the permission %j to %s', async (permission, expectedAccess) => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await deviceContactSource.requestAccess()).toBe(expectedAccess);
});

test('getAccess reads the permission without a prompt', async () => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  expect(await deviceContactSource.getAccess()).toBe('granted');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('listContacts requests only names, emails and phones, without paging options', async () => {
  getAllDetails.mockResolvedValue([]);

  await deviceContactSource.listContacts();

  expect(getAllDetails).toHaveBeenCalledWith(['givenName', 'familyName', 'emails', 'phones']);
});

test('listContacts keeps the first email and the first phone', async () => {
  const emails = [{ address: 'mei@example.com' }, { address: 'mei@example.org' }];
  const phones = [{ number: '555 0142' }, { number: '555 0199' }];
  getAllDetails.mockResolvedValue([{ id: '7', givenName: 'Mei', familyName: 'Tanaka', emails, phones }]);

  expect(await deviceContactSource.listContacts()).toEqual([
    { id: '7', firstName: 'Mei', lastName: 'Tanaka', email: 'mei@example.com', phone: '555 0142' },
  ]);
});

test('listContacts maps absent values to empty strings', async () => {
  getAllDetails.mockResolvedValue([{ id: '7', givenName: null, familyName: null, emails: [], phones: [{}] }]);

  expect(await deviceContactSource.listContacts()).toEqual([
    { id: '7', firstName: '', lastName: '', email: '', phone: '' },
  ]);
});

test('presentAccessPicker opens the system access picker', async () => {
  await deviceContactSource.presentAccessPicker();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});
