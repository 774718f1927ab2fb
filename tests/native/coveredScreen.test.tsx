import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { launchOfflineApp } from './support/launchOfflineApp';
import { pressButtons } from './support/pressButtons';

/** Opens the Style sheet of a new map, then pushes another screen, as a toast's action or a link does. */
async function coverOpenSheet() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchOfflineApp('/');
  await pressButtons('New map', 'Done', 'Style');
  const [, sheetBackListener] = addEventListener.mock.lastCall;
  await act(async () => router.navigate('/recovered'));
  return { sheetBackListener };
}

test('a sheet under another screen leaves the hardware back button to the navigator', async () => {
  const { sheetBackListener } = await coverOpenSheet();
  expect(sheetBackListener()).toBe(false);
});

test('a sheet takes the hardware back button again once its screen is on top', async () => {
  const { sheetBackListener } = await coverOpenSheet();
  await act(async () => router.back());
  expect(screen.getByText('Apply to branch')).toBeOnTheScreen();

  await act(async () => void sheetBackListener());

  expect(screen.queryByText('Apply to branch')).toBeNull();
});

test('a screen pushed over an open sheet is exposed to screen readers', async () => {
  await coverOpenSheet();
  expect(screen.getByRole('heading', { name: 'Recovered' })).toBeOnTheScreen();
});
