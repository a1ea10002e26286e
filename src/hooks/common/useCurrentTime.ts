import { useEffect, useState } from 'react';
import { useServices } from './useSession';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time in milliseconds, refreshed often enough for text such as "2 minutes ago". */
export function useCurrentTime(): number {
  const { system } = useServices();
  const [now, setNow] = useState(system.getTime);
  useEffect(() => {
    const interval = setInterval(() => setNow(system.getTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [system]);
  return now;
}
