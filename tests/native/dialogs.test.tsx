import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { z } from 'zod';

import { DialogHost } from '@/src/components/overlays/DialogHost';
import { confirmAction, promptText, useDialogStore } from '@/src/lib/overlays/dialogs';

const CONFIRM_OPTIONS = { title: 'Delete 6 topics?', message: 'You can undo this.', confirmLabel: 'Delete' };

beforeEach(() => useDialogStore.setState({ queue: [] }));

test('a confirmation resolves true when its verb is pressed', async () => {
  const result = confirmAction(CONFIRM_OPTIONS);
  render(<DialogHost />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await result).toBe(true);
});

test('the hardware back button cancels a confirmation', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const result = confirmAction(CONFIRM_OPTIONS);
  render(<DialogHost />);
  const [, backListener] = addEventListener.mock.lastCall;
  act(() => void backListener());
  expect(await result).toBe(false);
});

test('a prompt shows the validation message and keeps the typed text', async () => {
  void promptText({
    title: 'Rename',
    label: 'Title',
    initialValue: '',
    confirmLabel: 'Save',
    schema: z.string().max(3, 'Too long'),
  });
  render(<DialogHost />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Launch');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
});
