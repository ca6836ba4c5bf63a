import { differenceInSeconds } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

/** Counts to a deadline, because timers stop while the user reads their mail. */
export function useResendCountdown(): {
  remainingSeconds: number;
  restartCountdown: () => void;
} {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = differenceInSeconds(Date.now(), startTime, {
        roundingMethod: 'round',
      });
      setRemainingSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }
  return { remainingSeconds, restartCountdown };
}
