import { randomUUID } from 'expo-crypto';
import type { SystemServices } from '../SystemServices';

export const deviceSystem: SystemServices = {
  getTime: () => Date.now(),
  createId: () => randomUUID(),
  logError: (message, error) => console.error(message, error),
};
