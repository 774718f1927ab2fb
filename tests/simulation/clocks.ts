import { setImmediate as flushPromises, setTimeout as sleep } from 'node:timers/promises';

import { systemClock } from '@/src/lib/sync/timing';

/** Time passes only through `advance`, which makes a run deterministic and lets hours pass in milliseconds. */
export class VirtualClock {
  private time = Date.UTC(2026, 0, 1);
  /** Sorted by due time. */
  private timers: { dueAt: number; callback: () => void }[] = [];

  now = () => this.time;

  schedule = (callback: () => void, delayMs: number) => {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.splice(this.timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  };

  async advance(durationMs: number) {
    const endTime = this.time + durationMs;
    await flushPromises();
    while (this.timers[0]?.dueAt <= endTime) {
      const { dueAt, callback } = this.timers.shift();
      this.time = dueAt;
      callback();
      await flushPromises();
    }
    this.time = endTime;
  }
}

export const realClock = { ...systemClock, advance: (durationMs: number) => sleep(durationMs) };

export function waitForDelay(clock, delayMs: number) {
  return new Promise<void>((resolve) => clock.schedule(resolve, delayMs));
}

/** The clock of one app process. Storage and network replies are scheduled on it, so `kill` halts the process. */
export class ProcessClock {
  skewMs = 0;
  private readonly cancellers = new Set<() => void>();
  private isKilled = false;

  constructor(private readonly baseClock) {}

  now = () => this.baseClock.now() + this.skewMs;

  schedule = (callback: () => void, delayMs: number) => {
    if (this.isKilled) return () => {};
    const cancel = this.baseClock.schedule(() => {
      this.cancellers.delete(cancel);
      callback();
    }, delayMs);
    this.cancellers.add(cancel);
    return () => {
      this.cancellers.delete(cancel);
      cancel();
    };
  };

  kill() {
    this.isKilled = true;
    this.cancellers.forEach((cancel) => cancel());
  }
}
