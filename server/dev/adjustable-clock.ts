import { Clock } from '../src/common/clock.js';

/** A clock that can be moved. With `isRunning` false, it moves only when told to. */
export class AdjustableClock extends Clock {
  private offsetMs = 0;

  constructor(private readonly isRunning: boolean) {
    super();
  }

  now(): Date {
    return new Date((this.isRunning ? Date.now() : 0) + this.offsetMs);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  set(time: Date): void {
    this.advance(time.getTime() - this.now().getTime());
  }
}
