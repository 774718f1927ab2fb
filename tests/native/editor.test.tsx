import { useKeyEventListener } from 'expo-key-event';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { launchOfflineApp } from './support/launchOfflineApp';
import { pressButtons } from './support/pressButtons';

/** Creates a map offline, types its root and one child, and shows the outline. */
async function createGardenMap() {
  await launchOfflineApp('/');
  await pressButtons('New map');
  const field = await screen.findByLabelText('Topic text');
  fireEvent.changeText(field, 'Garden');
  fireEvent(field, 'submitEditing');
  fireEvent.changeText(field, 'Roses');
  await pressButtons('Done', 'Outline view');
}

test('Return on the phone keyboard saves a topic and starts the next', async () => {
  await createGardenMap();
  expect(await screen.findByRole('button', { name: 'Roses, level 2, selected' })).toBeOnTheScreen();
});

test('the topic field submits without closing the keyboard', async () => {
  await launchOfflineApp('/');
  await pressButtons('New map');
  expect(await screen.findByLabelText('Topic text')).toHaveProp('submitBehavior', 'submit');
});

test('the topic field takes the focus natively, before its first layout', async () => {
  await launchOfflineApp('/');
  await pressButtons('New map');
  expect(await screen.findByLabelText('Topic text')).toHaveProp('autoFocus', true);
});

test('the hardware back button closes a sheet and stays on the map', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await createGardenMap();
  await pressButtons('Style');
  expect(screen.getByText('Apply to branch')).toBeOnTheScreen();

  await act(async () => void addEventListener.mock.lastCall[1]());

  expect(screen.queryByText('Apply to branch')).toBeNull();
  expect(screen.getByRole('button', { name: 'Map menu' })).toBeOnTheScreen();
});

test('Command+Z on a hardware keyboard undoes the last topic', async () => {
  await createGardenMap();
  await screen.findByText('Roses');
  await act(async () => useKeyEventListener.mock.lastCall[0]({ key: 'KeyZ', metaKey: true }));
  expect(screen.queryByText('Roses')).toBeNull();
});
