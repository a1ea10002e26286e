import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../storage/SqlConnection';

export function openDeviceConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('branchline.db');
}
