import { fireEvent } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { CrashScreen } from '@/src/components/shell/CrashScreen';

test('a render error shows the crash screen, and Try again recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderContent = jest.fn(() => {
    throw new Error('Render failure');
  });
  renderRouter({
    _layout: { default: () => <Slot />, ErrorBoundary: CrashScreen },
    index: () => renderContent(),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' }, { timeout: 30_000 });

  renderContent.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(retryButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
