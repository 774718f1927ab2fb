/** Both clocks at one moment, in epoch milliseconds. */
export interface ClockSample {
  serverTime: number;
  deviceTime: number;
}

/** The device's clock only measures the time since `sample`, and setting it back cannot undo the sample. */
export function estimateServerTime(sample: ClockSample | undefined, deviceTime: number): number {
  return sample ? sample.serverTime + Math.max(0, deviceTime - sample.deviceTime) : deviceTime;
}
