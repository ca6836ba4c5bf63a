import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time, refreshed often enough for ages shown in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
