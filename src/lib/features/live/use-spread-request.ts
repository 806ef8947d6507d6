import { useEffect, useEffectEvent, useState } from 'react';
import { useIsFocused } from 'expo-router';
import { getBackoffDelayMs } from '@/src/lib/api/backoff';
import { selectIsForeground, selectIsOnline } from '@/src/lib/api/device-slice';
import { useServerTimeSelector } from '@/src/lib/hooks/use-server-time';
import { getRetryAfterMs } from '@/src/lib/i18n/error-message';
import { useAppSelector } from '@/src/lib/store/hooks';

interface SpreadRequestOptions {
  /** The server time at which every participant's request is due; Infinity when none is. */
  dueTimeMs: number;
  spreadWindowMs: number;
  sendRequest: () => Promise<{ error?: unknown }>;
}

/**
 * Calls `sendRequest` at a random time within `spreadWindowMs` after `dueTimeMs`, and repeats it
 * with backoff until `dueTimeMs` changes. It pauses while the screen is hidden or the device offline.
 */
export function useSpreadRequest({
  dueTimeMs,
  spreadWindowMs,
  sendRequest,
}: SpreadRequestOptions): void {
  const [spreadFraction] = useState(Math.random);
  const isDue = useServerTimeSelector(
    (timeMs) => timeMs >= dueTimeMs + spreadFraction * spreadWindowMs,
  );
  const isFocused = useIsFocused();
  const canSend = useAppSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const isActive = isDue && isFocused && canSend;
  const sendLatestRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    let isCancelled = false;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const sendAndRepeat = async (requestCount: number): Promise<void> => {
      const { error } = await sendLatestRequest();
      if (isCancelled) return;
      const delayMs = getRetryAfterMs(error) + getBackoffDelayMs(requestCount);
      timeoutId = setTimeout(() => void sendAndRepeat(requestCount + 1), delayMs);
    };
    void sendAndRepeat(1);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [dueTimeMs, isActive]);
}
