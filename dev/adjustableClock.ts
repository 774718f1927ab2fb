import type { Clock } from '@/functions/src/shared/context';

/** The system clock plus an offset that tests change. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
