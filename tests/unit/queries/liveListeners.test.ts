import { QueryClient } from '@tanstack/react-query';

import { getLiveStatusKey, retainListener } from '@/src/lib/queries/liveListeners';

const QUERY_KEY = ['maps'];

let client;
let source;
let unsubscribe;
beforeEach(() => {
  jest.useFakeTimers();
  client = new QueryClient();
  unsubscribe = jest.fn();
  source = jest.fn(() => unsubscribe);
});
afterEach(() => jest.useRealTimers());

const retainTestListener = () => retainListener(client, QUERY_KEY, () => source);
const getObserver = () => source.mock.lastCall[0];

test('users of one key share one listener', () => {
  retainTestListener();
  retainTestListener();
  expect(source).toHaveBeenCalledTimes(1);
});

test('the listener stops only when its last user releases it', () => {
  const [releaseFirst, releaseSecond] = [retainTestListener(), retainTestListener()];
  releaseFirst();
  expect(unsubscribe).not.toHaveBeenCalled();
  releaseSecond();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('a disconnect keeps the data and changes the status', () => {
  retainTestListener();
  getObserver().onData(['Launch']);
  getObserver().onDisconnect();
  expect(client.getQueryData(QUERY_KEY)).toEqual(['Launch']);
  expect(client.getQueryData(getLiveStatusKey(QUERY_KEY))).toBe('offline');
});

test('a failed listener is attached again', () => {
  retainTestListener();
  getObserver().onError(new Error('Simulated listener failure'));
  jest.runOnlyPendingTimers();
  expect(source).toHaveBeenCalledTimes(2);
});

test('releasing a failed listener cancels its retry', () => {
  const release = retainTestListener();
  getObserver().onError(new Error('Simulated listener failure'));
  release();
  jest.runOnlyPendingTimers();
  expect(source).toHaveBeenCalledTimes(1);
});
