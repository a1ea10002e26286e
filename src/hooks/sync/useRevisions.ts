import { useCallback, useEffect, useState } from 'react';
import type { Revision, RevisionPage } from '../../domain/backup/backup';
import { useSession } from '../common/useSession';

interface RevisionList extends RevisionPage {
  status: 'loading' | 'loaded' | 'failed';
}

/** Lists the Dropbox revisions page by page. After a failure, `loadNextPage` retries the same page. */
export function useRevisions(): RevisionList & { loadNextPage: () => void } {
  const { store, sync, backups } = useSession();
  const [list, setList] = useState<RevisionList>({ status: 'loading', revisions: [], hasMore: false });

  const appendPage = useCallback(
    (revisions: readonly Revision[]) =>
      backups.listRevisions(revisions.at(-1)?.rev).then(
        (page) => setList({ status: 'loaded', revisions: [...revisions, ...page.revisions], hasMore: page.hasMore }),
        () => setList({ status: 'failed', revisions, hasMore: true }),
      ),
    [backups],
  );

  useEffect(() => {
    // The sync also makes the preview of a restore include the latest records of other devices.
    function loadFirstPage(): void {
      void sync.requestSync().then(() => appendPage([]));
    }
    loadFirstPage();
    // A restore or a merge means that there is a newer revision.
    return store.state.subscribe(({ dataset }, previous) => {
      if (dataset !== previous.dataset) loadFirstPage();
    });
  }, [store, sync, appendPage]);

  function loadNextPage(): void {
    setList({ ...list, status: 'loading' });
    void appendPage(list.revisions);
  }

  return { ...list, loadNextPage };
}
