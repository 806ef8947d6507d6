import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '../i18n/format';
import { useServerClock } from '../services/server-clock';
import { useIsScreenFocused } from './use-is-screen-focused';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * Returns `select(serverTimeMs)` and re-renders the caller only when that value changes while its
 * screen is focused. `select` must return a primitive that is constant for a second or longer.
 */
export function useServerTimeSelector<Value>(select: (serverTimeMs: number) => Value): Value {
  const serverClock = useServerClock();
  const subscribe = useIsScreenFocused() ? subscribeToTicks : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(serverClock.getTimeMs()));
}

/** Returns the server's time rounded down to `resolutionMs`, and re-renders at that interval. */
export function useServerTime(resolutionMs: number): number {
  return useServerTimeSelector((timeMs) => timeMs - (timeMs % resolutionMs));
}

/** Returns the time until `endTimeMs`, rounded up to a second and never negative. */
export function useRemainingMs(endTimeMs: number): number {
  return useServerTimeSelector(
    (timeMs) => Math.max(0, Math.ceil((endTimeMs - timeMs) / SECOND_MS)) * SECOND_MS,
  );
}
