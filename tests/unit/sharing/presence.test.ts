import { millisecondsInDay } from 'date-fns/constants';

import { SELECTION_SEND_DELAY_MS, startPresenceHeartbeat } from '@/src/lib/sharing/presenceHeartbeat';
import { PresenceTracker } from '@/src/lib/sharing/presenceTracker';

const SERVER_TIME = Date.UTC(2027, 0, 8);

beforeEach(() => jest.useFakeTimers({ now: SERVER_TIME }));
afterEach(() => jest.useRealTimers());

describe('PresenceTracker', () => {
  const createRecord = (userId, ageMs) => ({ userId, selectedTopicId: null, lastSeen: SERVER_TIME - ageMs });
  let peerIds;
  let tracker;

  beforeEach(() => {
    peerIds = [];
    tracker = new PresenceTracker('me', (peers) => (peerIds = [...peers.keys()]));
  });

  test.each([0, millisecondsInDay, -millisecondsInDay])(
    'shows only peers seen within 30 s, with the device clock off by %d ms',
    (skewMs) => {
      jest.setSystemTime(SERVER_TIME + skewMs);
      tracker.setRecords([createRecord('me', 0), createRecord('ana', 29_000), createRecord('jo', 31_000)]);
      expect(peerIds).toEqual(['ana']);
    },
  );

  test('shows nobody until a heartbeat has given the server time', () => {
    tracker.setRecords([createRecord('ana', 0)]);
    expect(peerIds).toEqual([]);
  });

  test('drops each peer 30 s after their lastSeen, without a new snapshot', () => {
    tracker.setRecords([createRecord('me', 0), createRecord('ana', 20_000), createRecord('jo', 0)]);
    jest.advanceTimersByTime(10_000);
    expect(peerIds).toEqual(['jo']);
    jest.advanceTimersByTime(20_000);
    expect(peerIds).toEqual([]);
  });

  test('a snapshot that repeats an old heartbeat does not turn the server time back', () => {
    const records = [createRecord('me', 0), createRecord('ana', 25_000)];
    tracker.setRecords(records);
    jest.advanceTimersByTime(6_000);
    tracker.setRecords(records);
    expect(peerIds).toEqual([]);
  });
});

describe('startPresenceHeartbeat', () => {
  const WRITE_DURATION_MS = 40;
  let sentTopicIds;
  let heartbeat;

  beforeEach(() => {
    sentTopicIds = [];
    const write = (topicId) => {
      sentTopicIds.push(topicId);
      return new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
    };
    heartbeat = startPresenceHeartbeat(write, 'a');
  });

  test('writes at once and then every 10 s', async () => {
    await jest.advanceTimersByTimeAsync(20_000);
    expect(sentTopicIds).toEqual(['a', 'a', 'a']);
  });

  test('sends a new selection without waiting for the heartbeat', async () => {
    await jest.advanceTimersByTimeAsync(1_000);
    heartbeat.setSelection('b');
    await jest.advanceTimersByTimeAsync(SELECTION_SEND_DELAY_MS);
    expect(sentTopicIds).toEqual(['a', 'b']);
  });

  test('sends only the last selection made during a write', async () => {
    heartbeat.setSelection('b');
    heartbeat.setSelection('c');
    await jest.advanceTimersByTimeAsync(1_000);
    expect(sentTopicIds).toEqual(['a', 'c']);
  });

  test('sends a selection made late in a write once', async () => {
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS - 1);
    heartbeat.setSelection('b');
    await jest.advanceTimersByTimeAsync(1_000);
    expect(sentTopicIds).toEqual(['a', 'b']);
  });

  test('stopping clears the selection and ends the heartbeat', async () => {
    heartbeat.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(sentTopicIds).toEqual(['a', null]);
  });
});
