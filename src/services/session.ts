import { diffDatasets } from '../domain/editing/changeSet';
import { purgeExpiredPositions } from '../domain/merge/purgeExpiredPositions';
import type { AppServices } from './AppServices';
import { BackupService } from './backup/BackupService';
import { Database } from './storage/Database';
import { DatasetStore } from './store/DatasetStore';
import { startSyncScheduler } from './sync/startSyncScheduler';
import { SyncService } from './sync/SyncService';

/** The long-lived objects of one app launch. */
export interface Session {
  services: AppServices;
  store: DatasetStore;
  sync: SyncService;
  backups: BackupService;
}

export async function openSession(services: AppServices): Promise<Session> {
  const { system, syncProvider } = services;
  const connection = await services.openConnection();
  try {
    const database = await Database.open(connection);
    const store = await DatasetStore.load(database, system);
    const dependencies = { database, store, system, provider: syncProvider };
    const sync = await SyncService.load(dependencies);
    return { services, store, sync, backups: new BackupService(dependencies, sync) };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function deleteExpiredData({ store, sync }: Session): Promise<void> {
  await store.applyBulkChange(async (dataset, { now }) => diffDatasets(dataset, purgeExpiredPositions(dataset, now)));
  await sync.deleteOrphanedTokens();
}

/** Starts the work that no screen triggers. Returns a function that stops its timers and listeners. */
export function startBackgroundTasks(session: Session): () => void {
  const { services, store, sync, backups } = session;
  deleteExpiredData(session).catch((error) => services.system.logError('Deleting expired data failed', error));
  const stopDailySnapshots = backups.startDailySnapshots();
  const stopSyncScheduler = startSyncScheduler(sync, store, services.deviceEvents);
  return () => {
    stopDailySnapshots();
    stopSyncScheduler();
  };
}
