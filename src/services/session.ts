import type { AppServices } from './AppServices';
import { Database } from './storage/Database';
import { DatasetStore } from './store/DatasetStore';

/** The long-lived objects of one app launch. */
export interface Session {
  services: AppServices;
  store: DatasetStore;
}

export async function openSession(services: AppServices): Promise<Session> {
  const connection = await services.openConnection();
  try {
    const database = await Database.open(connection);
    return { services, store: await DatasetStore.load(database, services.system) };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
