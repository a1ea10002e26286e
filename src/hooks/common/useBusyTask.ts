import { useCallback, useRef, useState } from 'react';

export interface BusyTask {
  isBusy: boolean;
  /** Runs `task` after the busy state has been drawn. A call during a running task is ignored. */
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}

/** Resolves after the next frame, so that a progress indicator is visible before synchronous work blocks rendering. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useBusyTask(): BusyTask {
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);
  const runTask = useCallback(async (task: () => Promise<unknown>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await waitForNextFrame();
      await task();
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }, []);
  return { isBusy, runTask };
}
