import { systemClock } from '@fobless/server/context';
import type { Clock } from '@fobless/server/context';

/** Follows `baseClock`, at an offset that tests can change. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock = systemClock) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - this.baseClock.now().getTime();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
