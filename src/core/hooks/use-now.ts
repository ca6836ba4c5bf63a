import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time, refreshed often enough for ages shown in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    // Android's timers do not count the time that the phone spends in deep sleep.
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) updateNow();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
