import type { DeviceContact } from '../../src/domain/contacts/deviceContact';
import { createTestId } from './records';

export function buildContact(fields: Partial<DeviceContact> = {}): DeviceContact {
  return { id: createTestId(), firstName: 'Mei', lastName: 'Tanaka', email: '', phone: '', ...fields };
}
