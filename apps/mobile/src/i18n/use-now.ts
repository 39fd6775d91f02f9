import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** The present time, refreshed often enough for relative times shown in minutes. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
