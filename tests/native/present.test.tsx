import { act, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { BackHandler } from 'react-native';

import { Presentation } from '@/src/components/present/Presentation';
import { createTestDocument } from '@/tests/support/branchData';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderPresentation(onExit = jest.fn()) {
  render(<Presentation document={createTestDocument(['Root', '  A'])} themeId="neon" onExit={onExit} />);
  await screen.findByText('1 of 2');
}

test('keeps the screen awake', async () => {
  await renderPresentation();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a hardware arrow key advances', async () => {
  await renderPresentation();
  const [keyListener] = useKeyEventListener.mock.lastCall;
  act(() => keyListener({ key: 'ArrowRight' }));
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('the hardware back button exits', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onExit = jest.fn();
  await renderPresentation(onExit);
  const [, backListener] = addEventListener.mock.lastCall;
  backListener();
  expect(onExit).toHaveBeenCalledTimes(1);
});
