import { AppState } from 'react-native';

import { startDeviceEngine } from '@/src/lib/mapSync/deviceEngine';

function startFakeEngine() {
  const engine = { start: jest.fn(), reconnect: jest.fn(), saveOpenMaps: jest.fn() };
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  startDeviceEngine(engine);
  return { engine, setAppState: addEventListener.mock.lastCall[1] };
}

test('going to the background saves the open maps', () => {
  const { engine, setAppState } = startFakeEngine();
  setAppState('background');
  expect(engine.saveOpenMaps).toHaveBeenCalledTimes(1);
});

test('returning to the foreground reconnects', () => {
  const { engine, setAppState } = startFakeEngine();
  setAppState('active');
  expect(engine.reconnect).toHaveBeenCalledWith(true);
});
