import { useCallback, useEffect, useState } from 'react';
import type { Snapshot } from '../../domain/backup/backup';
import { useSession } from '../common/useSession';

interface SnapshotList {
  status: 'loading' | 'loaded' | 'failed';
  snapshots: readonly Snapshot[];
}

export function useSnapshots(): SnapshotList & { loadSnapshots: () => void } {
  const { services, store, backups } = useSession();
  const [list, setList] = useState<SnapshotList>({ status: 'loading', snapshots: [] });

  const loadSnapshots = useCallback(() => {
    backups.listSnapshots().then(
      (snapshots) => setList({ status: 'loaded', snapshots }),
      (error) => {
        services.system.logError('Listing snapshots failed', error);
        setList({ status: 'failed', snapshots: [] });
      },
    );
  }, [services, backups]);

  useEffect(() => {
    loadSnapshots();
    // A merge or a restore commits its snapshot together with its change to the store.
    return store.state.subscribe(loadSnapshots);
  }, [store, loadSnapshots]);

  return { ...list, loadSnapshots };
}
