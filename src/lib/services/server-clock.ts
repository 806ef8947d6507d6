import { createContext, use } from 'react';
import type { Clock } from './clock';

/** A server timestamp within this margin of the estimate leaves the estimate unchanged. */
const SYNCHRONIZATION_TOLERANCE_MS = 250;

export interface ServerClockState {
  serverTimeMs: number;
  wallTimeMs: number;
}

/**
 * Estimates the server's time from its last timestamp and the time elapsed on the device.
 * Only a new server timestamp can move the estimate backwards.
 */
export class ServerClock {
  private serverTimeMs: number;
  private wallTimeMs: number;
  private monotonicTimeMs: number;
  private isForeground = true;

  constructor(
    private readonly clock: Clock,
    savedState?: ServerClockState,
  ) {
    this.wallTimeMs = clock.getWallTimeMs();
    this.monotonicTimeMs = clock.getMonotonicTimeMs();
    this.serverTimeMs = savedState
      ? savedState.serverTimeMs + Math.max(0, this.wallTimeMs - savedState.wallTimeMs)
      : this.wallTimeMs;
  }

  getTimeMs(): number {
    const wallTimeMs = this.clock.getWallTimeMs();
    const monotonicTimeMs = this.clock.getMonotonicTimeMs();
    const monotonicElapsedMs = monotonicTimeMs - this.monotonicTimeMs;
    // The monotonic clock pauses while the device sleeps, which only happens in the background.
    // In the foreground, a jump of the wall clock is an adjustment and not elapsed time.
    this.serverTimeMs += this.isForeground
      ? monotonicElapsedMs
      : Math.max(monotonicElapsedMs, wallTimeMs - this.wallTimeMs);
    this.wallTimeMs = wallTimeMs;
    this.monotonicTimeMs = monotonicTimeMs;
    return Math.floor(this.serverTimeMs);
  }

  setForeground(isForeground: boolean): void {
    this.getTimeMs();
    this.isForeground = isForeground;
  }

  /** Corrects the estimate with the timestamp of a response that took `roundTripMs`. */
  synchronize(responseTimeMs: number, roundTripMs: number): void {
    const estimateMs = this.getTimeMs();
    // The server's time now lies between responseTimeMs and responseTimeMs + roundTripMs.
    const isPlausible =
      estimateMs >= responseTimeMs - SYNCHRONIZATION_TOLERANCE_MS &&
      estimateMs <= responseTimeMs + roundTripMs + SYNCHRONIZATION_TOLERANCE_MS;
    if (!isPlausible) {
      this.serverTimeMs = responseTimeMs;
    }
  }

  getState(): ServerClockState {
    return { serverTimeMs: this.getTimeMs(), wallTimeMs: this.wallTimeMs };
  }
}

export const ServerClockContext = createContext<ServerClock | null>(null);

export function useServerClock(): ServerClock {
  const serverClock = use(ServerClockContext);
  if (!serverClock) {
    throw new Error('useServerClock requires a ServerClockContext provider.');
  }
  return serverClock;
}
