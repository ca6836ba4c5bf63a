import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let now: Date | undefined;
let stopClock: (() => void) | undefined;

function getNow(): Date {
  now ??= new Date();
  return now;
}

function updateNow(): void {
  now = new Date();
  for (const listener of listeners) listener();
}

/** @returns A function that stops the clock and clears `now`. */
function startClock(): () => void {
  const timer = setInterval(updateNow, TICK_INTERVAL_MS);
  // Android's timers do not count the time that the phone spends in deep sleep.
  const unsubscribe = focusManager.subscribe((isFocused) => {
    if (isFocused) updateNow();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
    now = undefined;
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

/**
 * The current time, refreshed often enough for ages shown in minutes. Every
 * caller gets the same value, so the ages in a sorted list stay in order.
 */
export function useNow(): Date {
  return useSyncExternalStore(subscribeToClock, getNow);
}
