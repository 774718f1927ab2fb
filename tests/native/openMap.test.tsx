import { act, fireEvent, screen } from 'expo-router/testing-library';

import { launchOfflineApp } from './support/launchOfflineApp';
import { pressButtons } from './support/pressButtons';

test('a tap on a row of My Maps that arrives after another map has opened is ignored', async () => {
  await launchOfflineApp('/');
  await pressButtons('New map', 'Done', 'Back', 'New map', 'Done', 'Back');
  const rows = await screen.findAllByText('Untitled map');
  expect(rows).toHaveLength(2);

  for (const row of rows) await act(async () => fireEvent.press(row));

  expect(await screen.findAllByTestId('map-canvas', { includeHiddenElements: true })).toHaveLength(1);
});
