import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { EditorContext } from '@/src/lib/editor/editorContext';
import { writePresence } from '@/src/lib/firebase/sharing';
import { usePresence } from '@/src/lib/sharing/usePresence';

let mockObserver;
const mockMembers = [{ userId: 'ana', displayName: 'Ana Lee' }];

jest.mock('@/src/lib/sharing/useMembers', () => ({ useMembers: () => mockMembers }));
jest.mock('@/src/lib/firebase/sharing', () => ({
  writePresence: jest.fn(async () => undefined),
  createPresenceSource: () => (observer) => {
    mockObserver = observer;
    return () => undefined;
  },
}));

function renderPresence() {
  const status = { phase: 'ready', isOffline: false, map: { memberIds: ['me', 'ana'] } };
  const state = { selectedTopicId: null };
  const session = { getStatus: () => status, subscribe: () => () => undefined };
  const editor = { mapId: 'plan', userId: 'me', session, state, store: createStore(() => state) };
  return renderHook(usePresence, {
    wrapper: ({ children }) => <EditorContext value={editor}>{children}</EditorContext>,
  });
}

const setAppState = (state) => act(async () => AppState.addEventListener.mock.lastCall[1](state));

const emitHeartbeats = (userIds, lastSeen) =>
  act(async () => mockObserver.onData(userIds.map((userId) => ({ userId, selectedTopicId: 'a', lastSeen }))));

beforeEach(() => {
  jest.useFakeTimers();
  writePresence.mockClear();
});
afterEach(() => jest.useRealTimers());

test('the heartbeat pauses in the background and resumes at once in the foreground', async () => {
  renderPresence();
  await setAppState('background');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(writePresence).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(writePresence).toHaveBeenCalledTimes(2);
});

test('only active members are shown', async () => {
  const { result } = renderPresence();
  await emitHeartbeats(['me', 'ana', 'removed'], 1_000);
  expect(result.current).toMatchObject([{ userId: 'ana', name: 'Ana Lee', topicId: 'a' }]);
});

test('a heartbeat that changes no selection keeps the same list of peers', async () => {
  const { result } = renderPresence();
  await emitHeartbeats(['me', 'ana'], 1_000);
  const peers = result.current;
  await emitHeartbeats(['me', 'ana'], 11_000);
  expect(result.current).toBe(peers);
});
