import { estimateServerTime } from '@/src/lib/model/serverTime';

describe('estimateServerTime', () => {
  const sample = { serverTime: 1_000, deviceTime: 9_000_000 };

  test('adds the elapsed device time to the sample', () => {
    expect(estimateServerTime(sample, 9_000_500)).toBe(1_500);
  });

  test('does not go below the sample when the device clock is set back', () => {
    expect(estimateServerTime(sample, 0)).toBe(1_000);
  });
});
