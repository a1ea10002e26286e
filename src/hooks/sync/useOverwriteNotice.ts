import { useEffect } from 'react';
import { formatCount } from '../../utils/text';
import { showWarningToast } from '../common/toasts';
import { useSession } from '../common/useSession';
import { useStackNavigation } from '../common/useStackNavigation';

export function describeOverwrittenEdits(editCount: number): string {
  return `Another device replaced ${formatCount(editCount, 'change')} made on this phone.`;
}

/** Shows a toast, on whichever screen is open, when a merge overwrites unsynced edits. */
export function useOverwriteToast(): void {
  const { sync } = useSession();
  const navigation = useStackNavigation();
  useEffect(
    () =>
      sync.state.subscribe(({ overwrittenEditCount }, previous) => {
        if (overwrittenEditCount <= previous.overwrittenEditCount) return;
        const action = { label: 'Review', onPress: () => navigation.navigate('Restore') };
        showWarningToast(describeOverwrittenEdits(overwrittenEditCount), action);
      }),
    [sync, navigation],
  );
}

export function useDismissOverwriteNotice(): () => void {
  const { services, sync } = useSession();
  return () => {
    sync
      .acknowledgeOverwrittenEdits()
      .catch((error) => services.system.logError('Resetting overwrittenEditCount failed', error));
  };
}
